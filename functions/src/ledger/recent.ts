// An account keeps a copy of its latest entries, so that Home needs no query. The copy is JSON text,
// because Firestore's client takes longer over five maps than over the rest of the account, and
// every posting reads and writes it.
import type { Instant } from '../../../domain/time/clock';
import type { Transaction } from '../../../domain/transactions/model';
import { type AccountRecord, accounts } from '../accounts/records';
import type { Bank } from '../core/bank';
import { readMany, type Tx } from '../core/documents';
import { type TransactionRecord, transactionsOf } from './records';

const RECENT_ENTRIES = 5;

interface Copy {
  /** The account's `lastPostedAt`. Release 1.0.0 keeps no copy, so its postings leave this behind. */
  asOf: Instant;
  /** Newest first, with none missing between them. */
  entries: Transaction[];
}

function copiedIn({ recentJson, lastPostedAt }: AccountRecord): Transaction[] {
  const copy = recentJson ? (JSON.parse(recentJson) as Copy) : null;
  return copy?.asOf === lastPostedAt ? copy.entries : [];
}

/** The account's `recentJson` once `entry` is added or changed, and its `lastPostedAt` is `asOf`. */
export function recentJsonWith(
  account: AccountRecord,
  { searchWords, ...entry }: TransactionRecord,
  asOf: Instant,
): string {
  const before = copiedIn(account);
  const entries =
    entry.postedAt > account.lastPostedAt
      ? [entry, ...before.filter(({ id }) => id !== entry.id)].slice(0, RECENT_ENTRIES)
      : before.map(each => (each.id === entry.id ? entry : each));
  return JSON.stringify({ asOf, entries } satisfies Copy);
}

/** Saves a change to an entry's note or category, in the ledger and in the account's copy. */
export function saveEdited(tx: Tx, bank: Bank, account: AccountRecord, entry: TransactionRecord) {
  tx.set(transactionsOf(bank, account.id).doc(entry.id), entry);
  if (!copiedIn(account).some(({ id }) => id === entry.id)) return;
  const recentJson = recentJsonWith(account, entry, account.lastPostedAt);
  tx.update(accounts(bank).doc(account.id), { recentJson });
}

/** Newest first. It asks the ledger until the copy is full, since older entries may be missing. */
export async function readRecent(bank: Bank, account: AccountRecord): Promise<Transaction[]> {
  const copied = copiedIn(account);
  if (copied.length === RECENT_ENTRIES) return copied;
  return readMany(
    transactionsOf(bank, account.id).orderBy('postedAt', 'desc').limit(RECENT_ENTRIES),
  );
}
