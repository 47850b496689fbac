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
import { type CombinedRead, readOne, type Tx } from '../core/documents';
import { addBankMessage } from './messages';
import { complaintNumberDoc, complaintsOf } from './records';
import { type OpenThread, saveThread } from './thread';

const NUMBERS_START_AFTER = 100_000;

export async function readComplaint(bank: Bank, userId: string, id: string): Promise<Complaint> {
  const complaint = await readOne(complaintsOf(bank, userId).doc(id));
  if (!complaint) throw notFound('complaint');
  return complaint;
}

/** For `readAll`. */
export function nextComplaintNumber(bank: Bank): CombinedRead<number> {
  const ref = complaintNumberDoc(bank);
  return { refs: [ref], build: dataAt => (dataAt(ref)?.last ?? NUMBERS_START_AFTER) + 1 };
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
  number: number;
  by: 'customer' | 'agent';
}

export async function openComplaint(tx: Tx, open: OpenThread, opening: Opening) {
  const { message, topic, number, by } = opening;
  const receivedOn = ukDate(message.sentAt);
  const complaint: Complaint = {
    id: message.id,
    reference: `C${number}`,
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
  tx.set(complaintNumberDoc(open.bank), { last: number });
  return saveComplaint(tx, open, complaint);
}
