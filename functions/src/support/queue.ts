import differenceBy from 'lodash-es/differenceBy';
import type { Page } from '../../../domain/core/fields';
import type { Queue } from '../../../domain/support/agentCalls';
import type { Bank } from '../core/bank';
import { readMany } from '../core/documents';
import { readPage } from '../core/paging';
import { type ThreadRecord, threads } from './records';

const QUEUE_ORDER = {
  waiting: 'waitingSince',
  open: 'openSince',
  complaints: 'complaintDueAt',
} as const;

/** Any more than this keep their ordinary places, and move up as these are answered. */
const MOST_PUT_FIRST = 100;

/** A page of a queue. Fraud comes first, except in the queue that is ordered by deadline. */
export async function readQueue(
  bank: Bank,
  queue: Queue,
  cursor?: string,
): Promise<Page<ThreadRecord>> {
  const by = QUEUE_ORDER[queue];
  const queued = threads(bank).where(by, '>=', 0);
  const [page, fraud] = await Promise.all([
    readPage(queued, { by, cursor, order: 'asc' }),
    queue === 'complaints'
      ? []
      : readMany(queued.where('hasFraud', '==', true).orderBy(by).limit(MOST_PUT_FIRST)),
  ]);
  const others = differenceBy(page.items, fraud, 'userId');
  return { items: cursor ? others : [...fraud, ...others], next: page.next };
}
