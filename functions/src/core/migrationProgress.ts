import type { Instant } from '../../../domain/time/clock';
import type { Bank } from './bank';
import { documentAt, readOne } from './documents';

export interface Progress {
  startedAt?: Instant;
  firstPassEndedAt?: Instant;
  secondPassEndedAt?: Instant;
  /** Both passes have ended, and no document is waiting to be tried again. */
  isFinished?: true;
}

/** By each migration's id. */
export const progressDoc = (bank: Bank) =>
  documentAt<Record<string, Progress>>(bank, 'migrations/progress');

/** For a query that would miss documents which this migration has yet to reach. */
export const isMigrated = async (bank: Bank, id: string): Promise<boolean> =>
  (await readOne(progressDoc(bank)))?.[id]?.isFinished ?? false;

/** Whether this release was running by then. Its first migration starts within a minute of a deploy. */
export async function wasUpgradedBy(bank: Bank, instant: Instant): Promise<boolean> {
  const progress = Object.values((await readOne(progressDoc(bank))) ?? {});
  return progress.some(({ startedAt = Infinity }) => startedAt <= instant);
}
