import * as v from 'valibot';
import { requireMayLeave } from '../../../domain/accounts/moneyOut';
import type { Area } from '../../../domain/core/changes';
import { positivePence } from '../../../domain/core/fields';
import { carbonOf } from '../../../domain/transactions/carbon';
import { categorise } from '../../../domain/transactions/categories';
import {
  hasFixedCategory,
  postingId,
  type PostingKey,
  signedAmount,
  type Transaction,
} from '../../../domain/transactions/model';
import { chosenCategory } from '../../../domain/transactions/overrides';
import { searchWordsOf } from '../../../domain/transactions/searchWords';
import { accounts } from '../accounts/records';
import { warnIfNewlyShort } from '../accounts/reminders';
import { markChanged } from '../core/changes';
import type { Tx } from '../core/documents';
import { noteMovement } from '../core/transact';
import { type Book, entryIn } from './book';
import { recentJsonWith } from './recent';
import { type TransactionRecord, transactionsOf } from './records';
import { reopenFor } from './reopen';
import { addToTotals } from './totals';

export type Posting = PostingKey &
  Pick<Transaction, 'direction' | 'amountPence' | 'counterparty' | 'reference'> &
  Partial<Pick<Transaction, 'status' | 'period' | 'fromAbroad' | 'clearsOn'>>;

function categoryOf(book: Book, posting: Posting): Pick<Transaction, 'category' | 'userCategory'> {
  if (posting.leg !== 'amount') return { category: 'fees', userCategory: false };
  const isToSelf =
    posting.cause === 'ownTransfer' || posting.causeId === book.account.closing?.paymentId;
  if (isToSelf) return { category: 'transfers', userCategory: false };
  if (hasFixedCategory(posting)) return { category: 'other', userCategory: false };
  const chosen = chosenCategory(book.overrides, posting);
  return {
    category: chosen ?? categorise(posting, book.account.kind),
    userCategory: chosen !== undefined,
  };
}

function newEntry(book: Book, posting: Posting, postedAt: number): TransactionRecord {
  const { cause, causeId, leg, direction, counterparty, reference, period = null } = posting;
  const amountPence = v.parse(positivePence, posting.amountPence);
  const { category, userCategory } = categoryOf(book, posting);
  const entry: Transaction = {
    id: postingId(book.account.id, posting),
    accountId: book.account.id,
    cause,
    causeId,
    leg,
    direction,
    amountPence,
    counterparty,
    reference,
    period,
    ...(posting.fromAbroad && { fromAbroad: posting.fromAbroad }),
    ...(posting.clearsOn && { clearsOn: posting.clearsOn }),
    category,
    userCategory,
    carbonKg: carbonOf({ direction, amountPence, category }),
    note: null,
    status: 'pending',
    postedAt,
    balanceAfterPence: null,
  };
  return { ...entry, searchWords: searchWordsOf(entry) };
}

/** Money on its way out is held at once. Money on its way in can't be spent until it posts. */
function effectOnAvailable(entry: Transaction | undefined): number {
  if (entry?.status === 'posted') return signedAmount(entry);
  return entry?.status === 'pending' ? Math.min(0, signedAmount(entry)) : 0;
}

/**
 * The bank's own charges post whatever the balance, and on a frozen account. Only the monthly fee
 * can take an account below zero, because a charge for money coming in is never more than that
 * money. A payment's fee is not one of these: it leaves only if the payment may.
 */
const isBankCharge = ({ cause, leg }: PostingKey) => leg === 'charge' && cause !== 'payment';

const areasOf = ({ cause, leg }: PostingKey): Area[] =>
  leg === 'amount' && cause !== 'writeOff' ? ['account'] : ['account', 'charges'];

/**
 * The only writer of balances. It records an entry as posted (the default) or pending, or takes a
 * pending one on to posted or failed. A repeat changes nothing and gives the entry as it stands.
 */
export function post(tx: Tx, book: Book, posting: Posting): Transaction {
  const { status = 'posted' } = posting;
  const earlier = entryIn(book, posting);
  if (earlier && (earlier.status !== 'pending' || status === 'pending')) return earlier;
  if (book.account.status === 'closed') reopenFor(tx, book, posting);
  const { bank, account } = book;

  // Strictly increasing, even if the clock is not, so that time order is ledger order.
  const now = Math.max(bank.clock.now(), account.lastPostedAt + 1);
  const entry = { ...(earlier ?? newEntry(book, posting, now)), status };
  const change = effectOnAvailable(entry) - effectOnAvailable(earlier);
  if (change < 0 && !isBankCharge(entry)) requireMayLeave(account, entry);
  const balances = {
    balancePence: account.balancePence + (status === 'posted' ? signedAmount(entry) : 0),
    availablePence: account.availablePence + change,
    lastPostedAt: now,
    postedCount: account.postedCount + (status === 'posted' ? 1 : 0),
    pendingCount: account.pendingCount + (status === 'pending' ? 1 : 0) - (earlier ? 1 : 0),
  };

  if (status === 'posted') {
    entry.postedAt = now;
    entry.balanceAfterPence = balances.balancePence;
    addToTotals(tx, bank, entry, balances.balancePence);
  }
  tx.set(transactionsOf(bank, account.id).doc(entry.id), entry);
  const saved = {
    ...balances,
    recentJson: recentJsonWith(account, entry, now),
    ...warnIfNewlyShort(tx, bank, account, balances.availablePence),
    ...(account.abandonedSince && balances.availablePence >= 0 && { abandonedSince: null }),
    ...(account.closing && { closingReviewAt: bank.clock.now() }),
  };
  tx.update(accounts(bank).doc(account.id), saved);
  markChanged(tx, bank, account.ownerUserId, ...areasOf(entry));
  if (!isBankCharge(entry)) {
    const { direction, amountPence } = entry;
    noteMovement(tx, { userId: account.ownerUserId, direction, amountPence });
  }

  book.account = { ...account, ...saved };
  book.entries.set(entry.id, entry);
  return entry;
}
