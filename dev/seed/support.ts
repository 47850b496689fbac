import { randomUUID } from 'node:crypto';
import type { Span } from '../../domain/calendar/opening';
import { ALL_HOURS } from '../../domain/support/desk';
import type { Subject } from '../../domain/support/messages';
import { plusDays } from '../../domain/time/calendar';
import { MINUTE } from '../../domain/time/clock';
import { ukInstant } from '../../domain/time/ukTime';
import { today } from '../../functions/src/core/bank';
import type { Actor } from './actor';
import type { AreaSeed } from './areaSeed';
import { at } from './postings';

const LONG_DAY: Span = [8 * 60, 20 * 60];
const SHORT_DAY: Span = [9 * 60, 17 * 60];

/** The hours are samples, and the numbers are from Ofcom's ranges for drama. */
export const SAMPLE_DESK = {
  hours: {
    mon: LONG_DAY,
    tue: LONG_DAY,
    wed: LONG_DAY,
    thu: LONG_DAY,
    fri: LONG_DAY,
    sat: SHORT_DAY,
    sun: null,
    holiday: null,
  },
  phone: '03069 990123',
  fraudPhone: '08081 570999',
  fraudHours: ALL_HOURS,
  reason: 'Opening hours at launch',
};

export const supportSeed: AreaSeed = {
  reference: {
    'reference/supportDesk': (_bank, agent) => agent.call('publishSupportDesk', SAMPLE_DESK),
  },

  async samples(bank, { agent, nia, tom, priya }) {
    async function exchange(
      customer: Actor,
      daysAgo: number,
      asked: string,
      answer: string,
      about?: Subject,
    ) {
      const askedAt = ukInstant(plusDays(today(bank), -daysAgo), 10 * 60 + 7 * daysAgo);
      const later = at(bank, askedAt + (3 + daysAgo) * MINUTE);
      const question = { id: randomUUID(), body: asked, about };
      const { seq } = await customer.call('sendSupportMessage', question, at(bank, askedAt));
      const seen = { userId: customer.userId, seenSeq: seq };
      const reply = await agent.call(
        'replyToSupportCase',
        { ...seen, id: randomUUID(), body: answer },
        later,
      );
      await customer.call('markSupportRead', { seqs: [reply.seq] }, later);
      await agent.call('resolveSupportCase', seen, later);
    }

    const { items } = await nia.call('listTransactions', { accountId: nia.accountId });
    const payment = items.findLast(({ direction }) => direction === 'out');

    await exchange(
      tom,
      5,
      'Can my accountant have a login?',
      'Sorry, Tom: the account has only one user.',
    );
    await exchange(
      tom,
      4,
      'Does a weekend move my fee?',
      "No, it's taken on the same date each month.",
    );
    await exchange(priya, 3, 'Is there a cheque book?', "There isn't, but you can pay cheques in.");
    await exchange(
      nia,
      2,
      'Has this one gone through?',
      'Yes, Nia. It left your account that day.',
      payment && { kind: 'transaction', id: payment.id },
    );
    await exchange(
      nia,
      1,
      'Diolch! Will you warn me before the fee starts?',
      'We will, in the app and by text.',
    );
    await priya.call(
      'makeComplaint',
      {
        id: randomUUID(),
        topic: 'fees',
        body: "I didn't realise that switching in meant no free year.",
      },
      at(bank, bank.clock.now() - 20 * MINUTE),
    );
  },
};
