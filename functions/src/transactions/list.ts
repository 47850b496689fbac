import type { Input } from '../../../domain/contract';
import { searchFor } from '../../../domain/transactions/searchWords';
import { accounts } from '../accounts/records';
import type { Bank } from '../core/bank';
import { readOne } from '../core/documents';
import { isMigrated } from '../core/migrationProgress';
import { readMatches } from '../core/paging';
import { SEARCH_WORDS_MIGRATION, transactionsOf } from '../ledger/records';
import { postedBetween } from '../ledger/sums';

/** Fragments that 1.0.0 stored could hide a match, so they narrow nothing until they are migrated. */
async function hasCurrentFragments(bank: Bank, accountId: string): Promise<boolean> {
  const account = await readOne(accounts(bank).doc(accountId));
  return account?.searchFormat === 2 || isMigrated(bank, SEARCH_WORDS_MIGRATION);
}

export async function readTransactions(bank: Bank, input: Input<'listTransactions'>) {
  const { accountId, cursor, search = '', categories = [] } = input;
  let query = postedBetween(transactionsOf(bank, accountId), input);
  if (categories.length > 0) query = query.where('category', 'in', categories);

  const { fragments, matches } = searchFor(search);
  const canNarrow = fragments.length > 0 && (await hasCurrentFragments(bank, accountId));
  const queries = canNarrow
    ? fragments.map(each => query.where('searchWords', 'array-contains', each))
    : [query];
  return readMatches(queries, matches, { by: 'postedAt', cursor });
}
