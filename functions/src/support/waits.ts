import type { DocumentReference } from 'firebase-admin/firestore';
import { type Wait, WAITS_KEPT } from '../../../domain/support/desk';
import type { Bank } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { type Job, sweep } from '../core/job';
import { transact } from '../core/transact';
import { newWaits, recentWaitsDoc } from './records';

/** Each has a document of its own, so that replies to different customers never lock each other. */
export function recordWait(tx: Tx, bank: Bank, wait: Wait): void {
  tx.create(newWaits(bank).doc(), wait);
}

const moveToRecent = (bank: Bank, ref: DocumentReference<Wait>) =>
  transact(bank, async tx => {
    const { wait, recent } = await readAll(tx, { wait: ref, recent: recentWaitsDoc(bank) });
    if (!wait) return;
    tx.set(recentWaitsDoc(bank), { waits: [...(recent?.waits ?? []), wait].slice(-WAITS_KEPT) });
    tx.delete(ref);
  });

/** Moves new waits into the one document from which Help works out the usual reply time. */
const updateReplyTime = (bank: Bank) =>
  sweep(bank, {
    name: 'updateReplyTime',
    query: newWaits(bank),
    by: 'to',
    work: doc => moveToRecent(bank, doc.ref),
    concurrency: 1,
  });

export const supportJobs = {
  updateReplyTime: { schedule: 'everyMinute', run: updateReplyTime },
} satisfies Record<string, Job>;
