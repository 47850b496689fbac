import { allowanceLeft } from '../../../domain/accounts/moneyOut';
import { accountPricesOn, holdIfToldOn, withHold } from '../../../domain/fees/accountPrices';
import { feeOutlook } from '../../../domain/fees/outlook';
import { pricesOn } from '../../../domain/fees/prices';
import type { PriceEdition } from '../../../domain/fees/publishing';
import { datedReminders } from '../../../domain/fees/reminders';
import type { homeCalls } from '../../../domain/home/calls';
import { type DatedRates, ratesOn } from '../../../domain/products/rates';
import { firstNameOf } from '../../../domain/text/words';
import type { IsoDate } from '../../../domain/time/calendar';
import type { Handlers } from '../access/handler';
import { type AccountRecord, accounts, type DayUsage, usageOn } from '../accounts/records';
import { anyApproved, latestApplications, positionOf } from '../applications/records';
import { today } from '../core/bank';
import { readAll, readOne } from '../core/documents';
import { readRecent } from '../ledger/recent';
import { payeesOf } from '../payments/records';
import { businesses, unreadOf } from '../people/records';
import { priceVersions } from '../prices/records';
import { rateVersions } from '../products/records';
import { deskDoc } from '../support/records';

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

function savingsSummary(
  account: AccountRecord,
  usage: DayUsage | undefined,
  prices: PriceEdition[],
  rates: DatedRates[],
  date: IsoDate,
) {
  const { savingsRateBps, bankRateBps } = ratesOn(rates, date);
  return {
    account: { ...account, monthlyFeePence: 0, interestRateBps: savingsRateBps },
    bankRateBps,
    allowanceLeftPence: allowanceLeft({
      limitPence: accountPricesOn(account, prices, date).dailyPaymentLimitPence,
      paidTodayPence: usage?.paidPence ?? 0,
    }),
  };
}

export const homeHandlers: Handlers<typeof homeCalls> = {
  async getHome(bank, { user }) {
    const { current: currentId, savings: savingsId } = user.accountIds;
    const date = today(bank);
    const { business, current, savings, prices, applications, ...read } = await readAll(bank.db, {
      business: user.businessId ? businesses(bank).doc(user.businessId) : null,
      current: currentId ? accounts(bank).doc(currentId) : null,
      currentUsage: currentId ? usageOn(bank, currentId, date) : null,
      savings: savingsId ? accounts(bank).doc(savingsId) : null,
      savingsUsage: savingsId ? usageOn(bank, savingsId, date) : null,
      rates: savingsId ? rateVersions(bank) : null,
      prices: priceVersions(bank),
      desk: deskDoc(bank),
      unread: unreadOf(bank, user.id),
      applications: latestApplications(bank, user),
    });
    // For most customers, neither of these reads anything.
    const payeeId = savings?.nominatedPayeeId;
    const [recent, nominated = null] = await Promise.all([
      current ? readRecent(bank, current) : [],
      payeeId ? readOne(payeesOf(bank, user.id).doc(payeeId)) : null,
    ]);

    return {
      firstName: firstNameOf(user.fullName),
      businessName: business?.name ?? null,
      tradingAddress: business?.address ?? null,
      unread: { notices: 0, replies: 0, ...read.unread },
      paymentStop: user.paymentStop ?? null,
      fraudPhone: read.desk?.fraudPhone ?? null,
      ...positionOf(
        applications,
        [current, savings].filter(each => each !== undefined),
      ),
      signInToCreate: !user.hasPassword && anyApproved(applications) ? { email: user.email } : null,
      current: current
        ? { recent, ...currentAccountSummary(current, read.currentUsage, prices, date) }
        : null,
      savings: savings
        ? {
            nominated,
            ...savingsSummary(savings, read.savingsUsage, prices, read.rates ?? [], date),
          }
        : null,
    };
  },
};
