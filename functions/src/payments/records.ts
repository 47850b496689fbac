import { BANK, type UkAccount } from '../../../domain/accounts/bankDetails';
import { notFound, Refusal } from '../../../domain/core/refusal';
import type { Payee, Payment } from '../../../domain/payments/model';
import type { RateTable } from '../../../domain/payments/rates';
import type { Proof } from '../../../domain/signIn/calls';
import { DAY, type Instant } from '../../../domain/time/clock';
import { accountNumbers } from '../accounts/records';
import type { Bank } from '../core/bank';
import { collectionAt, documentAt, readMany, readOne } from '../core/documents';
import { deletedAfter, type Expiring } from '../core/expiry';
import type { NamedAccount, ReturnedPayment } from '../core/paymentNetwork';
import type { ProofState } from '../signIn/proofState';

export interface PayeeRecord extends Payee {
  /** Set when the payee banks with us. */
  coppiceAccountId: string | null;
  addedAt: Instant;
}

export interface PaymentRecord extends Payment, Expiring {
  ownerUserId: string;
  payer: NamedAccount;
  payee: PayeeRecord;
  /** Kept here so that confirming one payment doesn't spoil the challenge for another. */
  challenge: ProofState['challenge'];
  /** A copy, because the session is deleted when it ends. Release 1.0.0 did not record this. */
  confirmedOn?: {
    sessionId: string;
    deviceName: string;
    signedInAt: Instant;
    proofBy: Proof['by'];
  };
  /** When to hand it to the network again, for as long as it has no outcome. */
  resendAt: Instant | null;
  /** An agent has replaced its first outcome with the opposite one. */
  isCorrected?: true;
  /** How much of it the bank has paid back to settle disputes. */
  reimbursedPence?: number;
}

export const payeesOf = (bank: Bank, userId: string) =>
  collectionAt<PayeeRecord>(bank, `users/${userId}/payees`);

export const payments = (bank: Bank) => collectionAt<PaymentRecord>(bank, 'payments');

/** A review is deleted a week after it could last be confirmed. Confirming it clears this. */
export const reviewExpiry = ({ expiresAt }: Payment) => deletedAfter(expiresAt + 7 * DAY);

/** Each idempotency key that has confirmed a payment, or been settled without doing so. */
export const paymentKeysOf = (bank: Bank, userId: string) =>
  collectionAt<{ paymentId: string }>(bank, `users/${userId}/paymentKeys`);

/** Incoming payments that were sent back, so that a repeat is never credited later. */
export const returnedPayments = (bank: Bank) =>
  collectionAt<ReturnedPayment>(bank, 'returnedPayments');

export const ratesDoc = (bank: Bank) => documentAt<RateTable>(bank, 'reference/rates');

export async function readRates(bank: Bank): Promise<RateTable> {
  const table = await readOne(ratesDoc(bank));
  if (!table) throw new Refusal('not_set_up', 'Our exchange rates have not been published yet.');
  return table;
}

export function ownPayment(payment: PaymentRecord | undefined, userId: string): PaymentRecord {
  if (payment?.ownerUserId !== userId) throw notFound('payment');
  return payment;
}

export const readPayment = async (bank: Bank, userId: string, paymentId: string) =>
  ownPayment(await readOne(payments(bank).doc(paymentId)), userId);

/** The latest payment to a payee that was confirmed and has not been rejected. */
export async function lastPaymentTo(bank: Bank, userId: string, payeeId: string) {
  const [last = null] = await readMany(
    payments(bank)
      .where('ownerUserId', '==', userId)
      .where('payeeId', '==', payeeId)
      .where('status', 'in', ['submitted', 'completed'])
      .orderBy('confirmedAt', 'desc')
      .limit(1),
  );
  return last;
}

export async function coppiceAccountIdOf(
  bank: Bank,
  { sortCode, accountNumber }: UkAccount,
): Promise<string | null> {
  if (sortCode !== BANK.sortCode || !/^\d{8}$/.test(accountNumber)) return null;
  return (await readOne(accountNumbers(bank).doc(accountNumber)))?.accountId ?? null;
}
