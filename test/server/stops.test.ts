import { randomUUID } from 'node:crypto';
import { emulatedServices } from '../../dev/functions/emulatedServices';
import { report } from '../../dev/functions/pretendNetwork';
import { actAs } from '../../dev/seed/actor';
import { SAMPLE_TERMS } from '../../dev/seed/terms';
import { IDLE_LOCK } from '../../domain/signIn/policy';
import { SECOND } from '../../domain/time/clock';
import { startSession } from '../../functions/src/access/sessions';
import { jobs } from '../../functions/src/jobs';
import { transactionsOf } from '../../functions/src/ledger/records';
import { users } from '../../functions/src/people/records';
import { serve } from '../../functions/src/serve';
import { liftAsAgent } from '../support/cases';
import { addPayer, incomingTo } from '../support/payments';
import {
  byPassword,
  inSession,
  lastCode,
  ledgerOf,
  openTestBank,
  outcomeOf,
} from '../support/testBank';
import { stalledFor } from './simulation/faults';

let bank, payer;

beforeAll(async () => {
  bank = await openTestBank();
});

beforeEach(async () => {
  payer = await addPayer(bank);
});

const stop = inBank => payer.call('stopPayments', {}, inBank);
const stopOnHome = async () => (await payer.call('getHome', {})).paymentStop;
const reportLostPhone = () => serve(bank, 'reportLostPhone', byPassword(payer), {});
const lift = code => payer.call('liftStop', { proof: { by: 'code', code } });

async function freshCode() {
  await payer.call('requestProofCode', { purpose: 'liftStop' });
  return lastCode(bank);
}

const otherThan = code => (code === '000000' ? '111111' : '000000');

test('a stop holds all money in, savings too, and lets money arrive', async () => {
  const move = direction =>
    outcomeOf(payer.call('moveSavings', { moveId: randomUUID(), direction, amountPence: 100 }));
  const underWay = await payer.pay(1000);
  const signed = await payer.signed(await payer.review(1000));
  const { paymentStop } = await stop();
  await payer.call('applyAsCustomer', {
    applicationId: randomUUID(),
    product: 'savings',
    creditConsent: false,
    terms: SAMPLE_TERMS,
  });

  expect([
    await outcomeOf(payer.review(1000)),
    await outcomeOf(payer.quote(1000)),
    await outcomeOf(payer.call('confirmPayment', signed)),
    await move('in'),
    await move('out'),
  ]).toEqual(Array(5).fill('payments_stopped'));

  await report(bank, incomingTo(payer));
  await report(bank, { type: 'completed', paymentId: underWay.id });
  expect(await payer.call('getHome', {})).toMatchObject({
    paymentStop,
    current: { account: { status: 'active', balancePence: 5_009_000 } },
  });
});

test('lifting it takes a fresh proof, and a repeat of either call changes nothing', async () => {
  const { paymentStop } = await stop();
  bank.clock.advance(SECOND);
  expect(await stop()).toMatchObject({ paymentStop });
  expect(await outcomeOf(lift('123456'))).toBe('code_expired');
  const code = await freshCode();
  expect(await outcomeOf(lift(otherThan(code)))).toBe('wrong_code');
  expect(await stopOnHome()).toEqual(paymentStop);

  await lift(code);
  await lift(code);
  expect([await stopOnHome(), (await payer.pay(1000)).status]).toEqual([null, 'submitted']);
  expect((await payer.call('getSupportThread', {})).messages).toMatchObject([
    { body: expect.stringMatching(/^You've stopped payments/) },
    { body: expect.stringMatching(/^You've lifted the stop/) },
  ]);
  await stop();
  expect(await outcomeOf(lift(code))).toBe('code_expired');
});

test('it works from a locked phone during a lock-out, as reporting a lost phone does', async () => {
  const phone = inSession(await startSession(bank, payer.userId, 'Pixel 9'));
  bank.securityClock.advance(IDLE_LOCK);
  await serve(bank, 'requestSignInCode', byPassword(payer), {});
  const wrong = { code: otherThan(lastCode(bank)), deviceName: 'Stolen' };
  const guess = () => outcomeOf(serve(bank, 'answerSignInCode', byPassword(payer), wrong));
  expect([await guess(), await guess(), await guess()].at(-1)).toBe('locked_out');
  expect(await outcomeOf(serve(bank, 'getHome', phone, {}))).toBe('session_locked');

  await serve(bank, 'stopPayments', phone, {});
  expect(await stopOnHome()).toMatchObject({ cause: 'customer' });
  expect(await outcomeOf(reportLostPhone())).toBe('answered');
});

test('a lost phone signs every phone out, reveals nothing, and needs an agent', async () => {
  const { userId } = payer;
  const { since } = (await stop()).paymentStop;
  bank.clock.advance(SECOND);
  expect(Object.keys(await reportLostPhone())).toEqual(['serverTime']);
  await expect(stopOnHome()).rejects.toMatchObject({
    code: 'session_ended',
    message: expect.stringContaining('reported lost'),
  });
  expect((await bank.agent.call('listSupportQueue', {})).items).toContainEqual(
    expect.objectContaining({ userId, hasFraud: true }),
  );

  await actAs(bank, userId);
  await stop();
  expect(await outcomeOf(lift(await freshCode()))).toBe('not_allowed');
  const earlierStop = { userId, since, reason: 'They asked' };
  expect(await outcomeOf(bank.agent.call('liftCustomerStop', earlierStop))).toBe('conflict');
  expect(await stopOnHome()).toMatchObject({ cause: 'lostPhone' });

  await liftAsAgent(bank.agent, payer);
  expect(await outcomeOf(payer.review(1000))).toBe('answered');
  expect(await bank.agent.call('getSupportCase', { userId })).toMatchObject({ hasFraud: false });
});

test('an agent can stop payments for a caller, and unfreezing does not lift it', async () => {
  const { userId, accountId } = payer;
  await bank.agent.call('stopCustomerPayments', { userId, reason: 'Rang the fraud line' });
  for (const name of ['freezeAccount', 'unfreezeAccount'])
    await bank.agent.call(name, { accountId, reason: 'Checks' });
  expect(await outcomeOf(payer.review(1000))).toBe('payments_stopped');
});

test('a stop that only an agent can lift stays in the open queue until one does', async () => {
  const { userId } = payer;
  const { call } = bank.agent;
  const resolve = () => outcomeOf(call('resolveSupportCase', { userId, seenSeq: 99 }));
  const isQueued = async () =>
    (await call('listSupportQueue', { queue: 'open' })).items.some(each => each.userId === userId);

  await call('stopCustomerPayments', { userId, reason: 'Rang the fraud line' });
  expect([await isQueued(), await resolve()]).toEqual([true, 'against_rules']);
  await liftAsAgent(bank.agent, payer);
  expect([await resolve(), await isQueued()]).toEqual(['answered', false]);
});

describe('on two instances', () => {
  let other;

  beforeAll(() => {
    other = { ...bank, ...emulatedServices(bank.projectId), network: bank.network };
  });

  afterAll(() => other.close());

  test('a stop beats a payment that is already past the gate', async () => {
    const signed = await payer.signed(await payer.review(1000));
    const slow = stalledFor(bank, () => stop(other));
    expect(await outcomeOf(payer.call('confirmPayment', signed, slow))).toBe('payments_stopped');
    expect(await ledgerOf(bank, payer)).toHaveLength(1);
  });

  test('of twelve payments that race a stop, none commits after it', async () => {
    const inputs = [];
    while (inputs.length < 12) inputs.push(await payer.signed(await payer.review(1000)));
    const sending = inputs.map((input, n) =>
      outcomeOf(payer.call('confirmPayment', input, n % 2 ? bank : other)),
    );
    await Promise.race(sending);
    await stop(other);
    const outcomes = await Promise.all(sending);

    const stoppedAt = (await users(bank).doc(payer.userId).get()).updateTime;
    const { docs } = await transactionsOf(bank, payer.accountId)
      .where('cause', '==', 'payment')
      .get();
    expect(docs.filter(({ createTime }) => createTime > stoppedAt)).toHaveLength(0);
    expect(outcomes.filter(outcome => outcome === 'answered')).toHaveLength(docs.length);
    expect(outcomes).toContain('payments_stopped');
  });
});

test('a stop excuses no fee', async () => {
  payer = await addPayer(bank, { internalSwitch: true });
  await stop();
  bank.clock.set('2026-02-20T10:00Z');
  await jobs.chargeFees.run(bank);
  expect((await ledgerOf(bank, payer)).at(-1)).toMatchObject({
    cause: 'monthlyFee',
    amountPence: 650,
    status: 'posted',
  });
});
