import type { SupportMessage, Thread } from '../../../domain/support/messages';
import { countOf } from '../../../domain/text/words';
import type { IsoDate } from '../../../domain/time/calendar';
import { formatRecentDate } from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import type { Outgoing } from '../../store/supportSlice';

export type ThreadRow = { key: string } & (
  | { kind: 'date' | 'new'; label: string }
  | { kind: 'message'; message: SupportMessage; isRead: boolean }
  | { kind: 'outgoing'; outgoing: Outgoing; isHeldUp: boolean }
);

/** Whether the thread now contains an outgoing message, even one whose response was lost. */
export const hasArrived = ({ id, seq }: Outgoing, messages: SupportMessage[]): boolean =>
  messages.some(message => message.id === id || (seq !== null && message.seq >= seq));

interface RowSources {
  thread: Thread | undefined;
  outbox: Outgoing[];
  /** The replies that go under the "new messages" line. */
  newSeqs: number[];
  today: IsoDate;
}

/** What the thread draws, oldest first: the bank's order, and then the outbox. */
export function threadRows({ thread, outbox, newSeqs, today }: RowSources): ThreadRow[] {
  const { messages = [], agentReadSeq = 0 } = thread ?? {};
  const firstNew = messages.find(({ seq }) => newSeqs.includes(seq));
  const rows: ThreadRow[] = [];
  let lastDate = '';

  function startDate(date: IsoDate) {
    if (date <= lastDate) return;
    rows.push({ kind: 'date', key: date, label: formatRecentDate(date, today) });
    lastDate = date;
  }

  for (const message of messages) {
    startDate(ukDate(message.sentAt));
    if (message === firstNew) {
      rows.push({ kind: 'new', key: 'new', label: countOf(newSeqs.length, 'new message') });
    }
    rows.push({ kind: 'message', key: message.id, message, isRead: message.seq <= agentReadSeq });
  }

  let isHeldUp = false;
  for (const outgoing of outbox.filter(each => !hasArrived(each, messages))) {
    startDate(today);
    rows.push({ kind: 'outgoing', key: outgoing.id, outgoing, isHeldUp });
    isHeldUp ||= outgoing.trouble !== null;
  }
  return rows;
}
