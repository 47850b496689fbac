import type { PaymentStop } from '../../../domain/accounts/stop';
import { accounts, allAccountIds } from '../accounts/records';
import { markChanged } from '../core/changes';
import type { Tx } from '../core/documents';
import { users } from '../people/records';
import type { OpenThread } from '../support/thread';

/**
 * The stop is the customer's, and each of their accounts has a copy. Every debit reads its account
 * in its own transaction, so it either commits before this does or sees the stop. Save the thread
 * afterwards, since a stop can change its place in the queue.
 */
export function saveStop(tx: Tx, open: OpenThread, paymentStop: PaymentStop | null): void {
  const { bank, user } = open;
  tx.update(users(bank).doc(user.id), { paymentStop });
  for (const id of allAccountIds(user)) tx.update(accounts(bank).doc(id), { paymentStop });
  markChanged(tx, bank, user.id, 'account');
  open.user = { ...user, paymentStop };
}

export function placeStop(tx: Tx, open: OpenThread, cause: PaymentStop['cause']): PaymentStop {
  const stop = { cause, since: open.bank.clock.now() };
  saveStop(tx, open, stop);
  return stop;
}
