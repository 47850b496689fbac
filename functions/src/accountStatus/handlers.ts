import type { accountStatusCalls } from '../../../domain/accounts/calls';
import { type AccountStatus, STATUS_WORDS } from '../../../domain/accounts/status';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { isPayable, unsettledFees } from '../../../domain/fees/billing';
import type { PriceVersion } from '../../../domain/fees/prices';
import { formatPence } from '../../../domain/money/format';
import type { IsoDate } from '../../../domain/time/calendar';
import type { Handlers } from '../access/handler';
import { type AccountRecord, accounts } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { transact } from '../core/transact';
import { saveAndRemind } from '../fees/remind';
import { raiseNotice } from '../notices/raise';
import { priceVersions } from '../prices/records';
import { interestOwed } from '../products/interest';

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
  if (unsettledFees(account, prices, date).some(isPayable)) {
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
    if (account.status === 'closed')
      throw new Refusal('account_inactive', 'That account is closed.');
    if (account.status === status)
      throw new Refusal('conflict', `That account is already ${status}.`);
    if (status === 'closed') await checkCanClose(tx, bank, account, prices, date);

    const change = {
      status,
      statusChanges: [...account.statusChanges, { status, on: date }],
      ...(status === 'closed' && { nextFeeOn: null, priceEdition: null }),
    };
    const { state, meaning } = STATUS_WORDS[status];
    raiseNotice(tx, bank, account.ownerUserId, {
      id: `status_${account.id}_${change.statusChanges.length}`,
      topic: 'account',
      title: `Your ${account.kind} account is ${state}`,
      body: meaning,
      link: status === 'frozen' ? { to: 'messages' } : undefined,
    });
    saveAndRemind(tx, bank, { account, prices, date, change });
    return {};
  });

export const accountStatusHandlers: Handlers<typeof accountStatusCalls> = {
  freezeAccount: (bank, _agent, { accountId }) => changeStatus(bank, accountId, 'frozen'),
  unfreezeAccount: (bank, _agent, { accountId }) => changeStatus(bank, accountId, 'active'),
  closeAccount: (bank, _agent, { accountId }) => changeStatus(bank, accountId, 'closed'),
};
