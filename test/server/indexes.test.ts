// Every test bank also checks, as it closes, that its queries needed no undeclared or exempted index.
import { PASSWORD } from '../../dev/logins';
import { addApplicant } from '../../dev/seed/applications';
import { sampleDeposit } from '../../dev/seed/cheques';
import { approve } from '../support/applicants';
import { reportProblem } from '../support/cases';
import { addCustomer, newPerson } from '../support/customers';
import { takeExemptIndexesNeeded } from '../support/exemptions';
import { DECLARED_INDEXES, indexesUsedBy } from '../support/indexes';
import { postEntry } from '../support/postEntry';
import { openTestBank } from '../support/testBank';

/** The emulator reports no index for an aggregation. `sumPosted` needs its filters, then its field. */
const FOR_SUMS =
  'transactions: cause ASCENDING, leg ASCENDING, status ASCENDING, postedAt ASCENDING, amountPence ASCENDING';

test('firestore.indexes.json holds the indexes that the lists need, and no others', async () => {
  const bank = await openTestBank();
  const { call, accountId } = await addCustomer(bank, { opened: '2025-11-01T10:00Z', pence: 100 });
  const categories = ['sales'];
  for (const filter of [{ categories }, { search: 'marsh' }, { search: 'marsh', categories }]) {
    await call('listTransactions', { accountId, ...filter });
    await call('listTransactions', { accountId, ...filter, from: '2025-11-01', to: '2025-11-30' });
  }
  await call('listCharges', { accountId });
  await call('getStatement', { accountId, month: '2025-11' });
  await call('listPayees', { kind: 'domestic' });
  await expect(call('getPayee', { payeeId: 'none' })).rejects.toThrow("can't find");
  await bank.agent.call('listNetworkExceptions', {});
  await call('depositCheque', sampleDeposit({ accountId }, 4500));
  await call('listCheques', {});
  const charge = await postEntry(
    bank,
    { accountId },
    { cause: 'cheque', leg: 'charge', amountPence: 50 },
  );
  await reportProblem({ call }, charge.id, 'wrongFee');
  for (const queue of ['waiting', 'open']) await bank.agent.call('listSupportQueue', { queue });
  await bank.agent.call('listApplications', { status: 'submitted' });
  for (const name of ['listApprovals', 'listOpenLoans', 'listSubmittedPayments', 'listChequeQueue'])
    await bank.agent.call(name, {});
  const applicant = await addApplicant(bank, newPerson());
  await approve(bank.agent, applicant);
  await applicant.call('createSignIn', { email: applicant.email, password: PASSWORD });

  expect([...(await indexesUsedBy(bank)), FOR_SUMS].sort()).toEqual(DECLARED_INDEXES.toSorted());
  expect(takeExemptIndexesNeeded()).toEqual([]);
});

test('a query that needs an exempted index is noticed', async () => {
  const { db } = await openTestBank();
  const found = db
    .collection('accounts/a/transactions')
    .where('searchWords', 'array-contains', 'a');
  await found.orderBy('postedAt', 'desc').get();
  expect(takeExemptIndexesNeeded()).toEqual([]);

  await found.get();
  await db.collection('audit').orderBy('at').limit(1).get();
  await db.runTransaction(tx => tx.get(db.collection('guards').where('code.mobile', '==', '')));
  expect(takeExemptIndexesNeeded()).toEqual([
    'audit: at',
    'guards: code.mobile',
    'transactions: searchWords',
  ]);
});
