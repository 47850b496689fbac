import { notFound } from '../../../domain/contract/refusal';
import type { transactionCalls } from '../../../domain/transactions/calls';
import { accountIdOf } from '../../../domain/transactions/model';
import { requireOwnAccount } from '../accounts/records';
import { readOne } from '../core/documents';
import type { Handlers } from '../core/handler';
import { readPage } from '../core/paging';
import { transactionsOf } from '../ledger/records';

export const transactionHandlers: Handlers<typeof transactionCalls> = {
  async listTransactions(bank, { user }, { accountId, cursor }) {
    requireOwnAccount(user, accountId);
    return readPage(transactionsOf(bank, accountId), { by: 'postedAt', cursor });
  },

  async getTransaction(bank, { user }, { transactionId }) {
    const accountId = accountIdOf(transactionId);
    requireOwnAccount(user, accountId, 'transaction');
    const transaction = await readOne(transactionsOf(bank, accountId).doc(transactionId));
    if (!transaction) throw notFound('transaction');
    return transaction;
  },
};
