import { notFound } from '../../../domain/core/refusal';
import type { transactionCalls } from '../../../domain/transactions/calls';
import { accountIdOf } from '../../../domain/transactions/model';
import { searchWordsOf } from '../../../domain/transactions/searchWords';
import type { Handlers } from '../access/handler';
import { accounts, requireOwnAccount } from '../accounts/records';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll, readOne } from '../core/documents';
import { transact } from '../core/transact';
import { saveEdited } from '../ledger/recent';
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
      const { entry, account } = await readAll(tx, {
        entry: ownEntry(bank, user, transactionId),
        account: accounts(bank).doc(accountIdOf(transactionId)),
      });
      if (!entry || !account) throw notFound('transaction');
      const noted = { ...entry, note: note || null };
      saveEdited(tx, bank, account, { ...noted, searchWords: searchWordsOf(noted) });
      markChanged(tx, bank, user.id, 'account');
      return noted;
    }),
};
