import { holdIfToldOn } from '../../../domain/fees/accountPrices';
import { priceNotice } from '../../../domain/fees/priceNotice';
import { latestEdition, type PriceEdition } from '../../../domain/fees/publishing';
import { DAY } from '../../../domain/time/clock';
import { type AccountRecord, accounts } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { sweep } from '../core/job';
import { transact } from '../core/transact';
import { raiseNotice } from '../notices/raise';
import { users } from '../people/records';
import { priceVersions } from '../prices/records';
import { saveAndRemind } from './remind';

const TEXT_TRIED_FOR = 60 * DAY;

/**
 * Only the daily payment limit bears on savings. A saver who also has a current account hears of
 * every edition through that.
 */
async function editionsFor(tx: Tx, bank: Bank, account: AccountRecord, prices: PriceEdition[]) {
  if (account.kind === 'current') return prices;
  const { user } = await readAll(tx, { user: users(bank).doc(account.ownerUserId) });
  // Read outside the transaction, so that a customer's two accounts don't lock each other.
  const { current } = await readAll(bank.db, {
    current: user?.accountIds.current ? accounts(bank).doc(user.accountIds.current) : null,
  });
  if (current && current.status !== 'closed') return [];
  return prices.filter(({ dailyPaymentLimitPence, withdrawn = [] }, n) =>
    [prices[n - 1], ...withdrawn].some(
      other => other && other.dailyPaymentLimitPence !== dailyPaymentLimitPence,
    ),
  );
}

/** Tells one account's holder of each version that still stands and that they haven't heard of. */
const announceTo = (bank: Bank, accountId: string) =>
  transact(bank, async tx => {
    const date = today(bank);
    const { account, prices } = await readAll(tx, {
      account: accounts(bank).doc(accountId),
      prices: priceVersions(bank),
    });
    if (!account?.priceEdition) return;

    for (const { edition } of await editionsFor(tx, bank, account, prices)) {
      const notice = edition > account.priceEdition && priceNotice(account, prices, edition, date);
      if (!notice) continue;
      const text = {
        body: `${notice.title}. ${notice.body}`,
        staleAt: bank.clock.now() + TEXT_TRIED_FOR,
      };
      raiseNotice(tx, bank, account.ownerUserId, { ...notice, text });
    }
    const change = {
      priceEdition: latestEdition(prices),
      priceHold: holdIfToldOn(account, prices, date),
    };
    saveAndRemind(tx, bank, { account, prices, date, change });
  });

export const announcePrices = (bank: Bank, prices: PriceEdition[], concurrency?: number) =>
  sweep(bank, {
    name: 'announcePrices',
    query: accounts(bank).where('priceEdition', '<', latestEdition(prices)),
    by: 'priceEdition',
    work: doc => announceTo(bank, doc.id),
    concurrency,
  });
