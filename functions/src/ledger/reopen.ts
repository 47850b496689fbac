import { newClosing } from '../../../domain/closing/rules';
import { Refusal } from '../../../domain/core/refusal';
import { isBankCredit, type PostingKey } from '../../../domain/transactions/model';
import { accounts } from '../accounts/records';
import { today } from '../core/bank';
import type { Tx } from '../core/documents';
import type { Book } from './book';

const isOwedByBank = ({ cause, leg }: PostingKey) =>
  leg === 'reversal' || cause === 'returnedPayment' || isBankCredit(cause);

/**
 * A closed account takes only money that the bank turns out to owe. It goes back to closing, so that
 * the money is paid out as its balance was. It has no fees, and can't be used or kept.
 */
export function reopenFor(tx: Tx, book: Book, posting: PostingKey): void {
  if (!isOwedByBank(posting)) throw new Refusal('account_inactive', 'That account is closed.');
  const { bank, account } = book;
  const [status, on, now] = ['active', today(bank), bank.clock.now()] as const;
  const change = {
    status,
    statusChanges: [...account.statusChanges, { status, on }],
    closing: { ...newClosing(account.closing?.startedOn ?? on), hasPaidOut: true },
    closingSince: now,
    closingReviewAt: now,
  };
  tx.update(accounts(bank).doc(account.id), change);
  book.account = { ...account, ...change };
}
