import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import type { Bank } from './bank';
import { resultsOf } from './paging';

export interface SweepReport {
  done: number;
  failed: number;
}

/** Scheduled work. It may run twice, overlap itself or be cut off, and must be right even so. */
export interface Job {
  /** A cron expression, in UK time. */
  schedule: string;
  run(bank: Bank): Promise<SweepReport>;
}

const BATCH_SIZE = 500;

/**
 * Does `work` on every result of `query`. A document that fails is logged and passed over, and
 * the cursor only moves forward, so it neither stops the others nor comes round again.
 */
export async function sweep<Stored>(
  query: Query<Stored>,
  work: (doc: QueryDocumentSnapshot<Stored>) => Promise<unknown>,
  concurrency = 24,
): Promise<SweepReport> {
  const report = { done: 0, failed: 0 };
  const attempt = async (doc: QueryDocumentSnapshot<Stored>) => {
    try {
      await work(doc);
      report.done += 1;
    } catch (error) {
      report.failed += 1;
      logger.error(`Passed over ${doc.ref.path}`, error);
    }
  };
  await pMap(resultsOf(query, BATCH_SIZE), attempt, { concurrency });
  return report;
}
