import { randomUUID } from 'node:crypto';
import {
  howToLift,
  needsAgentToLift,
  type PaymentStop,
  STOP_EFFECT,
} from '../../../domain/accounts/stop';
import { Refusal } from '../../../domain/core/refusal';
import type { stopCalls } from '../../../domain/stops/calls';
import type { Handlers } from '../access/handler';
import { endSessions } from '../access/sessions';
import type { Bank } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { transact } from '../core/transact';
import { raiseSecurityAlert } from '../notices/securityAlert';
import { blockedPayeesOf } from '../payments/blockedPayees';
import { transactWithProof } from '../signIn/freshProof';
import { tellCustomer } from '../support/messages';
import { threadOf } from '../support/thread';
import { placeStop, saveStop } from './stop';

const openThread = async (tx: Tx, bank: Bank, userId: string) =>
  (await readAll(tx, { open: threadOf(bank, userId) })).open;

const meaningOf = (stop: PaymentStop) => `${STOP_EFFECT} ${howToLift(stop)}`;

export const stopHandlers: Handlers<typeof stopCalls> = {
  stopPayments: (bank, { uid }) =>
    transact(bank, async tx => {
      const open = await openThread(tx, bank, uid);
      // It must not replace a stop that only an agent may lift.
      if (open.user.paymentStop) return { paymentStop: open.user.paymentStop };
      const paymentStop = placeStop(tx, open, 'customer');
      tellCustomer(tx, open, `You've stopped payments. ${meaningOf(paymentStop)}`, { quiet: true });
      return { paymentStop };
    }),

  reportLostPhone: (bank, { uid }) =>
    transact(bank, async tx => {
      const open = await openThread(tx, bank, uid);
      await endSessions(tx, bank, uid, 'phoneLost');
      const stop = placeStop(tx, open, 'lostPhone');
      const done = "We've stopped payments and signed out every phone.";
      raiseSecurityAlert(tx, bank, uid, {
        id: `lostPhone_${randomUUID()}`,
        title: 'Your phone was reported lost',
        body: done,
      });
      // The customer can't write to us now, so the report itself puts them in the queue.
      open.thread.waitingSince ??= stop.since;
      tellCustomer(tx, open, `Your phone was reported lost. ${done} ${howToLift(stop)}`, {
        quiet: true,
      });
      return {};
    }),

  async liftStop(bank, caller, { proof }) {
    // A repeat after a lost answer has no proof left to spend.
    if (!caller.user.paymentStop) return {};
    return transactWithProof(bank, caller, { purpose: 'liftStop' }, proof, async tx => {
      const open = await openThread(tx, bank, caller.uid);
      const stop = open.user.paymentStop;
      if (!stop) return {};
      if (needsAgentToLift(stop)) throw new Refusal('not_allowed', howToLift(stop));
      saveStop(tx, open, null);
      tellCustomer(tx, open, "You've lifted the stop, so you can make payments again.", {
        quiet: true,
      });
      return {};
    });
  },

  async getCustomerStops(bank, _agent, { userId }) {
    const { open, blocked } = await readAll(bank.db, {
      open: threadOf(bank, userId),
      blocked: blockedPayeesOf(bank, userId),
    });
    return { paymentStop: open.user.paymentStop ?? null, blockedPayees: blocked.all };
  },

  stopCustomerPayments: (bank, { staff }, { userId }) =>
    transact(bank, async tx => {
      const open = await openThread(tx, bank, userId);
      const stop = placeStop(tx, open, 'fraudReport');
      tellCustomer(tx, open, `We've stopped your payments. ${meaningOf(stop)}`, {
        agentName: staff.firstName,
      });
      return {};
    }),

  liftCustomerStop: (bank, { staff }, { userId, since }) =>
    transact(bank, async tx => {
      const open = await openThread(tx, bank, userId);
      const stop = open.user.paymentStop;
      if (!stop) throw new Refusal('conflict', "This customer's payments aren't stopped.");
      if (stop.since !== since) {
        throw new Refusal(
          'conflict',
          'Payments have been stopped again since. Look into that first.',
        );
      }
      saveStop(tx, open, null);
      tellCustomer(tx, open, "We've lifted the stop, so you can make payments again.", {
        agentName: staff.firstName,
      });
      return {};
    }),

  unblockPayee: (bank, { staff }, { userId, blockId }) =>
    transact(bank, async tx => {
      const { open, blocked } = await readAll(tx, {
        open: threadOf(bank, userId),
        blocked: blockedPayeesOf(bank, userId),
      });
      const { name, account } = blocked.remove(tx, blockId);
      tellCustomer(tx, open, `We've unblocked ${name} (${account}), so you can pay them again.`, {
        agentName: staff.firstName,
      });
      return {};
    }),
};
