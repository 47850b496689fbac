import { DAY } from '../../domain/time/clock';
import type { AreaSeed } from './areaSeed';

/** The international fees are samples. The rest are the product's launch terms. */
export const LAUNCH_PRICES = {
  monthlyFeePence: 650,
  chequeChargePence: 50,
  internationalFeePence: 800,
  incomingInternationalFeePence: 300,
  dailyPaymentLimitPence: 2_500_000,
  chequeLimitPence: 500_000,
  dailyChequeLimitPence: 1_000_000,
};

const LAUNCH = '2024-01-01';

export const feeSeed: AreaSeed = {
  reference: {
    'reference/prices': (_bank, agent) =>
      agent.call('publishPrices', { ...LAUNCH_PRICES, effectiveFrom: LAUNCH, reason: 'Launch' }),
  },

  async samples(bank, { agent, nia, priya, tom }) {
    const through = bank.clock.now() - 14 * DAY;
    for (const customer of [nia, priya, tom]) await customer.call('markNoticesRead', { through });

    const { items } = await tom.call('listCharges', { accountId: tom.accountId });
    const transactionId = items[1]?.id;
    if (transactionId) await agent.call('refundFee', { transactionId, reason: 'Goodwill' });
  },
};
