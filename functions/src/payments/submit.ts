// The steps that every payment takes, whether a customer confirms it or it pays out a closing account.
import * as logger from 'firebase-functions/logger';
import { Refusal } from '../../../domain/core/refusal';
import { HELD_FOR, type Payment } from '../../../domain/payments/model';
import type { Instant } from '../../../domain/time/clock';
import { ukDate } from '../../../domain/time/ukTime';
import { type AccountRecord, usageOn } from '../accounts/records';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll, type Tx } from '../core/documents';
import { connected } from '../core/providers';
import { amountAndCharge, type Book, bookOf } from '../ledger/book';
import type { BusinessRecord } from '../people/records';
import { concludePayment } from './conclude';
import { handToNetwork, nextResend } from './jobs';
import { credit, debit } from './postings';
import { type PayeeRecord, type PaymentRecord, payments } from './records';

interface Parties {
  account: AccountRecord;
  business: BusinessRecord;
  payee: PayeeRecord;
}

/** An unconfirmed payment. It has no fee or exchange rate unless `details` gives them. */
export function newPayment(
  { account, business, payee }: Parties,
  details: Pick<Payment, 'id' | 'amountPence' | 'reference' | 'createdAt'> &
    Partial<Omit<Payment, 'payee'>>,
): PaymentRecord {
  const { id: accountId, ownerUserId, sortCode, accountNumber } = account;
  return {
    accountId,
    ownerUserId,
    kind: payee.kind,
    status: 'awaiting_confirmation',
    payer: { name: business.name, sortCode, accountNumber },
    payeeId: payee.id,
    payee,
    currency: payee.currency,
    feePence: 0,
    fxRate: null,
    amountReceived: null,
    purpose: null,
    expiresAt: details.createdAt + HELD_FOR[payee.kind],
    challenge: null,
    confirmedAt: null,
    idempotencyKey: null,
    rejectReason: null,
    resendAt: null,
    ...details,
  };
}

/**
 * The payee's `Book` if they bank with us. Otherwise it refuses unless a payment network is
 * connected.
 */
export async function payeeBookOf(
  tx: Tx,
  bank: Bank,
  { id, payee }: PaymentRecord,
): Promise<Book | null> {
  if (!payee.coppiceAccountId) {
    connected(bank, 'network');
    return null;
  }
  const { book } = await readAll(tx, {
    book: bookOf(bank, payee.coppiceAccountId, amountAndCharge('external', id)),
  });
  if (book.account.status !== 'closed') return book;
  throw new Refusal('against_rules', "The payee's account is closed, so nothing was paid.");
}

interface Submission {
  book: Book;
  payeeBook: Book | null;
  now: Instant;
  /** What the account had paid on the UK day of `now`. */
  paidTodayPence: number;
}

/** Uses the day's allowance, and holds the money or, for a payee who banks with us, pays it. */
export function submitPayment(
  tx: Tx,
  { book, payeeBook, now, paidTodayPence }: Submission,
  reviewed: PaymentRecord,
): PaymentRecord {
  const { bank } = book;
  const payment: PaymentRecord = {
    ...reviewed,
    status: 'submitted',
    challenge: null,
    confirmedAt: now,
    deleteAt: null,
    resendAt: nextResend(now, now),
  };
  const paidPence = paidTodayPence + payment.amountPence;
  tx.set(usageOn(bank, payment.accountId, ukDate(now)), { paidPence }, { merge: true });
  if (payeeBook) {
    credit(tx, payeeBook, { ...payment, feePence: 0, payerName: payment.payer.name });
    return concludePayment(tx, book, payment, { type: 'completed', paymentId: payment.id });
  }
  debit(tx, book, payment, 'pending');
  tx.set(payments(bank).doc(payment.id), payment);
  markChanged(tx, bank, payment.ownerUserId, 'payments');
  return payment;
}

/** After the commit: gives the network a payment that needs it. If that fails, a job tries again. */
export async function handOver(bank: Bank, payment: PaymentRecord): Promise<void> {
  if (payment.status !== 'submitted') return;
  await handToNetwork(bank, payment).catch(() =>
    logger.warn(`Payment ${payment.id} is left for resendPayments`),
  );
}
