import type { productCalls } from '../../../domain/products/calls';
import { ratesOn } from '../../../domain/products/rates';
import type { Handlers } from '../access/handler';
import { today } from '../core/bank';
import { readAll } from '../core/documents';
import { clearNominated } from '../payments/nominated';
import { publishProductRates } from './rateCuts';
import { rateVersions } from './records';
import { moveSavings } from './savings';

export const productHandlers: Handlers<typeof productCalls> = {
  async getProductRates(bank) {
    const { versions } = await readAll(bank.db, { versions: rateVersions(bank) });
    const date = today(bank);
    const comingCut = versions.find(({ effectiveFrom }, n) => n > 0 && effectiveFrom > date);
    return { ...ratesOn(versions, date), ...(comingCut && { comingCut }) };
  },

  publishProductRates: (bank, _agent, rates) => publishProductRates(bank, rates),

  moveSavings: (bank, { user }, move) => moveSavings(bank, user, move),

  clearNominatedAccount: (bank, _agent, { accountId }) => clearNominated(bank, accountId),
};
