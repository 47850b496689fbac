import { notFound, Refusal } from '../../../domain/core/refusal';
import type { Payee } from '../../../domain/payments/model';
import { type AccountRecord, accounts } from '../accounts/records';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll, type Tx } from '../core/documents';
import { transact } from '../core/transact';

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

/**
 * The first confirmed withdrawal nominates its payee, so nominating needs the same proof as a
 * payment.
 */
export function nominate(tx: Tx, bank: Bank, account: AccountRecord, payee: Payee): void {
  if (account.kind === 'savings')
    tx.update(accounts(bank).doc(account.id), { nominatedPayeeId: payee.id });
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
