import { LAUNCH_PRICES } from '../../dev/seed/fees';
import { jobs } from '../../functions/src/jobs';
import { addCustomer } from './customers';
import { ledgerOf } from './testBank';

const reason = 'Agreed by phone';

/** The steps of a fee test, on a test bank. */
export function feeSteps(bank) {
  const goTo = date => bank.clock.set(`${date}T10:00Z`);
  return {
    goTo,
    /** Free until 1 Mar 2026, with its first fee on 1 Apr. */
    open: options => addCustomer(bank, { opened: '2025-03-01T09:00Z', pence: 10_000, ...options }),

    async runOn(...dates) {
      for (const date of dates) {
        goTo(date);
        expect(await jobs.chargeFees.run(bank)).toMatchObject({ failed: 0 });
        await jobs.sendTexts.run(bank);
      }
    },

    act: (name, { accountId }, input) => bank.agent.call(name, { accountId, reason, ...input }),
    refund: ({ id }) => bank.agent.call('refundFee', { transactionId: id, reason }),
    publish: (effectiveFrom, prices) =>
      bank.agent.call('publishPrices', { ...LAUNCH_PRICES, ...prices, effectiveFrom, reason }),

    /** The pence of each monthly fee taken, by due date. */
    async feesOf(customer) {
      const fees = (await ledgerOf(bank, customer)).filter(
        ({ cause, leg }) => cause === 'monthlyFee' && leg === 'charge',
      );
      return Object.fromEntries(fees.map(fee => [fee.causeId, fee.amountPence]));
    },
    /** Oldest first. */
    inboxOf: async customer => (await customer.call('listNotices', {})).items.reverse(),
    textsTo: ({ mobile }) => bank.texts.filter(({ to }) => to === mobile).map(({ body }) => body),
    homeOf: async customer => (await customer.call('getHome', {})).current,
  };
}
