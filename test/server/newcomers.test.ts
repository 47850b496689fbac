import { PASSWORD } from '../../dev/logins';
import {
  addApplicant,
  addNewcomer,
  mobileProof,
  newVisitor,
  submissionFor,
} from '../../dev/seed/applications';
import { CALL_NAMES, contract } from '../../domain/contract';
import { CODES_FOR_STRANGERS, CODES_PER_NUMBER } from '../../domain/signIn/policy';
import { readOne } from '../../functions/src/core/documents';
import { users } from '../../functions/src/people/records';
import { serve } from '../../functions/src/serve';
import { approve, comeBack } from '../support/applicants';
import { addCustomer, newPerson } from '../support/customers';
import { exampleOf } from '../support/schemaExamples';
import { byPassword, inSession, openTestBank, outcomeOf } from '../support/testBank';

let bank;

beforeAll(async () => {
  bank = await openTestBank();
});

const recordOf = ({ userId }) => readOne(users(bank).doc(userId));
const askForCode = (mobile, caller = newVisitor()) =>
  outcomeOf(serve(bank, 'requestMobileCode', caller, { mobile }));
const selfMade = ({ userId }) => ({ uid: userId, provider: 'password', sessionId: null });
const createSignIn = ({ call, email }) => call('createSignIn', { email, password: PASSWORD });

async function addApproved() {
  const applicant = await addApplicant(bank, newPerson());
  await approve(bank.agent, applicant);
  return applicant;
}

test("a password alone can't change the mobile number, or get a session, by any call", async () => {
  const customer = await addCustomer(bank);
  const before = await recordOf(customer);
  const caller = byPassword(customer);
  const { mobile } = newPerson();
  await bank.auth.updateUser(caller.uid, { phoneNumber: mobile });

  const granted = [];
  for (const name of CALL_NAMES) {
    bank.securityClock.advance(CODES_PER_NUMBER.stranger.windowMs);
    const proof = contract[name].access === 'visitor' && (await mobileProof(bank, caller, mobile));
    const input = exampleOf(contract[name].input, { ...before, ...customer, mobile, ...proof });
    await outcomeOf(
      serve(bank, name, caller, input).then(({ userId }) => userId && granted.push(userId)),
    );
  }
  expect(granted.length).toBeGreaterThan(0);
  expect(granted).not.toContain(customer.userId);
  // Reporting a lost phone, which stops payments, is the one change that a password may make.
  expect(await recordOf(customer)).toEqual({ ...before, paymentStop: expect.anything() });
});

test("a texted code alone gets an applicant back, until there's a password and never after", async () => {
  const applicant = await addApproved();
  const earlier = await comeBack(bank, applicant);
  expect(earlier.userId).toBe(applicant.userId);

  await createSignIn(applicant);
  expect(await outcomeOf(comeBack(bank, applicant))).toBe('not_found');
  for (const again of [applicant, { ...applicant, email: newPerson().email }])
    await expect(addNewcomer(bank, again)).rejects.toThrow(/already have a Coppice sign-in/);
  expect(await outcomeOf(serve(bank, 'requestUnlockCode', inSession(earlier), {}))).toBe(
    'session_ended',
  );
  expect((await applicant.call('getHome', {})).signInToCreate).toBeNull();
  expect(await outcomeOf(createSignIn(applicant))).toBe('conflict');
});

test("a password that a texted code's token gives itself never counts", async () => {
  const applicant = await addApproved();
  // Firebase can't revoke a custom token, and lets its holder set that Auth user's password.
  const earlier = await comeBack(bank, applicant);
  await createSignIn(applicant);
  expect(await outcomeOf(serve(bank, 'requestSignInCode', selfMade(earlier), {}))).toBe(
    'not_allowed',
  );
});

test("while one phone is creating the sign-in, another can't set a password too", async () => {
  const applicant = await addApproved();
  const other = inSession(await comeBack(bank, applicant));
  const login = { email: newPerson().email, password: 'some other password' };
  let rival;
  const auth = Object.create(bank.auth);
  auth.getUsers = async wanted => {
    rival = await outcomeOf(serve(bank, 'createSignIn', other, login));
    return bank.auth.getUsers(wanted);
  };
  const { email } = applicant;
  const own = inSession(await comeBack(bank, applicant));
  await serve({ ...bank, auth }, 'createSignIn', own, { email, password: PASSWORD });
  expect(rival).toBe('session_ended');
  expect(await serve(bank, 'getProfile', own, {})).toMatchObject({ email });
});

test('a known address, an unknown one and a wrong date of birth get the same refusal', async () => {
  const applicant = await addApplicant(bank, newPerson());
  const { email, mobile } = newPerson();
  const messages = [];
  for (const wrong of [{ email }, { mobile }, { dob: '1990-02-04' }])
    messages.push(await comeBack(bank, { ...applicant, ...wrong }).catch(error => error.message));
  expect([...new Set(messages)]).toEqual([expect.stringMatching(/don't match/)]);
});

test('starting again with the same details resumes, and alters nothing', async () => {
  const applicant = await addApplicant(bank, newPerson());
  const before = await recordOf(applicant);
  const again = await addNewcomer(bank, { ...applicant, fullName: 'Someone Else' });
  expect(again.userId).toBe(applicant.userId);
  expect(await recordOf(applicant)).toEqual(before);
});

test('a correction is used at once, until the application is submitted', async () => {
  const newcomer = await addNewcomer(bank, newPerson());
  const corrected = { ...newcomer, fullName: 'Nia Bowen', email: newPerson().email };
  const submission = submissionFor(corrected);
  await newcomer.call('correctDetails', submission.person);
  expect(await newcomer.call('getProfile', {})).toMatchObject(submission.person);
  expect((await comeBack(bank, corrected)).userId).toBe(newcomer.userId);

  await newcomer.call('submitApplication', submission);
  const late = newcomer.call('correctDetails', submissionFor(newcomer).person);
  expect(await outcomeOf(late)).toBe('against_rules');
});

test("someone who shares a customer's mobile can apply, but not correct their details to the customer's", async () => {
  const { mobile, email } = await addCustomer(bank);
  const partner = await addNewcomer(bank, { ...newPerson(), mobile });
  const { person } = submissionFor({ ...partner, email });
  expect(await outcomeOf(partner.call('correctDetails', person))).toBe('conflict');
});

test('a code proves only the number that it went to', async () => {
  const person = newPerson();
  const caller = newVisitor();
  const proof = await mobileProof(bank, caller, newPerson().mobile);
  const input = {
    ...proof,
    ...submissionFor(person).person,
    residenceCountry: 'wales',
    mobile: person.mobile,
  };
  expect(await outcomeOf(serve(bank, 'confirmMobile', caller, input))).toBe('code_expired');
});

test("strangers' texts are limited for each number, and leave its owner their own", async () => {
  const customer = await addCustomer(bank);
  for (let n = 0; n < CODES_PER_NUMBER.stranger.most; n += 1)
    expect(await askForCode(customer.mobile)).toBe('answered');
  expect(await askForCode(customer.mobile)).toBe('rate_limited');
  expect(await outcomeOf(serve(bank, 'requestSignInCode', byPassword(customer), {}))).toBe(
    'answered',
  );
});

test('texts are limited for each caller, across numbers', async () => {
  const caller = newVisitor();
  for (let n = 0; n < CODES_FOR_STRANGERS.perCaller.most; n += 1)
    expect(await askForCode(newPerson().mobile, caller)).toBe('answered');
  expect(await askForCode(newPerson().mobile, caller)).toBe('rate_limited');
});

test('there is no sign-in before approval, even with a password attached in Firebase', async () => {
  const applicant = await addApplicant(bank, newPerson());
  await bank.auth.createUser({ uid: applicant.userId, email: applicant.email, password: PASSWORD });
  expect(await outcomeOf(createSignIn(applicant))).toBe('against_rules');
  expect(await outcomeOf(serve(bank, 'requestSignInCode', selfMade(applicant), {}))).toBe(
    'not_allowed',
  );
});

test.each([
  ['a stranger', email => bank.auth.createUser({ email })],
  [
    'another applicant',
    async email => {
      const { userId } = await addApplicant(bank, { ...newPerson(), email });
      await bank.auth.createUser({ uid: userId, email });
    },
  ],
  [
    'a customer',
    async email => bank.auth.updateUser(byPassword(await addCustomer(bank)).uid, { email }),
  ],
])("an address that %s has helped themselves to doesn't block its owner", async (_who, take) => {
  const owner = await addApproved();
  await take(owner.email);
  expect((await comeBack(bank, owner)).userId).toBe(owner.userId);
  await createSignIn(owner);
  expect((await bank.auth.getUserByEmail(owner.email)).uid).toBe(byPassword(owner).uid);
});

test("a customer's own sign-in address can't be taken, even in a race", async () => {
  const customer = await addCustomer(bank);
  const rivals = [await addApproved(), await addApproved()];
  expect(await outcomeOf(createSignIn({ ...rivals[0], email: customer.email }))).toBe('conflict');

  const { email } = newPerson();
  const outcomes = await Promise.all(
    rivals.map(rival => outcomeOf(createSignIn({ ...rival, email }))),
  );
  expect([...outcomes].sort()).toEqual(['answered', 'conflict']);
  expect((await bank.auth.getUserByEmail(email)).uid).toBe(
    byPassword(rivals[outcomes.indexOf('answered')]).uid,
  );
});
