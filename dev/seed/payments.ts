import { OTHER_BANKS, PAYEE_ABROAD } from '../otherBanks';
import type { AreaSeed } from './areaSeed';
import { SAMPLE_RATES } from './rates';

export const paymentSeed: AreaSeed = {
  reference: {
    'reference/rates': (_bank, agent) => agent.call('publishRates', { rates: SAMPLE_RATES }),
  },

  async samples(_bank, { nia, tom }) {
    const { businessName: name, sortCode, accountNumber } = tom;
    for (const payee of [
      { name, sortCode, accountNumber },
      OTHER_BANKS.lettings,
      OTHER_BANKS.timber,
    ])
      await nia.call('addPayee', payee);
    await nia.call('addInternationalPayee', PAYEE_ABROAD);
  },
};
