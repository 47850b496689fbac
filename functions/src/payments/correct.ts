import { FieldValue } from 'firebase-admin/firestore';
import { notFound } from '../../../domain/core/refusal';
import { formatPence } from '../../../domain/money/format';
import { ukDate } from '../../../domain/time/ukTime';
import type { PostingKey } from '../../../domain/transactions/model';
import { usageOn } from '../accounts/records';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll, type Tx } from '../core/documents';
import { bankCreditKey, postBankCredit } from '../ledger/bankCredit';
import { type Book, bookOf, entryIn } from '../ledger/book';
import { post } from '../ledger/post';
import { amountAndPayee, tellPayer } from './conclude';
import type { ExceptionRecord } from './exceptions';
import { undoNomination } from './nominated';
import { type PaymentRecord, payments } from './records';

const keysOf = (causeId: string) =>
  ({
    taken: { cause: 'latePayment', causeId, leg: 'amount' },
    covered: bankCreditKey('goodwill', causeId),
    givenBack: { cause: 'returnedPayment', causeId, leg: 'amount' },
    // An agent's refund of the fee has this key too, so the fee can't be given back twice.
    feeRefund: { cause: 'payment', causeId, leg: 'reversal' },
  }) satisfies Record<string, PostingKey>;

/** The customer was told that they would pay no fee, so only the amount is taken. */
function takeAgain(tx: Tx, book: Book, payment: PaymentRecord, coversShortfall: boolean) {
  const { id, amountPence, payee, reference } = payment;
  const { covered, taken } = keysOf(id);
  const coveredPence = coversShortfall ? amountPence - book.account.availablePence : 0;
  if (coveredPence > 0)
    postBankCredit(tx, book, { ...covered, amountPence: coveredPence, reference: payee.name });
  const entry = { amountPence, counterparty: payee.name, reference };
  post(tx, book, { ...taken, ...entry, direction: 'out' });
  const covering =
    coveredPence > 0
      ? `, and paid in the ${formatPence(coveredPence)} that it lacked, so you owe us nothing`
      : '';
  return {
    title: 'A rejected payment was paid after all',
    body: `We told you that your ${amountAndPayee(payment)} didn't go through, but their bank has now paid it. We've taken it from your account again${covering}. Message us if you have paid them twice.`,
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
    body: `We told you that your ${amountAndPayee(payment)} was paid, but their bank has now rejected it. The money and any fee are back in your account${counting}.`,
  };
}

async function paymentIn(tx: Tx, bank: Bank, { paymentId }: ExceptionRecord) {
  const { payment } = await readAll(tx, {
    payment: paymentId ? payments(bank).doc(paymentId) : null,
  });
  if (!payment?.confirmedAt) throw notFound('payment');
  return { ...payment, confirmedAt: payment.confirmedAt };
}

/** Someone who was told of a rejection is about to pay again, so this can't wait for an agent. */
export function warnMayBePaid(tx: Tx, bank: Bank, payment: PaymentRecord): void {
  tellPayer(tx, bank, payment, 'mayBePaid', {
    title: "Don't make this payment again yet",
    body: `We told you that your ${amountAndPayee(payment)} didn't go through, but their bank now says that it did. We're checking. If it was paid, we'll take it from your account again, so keep the money there.`,
  });
}

export async function confirmRejection(tx: Tx, bank: Bank, exception: ExceptionRecord) {
  const payment = await paymentIn(tx, bank, exception);
  tellPayer(tx, bank, payment, 'stillRejected', {
    title: "That payment wasn't made",
    body: `We've checked, and your ${amountAndPayee(payment)} didn't go through. We won't take the money, and you can pay them again.`,
  });
}

/**
 * Gives a concluded payment the opposite outcome, with new entries, and tells the customer. With
 * `coversShortfall`, the bank bears whatever part of a late payment the account no longer holds.
 */
export async function correctOutcome(
  tx: Tx,
  bank: Bank,
  exception: ExceptionRecord,
  { coversShortfall }: { coversShortfall: boolean },
) {
  const payment = await paymentIn(tx, bank, exception);
  const { id, accountId, amountPence, ownerUserId } = payment;
  const { book } = await readAll(tx, { book: bookOf(bank, accountId, Object.values(keysOf(id))) });

  const isPaid = payment.status === 'rejected';
  const news = isPaid ? takeAgain(tx, book, payment, coversShortfall) : giveBack(tx, book, payment);
  if (!isPaid) undoNomination(tx, book, payment);
  tx.update(payments(bank).doc(id), {
    status: isPaid ? 'completed' : 'rejected',
    feePence: isPaid ? 0 : payment.feePence,
    rejectReason: exception.rejectReason,
    isCorrected: true,
  });
  tx.set(
    usageOn(bank, accountId, ukDate(payment.confirmedAt)),
    { paidPence: FieldValue.increment(isPaid ? amountPence : -amountPence) },
    { merge: true },
  );
  markChanged(tx, bank, ownerUserId, 'payments');
  tellPayer(tx, bank, payment, 'corrected', news);
}
