import { type SupportMessage, TEXT_IF_UNREAD_FOR } from '../../../domain/support/messages';
import { DAY } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { queueText, type TextChecks } from '../texts/queue';
import { threads } from './records';

const STALE_AFTER = 7 * DAY;

type Reply = Pick<SupportMessage, 'seq' | 'sentAt'>;

const causeFor = ({ seq }: Reply) => `reply_${seq}`;

/**
 * Queues a text about an unread reply. All such texts are worded alike, so only one is sent for
 * several replies.
 */
export const textIfLeftUnread = (tx: Tx, bank: Bank, userId: string, reply: Reply): void =>
  queueText(tx, bank, {
    userId,
    cause: causeFor(reply),
    body: 'You have a new message from Coppice. Open the app to read it.',
    sendAt: reply.sentAt + TEXT_IF_UNREAD_FOR,
    staleAt: reply.sentAt + STALE_AFTER,
  });

export const supportTextChecks: TextChecks = {
  async reply(tx, bank, { user, cause, body }) {
    const { thread } = await readAll(tx, { thread: threads(bank).doc(user.id) });
    return thread?.unread.map(causeFor).includes(cause) ? body : null;
  },
};
