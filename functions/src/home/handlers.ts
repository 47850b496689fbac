import type { Query } from 'firebase-admin/firestore';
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
import { type Transaction, transactionSchema } from '../../../domain/transactions/model';
import type { Handlers } from '../access/handler';
import { type AccountRecord, accounts, type DayUsage, usageOn } from '../accounts/records';
import { anyApproved, latestApplications, positionOf } from '../applications/records';
import { type Bank, today } from '../core/bank';
import { readAll, readMany, readOne } from '../core/documents';
import { transactionsOf } from '../ledger/records';
import { payeesOf } from '../payments/records';
import { businesses, unreadOf, type UserRecord } from '../people/records';
import { priceVersions } from '../prices/records';
import { rateVersions } from '../products/records';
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

/** All of Home but its transactions. Only a saver with a nominated account needs a second read. */
async function readOverview(bank: Bank, user: UserRecord) {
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
  const payeeId = savings?.nominatedPayeeId;
  const nominated = payeeId ? await readOne(payeesOf(bank, user.id).doc(payeeId)) : null;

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
    current: current && currentAccountSummary(current, read.currentUsage, prices, date),
    savings: savings
      ? {
          ...savingsSummary(savings, read.savingsUsage, prices, read.rates ?? [], date),
          nominated: nominated ?? null,
        }
      : null,
  };
}

/** Most of a stored entry is its search words, so only the fields that the app gets are fetched. */
const readRecent = (bank: Bank, accountId: string) =>
  readMany(
    transactionsOf(bank, accountId)
      .orderBy('postedAt', 'desc')
      .limit(RECENT_TRANSACTIONS)
      .select(...Object.keys(transactionSchema.entries)) as Query<Transaction>,
  );

export const homeHandlers: Handlers<typeof homeCalls> = {
  async getHome(bank, { user }) {
    const accountId = user.accountIds.current;
    // The query is the slower read, so it leaves first and the fees are worked out while it is away.
    const [recent, { current, ...overview }] = await Promise.all([
      accountId ? readRecent(bank, accountId) : [],
      readOverview(bank, user),
    ]);
    return { ...overview, current: current ? { ...current, recent } : null };
  },
};
