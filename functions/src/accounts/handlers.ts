import type { accountCalls } from '../../../domain/accounts/calls';
import { nextFee } from '../../../domain/fees/nextFee';
import { pricesOn } from '../../../domain/fees/prices';
import { firstNameOf } from '../../../domain/text/words';
import { today } from '../core/bank';
import { readAll, readMany } from '../core/documents';
import type { Handlers } from '../core/handler';
import { priceVersions } from '../fees/priceList';
import { transactionsOf } from '../ledger/records';
import { businesses, unreadOf } from '../people/records';
import { accounts, usageOn } from './records';

const RECENT_TRANSACTIONS = 5;

export const accountHandlers: Handlers<typeof accountCalls> = {
  async getHome(bank, { user }) {
    const accountId = user.accountIds.current;
    const date = today(bank);
    const [{ business, account, usage, prices, unread }, recent] = await Promise.all([
      readAll(bank.db, {
        business: user.businessId ? businesses(bank).doc(user.businessId) : null,
        account: accountId ? accounts(bank).doc(accountId) : null,
        usage: accountId ? usageOn(bank, accountId, date) : null,
        prices: priceVersions(bank),
        unread: unreadOf(bank, user.id),
      }),
      accountId
        ? readMany(
            transactionsOf(bank, accountId).orderBy('postedAt', 'desc').limit(RECENT_TRANSACTIONS),
          )
        : [],
    ]);
    const paidPence = usage?.paidPence ?? 0;

    return {
      firstName: firstNameOf(user.fullName),
      businessName: business?.name ?? null,
      unread: { notices: 0, replies: 0, ...unread },
      current: account
        ? {
            account,
            recent,
            nextFee: nextFee(account, prices),
            allowanceLeftPence: Math.max(
              0,
              pricesOn(prices, date).dailyPaymentLimitPence - paidPence,
            ),
          }
        : null,
    };
  },
};
