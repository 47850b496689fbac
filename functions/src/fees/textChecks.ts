// Each text is worded afresh as it goes, since a payment, waiver or new price may have changed it.
import { accountPrices } from '../../../domain/fees/accountPrices';
import { priceNotice, priceNoticeId } from '../../../domain/fees/priceNotice';
import { reminderPlan } from '../../../domain/fees/reminders';
import { accounts } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { allOf, readAll, type Tx } from '../core/documents';
import { fromCoppice } from '../notices/raise';
import type { UserRecord } from '../people/records';
import { priceVersions } from '../prices/records';
import type { TextCheck, TextChecks } from '../texts/queue';

/** The account is their open current one, or else their savings. */
async function readTerms(tx: Tx, bank: Bank, { accountIds: { current, savings } }: UserRecord) {
  const { own, prices } = await readAll(tx, {
    own: allOf([current, savings].flatMap(id => (id ? accounts(bank).doc(id) : []))),
    prices: priceVersions(bank),
  });
  return { account: own.find(({ status }) => status !== 'closed'), prices, date: today(bank) };
}

const checkPrices: TextCheck = async (tx, bank, { user, cause }) => {
  const { account, prices, date } = await readTerms(tx, bank, user);
  const version = prices.find(({ edition }) => priceNoticeId(edition) === cause);
  if (account?.abandonedSince) return null;
  const notice = account && version && priceNotice(account, prices, version.edition, date);
  return notice ? fromCoppice(`${notice.title}. ${notice.body}`) : null;
};

const checkReminder: TextCheck = async (tx, bank, { user, cause }) => {
  const { account, prices, date } = await readTerms(tx, bank, user);
  if (!account || account.abandonedSince) return null;
  const { standing } = reminderPlan(account, accountPrices(account, prices, date), date);
  const words = standing.find(({ id }) => cause.startsWith(id))?.text;
  return words ? fromCoppice(words) : null;
};

const checkBelowZero: TextCheck = async (tx, bank, { user, body }) => {
  const { account } = await readTerms(tx, bank, user);
  return account && account.availablePence < 0 ? body : null;
};

export const feeTextChecks: TextChecks = {
  prices: checkPrices,
  freePeriod: checkReminder,
  lowBalance: checkReminder,
  feeTaken: checkBelowZero,
};
