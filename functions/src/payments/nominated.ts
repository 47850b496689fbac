import { notFound, Refusal } from '../../../domain/core/refusal';
import type { Payee, Payment } from '../../../domain/payments/model';
import { type AccountRecord, accounts } from '../accounts/records';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll, type Tx } from '../core/documents';
import { transact } from '../core/transact';
import type { Book } from '../ledger/book';

/** Savings are paid to one UK account only. A current account may pay anyone. */
export function requireAllowedPayee({ kind, nominatedPayeeId }: AccountRecord, payee: Payee): void {
  if (
    kind === 'current' ||
    (payee.kind === 'domestic' && payee.id === (nominatedPayeeId ?? payee.id))
  )
    return;
  throw new Refusal(
    'against_rules',
    'Savings can be paid only to your nominated account. Message us to change it.',
  );
}

/** After this many withdrawals the nomination stands for good, which keeps `nominatedBy` short. */
const MOST_TRACKED = 20;

/**
 * The first confirmed withdrawal nominates its payee, so nominating needs the same proof as a
 * payment.
 */
export function nominate(tx: Tx, { bank, account }: Book, { id, payee }: Payment): void {
  if (account.kind !== 'savings') return;
  const earlier = account.nominatedPayeeId ? account.nominatedBy : [];
  const nominatedBy = earlier && earlier.length < MOST_TRACKED ? [...earlier, id] : null;
  tx.update(accounts(bank).doc(account.id), { nominatedPayeeId: payee.id, nominatedBy });
}

/** Takes a nomination back once every withdrawal to it has been rejected. */
export function undoNomination(tx: Tx, { bank, account }: Book, rejected: Payment): void {
  if (!account.nominatedBy?.includes(rejected.id)) return;
  const nominatedBy = account.nominatedBy.filter(id => id !== rejected.id);
  tx.update(accounts(bank).doc(account.id), {
    nominatedBy,
    ...(nominatedBy.length === 0 && { nominatedPayeeId: null }),
  });
}

export const clearNominated = (bank: Bank, accountId: string) =>
  transact(bank, async tx => {
    const ref = accounts(bank).doc(accountId);
    const { account } = await readAll(tx, { account: ref });
    if (account?.kind !== 'savings') throw notFound('savings account');
    tx.update(ref, { nominatedPayeeId: null });
    markChanged(tx, bank, account.ownerUserId, 'account');
    return {};
  });
