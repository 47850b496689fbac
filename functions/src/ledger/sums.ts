import { AggregateField, type Query } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/core/refusal';
import { type IsoDate, plusDays } from '../../../domain/time/calendar';
import { ukInstant } from '../../../domain/time/ukTime';
import type { Transaction } from '../../../domain/transactions/model';
import type { Tx } from '../core/documents';
import type { TransactionRecord } from './records';

type Entries = Query<TransactionRecord>;

/** Firestore bills one read for each 1,000 entries that it adds up, so a sum costs 100 at most. */
const MOST_SUMMED = 100_000;

/** Both UK dates are included, and either may be left out. */
export function postedBetween(entries: Entries, { from, to }: { from?: IsoDate; to?: IsoDate }) {
  const since = from ? entries.where('postedAt', '>=', ukInstant(from)) : entries;
  return to ? since.where('postedAt', '<', ukInstant(plusDays(to, 1))) : since;
}

/** Counts and adds up posted entries from an index, without reading any of them. */
export async function sumPosted(
  tx: Tx,
  entries: Entries,
  { causes, leg }: { causes: Transaction['cause'][]; leg: Transaction['leg'] },
) {
  const found = await tx.get(
    entries
      .where('cause', 'in', causes)
      .where('leg', '==', leg)
      .where('status', '==', 'posted')
      .limit(MOST_SUMMED)
      .aggregate({ count: AggregateField.count(), amountPence: AggregateField.sum('amountPence') }),
  );
  if (found.data().count < MOST_SUMMED) return found.data();
  throw new Refusal('against_rules', "That's too much to add up at once. Choose fewer dates.");
}
