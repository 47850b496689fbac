import { notFound, Refusal } from '../../../domain/core/refusal';
import { feeRefunded } from '../../../domain/fees/notices';
import { accountIdOf, type PostingKey, type Transaction } from '../../../domain/transactions/model';
import type { Bank } from '../core/bank';
import { readAll, readOne, type Tx } from '../core/documents';
import { transact } from '../core/transact';
import { bookOf, entryIn } from '../ledger/book';
import { post } from '../ledger/post';
import { transactionsOf } from '../ledger/records';
import { raiseNotice } from '../notices/raise';

/** A refund has the same cause as its charge. That links the two, and allows only one refund. */
export const refundKeyOf = ({ cause, causeId }: PostingKey): PostingKey => ({
  cause,
  causeId,
  leg: 'reversal',
});

export async function readCharge(bank: Bank, transactionId: string): Promise<Transaction> {
  const entry = await readOne(transactionsOf(bank, accountIdOf(transactionId)).doc(transactionId));
  if (entry?.leg !== 'charge') throw notFound('fee');
  return entry;
}

/** Refunds a posted charge. It reads, so call it before any write. */
export async function postRefund(tx: Tx, bank: Bank, charge: Transaction): Promise<Transaction> {
  const key = refundKeyOf(charge);
  const { book } = await readAll(tx, { book: bookOf(bank, charge.accountId, [key]) });
  if (entryIn(book, key)) throw new Refusal('conflict', 'That fee has already been refunded.');
  const refund = post(tx, book, {
    ...key,
    direction: 'in',
    amountPence: charge.amountPence,
    counterparty: `Refund: ${charge.counterparty}`,
    reference: charge.reference,
    period: charge.period,
  });
  raiseNotice(tx, bank, book.account.ownerUserId, feeRefunded(charge, refund));
  return refund;
}

export async function refundFee(bank: Bank, transactionId: string): Promise<Transaction> {
  // A posted entry never changes, so it is safe to read it outside the transaction.
  const charge = await readCharge(bank, transactionId);
  if (charge.status !== 'posted')
    throw new Refusal('against_rules', 'That fee has not been taken.');
  return transact(bank, tx => postRefund(tx, bank, charge));
}
