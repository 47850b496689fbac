import { pricesChanged } from '../../../domain/fees/notices';
import { latestEdition } from '../../../domain/fees/publishing';
import { DAY } from '../../../domain/time/clock';
import { accounts } from '../accounts/records';
import type { Bank } from '../core/bank';
import { readAll } from '../core/documents';
import { transact } from '../core/transact';
import { raiseNotice } from '../notices/raise';
import { priceVersions } from '../prices/records';

const TEXT_TRIED_FOR = 60 * DAY;

/** Tells one account's holder of each version that still stands and that they haven't heard of. */
export const announcePrices = (bank: Bank, accountId: string) =>
  transact(bank, async tx => {
    const ref = accounts(bank).doc(accountId);
    const { account, prices } = await readAll(tx, { account: ref, prices: priceVersions(bank) });
    if (!account?.priceEdition) return;
    const { ownerUserId, priceEdition: told } = account;

    prices.forEach((version, n) => {
      if (version.edition <= told) return;
      const notice = pricesChanged(prices[n - 1], version);
      const text = {
        body: `${notice.title}. ${notice.body}`,
        staleAt: bank.clock.now() + TEXT_TRIED_FOR,
      };
      raiseNotice(tx, bank, ownerUserId, { ...notice, text });
    });
    tx.update(ref, { priceEdition: latestEdition(prices) });
  });
