import { randomUUID } from 'node:crypto';
import type { Instant } from '../../domain/time/clock';
import type { Bank } from '../../functions/src/core/bank';
import { readAll } from '../../functions/src/core/documents';
import { transact } from '../../functions/src/core/transact';
import { bookOf } from '../../functions/src/ledger/book';
import { post, type Posting } from '../../functions/src/ledger/post';

/** The same bank with its business clock stopped at another moment. */
export const at = (bank: Bank, instant: Instant): Bank => ({
  ...bank,
  clock: { now: () => instant },
});

export interface Sample {
  at: Instant;
  /** Below zero for money out. */
  pence: number;
  counterparty: string;
  reference: string;
  leg?: Posting['leg'];
}

export const postingOf = ({ pence, counterparty, reference, leg = 'amount' }: Sample): Posting => ({
  cause: 'external',
  causeId: randomUUID(),
  leg,
  direction: pence > 0 ? 'in' : 'out',
  amountPence: Math.abs(pence),
  counterparty,
  reference,
});

/** Posts samples, in time order, through the real ledger and in one commit. */
export function postSamples(bank: Bank, accountId: string, samples: Sample[]) {
  const postings = samples.map(sample => ({ ...postingOf(sample), at: sample.at }));
  return transact(bank, async tx => {
    const { book } = await readAll(tx, { book: bookOf(bank, accountId, postings) });
    return postings.map(posting => {
      book.bank = at(bank, posting.at);
      return post(tx, book, posting);
    });
  });
}

/** Posts money in, or out if `pence` is below zero, now. */
export async function postSample(
  bank: Bank,
  accountId: string,
  pence: number,
  counterparty = 'Marsh Lane Café',
  reference = '',
) {
  const [entry] = await postSamples(bank, accountId, [
    { at: bank.clock.now(), pence, counterparty, reference },
  ]);
  return entry;
}
