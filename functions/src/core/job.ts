import { FieldPath, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import sumBy from 'lodash-es/sumBy';
import pMap from 'p-map';
import type { Bank } from './bank';
import { documentAt, readOne } from './documents';
import { resultsOf } from './paging';

export interface SweepReport {
  done: number;
  failed: number;
  /** Time ran out. The next run carries on from where this one stopped. */
  unfinished?: true;
  /** This run began at a bookmark, and an earlier run passed over a document before that point. */
  failedEarlier?: true;
}

/** The jobs of one schedule share one deployed function. */
export type Schedule = 'everyMinute' | 'hourly';

/** Scheduled work. It may run twice, overlap itself or be cut off, and must be right even so. */
export interface Job {
  schedule: Schedule;
  run(bank: Bank): Promise<SweepReport>;
}

export const totalOf = (reports: SweepReport[]): SweepReport => ({
  done: sumBy(reports, 'done'),
  failed: sumBy(reports, 'failed'),
  ...(reports.some(report => report.unfinished) && { unfinished: true }),
});

/** Whether a sweep has left any document undone since it last began from the start. */
export const hasPassedOver = ({ failed, failedEarlier }: SweepReport): boolean =>
  failed > 0 || failedEarlier === true;

const timeLeft = (bank: Bank) => (bank.stopAt ?? Infinity) - bank.securityClock.now();

const allowing = (bank: Bank, ms: number): Bank => ({
  ...bank,
  stopAt: bank.securityClock.now() + ms,
});

/** For a sweep that has others waiting behind it in the same job, so that they get a turn. */
export const withShareOfTime = (bank: Bank, share: number): Bank =>
  allowing(bank, timeLeft(bank) * share);

/** The rest of a function's time is for finishing the documents that are already in hand. */
const SHARE_FOR_STARTING_WORK = 2 / 3;

/**
 * Runs jobs side by side, so that one which is slow or broken holds up no other, and has them
 * stop before `timeLimitMs`.
 */
export async function runJobs(
  bank: Bank,
  jobs: Record<string, Job>,
  timeLimitMs: number,
): Promise<SweepReport> {
  const timed = allowing(bank, timeLimitMs * SHARE_FOR_STARTING_WORK);
  const reports = await pMap(Object.entries(jobs), async ([name, job]) => {
    try {
      return await job.run(timed);
    } catch (error) {
      logger.error(`The job ${name} failed`, error);
      return { done: 0, failed: 1 };
    }
  });
  return totalOf(reports);
}

interface Sweep<Stored> {
  /** Unique among sweeps. Its bookmark is stored under this name. */
  name: string;
  /** The documents to work on, with no order of its own. */
  query: Query<Stored>;
  /** The field that orders them, which is the one in the query's range filter. Ids break ties. */
  by?: keyof Stored & string;
  work(...docs: QueryDocumentSnapshot<Stored>[]): Promise<unknown>;
  /** The most documents that `work` is given together. If it fails, it is given each one alone. */
  groupSize?: number;
  /** The most documents that are in hand at once. */
  concurrency?: number;
}

const BATCH_SIZE = 500;
const GROUPS_AT_ONCE = 24;

/** The cursor of the last document taken by a sweep that ran out of time. */
const bookmarkOf = (bank: Bank, name: string) =>
  documentAt<{ after: unknown[]; hasFailures: boolean }>(bank, `sweeps/${name}`);

async function* inGroups<Item>(items: AsyncIterable<Item>, size: number) {
  const group: Item[] = [];
  for await (const item of items) {
    group.push(item);
    if (group.length === size) yield group.splice(0);
  }
  if (group.length > 0) yield group;
}

/**
 * Does `work` on every result of `query`, or on as many as there is time for. A document that fails
 * is logged and passed over. The next run starts where this one stopped, and only goes back to the
 * start once a run has reached the end, so documents that keep failing can't hold up the rest.
 */
export async function sweep<Stored>(
  bank: Bank,
  { name, query, by, work, groupSize = 1, concurrency = GROUPS_AT_ONCE * groupSize }: Sweep<Stored>,
): Promise<SweepReport> {
  const report: SweepReport = { done: 0, failed: 0 };
  const ordered = (by ? query.orderBy(by) : query).orderBy(FieldPath.documentId());
  // Most runs have nothing to do, and this way they cost one read.
  if ((await ordered.limit(1).get()).empty) return report;

  const bookmark = await readOne(bookmarkOf(bank, name));
  if (bookmark?.hasFailures) report.failedEarlier = true;
  let last: QueryDocumentSnapshot<Stored> | undefined;

  async function* whileThereIsTime() {
    const rest = bookmark ? ordered.startAfter(...bookmark.after) : ordered;
    for await (const doc of resultsOf(rest, BATCH_SIZE)) {
      if (timeLeft(bank) <= 0) {
        report.unfinished = true;
        return;
      }
      last = doc;
      yield doc;
    }
  }

  async function attempt(docs: QueryDocumentSnapshot<Stored>[]) {
    try {
      await work(...docs);
      report.done += docs.length;
    } catch (error) {
      if (docs.length > 1) {
        logger.warn(`Trying ${docs.length} from ${docs[0]?.ref.path} one at a time`, error);
        for (const doc of docs) await attempt([doc]);
      } else {
        report.failed += 1;
        logger.error(`Passed over ${docs[0]?.ref.path}`, error);
      }
    }
  }

  const size = Math.min(groupSize, concurrency);
  await pMap(inGroups(whileThereIsTime(), size), attempt, {
    concurrency: Math.floor(concurrency / size),
  });
  if (report.unfinished && last) {
    await bookmarkOf(bank, name).set({
      after: by ? [last.get(by), last.ref] : [last.ref],
      hasFailures: hasPassedOver(report),
    });
  }
  if (!report.unfinished && bookmark) await bookmarkOf(bank, name).delete();
  return report;
}
