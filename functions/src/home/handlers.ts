import { allowanceLeft } from '../../../domain/accounts/moneyOut';
import { holdIfToldOn, withHold } from '../../../domain/fees/accountPrices';
import { feeOutlook } from '../../../domain/fees/outlook';
import { pricesOn } from '../../../domain/fees/prices';
import type { PriceEdition } from '../../../domain/fees/publishing';
import { datedReminders } from '../../../domain/fees/reminders';
import type { homeCalls } from '../../../domain/home/calls';
import { firstNameOf } from '../../../domain/text/words';
import type { IsoDate } from '../../../domain/time/calendar';
import type { Handlers } from '../access/handler';
import { type AccountRecord, accounts, type DayUsage, usageOn } from '../accounts/records';
import { anyApproved, latestApplications, positionOf } from '../applications/records';
import { today } from '../core/bank';
import { readAll, readMany } from '../core/documents';
import { transactionsOf } from '../ledger/records';
import { businesses, unreadOf } from '../people/records';
import { priceVersions } from '../prices/records';
import { savingsOf } from '../products/savings';
import { deskDoc } from '../support/records';

const RECENT_TRANSACTIONS = 5;

function currentAccountSummary(
  account: AccountRecord,
  usage: DayUsage | undefined,
  versions: PriceEdition[],
  date: IsoDate,
) {
  const priceHold = holdIfToldOn(account, versions, date);
  const prices = withHold(versions, priceHold);
  const outlook = feeOutlook(account, prices, date);
  const monthlyFeePence = outlook.priceSteps[0]?.amountPence ?? 0;
  const { dailyPaymentLimitPence } = pricesOn(prices, date);
  return {
    account: { ...account, monthlyFeePence, interestRateBps: null },
    allowanceLeftPence: allowanceLeft({
      limitPence: dailyPaymentLimitPence,
      paidTodayPence: usage?.paidPence ?? 0,
    }),
    reminders: datedReminders(account, prices, date).filter(
      ({ id }) => !account.reminded.includes(id),
    ),
    priceHold: priceHold && priceHold.until > date ? priceHold : null,
    ...outlook,
  };
}

export const homeHandlers: Handlers<typeof homeCalls> = {
  async getHome(bank, { user }) {
    const accountId = user.accountIds.current;
    const date = today(bank);
    const [{ business, account, usage, prices, unread, applications, desk }, recent, savings] =
      await Promise.all([
        readAll(bank.db, {
          business: user.businessId ? businesses(bank).doc(user.businessId) : null,
          account: accountId ? accounts(bank).doc(accountId) : null,
          usage: accountId ? usageOn(bank, accountId, date) : null,
          prices: priceVersions(bank),
          desk: deskDoc(bank),
          unread: unreadOf(bank, user.id),
          applications: latestApplications(bank, user),
        }),
        accountId
          ? readMany(
              transactionsOf(bank, accountId)
                .orderBy('postedAt', 'desc')
                .limit(RECENT_TRANSACTIONS),
            )
          : [],
        savingsOf(bank, user),
      ]);

    return {
      firstName: firstNameOf(user.fullName),
      businessName: business?.name ?? null,
      tradingAddress: business?.address ?? null,
      unread: { notices: 0, replies: 0, ...unread },
      paymentStop: user.paymentStop ?? null,
      fraudPhone: desk?.fraudPhone ?? null,
      ...positionOf(
        applications,
        [account, savings?.account].filter(each => each !== undefined),
      ),
      savings,
      signInToCreate: !user.hasPassword && anyApproved(applications) ? { email: user.email } : null,
      current: account ? { recent, ...currentAccountSummary(account, usage, prices, date) } : null,
    };
  },
};
