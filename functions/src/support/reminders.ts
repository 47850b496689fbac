import differenceBy from 'lodash-es/differenceBy';
import { TEXT_IF_UNREAD_FOR } from '../../../domain/support/messages';
import { DAY } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import type { Tx } from '../core/documents';
import { cancelText, type QueuedText, queueText } from '../texts/queue';
import type { ThreadRecord } from './records';

const STALE_AFTER = 7 * DAY;

/** A text for each unread reply, except that one sent while a text is waiting shares that text. */
function remindersFor({ userId, unread, textedAt }: ThreadRecord): QueuedText[] {
  const texts: QueuedText[] = [];
  for (const { seq, sentAt } of unread) {
    if (sentAt < (texts.at(-1)?.sendAt ?? textedAt)) continue;
    texts.push({
      id: `reply_${userId}_${seq}`,
      userId,
      body: 'You have a new message from Coppice. Open the app to read it.',
      sendAt: sentAt + TEXT_IF_UNREAD_FOR,
      staleAt: sentAt + STALE_AFTER,
    });
  }
  return texts;
}

/** Brings the queued texts, and `after.textedAt`, into line with what is now unread. */
export function updateReminders(tx: Tx, bank: Bank, before: ThreadRecord, after: ThreadRecord) {
  const had = remindersFor(before);
  // A text that has gone still covers the replies that shared it, once its own is read.
  const gone = differenceBy(had, remindersFor(after), 'id').findLast(
    ({ sendAt }) => sendAt <= bank.clock.now(),
  );
  if (gone) after.textedAt = gone.sendAt;
  const needs = remindersFor(after);
  for (const { id } of differenceBy(had, needs, 'id')) cancelText(tx, bank, id);
  for (const text of differenceBy(needs, had, 'id')) queueText(tx, bank, text);
}
