import { type Case, upgradeCase } from '../../../domain/cases/model';
import { notFound } from '../../../domain/core/refusal';
import type { QueuedThread } from '../../../domain/support/agentCalls';
import type { Desk, Wait } from '../../../domain/support/desk';
import type { SupportMessage } from '../../../domain/support/messages';
import type { Instant } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { collectionAt, documentAt, readOne } from '../core/documents';

export interface ThreadRecord extends QueuedThread {
  lastCustomerSeq: number;
  agentReadSeq: number;
  unread: Pick<SupportMessage, 'seq' | 'sentAt'>[];
  complaintCount: number;
  /** The start of the nearest deadline of any open case, for ordering. */
  complaintDueAt: Instant | null;
}

export const threads = (bank: Bank) => collectionAt<ThreadRecord>(bank, 'threads');

export const messagesOf = (bank: Bank, userId: string) =>
  collectionAt<SupportMessage>(bank, `threads/${userId}/messages`);

/** Cases of both kinds, in the collection that release 1.0.0 made for complaints. */
export const casesOf = (bank: Bank, userId: string) =>
  collectionAt<object>(bank, `threads/${userId}/complaints`).withConverter<Case>({
    toFirestore: (saved: Case) => saved,
    fromFirestore: stored => upgradeCase(stored.data()),
  });

export async function readCase(bank: Bank, userId: string, id: string): Promise<Case> {
  const found = await readOne(casesOf(bank, userId).doc(id));
  if (!found) throw notFound('case');
  return found;
}

export const deskDoc = (bank: Bank) =>
  documentAt<Pick<Desk, 'hours' | 'phone' | 'fraudPhone'>>(bank, 'reference/supportDesk');

export const recentWaitsDoc = (bank: Bank) => documentAt<{ waits: Wait[] }>(bank, 'support/waits');

export const newWaits = (bank: Bank) => collectionAt<Wait>(bank, 'newSupportWaits');
