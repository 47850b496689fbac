import type { productCalls } from '../../../domain/products/calls';
import { ratesOn } from '../../../domain/products/rates';
import type { Handlers } from '../access/handler';
import { today } from '../core/bank';
import { readAll } from '../core/documents';
import { transact } from '../core/transact';
import { clearNominated } from '../payments/nominated';
import { productRatesDoc, rateVersions } from './records';
import { moveSavings } from './savings';

export const productHandlers: Handlers<typeof productCalls> = {
  async getProductRates(bank) {
    const { versions } = await readAll(bank.db, { versions: rateVersions(bank) });
    return ratesOn(versions, today(bank));
  },

  publishProductRates: (bank, _agent, rates) =>
    transact(bank, async tx => {
      const { versions } = await readAll(tx, { versions: rateVersions(bank) });
      const effectiveFrom = today(bank);
      const earlier = versions.filter(version => version.effectiveFrom < effectiveFrom);
      tx.set(productRatesDoc(bank), { versions: [...earlier, { ...rates, effectiveFrom }] });
      return {};
    }),

  moveSavings: (bank, { user }, move) => moveSavings(bank, user, move),

  clearNominatedAccount: (bank, _agent, { accountId }) => clearNominated(bank, accountId),
};
