import { randomUUID } from 'node:crypto';
import { addApplicant, submissionFor } from '../../dev/seed/applications';
import { approve } from '../support/applicants';
import { newPerson } from '../support/customers';
import { openTestBank } from '../support/testBank';

let bank;

beforeAll(async () => {
  bank = await openTestBank();
});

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
  const applyForSavings = ({ call }) =>
    call('applyAsCustomer', {
      applicationId: randomUUID(),
      product: 'savings',
      creditConsent: false,
    });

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
