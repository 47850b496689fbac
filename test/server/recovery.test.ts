import { PASSWORD } from '../../dev/logins';
import { addApplicant } from '../../dev/seed/applications';
import { withApproval } from '../../dev/seed/approvals';
import { MINUTE } from '../../domain/time/clock';
import { loginIdOf, readLogin } from '../../functions/src/access/logins';
import { jobs } from '../../functions/src/jobs';
import { users } from '../../functions/src/people/records';
import { serve } from '../../functions/src/serve';
import { messagesOf } from '../../functions/src/support/records';
import { comeBack } from '../support/applicants';
import { addCustomer, newPerson } from '../support/customers';
import { letPasswordAge, loginOpenedBy, pausingAfter, resetPassword } from '../support/passwords';
import { byPassword, lastCode, openTestBank, outcomeOf } from '../support/testBank';

let bank, customer, about;

beforeAll(async () => {
  bank = await openTestBank();
});

beforeEach(async () => {
  customer = await addCustomer(bank);
  about = { userId: customer.userId, reason: 'Checked by phone' };
});

async function textsToCustomer() {
  await jobs.sendTexts.run(bank);
  return bank.texts.filter(({ to }) => to === customer.mobile).map(({ body }) => body);
}

const askForCode = () => outcomeOf(serve(bank, 'requestSignInCode', byPassword(customer), {}));
const answerCode = code =>
  outcomeOf(serve(bank, 'answerSignInCode', byPassword(customer), { code, deviceName: 'Phone' }));
const session = () => outcomeOf(customer.call('getProfile', {}));

test.each([
  ['deleted', uid => bank.auth.deleteUser(uid)],
  [
    're-addressed, and its address taken',
    async uid => {
      await bank.auth.updateUser(uid, { email: newPerson().email });
      await bank.auth.createUser({ email: customer.email, password: PASSWORD });
    },
  ],
])('two agents restore a sign-in that was %s, without its old password', async (_how, spoil) => {
  const uid = loginIdOf(customer.userId);
  await spoil(uid);
  expect(await outcomeOf(bank.agent.call('restoreSignIn', about))).toBe('needs_approval');
  await withApproval(bank, 'restoreSignIn', about);

  expect((await bank.auth.getUserByEmail(customer.email)).uid).toBe(uid);
  expect(await loginOpenedBy(bank, customer.email, PASSWORD)).toBeUndefined();
  expect(await session()).toBe('session_ended');
  expect(await textsToCustomer()).toEqual([expect.stringContaining('restored your sign-in')]);
});

test("a new address signs in with the same password, unless it is another customer's", async () => {
  const taken = { ...about, email: (await addCustomer(bank)).email };
  expect(await outcomeOf(withApproval(bank, 'changeEmail', taken))).toBe('conflict');

  const change = { ...about, email: newPerson().email };
  expect(await outcomeOf(bank.agent.call('changeEmail', change))).toBe('needs_approval');
  vi.spyOn(bank.auth, 'updateUser').mockRejectedValueOnce(new Error('Cut off'));
  await expect(withApproval(bank, 'changeEmail', change)).rejects.toThrow('Cut off');
  await withApproval(bank, 'changeEmail', change);

  expect(await loginOpenedBy(bank, change.email, PASSWORD)).toBe(loginIdOf(customer.userId));
  expect(await loginOpenedBy(bank, customer.email, PASSWORD)).toBeUndefined();
  expect(await session()).toBe('session_ended');
  expect(await textsToCustomer()).toEqual([expect.stringContaining('e-mail address has changed')]);
});

describe('a change that Firebase has, but the bank has yet to record', () => {
  const CHANGES = [
    ['changeEmail', 'updateUser'],
    ['restoreSignIn', 'createUser'],
  ];
  const inputOf = name => (name === 'changeEmail' ? { ...about, email: newPerson().email } : about);

  async function changeUntil(name, input, method, meanwhile) {
    await letPasswordAge(bank, customer);
    return withApproval(bank, name, input, pausingAfter(bank, method, meanwhile));
  }

  test.each(CHANGES)('by %s is not taken for a reset just then', async (name, method) => {
    const touch = vi.fn(() => outcomeOf(customer.call('keepAlive', { idleMs: 0 })));
    await changeUntil(name, inputOf(name), method, touch);

    expect(touch).toHaveResolvedWith('busy');
    expect(await session()).toBe('session_ended');
    expect(await textsToCustomer()).toEqual([expect.not.stringContaining('password has changed')]);
    const user = (await users(bank).doc(customer.userId).get()).data();
    expect([user.passwordResetAt, user.loginChangingUntil]).toEqual([undefined, undefined]);
  });

  test.each(CHANGES)('by %s can be repeated a minute after its call died', async (name, method) => {
    const input = inputOf(name);
    const die = () => Promise.reject(new Error('Cut off'));
    await expect(changeUntil(name, input, method, die)).rejects.toThrow('Cut off');

    bank.securityClock.advance(MINUTE);
    await withApproval(bank, name, input);
    expect(await session()).toBe('session_ended');
    expect((await readLogin(bank, customer.userId)).email).toBe(input.email ?? customer.email);
  });
});

test('a refused change of address is not reported as made, though it finds a reset', async () => {
  await resetPassword(bank, customer);
  const taken = { ...about, email: (await addCustomer(bank)).email };
  expect(await outcomeOf(withApproval(bank, 'changeEmail', taken))).toBe('conflict');
  expect(await session()).toBe('session_ended');
  expect((await messagesOf(bank, customer.userId).get()).size).toBe(0);
});

test("an applicant's address can be changed, and that gives them no sign-in", async () => {
  const applicant = await addApplicant(bank, newPerson());
  const { userId } = applicant;
  const { email } = newPerson();
  await withApproval(bank, 'changeEmail', { ...about, userId, email });
  expect((await comeBack(bank, { ...applicant, email })).userId).toBe(userId);
  expect(await outcomeOf(withApproval(bank, 'restoreSignIn', { ...about, userId }))).toBe(
    'against_rules',
  );
  expect((await bank.auth.getUsers([{ email }])).users).toEqual([]);
});

test('one agent ends every session, and a sign-in that is waiting for its code', async () => {
  await askForCode();
  const code = lastCode(bank);
  await bank.agent.call('endSessions', about);
  expect([await session(), await answerCode(code)]).toEqual(['session_ended', 'code_expired']);
});

test('one agent lifts a lock-out, three times a day at most', async () => {
  await askForCode();
  const wrong = lastCode(bank) === '000000' ? '111111' : '000000';
  for (const outcome of ['wrong_code', 'wrong_code', 'locked_out'])
    expect(await answerCode(wrong)).toBe(outcome);

  const lift = () => outcomeOf(bank.agent.call('liftLockOut', about));
  await lift();
  expect([await askForCode(), await answerCode(lastCode(bank))]).toEqual(['answered', 'answered']);
  expect([await lift(), await lift(), await lift()]).toEqual([
    'answered',
    'answered',
    'rate_limited',
  ]);
});
