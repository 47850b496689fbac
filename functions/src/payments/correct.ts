import { FieldValue } from 'firebase-admin/firestore';
import { notFound } from '../../../domain/core/refusal';
import { formatPence } from '../../../domain/money/format';
import { ukDate } from '../../../domain/time/ukTime';
import type { PostingKey } from '../../../domain/transactions/model';
import { usageOn } from '../accounts/records';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll, type Tx } from '../core/documents';
import { type Book, bookOf, entryIn } from '../ledger/book';
import { post } from '../ledger/post';
import { raiseNotice } from '../notices/raise';
import type { ExceptionRecord } from './exceptions';
import { undoNomination } from './nominated';
import { type PaymentRecord, payments } from './records';

const keysOf = (causeId: string) =>
  ({
    taken: { cause: 'latePayment', causeId, leg: 'amount' },
    givenBack: { cause: 'returnedPayment', causeId, leg: 'amount' },
    // An agent's refund of the fee has this key too, so the fee can't be given back twice.
    feeRefund: { cause: 'payment', causeId, leg: 'reversal' },
  }) satisfies Record<string, PostingKey>;

/** The customer was told that they would pay no fee, so only the amount is taken. */
function takeAgain(tx: Tx, book: Book, { id, amountPence, payee, reference }: PaymentRecord) {
  const entry = { amountPence, counterparty: payee.name, reference };
  post(tx, book, { ...keysOf(id).taken, ...entry, direction: 'out' });
  return {
    title: 'A rejected payment was paid after all',
    body: `We told you that your ${formatPence(amountPence)} to ${payee.name} didn't go through, but their bank has now paid it. We've taken it from your account again. Message us if you have paid them twice.`,
  };
}

function giveBack(tx: Tx, book: Book, payment: PaymentRecord) {
  const { id, amountPence, feePence, payee, reference, reimbursedPence = 0 } = payment;
  const { givenBack, feeRefund } = keysOf(id);
  const counterparty = `Returned: ${payee.name}`;
  const owedPence = amountPence - reimbursedPence;
  if (owedPence > 0) {
    post(tx, book, {
      ...givenBack,
      direction: 'in',
      amountPence: owedPence,
      counterparty,
      reference,
    });
  }
  if (feePence > 0 && !entryIn(book, feeRefund)) {
    post(tx, book, {
      ...feeRefund,
      direction: 'in',
      amountPence: feePence,
      counterparty: 'Refund: International payment fee',
      reference: payee.name,
    });
  }
  const counting =
    reimbursedPence > 0
      ? `, counting the ${formatPence(reimbursedPence)} that we had reimbursed`
      : '';
  return {
    title: 'A payment came back',
    body: `We told you that your ${formatPence(amountPence)} to ${payee.name} was paid, but their bank has now rejected it. The money and any fee are back in your account${counting}.`,
  };
}

/** Gives a concluded payment the opposite outcome, with new entries, and tells the customer. */
export async function correctOutcome(tx: Tx, bank: Bank, exception: ExceptionRecord) {
  const { paymentId, rejectReason } = exception;
  const { payment } = await readAll(tx, {
    payment: paymentId ? payments(bank).doc(paymentId) : null,
  });
  if (!payment?.confirmedAt) throw notFound('payment');
  const { id, accountId, amountPence, ownerUserId } = payment;
  const { book } = await readAll(tx, { book: bookOf(bank, accountId, Object.values(keysOf(id))) });

  const isPaid = payment.status === 'rejected';
  const news = isPaid ? takeAgain(tx, book, payment) : giveBack(tx, book, payment);
  if (!isPaid) undoNomination(tx, book, payment);
  tx.update(payments(bank).doc(id), {
    status: isPaid ? 'completed' : 'rejected',
    feePence: isPaid ? 0 : payment.feePence,
    rejectReason,
    isCorrected: true,
  });
  tx.set(
    usageOn(bank, accountId, ukDate(payment.confirmedAt)),
    { paidPence: FieldValue.increment(isPaid ? amountPence : -amountPence) },
    { merge: true },
  );
  markChanged(tx, bank, ownerUserId, 'payments');
  raiseNotice(tx, bank, ownerUserId, {
    ...news,
    id: `corrected_${id}`,
    topic: 'payments',
    link: { to: 'payment', id },
  });
}
