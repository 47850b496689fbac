// 1.0.0 folded names differently: it kept ł, ø and ß, and dropped "&" but not "and". Its category
// choices also kept "Ltd", and had no direction.
import pick from 'lodash-es/pick';
import { type ChosenEntry, type Override, rekeyed } from '../../../domain/transactions/overrides';
import { searchWordsOf } from '../../../domain/transactions/searchWords';
import { resultsOf } from '../core/paging';
import { SEARCH_WORDS_MIGRATION, type TransactionRecord, transactionsOf } from '../ledger/records';
import type { Migration } from './migration';

const BATCH = 500;

export const refoldSearchWords: Migration<TransactionRecord> = {
  id: SEARCH_WORDS_MIGRATION,
  collection: 'transactions',
  needsUpgrade(entry) {
    const stored = new Set(entry.searchWords);
    return searchWordsOf(entry).some(fragment => !stored.has(fragment));
  },
  upgrade: (tx, ref, entry) => tx.update(ref, { searchWords: searchWordsOf(entry) }),
};

export const refoldCategoryKeys: Migration<{ overrides: Override[] }> = {
  id: 'refoldCategoryKeys',
  collection: 'rules',
  needsUpgrade: ({ overrides }, ref) =>
    ref.id === 'categories' && overrides.some(({ format }) => !format),
  async upgrade(tx, ref, { overrides }, bank) {
    const accountId = ref.parent.parent?.id;
    if (!accountId) throw new Error(`${ref.path} belongs to no account`);
    // Read outside `tx`, so as not to lock them: a change of category also writes `ref`.
    const chosen = transactionsOf(bank, accountId).where('userCategory', '==', true);
    const entries: ChosenEntry[] = [];
    for await (const entry of resultsOf(chosen, BATCH))
      entries.push(pick(entry.data(), 'counterparty', 'direction', 'category', 'postedAt'));
    tx.set(ref, { overrides: rekeyed(overrides, entries) });
  },
};
