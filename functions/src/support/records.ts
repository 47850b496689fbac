import type { SupportCase } from '../../../domain/support/agentCalls';
import type { Complaint } from '../../../domain/support/complaints';
import type { Desk, Wait } from '../../../domain/support/desk';
import type { SupportMessage } from '../../../domain/support/messages';
import type { Instant } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { collectionAt, documentAt } from '../core/documents';

export interface ThreadRecord extends SupportCase {
  lastCustomerSeq: number;
  agentReadSeq: number;
  unread: Pick<SupportMessage, 'seq' | 'sentAt'>[];
  complaintCount: number;
  /** The start of the nearest complaint deadline, for ordering. */
  complaintDueAt: Instant | null;
}

export const threads = (bank: Bank) => collectionAt<ThreadRecord>(bank, 'threads');

export const messagesOf = (bank: Bank, userId: string) =>
  collectionAt<SupportMessage>(bank, `threads/${userId}/messages`);

export const complaintsOf = (bank: Bank, userId: string) =>
  collectionAt<Complaint>(bank, `threads/${userId}/complaints`);

export const deskDoc = (bank: Bank) =>
  documentAt<Pick<Desk, 'hours' | 'phone' | 'fraudPhone'>>(bank, 'reference/supportDesk');

export const recentWaitsDoc = (bank: Bank) => documentAt<{ waits: Wait[] }>(bank, 'support/waits');

export const newWaits = (bank: Bank) => collectionAt<Wait>(bank, 'newSupportWaits');
