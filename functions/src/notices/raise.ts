import { FieldValue } from 'firebase-admin/firestore';
import { morningOf, type NoticeContent } from '../../../domain/notices/model';
import type { Instant } from '../../../domain/time/clock';
import { type Bank, today } from '../core/bank';
import { markChanged } from '../core/changes';
import type { Tx } from '../core/documents';
import { unreadOf } from '../people/records';
import { cancelText, queueText } from '../texts/queue';
import { noticesOf } from './records';

interface NewNotice extends NoticeContent {
  /** A text to send as well, unless it is still waiting at `staleAt`. */
  text?: { body: string; staleAt: Instant };
}

const textId = (userId: string, noticeId: string) => `${userId}_${noticeId}`;

/**
 * Puts a notice in a customer's inbox, in the same commit as its cause. It reads nothing, so call
 * it only on the path that makes the change, and not on a repeat.
 */
export function raiseNotice(tx: Tx, bank: Bank, userId: string, notice: NewNotice): void {
  const { id, topic, title, body, link, text } = notice;
  const raisedAt = bank.clock.now();
  tx.set(noticesOf(bank, userId).doc(id), {
    id,
    topic,
    title,
    body,
    ...(link && { link }),
    raisedAt,
    unread: true,
  });
  tx.set(unreadOf(bank, userId), { notices: FieldValue.increment(1) }, { merge: true });
  markChanged(tx, bank, userId, 'notices');
  if (!text) return;
  queueText(tx, bank, {
    id: textId(userId, id),
    userId,
    body: `Coppice: ${text.body}`,
    sendAt: Math.max(raisedAt, morningOf(today(bank))),
    staleAt: text.staleAt,
  });
}

/** Stops a notice's text, if it has not gone, because it is no longer true. */
export const withdrawNoticeText = (tx: Tx, bank: Bank, userId: string, noticeId: string): void =>
  cancelText(tx, bank, textId(userId, noticeId));
