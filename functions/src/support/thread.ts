import cloneDeep from 'lodash-es/cloneDeep';
import isEqual from 'lodash-es/isEqual';
import { needsAgentToLift } from '../../../domain/accounts/stop';
import { isFraud } from '../../../domain/cases/model';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { type CombinedRead, readAll, readMany, readOne, type Tx } from '../core/documents';
import { PAGE_SIZE } from '../core/paging';
import { transact } from '../core/transact';
import { knownUser } from '../people/knownUser';
import { unreadOf, type UserRecord } from '../people/records';
import { messagesOf, type ThreadRecord, threads } from './records';
import { textIfLeftUnread } from './reminders';

/** A customer's thread as it was read. Change `thread`, then `saveThread`. */
export interface OpenThread {
  bank: Bank;
  user: UserRecord;
  thread: ThreadRecord;
  before: ThreadRecord;
}

const EMPTY_THREAD: Omit<ThreadRecord, 'userId' | 'customerName'> = {
  lastSeq: 0,
  lastCustomerSeq: 0,
  agentReadSeq: 0,
  unread: [],
  waitingSince: null,
  openSince: null,
  openComplaints: [],
  openDisputes: [],
  hasFraud: false,
  complaintCount: 0,
  complaintDueAt: null,
};

/** Every customer has a thread, though it is stored only once it is used. */
const threadFor = ({ id, fullName }: UserRecord, stored?: ThreadRecord): ThreadRecord => ({
  ...EMPTY_THREAD,
  ...stored,
  userId: id,
  customerName: fullName,
});

/** For `readAll`. */
export function threadOf(bank: Bank, userId: string): CombinedRead<OpenThread> {
  const [customer, threadRef] = [knownUser(bank, userId), threads(bank).doc(userId)];
  return {
    refs: [...customer.refs, threadRef],
    build(dataAt) {
      const user = customer.build(dataAt);
      const before = threadFor(user, dataAt(threadRef));
      return { bank, user, before, thread: cloneDeep(before) };
    },
  };
}

/**
 * A change to one of these raises a notification. A change to any other, such as a read mark, does
 * not.
 */
const NEWS_FIELDS = ['lastSeq', 'openComplaints', 'openDisputes'] as const;

/** The only writer of a thread, so that the badge and the reminder texts always agree with it. */
export function saveThread(tx: Tx, { bank, user, thread, before }: OpenThread): void {
  const isStoppedByUs = needsAgentToLift(user.paymentStop);
  thread.hasFraud = thread.openDisputes.some(isFraud) || isStoppedByUs;
  // We have promised to lift that stop, so the thread stays in a queue until someone does.
  if (isStoppedByUs) thread.openSince ??= bank.clock.now();
  if (isEqual(thread, before)) return;
  if (!isEqual(thread.unread, before.unread)) {
    tx.set(unreadOf(bank, user.id), { replies: thread.unread.length }, { merge: true });
    for (const reply of thread.unread) {
      if (reply.seq > before.lastSeq) textIfLeftUnread(tx, bank, user.id, reply);
    }
  }
  tx.set(threads(bank).doc(user.id), thread);
  const isNews = NEWS_FIELDS.some(field => !isEqual(thread[field], before[field]));
  markChanged(tx, bank, user.id, isNews ? 'support' : 'threadStatus');
}

/** A thread with its latest page of messages, or with the page before `beforeSeq`. */
export async function readThread(bank: Bank, user: UserRecord, beforeSeq?: number, fromSeq = 0) {
  const newest = messagesOf(bank, user.id)
    .where('seq', '>=', fromSeq)
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE);
  const [stored, page] = await Promise.all([
    readOne(threads(bank).doc(user.id)),
    readMany(beforeSeq === undefined ? newest : newest.where('seq', '<', beforeSeq)),
  ]);
  const thread = threadFor(user, stored);
  return {
    ...thread,
    messages: page.reverse(),
    unreadSeqs: thread.unread.map(({ seq }) => seq),
  };
}

/** For a call that changes the thread's own record and nothing else. */
export const changeThread = (bank: Bank, userId: string, change: (thread: ThreadRecord) => void) =>
  transact(bank, async tx => {
    const { open } = await readAll(tx, { open: threadOf(bank, userId) });
    change(open.thread);
    saveThread(tx, open);
    return {};
  });
