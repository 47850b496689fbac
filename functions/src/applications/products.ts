import { type Eligibility, reasonsAgainst } from '../../../domain/applications/eligibility';
import type { Product } from '../../../domain/applications/model';
import { openAccount } from '../accounts/open';
import type { Bank } from '../core/bank';
import type { Tx } from '../core/documents';
import type { UserRecord } from '../people/records';
import { openSavings } from '../products/savings';
import type { ApplicationRecord } from './records';

interface ProductRules {
  needsCreditCheck: boolean;
  /** Why this user can't have it, in their terms. */
  objections?(eligibility: Eligibility, user: UserRecord): string[];
  /** What approval does. It runs before the approval's own writes, so it may read. */
  provide?(tx: Tx, bank: Bank, application: ApplicationRecord): Promise<unknown>;
}

export const PRODUCT_RULES: Record<Product, ProductRules> = {
  current: {
    needsCreditCheck: true,
    objections: (eligibility, { accountIds }) =>
      accountIds.current ? ['You already have a current account.'] : reasonsAgainst(eligibility),
    provide: (tx, bank, { userId, businessId, internalSwitch }) =>
      openAccount(tx, bank, { userId, businessId, internalSwitch, kind: 'current' }),
  },
  savings: { needsCreditCheck: false, provide: openSavings },
  loan: { needsCreditCheck: true },
};
