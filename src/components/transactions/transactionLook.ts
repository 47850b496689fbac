import { formatSignedPence } from '../../../domain/money/format';
import { signedAmount, type Transaction } from '../../../domain/transactions/model';
import { CATEGORY_LOOKS } from '../../constants/categories';
import type { Color } from '../../theme';
import type { Status } from '../ui';

const STATUSES: Record<Transaction['status'], Status> = {
  pending: { label: 'Pending', tone: 'amber' },
  posted: { label: 'Posted', tone: 'green' },
  failed: { label: 'Failed', tone: 'red' },
};

function amountColorOf({ status, direction }: Transaction): Color {
  if (status === 'failed') return 'secondary';
  return direction === 'in' ? 'green' : 'ink';
}

/** How a transaction is drawn, in its row and on its own screen. */
export const transactionLook = (transaction: Transaction) => ({
  category: CATEGORY_LOOKS[transaction.category],
  status: STATUSES[transaction.status],
  amount: formatSignedPence(signedAmount(transaction)),
  amountColor: amountColorOf(transaction),
});
