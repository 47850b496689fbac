import type { Query } from 'firebase-admin/firestore';
import type { Input } from '../../../domain/contract';
import { plusDays } from '../../../domain/time/calendar';
import { ukInstant } from '../../../domain/time/ukTime';
import { searchFor } from '../../../domain/transactions/searchWords';
import type { Bank } from '../core/bank';
import { readMatches } from '../core/paging';
import { type TransactionRecord, transactionsOf } from '../ledger/records';

export function readTransactions(bank: Bank, input: Input<'listTransactions'>) {
  const { accountId, cursor, search = '', categories = [], from, to } = input;
  let query: Query<TransactionRecord> = transactionsOf(bank, accountId);
  if (categories.length > 0) query = query.where('category', 'in', categories);
  if (from) query = query.where('postedAt', '>=', ukInstant(from));
  if (to) query = query.where('postedAt', '<', ukInstant(plusDays(to, 1)));

  const { fragments, matches } = searchFor(search);
  const narrowed = fragments.map(each => query.where('searchWords', 'array-contains', each));
  return readMatches(narrowed.length > 0 ? narrowed : [query], matches, { by: 'postedAt', cursor });
}
