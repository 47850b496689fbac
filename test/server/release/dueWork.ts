import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { OWN_ACCOUNTS } from '../../../dev/otherBanks';
import { SAMPLE_RATES } from '../../../dev/seed/products';
import { SAMPLE_TERMS } from '../../../dev/seed/terms';
import { DAY, MINUTE } from '../../../domain/time/clock';
import { sessionsOf } from '../../../functions/src/access/sessions';
import { progressDoc } from '../../../functions/src/core/migrationProgress';
import { users } from '../../../functions/src/people/records';
import { paidEntry, reportProblem } from '../../support/cases';
import { closingRequest } from '../../support/closing';
import { reply, say } from '../../support/conversation';
import { addCustomer } from '../../support/customers';
import { addPayer, noticeTitles } from '../../support/payments';
import { accountOf, lastCode, newPhone } from '../../support/testBank';

export const MADE_AT = '2026-01-15T10:00Z';
const JUST_BEFORE = '2026-02-02T09:00Z';
export const DUE_BY = '2026-02-02T10:00Z';

async function addSaver(bank) {
  const saver = await addCustomer(bank, { pence: 3_650_000 });
  await saver.call('applyAsCustomer', {
    applicationId: randomUUID(),
    product: 'savings',
    creditConsent: false,
    terms: SAMPLE_TERMS,
  });
  await saver.call('moveSavings', {
    moveId: randomUUID(),
    direction: 'in',
    amountPence: 3_650_000,
  });
  return saver;
}

/** For each job: makes work for it, and gives a `look` with what it shows before and after the job. */
export const DUE_WORK = {
  async chargeFees(bank) {
    const opened = '2026-01-01T09:00Z';
    const customer = await addCustomer(bank, { opened, internalSwitch: true, pence: 1000 });
    return {
      look: async () => (await accountOf(bank, customer)).balancePence,
      before: 1000,
      after: 350,
    };
  },

  async flagLateCases(bank) {
    const payer = await addPayer(bank);
    await reportProblem(payer, await paidEntry(bank, payer, 500), 'notMade');
    const isApology = ({ body }) => body.includes('We should have answered');
    return {
      look: async () =>
        (await payer.call('getSupportThread', {})).messages.filter(isApology).length,
      before: 0,
      after: 1,
    };
  },

  async payInterest(bank) {
    const saver = await addSaver(bank);
    return {
      look: async () => (await saver.call('getHome', {})).savings.account.balancePence,
      before: 3_650_000,
      // £36,500 at 3.25% earns £3.25 a day, from 15 to 31 January.
      after: 3_650_000 + 17 * 325,
    };
  },

  async endUnusedSessions(bank) {
    const { userId, sessionId } = await newPhone(bank, await addCustomer(bank));
    const session = sessionsOf(bank, userId).doc(sessionId);
    await session.update({ lastActiveAt: Date.parse(DUE_BY) - 90 * DAY });
    return { look: async () => (await session.get()).exists, before: true, after: false };
  },

  async closeAccounts(bank, vendor) {
    const leaver = await addCustomer(bank, { pence: 4321 });
    await leaver.call('requestClosing', await closingRequest(leaver, () => lastCode(bank)));
    return {
      look: () =>
        vendor.paid
          .filter(({ payer }) => payer.accountNumber === leaver.accountNumber)
          .map(({ payee, amountPence }) => [payee.accountNumber, amountPence]),
      before: [],
      after: [[OWN_ACCOUNTS.nia.accountNumber, 4321]],
    };
  },

  async announceRates(bank) {
    const saver = await addSaver(bank);
    await bank.agent.call('publishProductRates', { ...SAMPLE_RATES, savingsRateBps: 300 });
    return {
      look: async () => (await noticeTitles(saver)).filter(title => title.includes('rate')),
      before: [],
      after: ['Your savings rate falls on 16 Feb 2026'],
    };
  },

  async resendPayments(bank, vendor) {
    const { id } = await (await addPayer(bank)).pay(500);
    return { look: () => vendor.paid.some(paid => paid.id === id), before: false, after: true };
  },

  async sendTexts(bank, vendor) {
    const customer = await addCustomer(bank);
    bank.clock.set(JUST_BEFORE);
    await reply(bank.agent, customer, 'An answer that goes unread');
    return {
      look: () => vendor.texts.filter(({ to }) => to === customer.mobile).length,
      before: 0,
      after: 1,
    };
  },

  async updateReplyTime(bank) {
    const customer = await addCustomer(bank);
    bank.clock.set(JUST_BEFORE);
    for (let n = 0; n < 5; n += 1) {
      await say(customer, 'A question');
      bank.clock.advance(6 * MINUTE);
      await reply(bank.agent, customer, 'An answer');
    }
    return {
      look: async () => (await customer.call('getSupportDesk', {})).typicalReplyMs,
      before: null,
      after: 6 * MINUTE,
    };
  },

  async migrate(bank) {
    const user = users(bank).doc((await addCustomer(bank)).userId);
    await user.update({ nameKeys: FieldValue.delete() });
    await progressDoc(bank).delete();
    return {
      look: async () => 'nameKeys' in (await user.get()).data(),
      before: false,
      after: true,
    };
  },
};
