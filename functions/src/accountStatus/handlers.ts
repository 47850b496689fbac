import type { accountStatusCalls } from '../../../domain/accounts/calls';
import type { AccountStatus } from '../../../domain/accounts/status';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { feesOwedBy } from '../../../domain/fees/billing';
import type { PriceVersion } from '../../../domain/fees/prices';
import { formatPence } from '../../../domain/money/format';
import type { IsoDate } from '../../../domain/time/calendar';
import type { Handlers } from '../access/handler';
import { type AccountRecord, accounts } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { transact } from '../core/transact';
import { priceVersions } from '../prices/records';
import { interestOwed } from '../products/interest';
import { requireNotClosed, saveStatus } from './saveStatus';

async function checkCanClose(
  tx: Tx,
  bank: Bank,
  account: AccountRecord,
  prices: PriceVersion[],
  date: IsoDate,
) {
  const refusal = (why: string) =>
    new Refusal('against_rules', `That account can't close yet: ${why}.`);
  if (account.balancePence !== 0)
    throw refusal(`its balance is ${formatPence(account.balancePence)}`);
  if (account.pendingCount > 0) throw refusal('a transaction is pending');
  if (feesOwedBy(account, prices, date) > 0) {
    throw refusal('a fee is due and has not been taken or waived');
  }
  const interest = await interestOwed(tx, bank, account.id, date);
  if (interest?.amountPence)
    throw refusal(`${formatPence(interest.amountPence)} of interest is still to be paid`);
}

const changeStatus = (bank: Bank, accountId: string, status: AccountStatus) =>
  transact(bank, async tx => {
    const date = today(bank);
    const { account, prices } = await readAll(tx, {
      account: accounts(bank).doc(accountId),
      prices: priceVersions(bank),
    });
    if (!account) throw notFound('account');
    requireNotClosed(account);
    if (account.status === status)
      throw new Refusal('conflict', `That account is already ${status}.`);
    if (status === 'closed') await checkCanClose(tx, bank, account, prices, date);

    saveStatus(tx, bank, account, prices, status);
    return {};
  });

export const accountStatusHandlers: Handlers<typeof accountStatusCalls> = {
  freezeAccount: (bank, _agent, { accountId }) => changeStatus(bank, accountId, 'frozen'),
  unfreezeAccount: (bank, _agent, { accountId }) => changeStatus(bank, accountId, 'active'),
  closeAccount: (bank, _agent, { accountId }) => changeStatus(bank, accountId, 'closed'),
};
