import sumBy from 'lodash-es/sumBy';
import { HOUR } from '../../domain/time/clock';
import { GRAMS_PER_POUND } from '../../domain/transactions/carbon';
import { CATEGORIES } from '../../domain/transactions/categories';
import { addCustomer } from '../support/customers';
import { postEntry } from '../support/postEntry';
import { fc } from '../support/seeded';
import { ledgerOf, openTestBank, outcomeOf } from '../support/testBank';

let bank;

beforeAll(async () => {
  bank = await openTestBank();
});

const STEP = fc.record({
  hours: fc.integer({ min: 0, max: 40 }),
  posting: fc.record({
    cause: fc.constantFrom('payment', 'external', 'cheque', 'ownTransfer'),
    leg: fc.constantFrom('amount', 'amount', 'amount', 'charge'),
    direction: fc.constantFrom('in', 'out', 'out'),
    status: fc.constantFrom('posted', 'pending'),
    amountPence: fc.integer({ min: 1, max: 90_000 }),
    counterparty: fc.constantFrom('Fenland Timber', 'FENLAND TIMBER', 'Eastern Rail', 'HMRC', 'Jo'),
  }),
  earlier: fc.nat(),
  category: fc.constantFrom(...CATEGORIES),
  settlesAs: fc.constantFrom('posted', 'posted', 'failed', 'pending'),
});

const LONDON = new Intl.DateTimeFormat('en-CA', { timeZone: 'Europe/London' });

/** What the ledger says of a month or a day, worked out afresh. */
function recount(ledger, period) {
  const counted = ledger.filter(
    ({ status, cause, postedAt }) =>
      status === 'posted' && cause !== 'ownTransfer' && LONDON.format(postedAt).startsWith(period),
  );
  const spent = counted.filter(entry => entry.direction === 'out');
  const outPence = sumBy(spent, 'amountPence');
  const spending = CATEGORIES.map(category => {
    const entries = spent.filter(entry => entry.category === category);
    const tenths = entry => Math.round((entry.amountPence * GRAMS_PER_POUND[category]) / 10_000);
    const carbonGrams = 100 * sumBy(entries, tenths);
    return { category, pence: sumBy(entries, 'amountPence'), carbonGrams };
  }).filter(({ pence }) => pence > 0);
  return { inPence: sumBy(counted, 'amountPence') - outPence, outPence, spending };
}

async function expectTotalsToMatchLedger(customer) {
  const ledger = await ledgerOf(bank, customer);
  const { months, days } = await customer.call('getInsights', {});
  for (const { month, ...totals } of months) expect(totals).toEqual(recount(ledger, month));
  for (const { date, ...flow } of days) expect(recount(ledger, date)).toMatchObject(flow);
  return months;
}

test('after random postings and category changes, the totals equal a recount', async () => {
  bank.clock.set('2026-02-10T10:30Z');
  const customer = await addCustomer(bank, { pence: 100_000_000 });
  const entries = [];
  for (const { hours, posting, earlier, category, settlesAs } of fc.sample(fc.noBias(STEP), 100)) {
    bank.clock.advance(hours * HOUR);
    entries.push(await postEntry(bank, customer, posting));
    const entry = entries[earlier % entries.length];
    await outcomeOf(customer.call('setCategory', { transactionId: entry.id, category }));
    await postEntry(bank, customer, { ...entry, status: settlesAs });
  }
  expect((await expectTotalsToMatchLedger(customer)).length).toBeGreaterThan(2);
});

test('changes that race each other and the posting still count it once', async () => {
  const customer = await addCustomer(bank, { pence: 10_000 });
  const { id: transactionId, causeId } = await postEntry(bank, customer, { status: 'pending' });
  await Promise.all([
    outcomeOf(customer.call('setCategory', { transactionId, category: 'travel' })),
    postEntry(bank, customer, { causeId }),
    outcomeOf(customer.call('setCategory', { transactionId, category: 'other' })),
  ]);
  expect(await expectTotalsToMatchLedger(customer)).toMatchObject([{ outPence: 4000 }]);
});

test('it covers twelve UK months and thirty days, the quiet ones too', async () => {
  bank.clock.set('2026-06-30T23:30Z');
  const customer = await addCustomer(bank, { opened: '2024-01-01T10:00Z', pence: 10_000 });
  await postEntry(bank, customer);
  const { months, days, transactionCount } = await customer.call('getInsights', {});
  expect([transactionCount, months.length, days.length]).toEqual([2, 12, 30]);
  expect(months[0]).toEqual({ month: '2025-08', inPence: 0, outPence: 0, spending: [] });
  expect(days.at(-1)).toEqual({ date: '2026-07-01', inPence: 0, outPence: 4000 });
});

test('someone with no current account has nothing to show', async () => {
  expect(await bank.agent.call('getInsights', {})).toMatchObject({
    transactionCount: 0,
    months: [],
  });
});
