import sortBy from 'lodash-es/sortBy';
import type { statementCalls } from '../../../domain/statements/calls';
import { closedOn, statementMonths } from '../../../domain/statements/model';
import type { Handlers } from '../access/handler';
import { accounts, requireOwnAccount } from '../accounts/records';
import { today } from '../core/bank';
import { readMany } from '../core/documents';
import { readClosingBalances, readStatement } from './statement';

export const statementHandlers: Handlers<typeof statementCalls> = {
  async listStatements(bank, { uid }) {
    const owned = await readMany(accounts(bank).where('ownerUserId', '==', uid));
    const listed = sortBy(owned, ({ status }) => status === 'closed', 'kind').map(async account => {
      const months = statementMonths(account, today(bank));
      const closingBalances = await readClosingBalances(bank, account.id, months);
      return { account, months, closingBalances, closedOn: closedOn(account.statusChanges) };
    });
    return { accounts: await Promise.all(listed) };
  },

  async exportTransactions(bank, { user }, input) {
    requireOwnAccount(user, input.accountId);
    return (await import('./export')).exportTransactions(bank, input);
  },

  async getFeeStatement(bank, { user }, input) {
    requireOwnAccount(user, input.accountId, 'statement');
    return (await import('./feeStatement')).feeStatement(bank, input);
  },

  async getStatement(bank, { user }, { accountId, month }) {
    requireOwnAccount(user, accountId, 'statement');
    const statement = await readStatement(bank, accountId, month);
    // Loaded here, so that the PDF libraries don't slow every other function's cold start.
    const { statementPdf } = await import('./pdf');
    return {
      fileName: `Coppice-${statement.account.kind}-account-${month}.pdf`,
      base64: (await statementPdf(statement)).toString('base64'),
    };
  },
};
