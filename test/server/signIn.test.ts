import { DAY, MINUTE, SECOND } from '../../domain/time/clock';
import { sessionsOf } from '../../functions/src/access/sessions';
import { jobs } from '../../functions/src/jobs';
import { serve } from '../../functions/src/serve';
import { addCustomer } from '../support/customers';
import { passwordTokenOf } from '../support/passwords';
import { addPayer } from '../support/payments';
import {
  byPassword,
  everyDocument,
  inSession,
  lastCode,
  openTestBank,
  outcomeOf,
  VISITOR,
} from '../support/testBank';

let bank, customer;

beforeAll(async () => {
  bank = await openTestBank();
});

beforeEach(async () => {
  customer = await addCustomer(bank);
  bank.texts.length = 0;
});

const wait = ms => bank.securityClock.advance(ms);
const request = (inBank = bank) => serve(inBank, 'requestSignInCode', byPassword(customer), {});
const answer = code =>
  serve(bank, 'answerSignInCode', byPassword(customer), { code, deviceName: 'Phone' });
const wrongCode = (by = 1) => String((Number(lastCode(bank)) + by) % 1e6).padStart(6, '0');

async function signIn() {
  await request();
  const grant = await answer(lastCode(bank));
  return {
    ...grant,
    call: (name, input = {}) => outcomeOf(serve(bank, name, inSession(grant), input)),
  };
}

describe('the code', () => {
  test('goes to the confirmed mobile, is stored only as a hash, and works once', async () => {
    expect(await request()).toMatchObject({
      mobileEnding: customer.mobile.slice(-3),
      triesLeft: 3,
    });
    const code = lastCode(bank);
    expect(bank.texts).toMatchObject([{ to: customer.mobile }]);
    expect(JSON.stringify(await everyDocument(bank))).not.toMatch(new RegExp(`\\b${code}\\b`));

    const { token, sessionId } = await answer(` ${code.slice(0, 3)}-${code.slice(3)} `);
    expect(JSON.parse(Buffer.from(token.split('.')[1], 'base64url'))).toMatchObject({
      uid: customer.userId,
      claims: { sessionId },
    });
    expect(await outcomeOf(answer(code))).toBe('code_expired');
  });

  test('expires after five minutes', async () => {
    await request();
    wait(5 * MINUTE);
    expect(await outcomeOf(answer(lastCode(bank)))).toBe('code_expired');
  });

  test('is not resent within 30 seconds, or more than five times an hour', async () => {
    await request();
    wait(10 * SECOND);
    expect(await request()).toMatchObject({ resendInMs: 20 * SECOND });
    expect(bank.texts).toHaveLength(1);

    const outcomes = [];
    for (let n = 0; n < 5; n += 1) {
      wait(30 * SECOND);
      outcomes.push(await outcomeOf(request()));
    }
    expect(outcomes).toEqual([...Array(4).fill('answered'), 'rate_limited']);
    expect(bank.texts).toHaveLength(5);
  });

  test('is refused, with nothing changed, when no SMS provider is connected', async () => {
    const before = await everyDocument(bank);
    expect(await outcomeOf(request({ ...bank, sms: undefined }))).toBe('not_set_up');
    expect(await everyDocument(bank)).toEqual(before);
  });

  test('can be asked for again at once when the provider fails', async () => {
    const sms = { send: () => Promise.reject(new Error('down')) };
    expect(await outcomeOf(request({ ...bank, sms }))).toBe('provider_failed');
    expect(await (await signIn()).call('getHome')).toBe('answered');
  });
});

describe('three wrong codes', () => {
  test('lock sign-in for 30 minutes, and resending gains no tries', async () => {
    await request();
    await expect(answer(wrongCode())).rejects.toMatchObject({ figures: { triesLeft: 2 } });
    await expect(answer(wrongCode())).rejects.toMatchObject({ figures: { triesLeft: 1 } });
    wait(MINUTE);
    expect(await request()).toMatchObject({ triesLeft: 1 });
    expect(await outcomeOf(answer(wrongCode()))).toBe('locked_out');
    expect(await outcomeOf(answer(lastCode(bank)))).toBe('locked_out');

    wait(30 * MINUTE - 1);
    await expect(request()).rejects.toThrow('Try again in 1 minute.');
    wait(1);
    expect(await request()).toMatchObject({ triesLeft: 3 });
  });

  test('are all that parallel guesses get', async () => {
    await request();
    const outcomes = await Promise.all(
      [1, 2, 3, 4, 5, 6].map(by => outcomeOf(answer(wrongCode(by)))),
    );
    expect(outcomes.filter(outcome => outcome === 'wrong_code')).toHaveLength(2);
    expect(await outcomeOf(answer(lastCode(bank)))).toBe('locked_out');
  });
});

describe('a session', () => {
  test('locks after five idle minutes, and only a keep-alive extends it', async () => {
    const { call } = await signIn();
    wait(4 * MINUTE);
    await call('keepAlive', { idleMs: MINUTE });
    wait(4 * MINUTE - 1);
    expect(await call('getHome')).toBe('answered');
    wait(1);
    expect(await call('getHome')).toBe('session_locked');
    expect(await call('keepAlive', { idleMs: 0 })).toBe('session_locked');
  });

  test('unlocks with its own code, and not with a sign-in code', async () => {
    const { call } = await signIn();
    const unlock = () => call('unlock', { proof: { by: 'code', code: lastCode(bank) } });
    wait(5 * MINUTE);
    await request();
    expect(await unlock()).toBe('code_expired');
    await call('requestUnlockCode', { passwordToken: passwordTokenOf(bank, customer) });
    expect(await unlock()).toBe('answered');
    expect(await call('getHome')).toBe('answered');
  });

  test('ends at sign-out, or by its own key if that was offline', async () => {
    const [first, second] = [await signIn(), await signIn()];
    await first.call('signOut');
    expect([await first.call('getHome'), await second.call('getHome')]).toEqual([
      'session_ended',
      'answered',
    ]);
    const abandon = signOutKey =>
      serve(bank, 'endAbandonedSession', VISITOR, { sessionId: second.sessionId, signOutKey });
    await abandon(undefined);
    await abandon(first.signOutKey);
    expect(await second.call('getHome')).toBe('answered');
    await abandon(second.signOutKey);
    expect(await second.call('getHome')).toBe('session_ended');
  });

  test('ends after 90 unused days, and is then deleted', async () => {
    const phone = await signIn();
    const beginUnlock = () => serve(bank, 'beginUnlock', inSession(phone), {});
    wait(90 * DAY - 1);
    expect(await beginUnlock()).toMatchObject({ email: customer.email });
    wait(1);
    await expect(beginUnlock()).rejects.toThrow('for 90 days');
    expect((await customer.call('listDevices', {})).devices).toHaveLength(1);
    await jobs.endUnusedSessions.run(bank);
    expect((await sessionsOf(bank, customer.userId).get()).size).toBe(1);
    await expect(beginUnlock()).rejects.toThrow('for 90 days');
  });
});

test('backing out of payment codes is allowed 20 times an hour, and never blocks signing in', async () => {
  customer = await addPayer(bank);
  const ids = [(await customer.review(100)).id, (await customer.review(200)).id];
  const ask = n => outcomeOf(customer.call('requestPaymentCode', { paymentId: ids[n % 2] }));
  for (let n = 0; n < 20; n += 1) expect(await ask(n)).toBe('answered');
  expect(await ask(20)).toBe('rate_limited');
  expect(await (await signIn()).call('getHome')).toBe('answered');
});
