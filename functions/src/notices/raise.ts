import { FieldValue } from 'firebase-admin/firestore';
import type { NoticeContent } from '../../../domain/notices/model';
import type { Instant } from '../../../domain/time/clock';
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
 * As `raiseNotice`, but with no read of its own, for a job that raises thousands. The notice must be
 * new, as one about an entry in the same commit is, and the caller must have read `unreadOf`.
 */
export function raiseNewNotice(
  tx: Tx,
  bank: Bank,
  userId: string,
  { id, topic, title, body, link, offersClosing, text, copyTo }: NewNotice,
  noticesReadThrough: Instant | undefined,
): void {
  const now = bank.clock.now();
  tx.create(noticesOf(bank, userId).doc(id), {
    id,
    topic,
    title,
    body,
    ...(link && { link }),
    ...(offersClosing && { offersClosing }),
    // Instances' clocks differ a little, and a new notice must never be dated among those read.
    raisedAt: Math.max(now, (noticesReadThrough ?? 0) + 1),
    unread: true,
  });
  tx.set(unreadOf(bank, userId), { notices: FieldValue.increment(1) }, { merge: true });
  markChanged(tx, bank, userId, 'notices');
  if (!text) return;
  const queued = { ...text, userId, cause: id, body: fromCoppice(text.body), sendAt: now };
  queueText(tx, bank, queued);
  if (copyTo) queueText(tx, bank, { ...queued, cause: `${id}_copy`, to: copyTo });
}

/**
 * Puts a notice in a customer's inbox, in the same commit as its cause. If they already have one
 * with that id, it does nothing.
 */
export function raiseNotice(tx: Tx, bank: Bank, userId: string, notice: NewNotice): void {
  const ref = noticesOf(bank, userId).doc(notice.id);
  deferWrite(tx, ref.path, async () => {
    const { raised, counts } = await readAll(bank.db, {
      raised: ref,
      counts: unreadOf(bank, userId),
    });
    if (!raised) raiseNewNotice(tx, bank, userId, notice, counts?.noticesReadThrough);
  });
}
