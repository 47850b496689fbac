import type { Query } from 'firebase-admin/firestore';
import type { Input } from '../../../domain/contract';
import { plusDays } from '../../../domain/time/calendar';
import { ukInstant } from '../../../domain/time/ukTime';
import { searchFor } from '../../../domain/transactions/searchWords';
import { accounts } from '../accounts/records';
import type { Bank } from '../core/bank';
import { readOne } from '../core/documents';
import { isMigrated } from '../core/migrationProgress';
import { readMatches } from '../core/paging';
import { SEARCH_WORDS_MIGRATION, type TransactionRecord, transactionsOf } from '../ledger/records';

/** Fragments that 1.0.0 stored could hide a match, so they narrow nothing until they are migrated. */
async function hasCurrentFragments(bank: Bank, accountId: string): Promise<boolean> {
  const account = await readOne(accounts(bank).doc(accountId));
  return account?.searchFormat === 2 || isMigrated(bank, SEARCH_WORDS_MIGRATION);
}

export async function readTransactions(bank: Bank, input: Input<'listTransactions'>) {
  const { accountId, cursor, search = '', categories = [], from, to } = input;
  let query: Query<TransactionRecord> = transactionsOf(bank, accountId);
  if (categories.length > 0) query = query.where('category', 'in', categories);
  if (from) query = query.where('postedAt', '>=', ukInstant(from));
  if (to) query = query.where('postedAt', '<', ukInstant(plusDays(to, 1)));

  const { fragments, matches } = searchFor(search);
  const canNarrow = fragments.length > 0 && (await hasCurrentFragments(bank, accountId));
  const queries = canNarrow
    ? fragments.map(each => query.where('searchWords', 'array-contains', each))
    : [query];
  return readMatches(queries, matches, { by: 'postedAt', cursor });
}
