import { finalResponseText, TOPIC_LABELS } from '../../../domain/cases/complaints';
import { mayBeExtended } from '../../../domain/cases/deadlines';
import type { Complaint, Topic } from '../../../domain/cases/model';
import type { Input } from '../../../domain/contract';
import { notFound, Refusal } from '../../../domain/core/refusal';
import type { caseCalls } from '../../../domain/support/caseCalls';
import type { SupportMessage } from '../../../domain/support/messages';
import { cleanText } from '../../../domain/text/clean';
import { formatDate } from '../../../domain/time/format';
import type { Handlers } from '../access/handler';
import { type Bank, today } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { transact } from '../core/transact';
import { idInUse } from '../support/messages';
import type { OpenThread } from '../support/thread';
import {
  acknowledge,
  addOpeningWords,
  answerCase,
  changeCase,
  deadlineOf,
  newCase,
  ofKind,
  readsForOpening,
  saveCase,
} from './cases';

const MOST_OPEN = 20;

interface Opening {
  message: SupportMessage;
  topic: Topic;
  by: 'customer' | 'agent';
}

async function openComplaint(tx: Tx, open: OpenThread, { message, topic, by }: Opening) {
  const complaint: Complaint = {
    ...(await newCase(tx, open, message, { kind: 'complaint', topic })),
    finalResponse: null,
  };
  open.thread.complaintCount += 1;
  return acknowledge(tx, open, complaint, by);
}

const complain = (
  bank: Bank,
  { userId, id, topic, body }: Input<'recordComplaint'>,
  takenBy?: string,
) =>
  transact(bank, async tx => {
    const { open, sent, made } = await readAll(tx, readsForOpening(bank, userId, id));
    // It may have been stored by 1.0.0, which did not clean complaints.
    if (made?.kind === 'complaint' && cleanText(made.body) === body && made.topic === topic) {
      return made;
    }
    if (sent) throw idInUse();
    if (!takenBy && open.thread.openComplaints.length >= MOST_OPEN) {
      throw new Refusal(
        'over_limit',
        `You have ${MOST_OPEN} complaints open. Send this as a message, and we'll record it for you.`,
      );
    }
    const message = addOpeningWords(tx, open, { id, body }, takenBy);
    return openComplaint(tx, open, { message, topic, by: takenBy ? 'agent' : 'customer' });
  });

const changeComplaint = (
  bank: Bank,
  { userId, complaintId }: { userId: string; complaintId: string },
  change: (tx: Tx, open: OpenThread, complaint: Complaint) => Complaint | Promise<Complaint>,
) =>
  changeCase(bank, userId, complaintId, (tx, open, found) =>
    change(tx, open, ofKind('complaint', found)),
  );

export const complaintHandlers = {
  makeComplaint: (bank, { uid }, complaint) => complain(bank, { ...complaint, userId: uid }),

  recordComplaint: (bank, { staff }, complaint) => complain(bank, complaint, staff.firstName),

  raiseComplaint: (bank, _agent, { userId, messageId, topic }) =>
    transact(bank, async tx => {
      const { open, sent, made } = await readAll(tx, readsForOpening(bank, userId, messageId));
      if (made?.kind === 'complaint') return made;
      if (made) {
        throw new Refusal('conflict', `That message opened ${made.reference}. Choose another.`);
      }
      if (!sent || sent.fromAgent) throw notFound('message from this customer');
      return openComplaint(tx, open, { message: sent, topic, by: 'agent' });
    }),

  investigateComplaint: (bank, _agent, which) =>
    changeComplaint(bank, which, (tx, open, complaint) =>
      saveCase<Complaint>(tx, open, { ...complaint, status: 'investigating' }),
    ),

  correctComplaintTopic: (bank, { staff }, { topic, ...which }) =>
    changeComplaint(bank, which, async (tx, open, complaint) => {
      if (complaint.topic === topic) return complaint;
      const corrected = { ...complaint, topic };
      if (!mayBeExtended(corrected)) corrected.extendedBecause = null;
      corrected.dueOn = await deadlineOf(bank, corrected);
      return saveCase(tx, open, corrected, {
        agentName: staff.firstName,
        body: `We've recorded that complaint ${complaint.reference} is about ${TOPIC_LABELS[topic].toLowerCase()}. We must answer it by ${formatDate(corrected.dueOn)}.`,
      });
    }),

  answerComplaint: (bank, { staff }, { outcome, body, waivesTimeLimits, ...which }) =>
    changeComplaint(bank, which, (tx, open, complaint) => {
      const finalResponse = { outcome, body, waivesTimeLimits, sentOn: today(bank) };
      return answerCase(
        tx,
        open,
        { ...complaint, finalResponse },
        { agentName: staff.firstName, body: finalResponseText(complaint.reference, finalResponse) },
      );
    }),
} satisfies Partial<Handlers<typeof caseCalls>>;
