import { controls } from '../../dev/functions/controls';
import { report } from '../../dev/functions/pretendNetwork';
import { OTHER_BANKS } from '../../dev/otherBanks';
import { announceChanges, LAUNCH_PRICES } from '../../dev/seed/fees';
import { DAY, MINUTE } from '../../domain/time/clock';
import { jobs } from '../../functions/src/jobs';
import { receiveFromNetwork } from '../../functions/src/payments/events';
import { addCustomer } from '../support/customers';
import { addPayer, incomingTo, noticeTitles } from '../support/payments';
import { accountOf, everyDocument, ledgerOf, openTestBank, outcomeOf } from '../support/testBank';

let bank, payer;

beforeEach(async () => {
  bank = await openTestBank();
  payer = await addPayer(bank, { pence: 200_000 });
});

const statusOf = async ({ id }) => (await payer.call('getPayment', { paymentId: id })).status;

describe('a quote', () => {
  test('needs the balance to cover the fee too', async () => {
    expect(await outcomeOf(payer.quote(199_201))).toBe('insufficient_funds');
    await payer.confirm(await payer.quote(199_200));
    expect(await payer.balancesAndAllowance()).toEqual([200_000, 0, 2_300_800]);
  });

  test('keeps its rate and fee through a change to both, until it expires', async () => {
    await bank.agent.call('publishPrices', {
      ...LAUNCH_PRICES,
      internationalFeePence: 1200,
      effectiveFrom: '2026-03-20',
      reason: 'Costs',
    });
    await announceChanges(bank);
    bank.clock.set('2026-03-19T23:55Z');
    await bank.agent.call('publishRates', { rates: [{ currency: 'EUR', rate: '1.1642' }] });
    const [kept, late] = [await payer.quote(10_000), await payer.signed(await payer.quote(100))];
    bank.clock.advance(10 * MINUTE - 1);
    await bank.agent.call('publishRates', { rates: [{ currency: 'EUR', rate: '1.01' }] });

    expect(await payer.confirm(kept)).toMatchObject({
      fxRate: '1.1642',
      amountReceived: '116.42',
      feePence: 800,
    });
    expect((await payer.balancesAndAllowance())[1]).toBe(189_200);
    bank.clock.advance(1);
    expect(await outcomeOf(payer.call('confirmPayment', late))).toBe('expired');
    expect(await payer.quote(100)).toMatchObject({ fxRate: '1.01', feePence: 1200 });
  });

  test("is refused on stale rates, which the dev server's jobs freshen", async () => {
    bank.clock.advance(DAY);
    expect(await outcomeOf(payer.quote(100))).toBe('not_set_up');
    await controls.runJobs(bank);
    expect(await outcomeOf(payer.quote(100))).toBe('answered');
  });
});

describe('a submitted payment', () => {
  test('posts once when it completes, with its fee on Fees', async () => {
    const payment = await payer.confirm(await payer.quote(10_000));
    expect((await bank.agent.call('listSubmittedPayments', {})).items).toMatchObject([
      { id: payment.id },
    ]);
    await Promise.all([1, 2].map(() => report(bank, { type: 'completed', paymentId: payment.id })));
    await report(bank, { type: 'rejected', paymentId: payment.id, reason: 'Too late' });

    expect(await statusOf(payment)).toBe('completed');
    expect(await payer.balancesAndAllowance()).toEqual([189_200, 189_200, 2_490_000]);
    expect((await payer.call('listCharges', { accountId: payer.accountId })).items).toMatchObject([
      { amountPence: 800, status: 'posted', category: 'fees' },
    ]);
    expect(await noticeTitles(payer)).toEqual(['Payment made']);
  });

  test("gives back the money, the fee and its own day's allowance when rejected", async () => {
    const yesterdays = await payer.pay(500);
    bank.clock.set('2026-01-16T09:00Z');
    const todays = await payer.confirm(await payer.quote(10_000));
    await payer.pay(700);
    for (const { id } of [yesterdays, todays, todays])
      await report(bank, { type: 'rejected', paymentId: id, reason: 'Closed' });

    expect(await payer.balancesAndAllowance()).toEqual([200_000, 199_300, 2_499_300]);
    expect((await ledgerOf(bank, payer)).map(({ status }) => status)).toEqual([
      'posted',
      'failed',
      'failed',
      'failed',
      'pending',
    ]);
    expect(await noticeTitles(payer)).toEqual(['Payment rejected', 'Payment rejected']);
  });

  test('is resent under the same id until it has an outcome', async () => {
    const send = vi.spyOn(bank.network, 'send').mockRejectedValueOnce(new Error('Down'));
    const payment = await payer.pay(500);
    expect(payment.status).toBe('submitted');
    await jobs.resendPayments.run(bank);
    bank.clock.advance(2 * MINUTE);
    await Promise.all([1, 2].map(() => jobs.resendPayments.run(bank)));
    bank.clock.advance(DAY);
    await controls.runJobs(bank);

    expect(send.mock.calls.map(([{ id }]) => id)).toEqual([payment.id, payment.id]);
    expect(await statusOf(payment)).toBe('completed');
  });
});

test('nothing changes without a network, or on a forged event', async () => {
  const input = await payer.signed(await payer.review(500));
  const before = await everyDocument(bank);
  const rawBody = Buffer.from(JSON.stringify(incomingTo(payer)));
  expect(await receiveFromNetwork(bank, { headers: {}, rawBody })).toEqual({ status: 401 });
  delete bank.network;
  expect(await outcomeOf(payer.call('confirmPayment', input))).toBe('not_set_up');
  expect(await outcomeOf(payer.review(500))).toBe('not_set_up');
  expect(await outcomeOf(payer.call('addPayee', OTHER_BANKS.fixings))).toBe('not_set_up');
  expect(await everyDocument(bank)).toEqual(before);
});

describe('an incoming payment', () => {
  test.each([
    ['domestic', 10_000, 10_000],
    ['international', 10_000, 9700],
    ['international', 200, 0],
  ])('%s, of %i, adds %i however often it is repeated', async (kind, amountPence, net) => {
    const event = incomingTo(payer, { kind, amountPence });
    await Promise.all([1, 2].map(() => report(bank, event)));
    await report(bank, event);
    const { current, unread } = await payer.call('getHome', {});
    expect([current.account.balancePence, unread.notices]).toEqual([200_000 + net, 1]);
  });

  test('reaches an account that fees have overdrawn', async () => {
    const overdrawn = await addCustomer(bank, {
      opened: '2025-11-01T09:00Z',
      internalSwitch: true,
    });
    await jobs.chargeFees.run(bank);
    await report(bank, incomingTo(overdrawn, { kind: 'international', amountPence: 1000 }));
    expect((await accountOf(bank, overdrawn)).balancePence).toBe(-1300 + 700);
  });

  test('is sent back from a closed or unknown account', async () => {
    const sendBack = vi.spyOn(bank.network, 'sendBack');
    const gone = await addCustomer(bank);
    const credited = incomingTo(gone, { kind: 'international', amountPence: 300 });
    await report(bank, credited);
    await bank.agent.call('closeAccount', { accountId: gone.accountId, reason: 'Asked' });
    await report(bank, credited);
    await report(bank, incomingTo(gone, { id: 'a' }));
    await report(bank, incomingTo(gone, { id: 'b', accountNumber: 'no/ne' }));
    expect(sendBack.mock.calls.flat()).toEqual([
      { id: 'a', reason: 'account_closed' },
      { id: 'b', reason: 'no_such_account' },
    ]);
    expect((await accountOf(bank, gone)).balancePence).toBe(0);
  });
});
