import { notFound, Refusal } from '../../../domain/core/refusal';
import type { supportCalls } from '../../../domain/support/calls';
import {
  type Complaint,
  complaintCard,
  finalResponseText,
} from '../../../domain/support/complaints';
import { cleanText } from '../../../domain/text/clean';
import type { Handlers } from '../access/handler';
import { type Bank, today } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { readPage } from '../core/paging';
import { transact } from '../core/transact';
import { refuseVoidKey } from '../core/voidKeys';
import { openComplaint, readComplaint, saveComplaint } from './complaints';
import { addBankMessage, addCustomerMessage, idInUse } from './messages';
import { complaintsOf, messagesOf } from './records';
import { type OpenThread, threadOf } from './thread';

const MOST_OPEN = 20;

const readForOpening = (tx: Tx, bank: Bank, userId: string, messageId: string) =>
  readAll(tx, {
    key: refuseVoidKey(bank, userId, messageId),
    open: threadOf(bank, userId),
    sent: messagesOf(bank, userId).doc(messageId),
    made: complaintsOf(bank, userId).doc(messageId),
  });

const advance = (
  bank: Bank,
  { userId, complaintId }: { userId: string; complaintId: string },
  change: (tx: Tx, open: OpenThread, complaint: Complaint) => Partial<Complaint>,
) =>
  transact(bank, async tx => {
    const { open, complaint } = await readAll(tx, {
      open: threadOf(bank, userId),
      complaint: complaintsOf(bank, userId).doc(complaintId),
    });
    if (!complaint) throw notFound('complaint');
    if (complaint.status === 'answered') {
      throw new Refusal('conflict', 'That complaint has already had its final response.');
    }
    return saveComplaint(tx, open, { ...complaint, ...change(tx, open, complaint) });
  });

export const complaintHandlers = {
  makeComplaint: (bank, { user }, { id, topic, body }) =>
    transact(bank, async tx => {
      const { open, sent, made } = await readForOpening(tx, bank, user.id, id);
      // It may have been stored by 1.0.0, which did not clean complaints.
      if (made && cleanText(made.body) === body && made.topic === topic) return made;
      if (sent) throw idInUse();
      if (open.thread.openComplaints.length >= MOST_OPEN) {
        throw new Refusal(
          'over_limit',
          `You have ${MOST_OPEN} complaints open. Send this as a message, and we'll record it for you.`,
        );
      }
      const message = addCustomerMessage(tx, open, { id, body });
      return openComplaint(tx, open, { message, topic, by: 'customer' });
    }),

  listComplaints: (bank, { user }, { cursor }) =>
    readPage(complaintsOf(bank, user.id), { by: 'receivedAt', cursor }),

  getComplaint: (bank, { user }, { complaintId }) => readComplaint(bank, user.id, complaintId),

  raiseComplaint: (bank, _agent, { userId, messageId, topic }) =>
    transact(bank, async tx => {
      const { open, sent, made } = await readForOpening(tx, bank, userId, messageId);
      if (made) return made;
      if (!sent || sent.fromAgent) throw notFound('message from this customer');
      return openComplaint(tx, open, { message: sent, topic, by: 'agent' });
    }),

  investigateComplaint: (bank, _agent, input) =>
    advance(bank, input, () => ({ status: 'investigating' })),

  answerComplaint: (bank, { staff }, { outcome, body, ...which }) =>
    advance(bank, which, (tx, open, complaint) => {
      const finalResponse = { outcome, body, sentOn: today(bank) };
      addBankMessage(tx, open, {
        id: `${complaint.id}_answered`,
        agentName: staff.firstName,
        body: finalResponseText(complaint.reference, finalResponse),
        about: complaintCard(complaint),
      });
      const { thread } = open;
      if (thread.agentReadSeq >= thread.lastCustomerSeq) thread.waitingSince = null;
      return { status: 'answered', finalResponse };
    }),
} satisfies Partial<Handlers<typeof supportCalls>>;
