import {
  addApplicant,
  addNewcomer,
  applicationSeed,
  submissionFor,
} from '../../dev/seed/applications';
import { accounts } from '../../functions/src/accounts/records';
import { applications } from '../../functions/src/applications/records';
import { readMany, readOne } from '../../functions/src/core/documents';
import { users } from '../../functions/src/people/records';
import { approve } from '../support/applicants';
import { addCustomer, newPerson } from '../support/customers';
import { everyDocument, openTestBank, outcomeOf } from '../support/testBank';

let bank, agent;

beforeAll(async () => {
  bank = await openTestBank('2025-03-01T10:00Z');
  agent = bank.agent;
});

const statusOf = ({ call, applicationId }) => call('getApplicationStatus', { applicationId });

test('submitting many times at once makes one application, with the time of consent', async () => {
  const newcomer = await addNewcomer(bank, newPerson());
  const submission = submissionFor(newcomer);
  const answers = await Promise.all(
    [submission, submission, submissionFor(newcomer)].map(each =>
      newcomer.call('submitApplication', each),
    ),
  );
  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
  expect(await readMany(applications(bank).where('userId', '==', newcomer.userId))).toMatchObject([
    { status: 'submitted', creditConsentAt: bank.clock.now() },
  ]);
});

test('the server checks everything again, and a refusal changes nothing', async () => {
  const newcomer = await addNewcomer(bank, newPerson());
  const holder = await addCustomer(bank);
  const good = submissionFor(newcomer);
  const within = (part, change) => ({ [part]: { ...good[part], ...change } });
  const before = await everyDocument(bank);
  for (const [change, words] of [
    [{ creditConsent: false }, /consent/],
    [within('eligibility', { residenceCountry: 'scotland' }), /England or Wales/],
    [within('eligibility', { turnoverPence: 650_000_001 }), /£6,500,000/],
    [within('eligibility', { soleDirectorShareholder: false, soleOwner: true }), /only director/],
    [within('person', { dob: '2007-03-02' }), /18 or over/],
    [within('business', { registryNumber: null }), /company number/],
    [within('person', { mobile: '07700 900999' }), /mobile/],
    [{ status: 'approved' }, /status/],
    [{ feeFreeUntil: '2099-01-01' }, /feeFreeUntil/],
  ]) {
    await expect(newcomer.call('submitApplication', { ...good, ...change })).rejects.toThrow(words);
  }
  await expect(holder.call('submitApplication', good)).rejects.toThrow(/already have/);
  expect(await everyDocument(bank)).toEqual(before);
});

test("another customer's application can't be read, answered or overwritten", async () => {
  const { applicationId } = await addApplicant(bank, newPerson());
  await agent.call('askApplicant', { applicationId, question: 'What do you make?' });
  const other = await addNewcomer(bank, newPerson());
  for (const [name, input] of [
    ['getApplicationStatus', {}],
    ['answerApplicationRequest', { request: 0, text: 'Doors', photoKey: null }],
    ['submitApplication', submissionFor(other)],
  ]) {
    expect(await outcomeOf(other.call(name, { ...input, applicationId }))).toBe('not_found');
  }
});

test('each question is announced once, and a late repeat never answers the next', async () => {
  const applicant = await addApplicant(bank, newPerson());
  const { applicationId } = applicant;
  const ask = question => agent.call('askApplicant', { applicationId, question });
  const answer = text =>
    applicant.call('answerApplicationRequest', { applicationId, request: 0, text, photoKey: null });
  await ask('What do you make?');
  await ask('What do you make?');
  await answer('Doors');
  expect((await statusOf(applicant)).status).toBe('in_review');

  await ask('For whom?');
  await answer('Doors');
  expect(await outcomeOf(answer('Windows'))).toBe('conflict');
  expect(await statusOf(applicant)).toMatchObject({
    status: 'info_needed',
    requests: [{ answer: { text: 'Doors' } }, { answer: null }],
  });
  expect((await applicant.call('getHome', {})).unread.notices).toBe(2);
  const queue = await agent.call('listApplications', { status: 'info_needed' });
  expect(queue.items.map(({ id }) => id)).toContain(applicationId);
});

test('approval needs consent and every check, and opens exactly one account', async () => {
  const { applicationId, userId } = await addApplicant(bank, newPerson());
  const tryApproving = () => agent.call('approveApplication', { applicationId });
  const record = (check, result) =>
    agent.call('recordApplicationCheck', { applicationId, check, result });
  const setConsent = creditConsentAt =>
    applications(bank).doc(applicationId).update({ creditConsentAt });

  await expect(tryApproving()).rejects.toThrow(/credit check is not recorded/);
  await record('credit', 'failed');
  await expect(tryApproving()).rejects.toThrow(/credit check failed/);
  await record('credit', 'passed');
  await expect(tryApproving()).rejects.toThrow(/registry check is not recorded/);
  await record('registry', 'passed');
  await expect(tryApproving()).rejects.toThrow(/identity check is not recorded/);
  await record('identity', 'passed');
  await setConsent(null);
  await expect(tryApproving()).rejects.toThrow(/no consent/);
  await setConsent(bank.clock.now());

  await Promise.all([tryApproving(), tryApproving()]);
  expect(await readMany(accounts(bank).where('ownerUserId', '==', userId))).toMatchObject([
    { openedAt: '2025-03-01', feeFreeUntil: '2026-03-01', balancePence: 0 },
  ]);
  expect(await outcomeOf(agent.call('declineApplication', { applicationId, reason: 'Late' }))).toBe(
    'conflict',
  );
});

test('a sole trader needs no registry check, and a switch-in gets no free year', async () => {
  const trader = { ...newPerson(), businessName: 'Bowen Bakes' };
  const { applicationId, call } = await addApplicant(bank, trader, { internalSwitch: true });
  for (const check of ['identity', 'credit'])
    await agent.call('recordApplicationCheck', { applicationId, check, result: 'passed' });
  await agent.call('approveApplication', { applicationId });
  expect(await call('getHome', {})).toMatchObject({
    signInToCreate: { email: trader.email },
    current: { account: { feeFreeUntil: null, monthlyFeePence: 650 } },
  });
});

test('a decline is final and gives its reason, and the applicant may apply afresh', async () => {
  const applicant = await addApplicant(bank, newPerson());
  const { applicationId } = applicant;
  await agent.call('declineApplication', { applicationId, reason: 'The ID has expired.' });
  expect(await outcomeOf(approve(agent, applicant))).toBe('conflict');

  const { id } = await applicant.call('submitApplication', submissionFor(applicant));
  expect((await applicant.call('getHome', {})).applications).toEqual([
    { id, product: 'current', status: 'submitted', loan: null },
  ]);
  const declined = await statusOf(applicant);
  expect(declined).toMatchObject({ status: 'declined', declineReason: 'The ID has expired.' });
  expect(declined).not.toHaveProperty('checks');
});

test("applying doesn't rewrite the details of someone who has a sign-in", async () => {
  await agent.call('submitApplication', submissionFor(newPerson()));
  const { email, fullName, mobile } = agent;
  expect(await readOne(users(bank).doc(agent.userId))).toMatchObject({ email, fullName, mobile });
});

test('the sample applications reach the queue', async () => {
  await applicationSeed.samples(bank, { agent });
  const { items } = await agent.call('listApplications', { status: 'info_needed' });
  expect(items.map(({ businessName }) => businessName)).toContain('Fernhill Cycles Ltd');
});
