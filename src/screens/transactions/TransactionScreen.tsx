import { formatPence } from '../../../domain/money/format';
import { formatMoment, formatPeriod } from '../../../domain/time/format';
import type { Transaction } from '../../../domain/transactions/model';
import { Loaded, Receipt, Screen } from '../../components/common';
import { transactionLook } from '../../components/transactions/transactionLook';
import { DetailCard } from '../../components/ui';
import { useTransaction } from '../../hooks/useTransactions';
import type { ScreenProps } from '../../types/navigation';

function Particulars({ transaction }: { transaction: Transaction }) {
  const { category, ...look } = transactionLook(transaction);
  const { period, balanceAfterPence } = transaction;
  return (
    <>
      <Receipt emblem={category} title={transaction.counterparty} {...look} />
      <DetailCard
        details={{
          Covers: period && formatPeriod(period),
          Reference: !period && transaction.reference,
          When: formatMoment(transaction.postedAt),
          Category: category.label,
          'Balance after': balanceAfterPence !== null && formatPence(balanceAfterPence),
        }}
      />
    </>
  );
}

export function TransactionScreen({ route }: ScreenProps<'Transaction'>) {
  const reading = useTransaction(route.params.transactionId);
  return (
    <Screen title="Transaction">
      <Loaded reading={reading} what="this transaction">
        {transaction => <Particulars transaction={transaction} />}
      </Loaded>
    </Screen>
  );
}
