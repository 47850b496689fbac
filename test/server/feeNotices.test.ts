import { postSample } from '../../dev/seed/postings';
import { plusDays } from '../../domain/time/calendar';
import { ukDate } from '../../domain/time/ukTime';
import { jobs } from '../../functions/src/jobs';
import { feeSteps } from '../support/fees';
import { openTestBank } from '../support/testBank';

let bank, fees;

beforeEach(async () => {
  bank = await openTestBank('2025-12-01T10:00Z');
  fees = feeSteps(bank);
});

const idsIn = async customer => (await fees.inboxOf(customer)).map(({ id }) => id);

/** Does `work` while the SMS provider refuses everything. */
async function withTextsDown(work) {
  const { sms } = bank;
  const send = vi.fn(() => Promise.reject(new Error('Down')));
  bank.sms = { send };
  await work();
  bank.sms = sms;
  expect(send).toHaveBeenCalled();
}

test('with the job running daily, each notice comes once and on its day', async () => {
  const customer = await fees.open({ pence: 649 });
  await fees.runOn(...Array.from({ length: 95 }, (_, n) => plusDays('2025-12-29', n)));
  expect(
    (await fees.inboxOf(customer)).map(({ raisedAt, title }) => [ukDate(raisedAt), title]),
  ).toEqual([
    ['2025-12-31', 'Your fee-free period ends in 60 days'],
    ['2026-01-30', 'Your fee-free period ends in 30 days'],
    ['2026-02-22', 'Your fee-free period ends in 7 days'],
    ['2026-03-18', 'Your first monthly fee is due on 1 Apr 2026'],
    ['2026-03-29', "Your balance won't cover your next fee"],
    ['2026-04-01', 'Monthly fee taken'],
  ]);
  expect(fees.textsTo(customer)).toEqual([
    expect.stringContaining('last fee-free day is 1 Mar 2026'),
    expect.stringContaining("didn't cover it"),
    expect.stringContaining('below zero'),
  ]);
});

test('after an outage, only what is still true is sent', async () => {
  const customer = await fees.open();
  await fees.runOn('2026-02-26');
  expect(await fees.inboxOf(customer)).toMatchObject([
    { title: 'Your fee-free period ends in 3 days' },
  ]);
  await fees.runOn('2026-04-02');
  expect(await idsIn(customer)).toEqual(['freePeriod_7', 'feeTaken_2026-04-01']);
  expect(fees.textsTo(customer)).toEqual([]);
});

test('a payment that leaves too little on the eve is warned of at once, and so is going below zero', async () => {
  const customer = await fees.open({ pence: 5000 });
  await fees.runOn('2026-03-31');
  await postSample(bank, customer.accountId, -4900);
  expect((await fees.inboxOf(customer)).at(-1).body).toContain('Pay in £5.50');
  await fees.runOn('2026-03-31', '2026-04-01');
  expect(fees.textsTo(customer)).toEqual([
    expect.stringContaining("didn't cover it"),
    expect.stringContaining('your balance is below zero'),
  ]);
});

test('warnings follow the balance as it is made up and falls again', async () => {
  const customer = await fees.open({ pence: 100 });
  async function payInOvernight(date) {
    bank.clock.set(`${date}T00:05+01:00`);
    await jobs.chargeFees.run(bank);
    await postSample(bank, customer.accountId, 50_000);
    await fees.runOn(date);
  }
  await payInOvernight('2026-03-30');
  expect(fees.textsTo(customer)).toEqual([]);
  for (const pence of [-50_000, -50]) await postSample(bank, customer.accountId, pence);
  await fees.runOn('2026-03-30', '2026-03-31');
  await payInOvernight('2026-04-01');
  expect(fees.textsTo(customer)).toEqual([expect.stringContaining("didn't cover it")]);
});

test('every fee has a notice three days ahead, and Home gives the phone a year of them', async () => {
  const customer = await fees.open();
  await fees.runOn('2026-04-01');
  const { reminders } = await fees.homeOf(customer);
  expect(reminders).toHaveLength(12);
  expect(reminders[0]).toMatchObject({ id: 'feeDue_2026-05-01', on: '2026-04-28', topic: 'fees' });
  await fees.runOn('2026-04-27', '2026-04-28');
  expect((await fees.inboxOf(customer)).at(-1)).toMatchObject({
    id: reminders[0].id,
    body: "We'll take £6.50 for 2 Apr to 1 May 2026.",
    raisedAt: bank.clock.now(),
  });
});

test('a waiver withdraws a waiting text, and the warning moves to the real first fee', async () => {
  const customer = await fees.open({ pence: 0 });
  await fees.runOn('2026-03-18');
  await withTextsDown(() => fees.runOn('2026-03-29'));
  fees.goTo('2026-03-30');
  await fees.act('waiveFees', customer, { count: 1 });
  await fees.runOn('2026-03-31', '2026-04-01', '2026-04-17');
  expect((await idsIn(customer)).slice(2)).toEqual([
    'feesWaived_2026-04-01',
    'firstFee_2026-05-01',
  ]);
  expect(fees.textsTo(customer)).toEqual([]);
});

test('freezing and unfreezing repeats no warning', async () => {
  const customer = await fees.open({ pence: 0 });
  await fees.runOn('2026-03-29');
  await fees.act('freezeAccount', customer);
  await fees.act('unfreezeAccount', customer);
  await fees.runOn('2026-03-30');
  expect((await customer.call('getHome', {})).unread.notices).toBe(4);
  expect(fees.textsTo(customer)).toHaveLength(1);
});

test('a failing SMS provider loses no fee, no notice and no text', async () => {
  const paying = await fees.open();
  const nearlyPaying = await fees.open({ opened: '2025-05-01T09:00Z' });
  await withTextsDown(async () => {
    await fees.publish('2026-07-01', { monthlyFeePence: 750 });
    await fees.runOn('2026-04-01');
  });
  expect(await fees.feesOf(paying)).toEqual({ '2026-04-01': 650 });
  expect(await idsIn(paying)).toEqual(['feeTaken_2026-04-01', 'prices_2']);
  expect(await idsIn(nearlyPaying)).toEqual(['freePeriod_30', 'prices_2']);

  await fees.runOn('2026-04-02', '2026-04-03');
  expect(fees.textsTo(paying)).toEqual([
    'Coppice: Our prices from 1 Jul 2026. Monthly account fee goes from £6.50 to £7.50. The new fee applies to months that start on or after that day. Your first £7.50 fee is on 1 Aug 2026. If you stay, you accept this change. Leaving is free. Close by 31 Jul 2026 and you never pay £7.50.',
  ]);
  expect(fees.textsTo(nearlyPaying)).toHaveLength(2);
});

test('a text raised in the night waits for the morning', async () => {
  const customer = await fees.open();
  bank.clock.set('2026-01-30T00:05Z');
  await jobs.chargeFees.run(bank);
  await jobs.sendTexts.run(bank);
  expect(fees.textsTo(customer)).toEqual([]);
  bank.clock.set('2026-01-30T08:00Z');
  await jobs.sendTexts.run(bank);
  expect(fees.textsTo(customer)).toHaveLength(1);
});

test('someone who joins after a rise is announced is told of it, and of its withdrawal', async () => {
  await fees.publish('2026-03-01', { monthlyFeePence: 750 });
  const customer = await fees.open({ opened: '2025-12-02T09:00Z' });
  await withTextsDown(() => fees.runOn('2025-12-02'));
  await fees.publish('2026-03-01', { monthlyFeePence: 650 });
  await fees.runOn('2025-12-03');
  expect(await idsIn(customer)).toEqual(['prices_2', 'prices_3']);
  expect(fees.textsTo(customer)).toEqual([
    expect.stringContaining('no longer apply. Monthly account fee stays at £6.50.'),
  ]);
});

test("reading the inbox leaves later notices, and other customers', unread", async () => {
  const [customer, other] = [await fees.open(), await fees.open()];
  await fees.runOn('2025-12-31', '2026-01-30');
  const [{ raisedAt: through }] = await fees.inboxOf(customer);
  await customer.call('markNoticesRead', { through });
  await customer.call('markNoticesRead', { through });
  expect(await fees.inboxOf(customer)).toMatchObject([{ unread: false }, { unread: true }]);
  expect((await customer.call('getHome', {})).unread.notices).toBe(1);
  expect((await other.call('getHome', {})).unread.notices).toBe(2);
});

test('fees caught up together all give the sum that is really owed', async () => {
  const customer = await fees.open({ pence: 200 });
  await fees.runOn('2026-06-03');
  const sums = (await fees.inboxOf(customer)).map(({ body }) => body.match(/Pay in (\S+)/)[1]);
  expect(sums).toEqual(['£17.50', '£17.50', '£17.50']);
});

test('a version that withdraws several others stops all their waiting texts', async () => {
  const customer = await fees.open();
  await fees.publish('2026-03-01', { chequeChargePence: 60 });
  await fees.publish('2026-04-01', { chequeChargePence: 70 });
  await fees.publish('2026-05-01', { chequeChargePence: 80 });
  await withTextsDown(() => fees.runOn('2025-12-02'));
  await fees.publish('2026-04-01', { chequeChargePence: 65 });
  await fees.runOn('2025-12-03');
  expect(fees.textsTo(customer).sort()).toEqual([
    expect.stringContaining('from 60p to 65p'),
    expect.stringContaining('from 50p to 60p'),
  ]);
});

test('news of a cut says that the month under way keeps its price', async () => {
  const customer = await fees.open();
  await fees.runOn('2026-04-15');
  await fees.publish('2026-04-15', { monthlyFeePence: 500 });
  await fees.runOn('2026-04-15', '2026-05-01');
  expect((await fees.feesOf(customer))['2026-05-01']).toBe(650);
  expect(fees.textsTo(customer)).toEqual([
    expect.stringContaining('The new fee applies to months that start on or after that day.'),
  ]);
});

test("after a waiver, the free period's warning says when paying really starts", async () => {
  const customer = await fees.open();
  await fees.publish('2026-05-01', { monthlyFeePence: 750 });
  await fees.act('waiveFees', customer, { count: 2 });
  await fees.runOn('2025-12-02', '2025-12-31');
  expect((await fees.inboxOf(customer)).at(-1).body).toBe(
    "Your last fee-free day is 1 Mar 2026, and we've waived the fee up to 1 May 2026. After that, the account fee is £7.50 a month. Close by 31 May 2026 and you pay no monthly fee.",
  );
});
