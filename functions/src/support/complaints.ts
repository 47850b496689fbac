import min from 'lodash-es/min';
import { notFound } from '../../../domain/core/refusal';
import {
  acknowledgement,
  type Complaint,
  complaintCard,
  complaintDueOn,
  type Topic,
} from '../../../domain/support/complaints';
import type { SupportMessage } from '../../../domain/support/messages';
import { ukDate, ukInstant } from '../../../domain/time/ukTime';
import { readHolidays } from '../calendar/holidays';
import type { Bank } from '../core/bank';
import { readOne, type Tx } from '../core/documents';
import { issueReference } from '../core/references';
import { addBankMessage } from './messages';
import { complaintsOf } from './records';
import { type OpenThread, saveThread } from './thread';

export async function readComplaint(bank: Bank, userId: string, id: string): Promise<Complaint> {
  const complaint = await readOne(complaintsOf(bank, userId).doc(id));
  if (!complaint) throw notFound('complaint');
  return complaint;
}

/** Saves the thread too, which carries the deadlines that the queue shows. */
export function saveComplaint(tx: Tx, open: OpenThread, complaint: Complaint): Complaint {
  const { bank, thread } = open;
  const { id, reference, dueOn, status } = complaint;
  tx.set(complaintsOf(bank, thread.userId).doc(id), complaint);
  thread.openComplaints = thread.openComplaints.filter(other => other.id !== id);
  if (status !== 'answered') thread.openComplaints.push({ id, reference, dueOn, status });
  thread.complaintDueAt = min(thread.openComplaints.map(each => ukInstant(each.dueOn))) ?? null;
  saveThread(tx, open);
  return complaint;
}

interface Opening {
  /** The customer's words. The complaint dates from when they were sent. */
  message: SupportMessage;
  topic: Topic;
  by: 'customer' | 'agent';
}

export async function openComplaint(tx: Tx, open: OpenThread, opening: Opening) {
  const { message, topic, by } = opening;
  const receivedOn = ukDate(message.sentAt);
  const complaint: Complaint = {
    id: message.id,
    reference: await issueReference(tx, open.bank, 'C', open.user.id),
    topic,
    body: message.body,
    receivedAt: message.sentAt,
    dueOn: complaintDueOn(topic, receivedOn, await readHolidays(open.bank, receivedOn)),
    status: 'received',
    finalResponse: null,
  };
  addBankMessage(tx, open, {
    id: `${complaint.id}_received`,
    body: acknowledgement(complaint),
    about: complaintCard(complaint),
    quiet: by === 'customer',
  });
  open.thread.complaintCount += 1;
  return saveComplaint(tx, open, complaint);
}
