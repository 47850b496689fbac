import { priceNoticeId } from '../../../domain/fees/notices';
import { reminderPlan } from '../../../domain/fees/reminders';
import { accounts } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { fromCoppice } from '../notices/raise';
import type { UserRecord } from '../people/records';
import { priceVersions } from '../prices/records';
import type { TextCheck, TextChecks } from '../texts/queue';

const readTerms = (tx: Tx, bank: Bank, { accountIds }: UserRecord) =>
  readAll(tx, {
    account: accountIds.current ? accounts(bank).doc(accountIds.current) : null,
    prices: priceVersions(bank),
  });

const checkPrices: TextCheck = async (tx, bank, { user, cause, body }) => {
  const { account, prices } = await readTerms(tx, bank, user);
  const stands = prices.some(({ edition }) => priceNoticeId(edition) === cause);
  return stands && account && account.status !== 'closed' ? body : null;
};

/** The words are made afresh, since a waiver or a new price may have changed them. */
const checkReminder: TextCheck = async (tx, bank, { user, cause }) => {
  const { account, prices } = await readTerms(tx, bank, user);
  const standing = account ? reminderPlan(account, prices, today(bank)).standing : [];
  const words = standing.find(({ id }) => id === cause)?.text;
  return words ? fromCoppice(words) : null;
};

export const feeTextChecks: TextChecks = {
  prices: checkPrices,
  freePeriod: checkReminder,
  lowBalance: checkReminder,
};
