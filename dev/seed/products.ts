import { randomUUID } from 'node:crypto';
import type { AreaSeed } from './areaSeed';
import { SAMPLE_TERMS } from './terms';

/** Samples, Bank Rate included. */
export const SAMPLE_RATES = { savingsRateBps: 325, bankRateBps: 375, loanAprBps: 990 };

export const productSeed: AreaSeed = {
  reference: {
    'reference/products': (_bank, agent) => agent.call('publishProductRates', SAMPLE_RATES),
  },

  async samples(_bank, { tom }) {
    await tom.call('applyAsCustomer', {
      applicationId: randomUUID(),
      product: 'savings',
      creditConsent: false,
      terms: SAMPLE_TERMS,
    });
    await tom.call('moveSavings', { moveId: randomUUID(), direction: 'in', amountPence: 150_000 });
  },
};
