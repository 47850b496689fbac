import type { customerCalls } from '../../../domain/customers/calls';
import type { Handlers } from '../access/handler';
import { deviceOf, latestSessions } from '../access/sessions';
import { accounts } from '../accounts/records';
import { applications } from '../applications/records';
import { allOf, readAll, readMany } from '../core/documents';
import { PAGE_SIZE, readPage } from '../core/paging';
import { payeesOf } from '../payments/records';
import { removePayee } from '../payments/savedPayees';
import { readUser } from '../people/knownUser';
import { businesses } from '../people/records';
import { readTransactions } from '../transactions/list';
import { creditCustomer } from './credit';
import { amendCustomer, changeOwnDetails } from './details';
import { findCustomers } from './find';
import { noteHandlers } from './notes';

export const customerHandlers: Handlers<typeof customerCalls> = {
  ...noteHandlers,
  creditCustomer,

  findCustomers: (bank, _agent, { query }) => findCustomers(bank, query),

  async getCustomer(bank, _agent, { userId }) {
    const user = await readUser(bank.db, bank, userId);
    const applicationIds = Object.values(user.applicationIds ?? {});
    const [{ business = null, applied }, held, sessions] = await Promise.all([
      readAll(bank.db, {
        business: user.businessId ? businesses(bank).doc(user.businessId) : null,
        applied: allOf(applicationIds.map(id => applications(bank).doc(id))),
      }),
      readMany(accounts(bank).where('ownerUserId', '==', userId).limit(PAGE_SIZE)),
      latestSessions(bank, userId),
    ]);
    const devices = sessions.map(deviceOf);
    return { ...user, business, accounts: held, applications: applied, devices };
  },

  listCustomerTransactions: (bank, _agent, input) => readTransactions(bank, input),
  listCustomerPayees: (bank, _agent, { userId, kind, cursor }) =>
    readPage(payeesOf(bank, userId).where('kind', '==', kind), { by: 'addedAt', cursor }),
  removeCustomerPayee: (bank, _agent, { userId, payeeId }) => removePayee(bank, userId, payeeId),

  amendCustomer: (bank, agent, { userId, reason, ...to }) => amendCustomer(bank, agent, userId, to),
  changeBusinessDetails: (bank, caller, { proof, ...to }) =>
    changeOwnDetails(bank, caller, to, proof),
};
