import { plusBusinessDays } from '../../../domain/calendar/holidays';
import { type ChequeDeposit, DAYS_TO_CLEAR } from '../../../domain/cheques/model';
import { notFound } from '../../../domain/core/refusal';
import { UNNAMED } from '../../../domain/transactions/model';
import { counterpartyKey } from '../../../domain/transactions/overrides';
import { readHolidays } from '../calendar/holidays';
import { type Bank, today } from '../core/bank';
import { derivedId } from '../core/derivedId';
import { collectionAt, readOne } from '../core/documents';
import type { Posting } from '../ledger/post';

export interface ChequeRecord extends ChequeDeposit {
  ownerUserId: string;
  /** Who it should be made out to. */
  businessName: string;
  /** The `counterpartyKey` of `payerName`. */
  payerKey?: string;
  /** As an agent read it. It is recorded as the cheque clears, though 1.0.0 recorded none. */
  codeLine?: string;
}

export const cheques = (bank: Bank) => collectionAt<ChequeRecord>(bank, 'cheques');

export const chequeUnderKey = (bank: Bank, userId: string, idempotencyKey: string) =>
  cheques(bank).doc(derivedId(userId, idempotencyKey));

export async function readCheque(
  bank: Bank,
  userId: string,
  chequeId: string,
): Promise<ChequeRecord> {
  const cheque = await readOne(cheques(bank).doc(chequeId));
  if (cheque?.ownerUserId !== userId) throw notFound('cheque');
  return cheque;
}

export const payerFields = (payerName?: string) =>
  payerName ? { payerName, payerKey: counterpartyKey(payerName) } : {};

/** When a cheque that is paid in now should clear. */
export async function readClearingDay(bank: Bank) {
  const date = today(bank);
  return plusBusinessDays(date, DAYS_TO_CLEAR, await readHolidays(bank, date));
}

export const creditFor = (
  { id, amountPence, payerName, branchName, clearsOn }: ChequeDeposit,
  status: Posting['status'],
): Posting => ({
  cause: 'cheque',
  causeId: id,
  leg: 'amount',
  direction: 'in',
  amountPence,
  counterparty: payerName ?? UNNAMED.cheque,
  reference: [payerName && 'Cheque', branchName && `${branchName} branch`]
    .filter(Boolean)
    .join(', '),
  clearsOn,
  status,
});
