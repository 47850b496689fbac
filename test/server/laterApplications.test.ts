import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { addApplicant, addNewcomer, submissionFor } from '../../dev/seed/applications';
import { SAMPLE_TERMS } from '../../dev/seed/terms';
import { accounts } from '../../functions/src/accounts/records';
import { businesses } from '../../functions/src/people/records';
import { approve } from '../support/applicants';
import { addCustomer, newPerson } from '../support/customers';
import { openTestBank } from '../support/testBank';

let bank;

beforeAll(async () => {
  bank = await openTestBank();
});

const applyForSavings = ({ call }) =>
  call('applyAsCustomer', {
    applicationId: randomUUID(),
    product: 'savings',
    creditConsent: false,
    terms: SAMPLE_TERMS,
  });

const accountAtHome = async ({ call }) => (await call('getHome', {})).current.account;

async function addSaver(answers = {}) {
  const person = newPerson();
  const eligibility = { ...submissionFor(person).eligibility, ...answers };
  const saver = await addApplicant(bank, person, { product: 'savings', eligibility });
  await approve(bank.agent, saver);
  return saver;
}

test.each([
  [{ residenceCountry: 'scotland' }, /England or Wales/],
  [{ turnoverPence: 650_000_001 }, /£6,500,000/],
  [{ soleDirectorShareholder: false }, /only director/],
])('a current account is judged on the details that the bank keeps: %j', async (held, words) => {
  const saver = await addSaver(held);
  await expect(saver.call('submitApplication', submissionFor(saver))).rejects.toThrow(words);
});

describe('while the first is undecided, a second application', () => {
  test('asks for nothing again, and waits for an agent to see the ID', async () => {
    const applicant = await addApplicant(bank, newPerson());
    expect((await applicant.call('getHome', {})).isEstablished).toBe(true);
    const { id: applicationId } = await applyForSavings(applicant);
    const { idDocKey, selfieKey } = submissionFor(applicant);
    expect(await bank.agent.call('getApplicationCase', { applicationId })).toMatchObject({
      status: 'submitted',
      idDocKey,
      selfieKey,
    });
    expect((await applicant.call('getHome', {})).savings).toBeNull();
  });

  test('needs the details afresh if the first is then declined', async () => {
    const applicant = await addApplicant(bank, newPerson());
    const { applicationId } = applicant;
    await bank.agent.call('declineApplication', { applicationId, reason: 'The ID has expired.' });
    await expect(applyForSavings(applicant)).rejects.toThrow(/details and ID first/);
  });
});

test('savings wait for an identity check, unless one is on record', async () => {
  const checked = await addCustomer(bank);
  const unchecked = await addCustomer(bank, { businessName: 'Bowen Bakes' });
  await businesses(bank)
    .doc(unchecked.businessId)
    .update({ identityCheckedAt: FieldValue.delete() });
  expect((await applyForSavings(checked)).status).toBe('approved');
  const { id: applicationId } = await applyForSavings(unchecked);
  await expect(bank.agent.call('approveApplication', { applicationId })).rejects.toThrow(
    /identity check is not recorded/,
  );
});

test('an agent sees near matches, of which the applicant is told nothing', async () => {
  const apply = (fullName, registryNumber, more) => {
    const trader = { ...newPerson(), fullName, ...more };
    const { person, business } = submissionFor(trader);
    return addApplicant(bank, trader, {
      person: { ...person, dob: '1971-06-05' },
      business: { ...business, registryNumber },
    });
  };
  const namesake = await apply('Siân Mair Evans', '11111111');
  await approve(bank.agent, namesake);
  const director = await apply('Huw Lloyd', '22222222');
  await apply('Rhys Morgan', '33333333');
  const partner = await addCustomer(bank);
  const { applicationId, call } = await apply('SIAN EVANS', '22222222', { mobile: partner.mobile });

  const { nearMatches } = await bank.agent.call('getApplicationCase', { applicationId });
  expect(
    Object.fromEntries(nearMatches.map(each => [each.userId, [each.sameAs, each.accountStatus]])),
  ).toEqual({
    [namesake.userId]: [['nameAndBirth'], 'active'],
    [director.userId]: [['companyNumber'], null],
    [partner.userId]: [['mobile'], 'active'],
  });
  expect((await call('getDetailsOnFile', {})).hadAccountBefore).toBe(false);

  const reason = 'You have had an account with us. Apply again to see your terms.';
  await bank.agent.call('declineApplication', { applicationId, reason, hadAccountBefore: true });
  expect((await call('getDetailsOnFile', {})).hadAccountBefore).toBe(true);
});

test('one person under two e-mail addresses gets one fee-free period', async () => {
  const first = await addApplicant(bank, newPerson());
  const again = () => ({ ...newPerson(), mobile: first.mobile });
  const [waiting, drafting] = [await addApplicant(bank, again()), await addNewcomer(bank, again())];
  await approve(bank.agent, first);
  await expect(approve(bank.agent, waiting)).rejects.toThrow(/promised a fee-free period/);

  const submission = submissionFor(drafting);
  const submit = shownFreePeriod =>
    drafting.call('submitApplication', { ...submission, shownFreePeriod });
  await expect(submit(true)).rejects.toThrow(/no fee-free period/);
  expect((await drafting.call('getDetailsOnFile', {})).hadAccountBefore).toBe(true);
  await approve(bank.agent, { applicationId: (await submit(false)).id });
  expect((await accountAtHome(drafting)).feeFreeUntil).toBeNull();
});

test('after closing, a new account has no free period, and the old statements remain', async () => {
  const customer = await addApplicant(bank, newPerson());
  const { call } = customer;
  await approve(bank.agent, customer);
  const { id: accountId } = await accountAtHome(customer);
  await accounts(bank)
    .doc(accountId)
    .update({ status: 'closed', statusChanges: [{ status: 'closed', on: '2026-01-15' }] });
  bank.clock.set('2026-03-02T10:00Z');
  expect(await call('getHome', {})).toMatchObject({ applications: [], isEstablished: false });
  expect(await call('getDetailsOnFile', {})).toMatchObject({
    hadAccountBefore: true,
    business: { name: customer.businessName },
  });

  const { id } = await call(
    'submitApplication',
    submissionFor({ ...customer, businessName: 'Quay Doors' }),
  );
  await approve(bank.agent, { applicationId: id });
  expect(await accountAtHome(customer)).toMatchObject({
    status: 'active',
    openedAt: '2026-03-02',
    feeFreeUntil: null,
  });
  expect((await call('listStatements', {})).accounts).toContainEqual(
    expect.objectContaining({ account: expect.objectContaining({ id: accountId }) }),
  );
  expect(await call('getStatement', { accountId, month: '2026-01' })).toHaveProperty('base64');
});
