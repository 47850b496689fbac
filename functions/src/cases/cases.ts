// What complaints and disputes share: opening one, saving it, and moving it on.
import min from 'lodash-es/min';
import { dueOnFor } from '../../../domain/cases/deadlines';
import { type Case, isOpen, STATUS_LABELS } from '../../../domain/cases/model';
import { acknowledgement, caseCard } from '../../../domain/cases/wording';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { openCasesIn } from '../../../domain/support/agentCalls';
import type { SupportMessage } from '../../../domain/support/messages';
import { ukDate, ukInstant } from '../../../domain/time/ukTime';
import { readHolidays } from '../calendar/holidays';
import type { Bank } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { issueReference } from '../core/references';
import { transact } from '../core/transact';
import { refuseVoidKey } from '../core/voidKeys';
import { addBankMessage, addCustomerMessage } from '../support/messages';
import { casesOf, messagesOf } from '../support/records';
import { type OpenThread, saveThread, threadOf } from '../support/thread';

type Matter = Parameters<typeof dueOnFor>[0];

export async function deadlineOf(bank: Bank, matter: Matter & Pick<Case, 'receivedAt'>) {
  const receivedOn = ukDate(matter.receivedAt);
  return dueOnFor(matter, receivedOn, await readHolidays(bank, receivedOn));
}

/** What the thread says about a change to a case. Without an `agentName` it shows as automatic. */
export interface News {
  body: string;
  agentName?: string;
  /** For something that the customer has just done themselves: no badge and no text. */
  quiet?: boolean;
}

/** Saves the thread too, which carries the deadlines that the queue shows. */
export function saveCase<Saved extends Case>(tx: Tx, open: OpenThread, saved: Saved, news?: News) {
  const { bank, thread } = open;
  const { id, reference, dueOn, status } = saved;
  tx.set(casesOf(bank, thread.userId).doc(id), saved);
  if (news) {
    addBankMessage(tx, open, { ...news, id: `${id}_${thread.lastSeq}`, about: caseCard(saved) });
  }

  const summary = { id, reference, dueOn, status };
  thread.openComplaints = thread.openComplaints.filter(other => other.id !== id);
  thread.openDisputes = thread.openDisputes.filter(other => other.id !== id);
  if (isOpen(saved)) {
    if (saved.kind === 'complaint') thread.openComplaints.push(summary);
    else thread.openDisputes.push({ ...summary, problem: saved.problem });
  }
  thread.complaintDueAt = min(openCasesIn(thread).map(each => ukInstant(each.dueOn))) ?? null;
  saveThread(tx, open);
  return saved;
}

/** For `readAll`, in a transaction that may open a case under the id of a customer's message. */
export const readsForOpening = (bank: Bank, userId: string, id: string) => ({
  key: refuseVoidKey(bank, userId, id),
  open: threadOf(bank, userId),
  sent: messagesOf(bank, userId).doc(id),
  made: casesOf(bank, userId).doc(id),
});

/** Puts the words that open a case in the thread. `takenBy` is the agent who heard them by phone. */
export function addOpeningWords(
  tx: Tx,
  open: OpenThread,
  words: Pick<SupportMessage, 'id' | 'body'> & Partial<Pick<SupportMessage, 'about'>>,
  takenBy?: string,
): SupportMessage {
  if (takenBy === undefined) return addCustomerMessage(tx, open, words);
  const body = `You told us by phone:\n\n${words.body}`;
  const message = addBankMessage(tx, open, { ...words, body, agentName: takenBy, quiet: true });
  open.thread.waitingSince ??= message.sentAt;
  return { ...message, body: words.body };
}

/** The fields that every new case has. It dates from when the customer sent `message`. */
export async function newCase<About extends Matter>(
  tx: Tx,
  { bank, user }: OpenThread,
  message: SupportMessage,
  matter: About,
) {
  const receivedAt = message.sentAt;
  return {
    ...matter,
    id: message.id,
    reference: await issueReference(tx, bank, matter.kind === 'complaint' ? 'C' : 'D', user.id),
    body: message.body,
    receivedAt,
    dueOn: await deadlineOf(bank, { ...matter, receivedAt }),
    status: 'received' as const,
    extendedBecause: null,
  };
}

export const acknowledge = <Opened extends Case>(
  tx: Tx,
  open: OpenThread,
  opened: Opened,
  by: 'customer' | 'agent',
) => saveCase(tx, open, opened, { body: acknowledgement(opened), quiet: by === 'customer' });

export function ofKind<Kind extends Case['kind']>(kind: Kind, found: Case) {
  if (found.kind !== kind) throw notFound(kind);
  return found as Extract<Case, { kind: Kind }>;
}

/** One transaction on a case that is still open. `change` ends with `saveCase`. */
export const changeCase = <Changed extends Case>(
  bank: Bank,
  userId: string,
  caseId: string,
  change: (tx: Tx, open: OpenThread, found: Case) => Changed | Promise<Changed>,
) =>
  transact(bank, async (tx): Promise<Changed> => {
    const { open, found } = await readAll(tx, {
      open: threadOf(bank, userId),
      found: casesOf(bank, userId).doc(caseId),
    });
    if (!found) throw notFound('case');
    if (!isOpen(found)) {
      const ending = STATUS_LABELS[found.status].toLowerCase();
      throw new Refusal('conflict', `${found.reference} has already been ${ending}.`);
    }
    return change(tx, open, found);
  });

/**
 * Closes a case with an agent's answer. The customer is then no longer waiting, unless they have
 * another case open or a message unread.
 */
export function answerCase<Answered extends Case>(
  tx: Tx,
  open: OpenThread,
  answered: Answered,
  news: News,
): Answered {
  const { thread } = open;
  const isLastOpen = openCasesIn(thread).length === 1;
  if (isLastOpen && thread.agentReadSeq >= thread.lastCustomerSeq) thread.waitingSince = null;
  return saveCase(tx, open, { ...answered, status: 'answered' }, news);
}
