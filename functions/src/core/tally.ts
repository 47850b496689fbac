// The one way that anything is counted against a rate limit.
import { randomInt } from 'node:crypto';
import type { CallLimit, RateLimit } from '../../../domain/core/limits';
import { isRefusal, Refusal } from '../../../domain/core/refusal';
import type { Instant } from '../../../domain/time/clock';
import { formatWait } from '../../../domain/time/format';
import type { Bank } from './bank';
import { derivedId } from './derivedId';
import { collectionAt, type CombinedRead, readAll, type Tx } from './documents';
import { deletedAfter, type Expiring } from './expiry';
import { inTurn } from './inTurn';
import { transact, withHook } from './transact';
import { writeGuard } from './writeGuard';

export interface Tally {
  /** Counts one more and gives the time that it is counted at, or throws `rate_limited`. */
  count(tx: Tx): Instant;
  /** Takes back what was counted at that time. */
  uncount(tx: Tx, countedAt: Instant): void;
}

/** What is counted and for whom, such as `['codesSent', mobile]`. Only its hash is stored. */
type TallyKey = readonly string[];

const tallyDoc = (bank: Bank, key: TallyKey, shard: number) =>
  collectionAt<Expiring & { times: Instant[] }>(bank, 'tallies').doc(
    derivedId(...key, String(shard)),
  );

const rateLimited = ({ what }: RateLimit, retryInMs: number) =>
  new Refusal(
    'rate_limited',
    `That's too many ${what} for now. Try again in ${formatWait(retryInMs)}.`,
    { retryInMs },
  );

/** For `readAll`. It picks a shard as it is made, so read the same one again to `uncount`. */
export function tallyOf(bank: Bank, limit: RateLimit, key: TallyKey): CombinedRead<Tally> {
  const { most, windowMs, shards = 1 } = limit;
  const ref = tallyDoc(bank, key, randomInt(shards));

  function save(tx: Tx, times: Instant[]) {
    if (times.length === 0) tx.delete(ref);
    else tx.set(ref, { times, ...deletedAfter(Math.max(...times) + windowMs) });
  }

  return {
    refs: [ref],
    build(dataAt) {
      const now = bank.securityClock.now();
      const times = dataAt(ref)?.times.filter(at => now - at < windowMs) ?? [];
      return {
        count(tx) {
          if (times.length + 1 > most / shards) {
            throw rateLimited(limit, Math.min(now, ...times) + windowMs - now);
          }
          save(tx, [...times, now]);
          return now;
        },
        uncount(tx, countedAt) {
          const place = times.indexOf(countedAt);
          const others = times.filter((_, index) => index !== place);
          save(tx, others);
        },
      };
    },
  };
}

/** Starts a count again from nothing. It needs no read. */
export function clearTally(tx: Tx, bank: Bank, { shards = 1 }: RateLimit, key: TallyKey): void {
  for (let shard = 0; shard < shards; shard += 1) tx.delete(tallyDoc(bank, key, shard));
}

/** Runs a call under the limit that the contract gives it. */
export async function withinLimit<Result>(
  bank: Bank,
  limit: CallLimit,
  key: TallyKey,
  run: (bank: Bank) => Promise<Result>,
): Promise<Result> {
  const source = tallyOf(bank, limit, key);
  if (limit.counts === 'changes') {
    const countIfChanged = writeGuard(source, (tx, tally) => tally.count(tx));
    return run(withHook(bank, countIfChanged));
  }

  const readTally = async (tx: Tx) => (await readAll(tx, { tally: source })).tally;
  const countedAt = await inTurn(bank, derivedId(...key), () =>
    transact(bank, async tx => (await readTally(tx)).count(tx)),
  );
  try {
    return await run(bank);
  } catch (error) {
    // A call that was refused for want of a provider cost nothing, so it is not counted.
    if (isRefusal(error, 'not_set_up')) {
      await transact(bank, async tx => (await readTally(tx)).uncount(tx, countedAt));
    }
    throw error;
  }
}
