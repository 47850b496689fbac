import { report } from '../../dev/functions/pretendNetwork';
import { OTHER_BANKS } from '../../dev/otherBanks';
import { MINUTE } from '../../domain/time/clock';
import { PROVIDER_DEADLINE } from '../../functions/src/core/providers';
import { jobs } from '../../functions/src/jobs';
import { serve } from '../../functions/src/serve';
import { CALL_TIMEOUT } from '../../src/constants/timing';
import { networkSuite } from '../providers/network';
import { smsSuite } from '../providers/sms';
import { pretendNetworkSandbox, smsInboxSandbox } from '../providers/standIns';
import { brokenPromises } from '../providers/suite';
import { addPayer, incomingTo } from '../support/payments';
import { byPassword, lastCode, openTestBank, outcomeOf } from '../support/testBank';

let bank, payer;

beforeAll(async () => {
  bank = await openTestBank();
});

beforeEach(async () => {
  payer = await addPayer(bank);
  vi.spyOn(globalThis, 'setTimeout');
});

/** Never answers, and brings its deadline forward to now. Firestore's own timers stay real. */
function hang() {
  const [passDeadline] = setTimeout.mock.calls.findLast(([, ms]) => ms === PROVIDER_DEADLINE);
  passDeadline();
  return new Promise(() => undefined);
}

const FAULTS = Object.entries({
  hangs: hang,
  refuses: () => Promise.reject(new Error('Private words')),
  throws() {
    throw new Error('Private words');
  },
});

const withNetwork = methods => ({ ...bank, network: { ...bank.network, ...methods } });
const requestCode = (send = bank.sms.send) =>
  outcomeOf(serve({ ...bank, sms: { send } }, 'requestSignInCode', byPassword(payer), {}));
const answer = code =>
  outcomeOf(serve(bank, 'answerSignInCode', byPassword(payer), { code, deviceName: 'Phone' }));

test("the deadline leaves over half of the app's wait for everything else", () => {
  expect(PROVIDER_DEADLINE).toBeLessThan(CALL_TIMEOUT / 2);
});

describe.each(FAULTS)('with a provider that %s', (_fault, fail) => {
  test('failed texts do not lock the customer out', async () => {
    for (let n = 0; n < 6; n += 1) expect(await requestCode(fail)).toBe('provider_failed');
    expect(await requestCode()).toBe('answered');
    expect(await answer(lastCode(bank))).toBe('answered');
  });

  test('a name is unchecked, and a payment is taken and sent later', async () => {
    const faulty = withNetwork({ checkName: fail, send: fail });
    expect(await payer.call('addPayee', OTHER_BANKS.timber, faulty)).toMatchObject({
      nameCheck: 'unavailable',
    });
    const input = await payer.signed(await payer.review(100));
    expect((await payer.call('confirmPayment', input, faulty)).status).toBe('submitted');

    const send = vi.fn();
    bank.clock.advance(2 * MINUTE);
    await jobs.resendPayments.run(withNetwork({ send }));
    expect(send).toHaveBeenCalledWith(expect.objectContaining({ id: input.paymentId }));
  });

  test.each(['readEvent', 'sendBack'])('an event fails at %s, to be repeated', async method => {
    const event = incomingTo({ ...payer, accountNumber: '00000000' });
    await expect(report(withNetwork({ [method]: fail }), event)).rejects.toThrow(
      new RegExp(`^The provider's network.${method} (failed|did not answer in time)$`),
    );
  });
});

test('a text that goes after its deadline holds a dead code, and spoils no newer one', async () => {
  let late;
  const sendLate = ({ body }) =>
    new Promise(finish => {
      late = { code: body.slice(0, 6), finish };
      hang();
    });
  expect(await requestCode(sendLate)).toBe('provider_failed');
  expect(await answer(late.code)).toBe('code_expired');
  await requestCode();
  late.finish();
  expect(await answer(lastCode(bank))).toBe('answered');
});

test('a code that was guessed at while its text hung stays counted', async () => {
  await requestCode(async ({ body }) => {
    await answer(body.startsWith('0') ? '111111' : '000000');
    return hang();
  });
  const outcomes = [];
  while (outcomes.length < 5) {
    bank.securityClock.advance(MINUTE);
    outcomes.push(await requestCode());
  }
  expect(outcomes).toEqual([...Array(4).fill('answered'), 'rate_limited']);
});

test.each([
  ['SMS inbox', smsSuite, smsInboxSandbox],
  ['pretend network', networkSuite, pretendNetworkSandbox],
])('the %s keeps every promise', async (_name, suite, sandboxOn) => {
  expect(await brokenPromises(suite, await sandboxOn(bank))).toEqual({});
});
