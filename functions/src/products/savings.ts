import { allowanceLeft } from '../../../domain/accounts/moneyOut';
import { requireActive } from '../../../domain/accounts/status';
import type { Input } from '../../../domain/contract';
import { Refusal } from '../../../domain/core/refusal';
import { accountPricesOn } from '../../../domain/fees/accountPrices';
import type { Savings } from '../../../domain/home/calls';
import { ratesOn } from '../../../domain/products/rates';
import { postingId, type PostingKey } from '../../../domain/transactions/model';
import { openAccount } from '../accounts/open';
import { accounts, usageOn } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { transact } from '../core/transact';
import { refuseVoidKey } from '../core/voidKeys';
import { type Book, bookOf, entryIn } from '../ledger/book';
import { post } from '../ledger/post';
import { transactionsOf } from '../ledger/records';
import { payeesOf } from '../payments/records';
import type { UserRecord } from '../people/records';
import { priceVersions } from '../prices/records';
import { accruals, rateVersions } from './records';

export async function openSavings(
  tx: Tx,
  bank: Bank,
  { userId, businessId }: { userId: string; businessId: string },
) {
  const account = await openAccount(tx, bank, {
    userId,
    businessId,
    kind: 'savings',
    internalSwitch: false,
  });
  tx.create(accruals(bank).doc(account.id), {
    unpaidFrom: account.openedAt,
    openingPence: 0,
    carriedParts: 0,
  });
}

/** The customer's savings as Home shows them, or null if they have none. */
export async function savingsOf(bank: Bank, user: UserRecord): Promise<Savings | null> {
  if (!user.accountIds.savings) return null;
  const date = today(bank);
  const { account, rates, prices, usage } = await readAll(bank.db, {
    account: accounts(bank).doc(user.accountIds.savings),
    rates: rateVersions(bank),
    prices: priceVersions(bank),
    usage: usageOn(bank, user.accountIds.savings, date),
  });
  if (!account) return null;
  const { nominated = null } = await readAll(bank.db, {
    nominated: account.nominatedPayeeId
      ? payeesOf(bank, user.id).doc(account.nominatedPayeeId)
      : null,
  });
  const { savingsRateBps, bankRateBps } = ratesOn(rates, date);
  return {
    account: { ...account, monthlyFeePence: 0, interestRateBps: savingsRateBps },
    bankRateBps,
    nominated,
    allowanceLeftPence: allowanceLeft({
      limitPence: accountPricesOn(account, prices, date).dailyPaymentLimitPence,
      paidTodayPence: usage?.paidPence ?? 0,
    }),
  };
}

export const moveKeyOf = (moveId: string): PostingKey => ({
  cause: 'ownTransfer',
  causeId: moveId,
  leg: 'amount',
});

export const moveEntry = (bank: Bank, accountId: string, moveId: string) =>
  transactionsOf(bank, accountId).doc(postingId(accountId, moveKeyOf(moveId)));

export function postMove(
  tx: Tx,
  { from, to }: { from: Book; to: Book },
  moveId: string,
  amountPence: number,
): void {
  const leg = { ...moveKeyOf(moveId), amountPence, reference: '' };
  requireActive(to.account);
  post(tx, from, { ...leg, direction: 'out', counterparty: `Your ${to.account.kind} account` });
  post(tx, to, { ...leg, direction: 'in', counterparty: `Your ${from.account.kind} account` });
}

/** Between a customer's own two accounts, so it uses none of the daily limit. */
export async function moveSavings(bank: Bank, user: UserRecord, move: Input<'moveSavings'>) {
  const { current, savings } = user.accountIds;
  if (!current || !savings) {
    throw new Refusal('against_rules', 'Moving money needs both a current and a savings account.');
  }
  const { amountPence } = move;
  const [fromId, toId] = move.direction === 'in' ? [current, savings] : [savings, current];
  const leg = moveKeyOf(move.moveId);

  return transact(bank, async tx => {
    const { from, to } = await readAll(tx, {
      key: refuseVoidKey(bank, user.id, move.moveId),
      from: bookOf(bank, fromId, [leg]),
      to: bookOf(bank, toId, [leg]),
    });
    const earlier = entryIn(from, leg);
    if (earlier) {
      if (earlier.direction === 'out' && earlier.amountPence === amountPence) return {};
      throw new Refusal('conflict', 'That move was already made with other details.');
    }
    postMove(tx, { from, to }, move.moveId, amountPence);
    return {};
  });
}
