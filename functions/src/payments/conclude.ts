import { FieldValue } from 'firebase-admin/firestore';
import { formatPence } from '../../../domain/money/format';
import type { Payment } from '../../../domain/payments/model';
import { ukDate } from '../../../domain/time/ukTime';
import { usageOn } from '../accounts/records';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import type { Tx } from '../core/documents';
import type { Outcome } from '../core/paymentNetwork';
import type { Book } from '../ledger/book';
import { raiseNotice } from '../notices/raise';
import { undoNomination } from './nominated';
import { debit } from './postings';
import { type PaymentRecord, payments } from './records';

export const amountAndPayee = ({ amountPence, payee }: Payment): string =>
  `${formatPence(amountPence)} to ${payee.name}`;

/** Raises a notice that links to the receipt, once for each payment and `occasion`. */
export function tellPayer(
  tx: Tx,
  bank: Bank,
  { id, ownerUserId }: PaymentRecord,
  occasion: string,
  news: { title: string; body: string },
): void {
  raiseNotice(tx, bank, ownerUserId, {
    ...news,
    id: `${occasion}_${id}`,
    topic: 'payments',
    link: { to: 'payment', id },
  });
}

function newsOf(payment: Payment) {
  const { status, feePence } = payment;
  const what = amountAndPayee(payment);
  if (status === 'completed') return { title: 'Payment made', body: `You paid ${what}.` };
  const givenBack = feePence > 0 ? 'The money and the fee are' : 'The money is';
  return {
    title: 'Payment rejected',
    body: `Your ${what} didn't go through. ${givenBack} back in your account.`,
  };
}

/**
 * Completes or rejects a submitted payment. A rejection gives back the daily allowance that it
 * used.
 */
export function concludePayment(
  tx: Tx,
  book: Book,
  submitted: PaymentRecord,
  outcome: Outcome,
): PaymentRecord {
  const { bank } = book;
  const isRejected = outcome.type === 'rejected';
  const payment = {
    ...submitted,
    status: outcome.type,
    rejectReason: isRejected ? outcome.reason : null,
    resendAt: null,
  };
  const { id, accountId, amountPence, confirmedAt, ownerUserId } = payment;
  debit(tx, book, payment, isRejected ? 'failed' : 'posted');
  if (isRejected) undoNomination(tx, book, payment);
  if (isRejected && confirmedAt !== null) {
    tx.update(usageOn(bank, accountId, ukDate(confirmedAt)), {
      paidPence: FieldValue.increment(-amountPence),
    });
  }
  tx.set(payments(bank).doc(id), payment);
  markChanged(tx, bank, ownerUserId, 'payments');
  tellPayer(tx, bank, payment, 'payment', newsOf(payment));
  return payment;
}
