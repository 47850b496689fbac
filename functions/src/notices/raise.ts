import { FieldValue } from 'firebase-admin/firestore';
import type { NoticeContent } from '../../../domain/notices/model';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll, type Tx } from '../core/documents';
import { deferWrite } from '../core/transact';
import { unreadOf } from '../people/records';
import { type NewText, queueText } from '../texts/queue';
import { noticesOf } from './records';

interface NewNotice extends NoticeContent {
  /** A text to send as well. Its cause is the notice's id. */
  text?: Pick<NewText, 'body' | 'staleAt' | 'urgent'>;
  /** Another number that gets the same text. */
  copyTo?: string;
}

export const fromCoppice = (words: string): string => `Coppice: ${words}`;

/**
 * Puts a notice in a customer's inbox, in the same commit as its cause. If they already have one
 * with that id, it does nothing.
 */
export function raiseNotice(tx: Tx, bank: Bank, userId: string, notice: NewNotice): void {
  const { id, topic, title, body, link, offersClosing, text, copyTo } = notice;
  const ref = noticesOf(bank, userId).doc(id);
  const countsRef = unreadOf(bank, userId);
  const now = bank.clock.now();

  deferWrite(tx, ref.path, async () => {
    const { raised, counts } = await readAll(bank.db, { raised: ref, counts: countsRef });
    if (raised) return;
    // Instances' clocks differ a little, and a new notice must never be dated among those read.
    const raisedAt = Math.max(now, (counts?.noticesReadThrough ?? 0) + 1);
    tx.create(ref, {
      id,
      topic,
      title,
      body,
      ...(link && { link }),
      ...(offersClosing && { offersClosing }),
      raisedAt,
      unread: true,
    });
    tx.set(countsRef, { notices: FieldValue.increment(1) }, { merge: true });
    markChanged(tx, bank, userId, 'notices');
    if (!text) return;
    const queued = { ...text, userId, cause: id, body: fromCoppice(text.body), sendAt: now };
    queueText(tx, bank, queued);
    if (copyTo) queueText(tx, bank, { ...queued, cause: `${id}_copy`, to: copyTo });
  });
}
