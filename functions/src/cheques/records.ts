import type { ChequeDeposit } from '../../../domain/cheques/model';
import { notFound } from '../../../domain/core/refusal';
import type { Bank } from '../core/bank';
import { derivedId } from '../core/derivedId';
import { collectionAt, readOne } from '../core/documents';
import type { Posting } from '../ledger/post';

export interface ChequeRecord extends ChequeDeposit {
  ownerUserId: string;
  /** Who it should be made out to. */
  businessName: string;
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

export const creditFor = (
  { id, amountPence, branchName }: ChequeDeposit,
  status: Posting['status'],
): Posting => ({
  cause: 'cheque',
  causeId: id,
  leg: 'amount',
  direction: 'in',
  amountPence,
  counterparty: 'Cheque deposit',
  reference: branchName ? `${branchName} branch` : '',
  status,
});
