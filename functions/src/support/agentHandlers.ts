import { needsAgentToLift } from '../../../domain/accounts/stop';
import { Refusal } from '../../../domain/core/refusal';
import { openCasesIn } from '../../../domain/support/agentCalls';
import type { supportCalls } from '../../../domain/support/calls';
import type { Handlers } from '../access/handler';
import { accounts } from '../accounts/records';
import type { Bank } from '../core/bank';
import { readAll, readMany, readOne } from '../core/documents';
import { PAGE_SIZE } from '../core/paging';
import { transact } from '../core/transact';
import { readUser } from '../people/knownUser';
import { businesses } from '../people/records';
import { addBankMessage, repeatOf, tellCustomer } from './messages';
import { readQueue } from './queue';
import { messagesOf, type ThreadRecord } from './records';
import { describeSubject } from './subjects';
import { changeThread, readThread, saveThread, threadOf } from './thread';
import { recordWait } from './waits';

const RESOLVED =
  "We've marked this as resolved. If it isn't, write here and we'll pick it up again.";

function noteSeen(thread: ThreadRecord, seenSeq: number) {
  thread.agentReadSeq = Math.max(thread.agentReadSeq, Math.min(seenSeq, thread.lastCustomerSeq));
}

/**
 * When the customer sent their first message after `seenSeq`, if they have sent one. If a whole
 * page of the bank's messages comes first, the last of those dates it, so they lose no place in
 * the queue. Messages never change, so they are read without a lock.
 */
async function firstUnseenAt(bank: Bank, thread: ThreadRecord, seenSeq: number) {
  if (thread.lastCustomerSeq <= seenSeq) return null;
  const unseen = await readMany(
    messagesOf(bank, thread.userId).orderBy('seq').startAfter(seenSeq).limit(PAGE_SIZE),
  );
  return (unseen.find(message => !message.fromAgent) ?? unseen.at(-1))?.sentAt ?? null;
}

export const agentHandlers = {
  listSupportQueue: (bank, _agent, { queue, cursor }) => readQueue(bank, queue, cursor),

  async getSupportCase(bank, _agent, { userId, beforeSeq }) {
    const user = await readUser(bank.db, bank, userId);
    const [thread, business, held] = await Promise.all([
      readThread(bank, user, beforeSeq),
      user.businessId ? readOne(businesses(bank).doc(user.businessId)) : null,
      readMany(accounts(bank).where('ownerUserId', '==', userId).limit(PAGE_SIZE)),
    ]);
    return { ...thread, businessName: business?.name ?? null, accounts: held };
  },

  async getSupportSubject(bank, _agent, { userId, about }) {
    const { open } = await readAll(bank.db, { open: threadOf(bank, userId) });
    return describeSubject(bank, open.user, about);
  },

  markSupportCaseRead: (bank, _agent, { userId, seenSeq }) =>
    changeThread(bank, userId, thread => noteSeen(thread, seenSeq)),

  replyToSupportCase: (bank, { staff }, { userId, seenSeq, id, body }) =>
    transact(bank, async tx => {
      const { open, sent } = await readAll(tx, {
        open: threadOf(bank, userId),
        sent: messagesOf(bank, userId).doc(id),
      });
      if (sent) return repeatOf(sent, { body, fromAgent: true });

      const { thread } = open;
      const unseenAt = await firstUnseenAt(bank, thread, seenSeq);
      const reply = addBankMessage(tx, open, { id, body, agentName: staff.firstName });
      const from = thread.waitingSince;
      if (from !== null && (unseenAt === null || unseenAt > from)) {
        recordWait(tx, bank, { from, to: reply.sentAt });
        thread.waitingSince = unseenAt;
      }
      noteSeen(thread, seenSeq);
      saveThread(tx, open);
      return reply;
    }),

  resolveSupportCase: (bank, { staff }, { userId, seenSeq }) =>
    transact(bank, async tx => {
      const { open } = await readAll(tx, { open: threadOf(bank, userId) });
      const { thread } = open;
      if (thread.lastCustomerSeq > seenSeq) {
        throw new Refusal('conflict', 'The customer has written again. Read that first.');
      }
      if (openCasesIn(thread).length > 0) {
        throw new Refusal('against_rules', 'A case or complaint still needs its answer.');
      }
      if (needsAgentToLift(open.user.paymentStop)) {
        throw new Refusal('against_rules', 'The stop on their payments still needs lifting.');
      }
      noteSeen(thread, seenSeq);
      thread.waitingSince = null;
      thread.openSince = null;
      if (open.before.openSince === null) saveThread(tx, open);
      else tellCustomer(tx, open, RESOLVED, { agentName: staff.firstName, quiet: true });
      return {};
    }),
} satisfies Partial<Handlers<typeof supportCalls>>;
