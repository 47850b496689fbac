import { notFound } from '../../../domain/core/refusal';
import { postingId, type PostingKey } from '../../../domain/transactions/model';
import type { Override } from '../../../domain/transactions/overrides';
import { type AccountRecord, accounts } from '../accounts/records';
import type { Bank } from '../core/bank';
import type { CombinedRead } from '../core/documents';
import { overridesOf, type TransactionRecord, transactionsOf } from './records';

/**
 * An account and the ledger documents that one Firestore transaction has read. `post` updates it
 * with each entry.
 */
export interface Book {
  bank: Bank;
  account: AccountRecord;
  overrides: Override[];
  entries: Map<string, TransactionRecord | undefined>;
}

/** For `readAll`: all that is needed to post these entries, and no others, to an account. */
export function bookOf(bank: Bank, accountId: string, keys: PostingKey[]): CombinedRead<Book> {
  const accountRef = accounts(bank).doc(accountId);
  const overridesRef = overridesOf(bank, accountId);
  const entryRefs = keys.map(key => transactionsOf(bank, accountId).doc(postingId(accountId, key)));
  // A charge or its reversal is always filed under fees, whatever the customer has chosen.
  const needsOverrides = keys.some(({ leg }) => leg === 'amount');
  return {
    refs: [accountRef, ...(needsOverrides ? [overridesRef] : []), ...entryRefs],
    build(dataAt) {
      const account = dataAt(accountRef);
      if (!account) throw notFound('account');
      return {
        bank,
        account,
        overrides: dataAt(overridesRef)?.overrides ?? [],
        entries: new Map(entryRefs.map(ref => [ref.id, dataAt(ref)])),
      };
    },
  };
}

/** The entry under this key, if there is one yet. */
export function entryIn(book: Book, key: PostingKey): TransactionRecord | undefined {
  const id = postingId(book.account.id, key);
  if (!book.entries.has(id)) throw new Error(`${id} was not named to bookOf`);
  return book.entries.get(id);
}

/** The keys of a sum and of the bank's charge for it. */
export const amountAndCharge = (cause: PostingKey['cause'], causeId: string): PostingKey[] => [
  { cause, causeId, leg: 'amount' },
  { cause, causeId, leg: 'charge' },
];
