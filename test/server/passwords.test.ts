import { FieldValue } from 'firebase-admin/firestore';
import { OWN_ACCOUNTS } from '../../dev/otherBanks';
import { actAs } from '../../dev/seed/actor';
import { withApproval } from '../../dev/seed/approvals';
import { DAY, HOUR, MINUTE, SECOND } from '../../domain/time/clock';
import { loginIdOf } from '../../functions/src/access/logins';
import { sessionsOf } from '../../functions/src/access/sessions';
import { jobs } from '../../functions/src/jobs';
import { users } from '../../functions/src/people/records';
import { serve } from '../../functions/src/serve';
import { closingRequest } from '../support/closing';
import { addCustomer, newPerson } from '../support/customers';
import { letPasswordAge, passwordTokenOf, pausingAfter, resetPassword } from '../support/passwords';
import { addPayer, noticeTitles } from '../support/payments';
import {
  accountOf,
  byPassword,
  inSession,
  lastCode,
  newPhone,
  openTestBank,
  outcomeOf,
} from '../support/testBank';
import { stalledFor } from './simulation/faults';

const THROWN_OUT = { code: 'session_ended', message: expect.stringMatching(/^Your password/) };

let bank;

beforeAll(async () => {
  bank = await openTestBank('2026-01-15T02:00Z');
});

/** A sign-in whose password has just been accepted. */
function signingIn(customer) {
  const identity = {
    ...byPassword(customer),
    signedInAt: Math.floor(Date.now() / SECOND) * SECOND,
  };
  return {
    request: () => serve(bank, 'requestSignInCode', identity, {}),
    answer: (code, on = bank) =>
      serve(on, 'answerSignInCode', identity, { code, deviceName: 'iPhone' }),
  };
}

async function alertsTextedTo({ mobile }) {
  await jobs.sendTexts.run(bank);
  return bank.texts
    .filter(({ to, body }) => to === mobile && body.startsWith('Coppice:'))
    .map(({ body }) => body);
}

test("a locked phone gets no code, and so no tries, without its owner's password", async () => {
  const [customer, other] = [await addCustomer(bank), await addCustomer(bank)];
  const { call } = await newPhone(bank, customer);
  bank.securityClock.advance(5 * MINUTE);
  for (const passwordToken of [
    undefined,
    'not a token',
    passwordTokenOf(bank, other),
    passwordTokenOf(bank, customer, { provider: 'custom' }),
    passwordTokenOf(bank, customer, { at: Date.now() - 10 * MINUTE }),
  ]) {
    expect(await outcomeOf(call('requestUnlockCode', { passwordToken }))).toBe('wrong_password');
    expect(await outcomeOf(call('unlock', { proof: { by: 'code', code: '123456' } }))).toBe(
      'code_expired',
    );
  }
  expect(bank.texts.filter(({ to }) => to === customer.mobile)).toEqual([]);
  expect(await signingIn(customer).request()).toMatchObject({ triesLeft: 3 });
});

describe('a password reset by e-mail', () => {
  test('stops a payment that is already signed, and the owner is texted at 2am', async () => {
    const payer = await addPayer(bank, { pence: 10_000 });
    const signed = await payer.signed(await payer.review(400));
    const other = await newPhone(bank, payer);
    await resetPassword(bank, payer);
    await expect(payer.call('confirmPayment', signed)).rejects.toMatchObject(THROWN_OUT);
    await expect(other.call('getHome')).rejects.toMatchObject(THROWN_OUT);
    expect((await accountOf(bank, payer)).availablePence).toBe(10_000);
    expect(await alertsTextedTo(payer)).toEqual([
      expect.stringContaining('Your password has changed'),
    ]);
  });

  test('stops an unlock whose code has been sent, and a session being kept open', async () => {
    const [locked, open] = [await addCustomer(bank), await addCustomer(bank)];
    await locked.call('requestUnlockCode', { passwordToken: passwordTokenOf(bank, locked) });
    await Promise.all([resetPassword(bank, locked), resetPassword(bank, open)]);
    const proof = { by: 'code', code: lastCode(bank) };
    await expect(locked.call('unlock', { proof })).rejects.toMatchObject(THROWN_OUT);
    await expect(open.call('keepAlive', { idleMs: 0 })).rejects.toMatchObject(THROWN_OUT);
  });

  test('stops a sign-in begun with the old one, even past the gate', async () => {
    const customer = await addCustomer(bank);
    const signedInAt = (await users(bank).doc(customer.userId).get()).data().loginChangedAt;
    const asIntruder = (name, input, on = bank) =>
      outcomeOf(serve(on, name, { ...byPassword(customer), signedInAt }, input));
    await asIntruder('requestSignInCode', {});
    const answer = { code: lastCode(bank), deviceName: 'iPhone' };
    const ownerResets = () =>
      resetPassword(bank, customer).then(() => signingIn(customer).request());
    expect(await asIntruder('answerSignInCode', answer, stalledFor(bank, ownerResets))).toBe(
      'wrong_password',
    );
    expect(await asIntruder('requestSignInCode', {})).toBe('wrong_password');
    await expect(customer.call('getHome', {})).rejects.toMatchObject(THROWN_OUT);
    expect(await outcomeOf(signingIn(customer).answer(lastCode(bank)))).toBe('answered');
  });

  test('under release 1.0.0 ends only the sessions that began before it', async () => {
    const customer = await addCustomer(bank);
    const later = await newPhone(bank, customer);
    await users(bank).doc(customer.userId).update({ loginChangedAt: FieldValue.delete() });
    await customer.call('keepAlive', { idleMs: 0 });
    await resetPassword(bank, customer);
    await resetPassword(bank, customer);
    await sessionsOf(bank, customer.userId)
      .doc(later.sessionId)
      .update({ createdAt: Date.now() + MINUTE });
    await later.call('keepAlive', { idleMs: 0 });
    await expect(customer.call('getHome', {})).rejects.toMatchObject(THROWN_OUT);
  });
});

test('changing the password takes the old one, and keeps only the phone that changed it', async () => {
  const customer = await addCustomer(bank);
  const phone = await newPhone(bank, customer);
  const change = passwordToken =>
    outcomeOf(phone.call('changePassword', { passwordToken, newPassword: 'a brand new password' }));
  expect(await change('not a token')).toBe('wrong_password');
  await letPasswordAge(bank, customer);
  expect(await change(passwordTokenOf(bank, customer))).toBe('answered');

  expect((await bank.auth.getUser(loginIdOf(customer.userId))).passwordHash).toContain(
    'a brand new password',
  );
  await expect(customer.call('getHome', {})).rejects.toMatchObject(THROWN_OUT);
  await phone.call('keepAlive', { idleMs: 0 });
  expect(await noticeTitles(phone)).toEqual(['Your password has changed']);
  expect((await users(bank).doc(customer.userId).get()).data().passwordResetAt).toBeUndefined();
});

describe('a change of password that Firebase has, but the bank has yet to record', () => {
  async function changeUntil(customer, phone, meanwhile) {
    await letPasswordAge(bank, customer);
    const change = {
      passwordToken: passwordTokenOf(bank, customer),
      newPassword: 'a brand new one',
    };
    const paused = pausingAfter(bank, 'updateUser', meanwhile);
    return serve(paused, 'changePassword', inSession(phone), change);
  }

  test('is not taken for a reset by a call that arrives just then', async () => {
    const customer = await addCustomer(bank);
    const phone = await newPhone(bank, customer);
    const touch = () => outcomeOf(phone.call('keepAlive', { idleMs: 0 }));
    await changeUntil(customer, phone, async () => expect(await touch()).toBe('busy'));

    expect(await touch()).toBe('answered');
    expect((await users(bank).doc(customer.userId).get()).data().passwordResetAt).toBeUndefined();
    await resetPassword(bank, customer);
    expect(await touch()).toBe('session_ended');
  });

  test('is noticed a minute later, if its call died', async () => {
    const customer = await addCustomer(bank);
    const phone = await newPhone(bank, customer);
    const die = () => Promise.reject(new Error('The server stopped'));
    await expect(changeUntil(customer, phone, die)).rejects.toThrow('The server stopped');

    bank.securityClock.advance(MINUTE);
    await expect(phone.call('keepAlive', { idleMs: 0 })).rejects.toMatchObject(THROWN_OUT);
  });
});

/**
 * The bank finds a reset of two days ago, with `known` as its last record of the login. Gives the
 * answer or refusal of the call that found it.
 */
async function noticeOldReset(itsBank, payer, known) {
  const daysAgo = days => new Date(Date.now() - days * DAY).toUTCString();
  const login = await itsBank.auth.getUser(loginIdOf(payer.userId));
  vi.spyOn(itsBank.auth, 'getUsers').mockResolvedValue({
    users: [{ ...login, metadata: { creationTime: daysAgo(9) }, tokensValidAfterTime: daysAgo(2) }],
  });
  await users(itsBank).doc(payer.userId).update(known);
  const outcome = await payer.call('beginUnlock', {}).catch(refusal => refusal);
  await actAs(itsBank, payer.userId);
  expect(await noticeTitles(payer)).toContain('Your password has changed');
  return outcome;
}

test.each([
  ['under 1.0.0 holds up no new payee', DAY, 'answered'],
  ['since the upgrade from 1.0.0 starts its wait at the alert', 3 * DAY, 'against_rules'],
])('an old reset made %s', async (_title, upgradedAgo, outcome) => {
  const itsBank = await openTestBank();
  const payer = await addPayer(itsBank);
  await payer.review(100);
  const securityClock = { now: () => Date.now() - upgradedAgo };
  expect(await jobs.migrate.run({ ...itsBank, securityClock, stopAt: 0 })).toMatchObject({
    unfinished: true,
  });
  await noticeOldReset(itsBank, payer, { loginChangedAt: FieldValue.delete() });
  expect(await outcomeOf(payer.review(400))).toBe(outcome);
});

test("a thief who resets the password can't pay a new payee for a day, and the owner can pay old ones", async () => {
  const itsBank = await openTestBank('2026-01-14T10:00Z');
  const payer = await addPayer(itsBank);
  itsBank.clock.advance(DAY);
  const { payee: mule } = await payer.call('addPayee', OWN_ACCOUNTS.nia);
  const signed = await payer.signed(await payer.review(900_000, mule.id));
  itsBank.clock.advance(5 * MINUTE);
  expect(await noticeOldReset(itsBank, payer, { loginChangedAt: 0 })).toMatchObject(THROWN_OUT);

  const held = "can't be paid until 16 Jan 2026 at 10am";
  await expect(payer.call('confirmPayment', signed)).rejects.toThrow(held);
  const closing = await closingRequest(payer, () => lastCode(itsBank), OWN_ACCOUNTS.nia);
  await expect(payer.call('requestClosing', closing)).rejects.toThrow(held);
  expect(await outcomeOf(payer.review(400))).toBe('answered');
  itsBank.clock.advance(23 * HOUR);
  await expect(payer.review(400, mule.id)).rejects.toThrow(held);
  await expect(payer.quote(400)).rejects.toThrow('Your password was reset');
  itsBank.clock.advance(HOUR);
  expect(await outcomeOf(payer.review(400, mule.id))).toBe('answered');
});

test("an agent's change of address hides no reset that came before it", async () => {
  const payer = await addPayer(bank);
  const { userId } = payer;
  await resetPassword(bank, payer);
  await withApproval(bank, 'changeEmail', { userId, email: newPerson().email, reason: 'By phone' });

  await actAs(bank, userId);
  expect(await noticeTitles(payer)).toContain('Your password has changed');
  await expect(payer.review(400)).rejects.toThrow('Your password was reset');
});

test('a deleted login ends no session, so its owner can still message us', async () => {
  const customer = await addCustomer(bank);
  await bank.auth.deleteUser(loginIdOf(customer.userId));
  expect(await outcomeOf(customer.call('keepAlive', { idleMs: 0 }))).toBe('answered');
  expect(await outcomeOf(signingIn(customer).request())).toBe('not_allowed');
});

test('a login that is given another address is reported as that', async () => {
  const customer = await addCustomer(bank);
  await letPasswordAge(bank, customer);
  await bank.auth.updateUser(loginIdOf(customer.userId), { email: 'intruder@example.com' });
  await expect(customer.call('beginUnlock', {})).rejects.toMatchObject(THROWN_OUT);
  expect(await alertsTextedTo(customer)).toEqual([
    expect.stringContaining('e-mail address has changed'),
  ]);
});

test('a new phone raises a notice and a text', async () => {
  const customer = await addCustomer(bank);
  const signIn = signingIn(customer);
  await signIn.request();
  await signIn.answer(lastCode(bank));
  expect(await noticeTitles(customer)).toEqual(['A phone has signed in']);
  expect(await alertsTextedTo(customer)).toEqual([
    expect.stringMatching(/A phone has signed in.*"iPhone" #\w{4}\./),
  ]);
});
