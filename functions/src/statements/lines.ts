import sumBy from 'lodash-es/sumBy';
import { type IsoDate, plusDays } from '../../../domain/time/calendar';
import type { Transaction } from '../../../domain/transactions/model';
import type { Bank } from '../core/bank';
import { readCount, readMany } from '../core/documents';
import { resultsOf } from '../core/paging';
import { transactionsOf } from '../ledger/records';
import { postedBetween } from '../ledger/sums';

/** Most of a stored entry is its search words, so only these fields are fetched. */
export const LINE_FIELDS = [
  'id',
  'postedAt',
  'direction',
  'amountPence',
  'balanceAfterPence',
  'counterparty',
  'reference',
  'category',
  'note',
] as const;

/** Firestore's answers take far more memory than the lines in them, so few are held at once. */
export const LINES_A_READ = 500;

export type Line = Pick<Transaction, (typeof LINE_FIELDS)[number]>;

export interface Period {
  from: IsoDate;
  to: IsoDate;
}

/** What posted in a period, as a statement or an export shows it. */
export interface PeriodLines {
  /** Oldest first. */
  entries: Line[];
  openingPence: number;
  inPence: number;
  outPence: number;
  closingPence: number;
}

/** Gives null, having only counted them, if there are more than `most` lines. */
export async function readLines(
  bank: Bank,
  accountId: string,
  period: Period,
  most: number,
): Promise<PeriodLines | null> {
  const posted = transactionsOf(bank, accountId)
    .where('status', '==', 'posted')
    .orderBy('postedAt', 'desc');
  const inPeriod = postedBetween(posted, period);
  const [count, [lastBefore]] = await Promise.all([
    readCount(inPeriod.limit(most + 1)),
    readMany(postedBetween(posted, { to: plusDays(period.from, -1) }).limit(1)),
  ]);
  if (count > most) return null;

  const entries: Line[] = [];
  for await (const entry of resultsOf(inPeriod.select(...LINE_FIELDS), LINES_A_READ))
    entries.push(entry.data() as Line);
  entries.reverse();

  const total = (direction: Line['direction']) =>
    sumBy(entries, entry => (entry.direction === direction ? entry.amountPence : 0));
  const [inPence, outPence] = [total('in'), total('out')];
  const openingPence = lastBefore?.balanceAfterPence ?? 0;
  const closingPence = entries.at(-1)?.balanceAfterPence ?? openingPence;
  if (openingPence + inPence - outPence !== closingPence)
    throw new Error(
      `The ledger of ${accountId} does not reconcile from ${period.from} to ${period.to}`,
    );
  return { entries, openingPence, inPence, outPence, closingPence };
}
