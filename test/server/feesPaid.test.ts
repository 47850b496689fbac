import sumBy from 'lodash-es/sumBy';
import { plusDays } from '../../domain/time/calendar';
import { ukDate } from '../../domain/time/ukTime';
import { signedAmount } from '../../domain/transactions/model';
import { countReads } from '../support/countReads';
import { feeSteps } from '../support/fees';
import { pdfText } from '../support/pdfText';
import { postEntry } from '../support/postEntry';
import { openReleasedBank } from '../support/releasedBank';
import { fc } from '../support/seeded';
import { ledgerOf, openTestBank, outcomeOf } from '../support/testBank';

const TAX_YEAR = { from: '2026-04-06', to: '2027-04-05' };

let bank, fees, customer;

const paidBy = ({ call, accountId }, dates) => call('getFeesPaid', { accountId, ...dates });

const charge = (cause, amountPence, more) =>
  postEntry(bank, customer, { cause, leg: 'charge', amountPence, counterparty: 'Charge', ...more });

const costIn = (ledger, { from = '', to = '9' } = {}) =>
  sumBy(ledger, entry => {
    const date = ukDate(entry.postedAt);
    const counts = entry.leg !== 'amount' && entry.status === 'posted';
    return counts && from <= date && date <= to ? -signedAmount(entry) : 0;
  });

// Fees on 1 Apr and 1 May, June's waived, July's frozen, and one on 1 Aug.
beforeAll(async () => {
  bank = await openTestBank();
  fees = feeSteps(bank);
  customer = await fees.open({ pence: 100_000 });
  await fees.runOn('2026-04-01');
  bank.clock.set('2026-04-05T22:59Z');
  const lastYears = await charge('cheque', 50);
  bank.clock.set('2026-04-05T23:00Z');
  await charge('cheque', 50);
  await charge('payment', 800);
  await charge('payment', 800, { status: 'pending' });
  await charge('payment', 800, { status: 'failed' });
  await charge('external', 300);
  const { id: transactionId } = await postEntry(bank, customer);
  await customer.call('setCategory', { transactionId, category: 'fees' });
  await fees.runOn('2026-05-01');
  await fees.refund(lastYears);
  await fees.act('waiveFees', customer, { count: 1, explanation: 'Sorry for the wait' });
  await fees.runOn('2026-06-01');
  await fees.act('freezeAccount', customer);
  await fees.runOn('2026-07-01');
  await fees.act('unfreezeAccount', customer);
  await fees.runOn('2026-08-01');
});

test('a tax year starts at UK midnight, and counts only what the bank took, less refunds', async () => {
  expect(await paidBy(customer, TAX_YEAR)).toMatchObject({
    to: '2026-08-01',
    totalPence: 2400,
    lines: [
      { kind: 'monthlyFee', count: 2, amountPence: 1300 },
      { kind: 'sentAbroad', count: 1, amountPence: 800 },
      { kind: 'fromAbroad', count: 1, amountPence: 300 },
      { kind: 'cheque', count: 1, amountPence: 50 },
      { kind: 'refund', count: 1, amountPence: -50 },
    ],
    uncharged: [
      { to: '2026-07-01', cause: 'frozen', explanation: null },
      { to: '2026-06-01', cause: 'waived', explanation: 'Sorry for the wait' },
    ],
  });
});

test('the total for any dates equals the ledger', async () => {
  const ledger = await ledgerOf(bank, customer);
  for (const [start, days] of fc.sample(fc.tuple(fc.nat(130), fc.nat(90)), 15)) {
    const dates = { from: plusDays('2026-03-30', start), to: plusDays('2026-03-30', start + days) };
    expect([dates, (await paidBy(customer, dates)).totalPence]).toEqual([
      dates,
      costIn(ledger, dates),
    ]);
  }
  expect(await paidBy(customer, { to: '1999-01-01' })).toMatchObject({ totalPence: 0, lines: [] });
  expect(await outcomeOf(paidBy(customer, { from: '2026-05-02', to: '2026-05-01' }))).toBe(
    'invalid_input',
  );
});

test('the statement of fees gives the same total, each charge and each uncharged month', async () => {
  const { accountId } = customer;
  const { fileName, base64 } = await customer.call('getFeeStatement', { accountId, ...TAX_YEAR });
  const text = pdfText(Buffer.from(base64, 'base64'));
  expect(fileName).toBe('Coppice-fees-2026-04-06-to-2026-08-01.pdf');
  expect(text).toMatch(/2 monthly fees +£13.00[^]*1 refund +−£0.50\s+Total +£24.00/);
  expect(text).toMatch(/1 Jun 2026 .*We waived this fee: Sorry for the wait +£0.00/);
  expect(text.match(/^ *\d+ \w+ 2026 /gm)).toHaveLength(8);

  const other = await fees.open();
  for (const name of ['getFeesPaid', 'getFeeStatement'])
    expect(await outcomeOf(other.call(name, { accountId }))).toBe('not_found');
});

test('the totals read no more as charges pile up', async () => {
  const reads = await countReads(() => paidBy(customer));
  for (let n = 0; n < 20; n += 1) await charge('cheque', 50);
  expect(await countReads(() => paidBy(customer))).toBe(reads);
});

test('the totals of an account that 1.0.0 kept need no migration', async () => {
  const released = await openReleasedBank();
  const cost = costIn(await ledgerOf(released, released.nia));
  expect(cost).toBeGreaterThan(0);
  expect((await paidBy(released.nia)).totalPence).toBe(cost);
});
