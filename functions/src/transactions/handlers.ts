import { notFound } from '../../../domain/core/refusal';
import type { transactionCalls } from '../../../domain/transactions/calls';
import { accountIdOf } from '../../../domain/transactions/model';
import { searchWordsOf } from '../../../domain/transactions/searchWords';
import type { Handlers } from '../access/handler';
import { requireOwnAccount } from '../accounts/records';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll, readOne } from '../core/documents';
import { transact } from '../core/transact';
import { transactionsOf } from '../ledger/records';
import type { UserRecord } from '../people/records';
import { readTransactions } from './list';
import { recategorise } from './recategorise';

function ownEntry(bank: Bank, user: UserRecord, transactionId: string) {
  const accountId = accountIdOf(transactionId);
  requireOwnAccount(user, accountId, 'transaction');
  return transactionsOf(bank, accountId).doc(transactionId);
}

export const transactionHandlers: Handlers<typeof transactionCalls> = {
  async listTransactions(bank, { user }, input) {
    requireOwnAccount(user, input.accountId);
    return readTransactions(bank, input);
  },

  async getTransaction(bank, { user }, { transactionId }) {
    const transaction = await readOne(ownEntry(bank, user, transactionId));
    if (!transaction) throw notFound('transaction');
    return transaction;
  },

  setCategory: (bank, { user }, { transactionId, category }) =>
    transact(bank, async tx => {
      const changed = await recategorise(tx, bank, ownEntry(bank, user, transactionId), category);
      markChanged(tx, bank, user.id, 'account');
      return changed;
    }),

  setNote: (bank, { user }, { transactionId, note }) =>
    transact(bank, async tx => {
      const entryRef = ownEntry(bank, user, transactionId);
      const { entry } = await readAll(tx, { entry: entryRef });
      if (!entry) throw notFound('transaction');
      const noted = { ...entry, note: note || null };
      tx.set(entryRef, { ...noted, searchWords: searchWordsOf(noted) });
      markChanged(tx, bank, user.id, 'account');
      return noted;
    }),
};
