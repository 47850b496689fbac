import { withApproval } from '../../dev/seed/approvals';
import { CALL_NAMES, contract } from '../../domain/contract';
import { MOST_DEVICES } from '../../domain/signIn/policy';
import { MINUTE } from '../../domain/time/clock';
import { startSession } from '../../functions/src/access/sessions';
import { readOne } from '../../functions/src/core/documents';
import { users } from '../../functions/src/people/records';
import { serve } from '../../functions/src/serve';
import { newBiometricKey } from '../support/biometricKey';
import { addCustomer } from '../support/customers';
import { passwordTokenOf } from '../support/passwords';
import { exampleOf } from '../support/schemaExamples';
import {
  byPassword,
  inSession,
  lastCode,
  newPhone as newSession,
  openTestBank,
  outcomeOf,
  VISITOR,
} from '../support/testBank';

const [KEY, OTHER_KEY] = [newBiometricKey(), newBiometricKey()];
const NEW_MOBILE = '+447700900077';

let bank, customer;

beforeAll(async () => {
  bank = await openTestBank();
});

beforeEach(async () => {
  customer = await addCustomer(bank);
});

const wait = ms => bank.securityClock.advance(ms);
const storedUser = () => readOne(users(bank).doc(customer.userId));
const toEnrol = () => ({ purpose: 'enrol', passwordToken: passwordTokenOf(bank, customer) });

async function newPhone(name) {
  const { call, sessionId, signOutKey } = await newSession(bank, customer, name);
  const outcome = (...args) => outcomeOf(call(...args));
  return {
    sessionId,
    signOutKey,
    call,
    outcome,
    challenge: async () => (await call('requestUnlockChallenge')).challenge,
    unlock: proof => outcome('unlock', { proof }),
    async enrol({ publicKey } = KEY) {
      await call('requestProofCode', toEnrol());
      return outcome('turnOnBiometrics', { publicKey, code: lastCode(bank) });
    },
  };
}

describe('enrolling a key', () => {
  const turnOn = (phone, code = lastCode(bank), { publicKey } = KEY) =>
    phone.outcome('turnOnBiometrics', { publicKey, code });

  test('takes a right code, sent for that purpose to that session', async () => {
    const [phone, tablet] = [await newPhone(), await newPhone()];
    expect(await turnOn(phone, '123456')).toBe('code_expired');
    await phone.call('requestProofCode', { ...toEnrol(), purpose: 'liftStop' });
    expect(await turnOn(phone)).toBe('code_expired');
    await tablet.call('requestProofCode', toEnrol());
    expect(await turnOn(phone)).toBe('code_expired');
    await phone.call('requestProofCode', toEnrol());
    expect(await turnOn(phone, lastCode(bank) === '000000' ? '111111' : '000000')).toBe(
      'wrong_code',
    );
    expect(await phone.outcome('requestUnlockChallenge')).toBe('against_rules');

    expect(await turnOn(phone)).toBe('answered');
    expect(await phone.outcome('requestUnlockChallenge')).toBe('answered');
  });

  test('takes no second code straight after signing in, once', async () => {
    async function signIn() {
      await serve(bank, 'requestSignInCode', byPassword(customer), {});
      return serve(bank, 'answerSignInCode', byPassword(customer), {
        code: lastCode(bank),
        deviceName: 'Phone',
      });
    }
    const withNoCode = (grant, { publicKey } = KEY) =>
      outcomeOf(serve(bank, 'turnOnBiometrics', inSession(grant), { publicKey }));
    const [prompt, slow] = [await signIn(), await signIn()];
    expect(await withNoCode(await newSession(bank, customer))).toBe('code_expired');
    expect([await withNoCode(prompt), await withNoCode(prompt, OTHER_KEY)]).toEqual([
      'answered',
      'code_expired',
    ]);
    wait(4 * MINUTE);
    await serve(bank, 'keepAlive', inSession(slow), { idleMs: 0 });
    wait(MINUTE);
    expect(await withNoCode(slow)).toBe('code_expired');
  });

  test('can be retried, but its code enrols no second key', async () => {
    const phone = await newPhone();
    await phone.enrol();
    expect(await turnOn(phone)).toBe('answered');
    expect(await turnOn(phone, lastCode(bank), OTHER_KEY)).toBe('code_expired');
  });

  test('refuses a short key, and bytes that are no key', async () => {
    const phone = await newPhone();
    for (const key of [newBiometricKey(1024), { publicKey: 'AAAA' }, { publicKey: '' }])
      expect(await phone.enrol(key)).toBe('invalid_input');
  });
});

describe('a signature', () => {
  test('unlocks once, and only while its challenge is fresh', async () => {
    const phone = await newPhone();
    await phone.enrol();
    const stale = KEY.prove(await phone.challenge());
    wait(5 * MINUTE);
    expect(await phone.unlock(stale)).toBe('code_expired');
    expect(await phone.outcome('getHome')).toBe('session_locked');

    const proof = KEY.prove(await phone.challenge());
    expect(await phone.unlock(proof)).toBe('answered');
    expect(await phone.outcome('getHome')).toBe('answered');
    expect(await phone.unlock(proof)).toBe('code_expired');
  });

  test("doesn't unlock the customer's other device", async () => {
    const [phone, tablet] = [await newPhone(), await newPhone()];
    await phone.enrol();
    await tablet.enrol(OTHER_KEY);
    expect(await tablet.unlock(KEY.prove(await phone.challenge()))).toBe('code_expired');
    expect(await tablet.unlock(KEY.prove(await tablet.challenge()))).toBe('wrong_code');
  });

  test('shares its three tries and its lock-out with codes', async () => {
    const phone = await newPhone();
    await phone.enrol();
    const challenge = await phone.challenge();
    expect([
      await phone.unlock(OTHER_KEY.prove(challenge)),
      await phone.unlock(KEY.prove('offline')),
      await phone.unlock({ by: 'biometrics', signature: '' }),
      await phone.unlock(KEY.prove(challenge)),
      await phone.outcome('beginUnlock'),
    ]).toEqual(['wrong_code', 'wrong_code', 'locked_out', 'locked_out', 'locked_out']);
  });
});

test.each(
  Object.entries({
    'turning them off': phone => phone.call('turnOffBiometrics'),
    'signing out': phone => phone.call('signOut'),
    'removing the device': ({ sessionId }) => customer.call('removeDevice', { sessionId }),
    'signing out offline': ({ sessionId, signOutKey }) =>
      serve(bank, 'endAbandonedSession', VISITOR, { sessionId, signOutKey }),
  }),
)('biometricsOn holds until the last key goes by %s', async (_way, dropKey) => {
  const [phone, tablet] = [await newPhone(), await newPhone()];
  await phone.enrol();
  await tablet.enrol(OTHER_KEY);
  await dropKey(phone);
  expect(await phone.outcome('requestUnlockChallenge')).not.toBe('answered');
  expect((await storedUser()).biometricsOn).toBe(true);
  await dropKey(tablet);
  expect((await storedUser()).biometricsOn).toBe(false);
});

test('a device is listed without its key, and only its owner can remove it', async () => {
  const [phone, tablet] = [await newPhone('Phone'), await newPhone('Tablet')];
  await tablet.enrol();
  const { sessionId } = tablet;
  const now = bank.securityClock.now();
  const { devices } = await phone.call('listDevices');
  expect(devices.filter(device => device.isThisDevice)).toMatchObject([{ name: 'Phone' }]);
  expect(devices).toContainEqual({
    sessionId,
    name: 'Tablet',
    isThisDevice: false,
    biometricsOn: true,
    signedInAt: now,
    lastUsedAt: now,
  });

  await (await addCustomer(bank)).call('removeDevice', { sessionId });
  expect(await tablet.outcome('getHome')).toBe('answered');
  await phone.call('removeDevice', { sessionId });
  expect(await tablet.outcome('getHome')).toBe('session_ended');
  expect(await phone.outcome('getHome')).toBe('answered');
});

describe('the mobile number', () => {
  test('is changed by an agent, which ends the code that the old number holds', async () => {
    const request = () => serve(bank, 'requestSignInCode', byPassword(customer), {});
    await request();
    const change = { userId: customer.userId, mobile: '07700 900-077', reason: 'New phone' };
    await withApproval(bank, 'changeMobile', change);
    await withApproval(bank, 'changeMobile', change);

    const answer = { code: lastCode(bank), deviceName: 'Phone' };
    expect(await outcomeOf(serve(bank, 'answerSignInCode', byPassword(customer), answer))).toBe(
      'code_expired',
    );
    await request();
    expect(bank.texts.at(-1).to).toBe(NEW_MOBILE);
    expect(await customer.call('getProfile', {})).toMatchObject({ mobile: NEW_MOBILE });
    expect((await customer.call('listNotices', {})).items).toMatchObject([
      { topic: 'account', body: expect.stringContaining('ending 077') },
    ]);
  });

  test('survives every call that a password or a session can make, with every code texted', async () => {
    await bank.auth.updateUser(byPassword(customer).uid, { phoneNumber: NEW_MOBILE });
    await customer.call('requestProofCode', toEnrol());
    const inNewSession = async () => inSession(await startSession(bank, customer.userId, 'Phone'));
    for (const caller of [() => byPassword(customer), inNewSession]) {
      for (const name of CALL_NAMES) {
        const known = { mobile: NEW_MOBILE, userId: customer.userId, code: lastCode(bank) };
        await outcomeOf(serve(bank, name, await caller(), exampleOf(contract[name].input, known)));
      }
    }
    expect((await storedUser()).mobile).toBe(customer.mobile);
  });
});

test('one device too many signs out the one unused for longest, with its key', async () => {
  const oldest = await newPhone('Oldest');
  await oldest.enrol();
  // The customer's own scripted session is one more.
  for (let n = 2; n < MOST_DEVICES; n += 1) {
    wait(1);
    await newPhone();
  }
  expect(await oldest.outcome('getProfile')).toBe('answered');
  const newest = await newPhone();
  expect(await oldest.outcome('getProfile')).toBe('session_ended');
  expect((await newest.call('listDevices')).devices).toHaveLength(MOST_DEVICES);
  expect((await storedUser()).biometricsOn).toBe(false);
});
