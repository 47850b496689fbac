import { randomUUID } from 'node:crypto';
import { readAll } from '../../functions/src/core/documents';
import { transact } from '../../functions/src/core/transact';
import { bookOf } from '../../functions/src/ledger/book';
import { post } from '../../functions/src/ledger/post';

/** Posts £40 to Fenland Timber, or whatever `differences` make of it. */
export function postEntry(bank, { accountId }, differences = {}) {
  const posting = {
    cause: 'payment',
    causeId: randomUUID(),
    leg: 'amount',
    direction: 'out',
    amountPence: 4000,
    counterparty: 'Fenland Timber',
    reference: 'Order 7',
    ...differences,
  };
  return transact(bank, async tx => {
    const { book } = await readAll(tx, { book: bookOf(bank, accountId, [posting]) });
    return post(tx, book, posting);
  });
}
