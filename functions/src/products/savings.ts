import { requireActive } from '../../../domain/accounts/status';
import type { Input } from '../../../domain/contract';
import { Refusal } from '../../../domain/core/refusal';
import { postingId, type PostingKey } from '../../../domain/transactions/model';
import { openAccount } from '../accounts/open';
import type { Bank } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { transact } from '../core/transact';
import { refuseVoidKey } from '../core/voidKeys';
import { type Book, bookOf, entryIn } from '../ledger/book';
import { post } from '../ledger/post';
import { transactionsOf } from '../ledger/records';
import type { UserRecord } from '../people/records';
import { accruals } from './records';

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
    // Both are looked in, because either account may have been closed and replaced since the move.
    const earlier = entryIn(from, leg) ?? entryIn(to, leg);
    if (earlier) {
      const isSameWay = earlier.direction === (earlier.accountId === fromId ? 'out' : 'in');
      if (isSameWay && earlier.amountPence === amountPence) return {};
      throw new Refusal('conflict', 'That move was already made with other details.');
    }
    postMove(tx, { from, to }, move.moveId, amountPence);
    return {};
  });
}
