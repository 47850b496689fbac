import { isAbandoned } from '../../../domain/fees/billing';
import { pricesOn } from '../../../domain/fees/prices';
import type { AccountRecord } from '../accounts/records';
import { today } from '../core/bank';
import { readAll } from '../core/documents';
import { priceVersions } from '../prices/records';
import type { Migration } from './migration';

/** Without this, an account that was abandoned under 1.0.0 would be listed only at its next fee. */
const listAbandoned: Migration<AccountRecord> = {
  id: 'listAbandoned',
  collection: 'accounts',
  needsUpgrade: account => account.balancePence < 0 && account.abandonedSince === undefined,
  async upgrade(tx, ref, account, bank) {
    const { prices } = await readAll(tx, { prices: priceVersions(bank) });
    tx.update(ref, { abandonedSince: isAbandoned(account, prices) ? bank.clock.now() : null });
  },
};

/** Release 1.0.0 told savers nothing of the price list, though its daily limit applies to them. */
const tellSaversOfLimits: Migration<AccountRecord> = {
  id: 'tellSaversOfLimits',
  collection: 'accounts',
  needsUpgrade: ({ status, priceEdition }) => status !== 'closed' && priceEdition === null,
  async upgrade(tx, ref, _account, bank) {
    const { prices } = await readAll(tx, { prices: priceVersions(bank) });
    tx.update(ref, { priceEdition: pricesOn(prices, today(bank)).edition });
  },
};

export const feeMigrations: Migration[] = [listAbandoned, tellSaversOfLimits];
