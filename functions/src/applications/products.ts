import { type Eligibility, reasonsAgainst } from '../../../domain/applications/eligibility';
import type { Product } from '../../../domain/applications/model';
import { openAccount } from '../accounts/open';
import type { Bank } from '../core/bank';
import type { Tx } from '../core/documents';
import { openSavings } from '../products/savings';
import type { ApplicationRecord } from './records';

interface ProductRules {
  needsCreditCheck: boolean;
  /** Why these answers rule it out, in the applicant's terms. */
  objections?(eligibility: Eligibility): string[];
  /** What approval does. It runs before the approval's own writes, so it may read. */
  provide?(tx: Tx, bank: Bank, application: ApplicationRecord): Promise<unknown>;
}

export const PRODUCT_RULES: Record<Product, ProductRules> = {
  current: {
    needsCreditCheck: true,
    objections: reasonsAgainst,
    provide: (tx, bank, { userId, businessId, internalSwitch, hadAccountBefore }) =>
      openAccount(tx, bank, {
        userId,
        businessId,
        internalSwitch,
        hadAccountBefore,
        kind: 'current',
      }),
  },
  savings: { needsCreditCheck: false, provide: openSavings },
  loan: { needsCreditCheck: true },
};
