import { DAY } from '../../domain/time/clock';
import type { Bank } from '../../functions/src/core/bank';
import { readAll } from '../../functions/src/core/documents';
import { announcePrices } from '../../functions/src/fees/announcePrices';
import { priceVersions } from '../../functions/src/prices/records';
import { announceRates } from '../../functions/src/products/rateCuts';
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

/**
 * Tells customers of what has been published, as the jobs would within the hour. Do this before
 * moving the clock on, or the notice is late and the change is put back.
 */
export async function announceChanges(bank: Bank): Promise<void> {
  const { prices } = await readAll(bank.db, { prices: priceVersions(bank) });
  await Promise.all([announcePrices(bank, prices), announceRates(bank)]);
}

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
