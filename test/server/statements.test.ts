import { at, postSample, postSamples } from '../../dev/seed/postings';
import { HOUR } from '../../domain/time/clock';
import { openAccount } from '../../functions/src/accounts/open';
import { readAll } from '../../functions/src/core/documents';
import { transact } from '../../functions/src/core/transact';
import { bookOf } from '../../functions/src/ledger/book';
import { post } from '../../functions/src/ledger/post';
import { transactionsOf } from '../../functions/src/ledger/records';
import { addCustomer } from '../support/customers';
import { pdfText } from '../support/pdfText';
import { fc } from '../support/seeded';
import { openTestBank, outcomeOf } from '../support/testBank';

let bank, customer;

beforeAll(async () => {
  bank = await openTestBank();
});

beforeEach(async () => {
  bank.clock.set('2026-07-15T10:00Z');
  customer = await addCustomer(bank, { opened: '2026-03-20T10:00Z', pence: 100_000 });
});

const pay = (iso, pence, ...words) =>
  postSample(at(bank, Date.parse(iso)), customer.accountId, pence, ...words);
const fetchStatement = (month, accountId = customer.accountId) =>
  customer.call('getStatement', { accountId, month });
const textOf = async (...which) =>
  pdfText(Buffer.from((await fetchStatement(...which)).base64, 'base64'));
const listed = async () => (await customer.call('listStatements', {})).accounts;

const amountsIn = line =>
  line.match(/−?£[\d,.]+/g).map(amount => Number(amount.replace('−', '-').replace(/[£,.]/g, '')));

/** Opening balance, money in, money out and closing balance. */
const summaryOf = text => amountsIn(text.match(/Closing balance\s+(.+)/)[1]);

test('months run from the opening to the last one finished in the UK, or to the closing', async () => {
  bank.clock.set('2026-05-31T22:59:59Z');
  expect(await listed()).toMatchObject([{ months: ['2026-04', '2026-03'] }]);
  for (const month of ['2026-02', '2026-05'])
    expect(await outcomeOf(fetchStatement(month))).toBe('not_found');
  bank.clock.set('2026-05-31T23:00Z');
  expect((await listed())[0].months[0]).toBe('2026-05');

  await postSample(bank, customer.accountId, -100_000);
  await bank.agent.call('closeAccount', { accountId: customer.accountId, reason: 'Asked to' });
  bank.clock.set('2026-12-01T10:00Z');
  expect((await listed())[0].months[0]).toBe('2026-06');
  expect(summaryOf(await textOf('2026-06'))).toEqual([100_000, 0, 100_000, 0]);
});

test('each month opens where the last closed, split at UK midnight, with nothing pending', async () => {
  await pay('2026-03-31T22:59:59.999Z', -1000);
  await pay('2026-03-31T23:00Z', 250);
  const held = { cause: 'payment', causeId: 'held', leg: 'amount' };
  await transact(bank, async tx => {
    const inApril = at(bank, Date.parse('2026-04-10'));
    const { book } = await readAll(tx, { book: bookOf(inApril, customer.accountId, [held]) });
    const words = { counterparty: 'On its way', reference: '' };
    post(tx, book, { ...held, ...words, direction: 'out', amountPence: 77, status: 'pending' });
  });

  expect(summaryOf(await textOf('2026-03'))).toEqual([0, 100_000, 1000, 99_000]);
  expect(summaryOf(await textOf('2026-04'))).toEqual([99_000, 250, 0, 99_250]);
  const quiet = await textOf('2026-05');
  expect(summaryOf(quiet)).toEqual([99_250, 0, 0, 99_250]);
  expect(quiet).toContain('No transactions this month');
  expect(quiet).toMatch(/IBAN GB\d\d COPP 9904 12\d\d \d{4} \d\d · BIC COPPGB20/);
  expect((await listed())[0].closingBalances).toEqual({
    '2026-03': 99_000,
    '2026-04': 99_250,
    '2026-05': 99_250,
    '2026-06': 99_250,
  });
});

test('500 lines are each printed once, in order, and add up from page to page', async () => {
  const amounts = fc.sample(fc.integer({ min: -90_000, max: 120_000 }).filter(Boolean), 500);
  await pay('2026-03-21T10:00Z', 50_000_000);
  const samples = amounts.map((pence, n) => ({
    at: Date.parse('2026-04-02') + n * HOUR,
    pence,
    counterparty: n % 7 ? 'Fenland Timber' : 'Tŷ Gwyn & Sons <Ltd>',
    reference: `INV-${n} ${n % 11 ? '' : 'for oak, ash and sundry fixings '.repeat(4)}`,
  }));
  await postSamples(bank, customer.accountId, samples);

  const text = await textOf('2026-04');
  let balance = 50_100_000;
  expect(text.match(/.*INV-.*/g).map(amountsIn)).toEqual(
    amounts.map(pence => [Math.abs(pence), (balance += pence)]),
  );
  const [opening, moneyIn, moneyOut, closing] = summaryOf(text);
  expect([opening + moneyIn - moneyOut, closing]).toEqual([balance, balance]);
  expect(text.match(/Tŷ Gwyn & Sons <Ltd>/g)).toHaveLength(72);

  const pages = text.split('\f').slice(0, -1);
  expect(pages.length).toBeGreaterThan(10);
  pages.forEach((page, n) => {
    expect(page).toMatch(/Date +Details +Money in +Money out +Balance/);
    expect(page).toContain(`Page ${n + 1} of ${pages.length}`);
  });
});

test('names that the font lacks are spelt in Latin letters', async () => {
  const spellings = {
    北京贸易: 'BeiJingMaoYi',
    'ООО Ромашка': 'OOO Romashka',
    'Łódź Dw\u0302r': 'Łódź Dŵr',
    'Two\nlines\u202e\u0000\there': 'Two lines here',
  };
  for (const name of Object.keys(spellings)) await pay('2026-04-02T10:00Z', 100, name);
  const text = await textOf('2026-04');
  for (const spelling of Object.values(spellings)) expect(text).toContain(spelling);
});

test("any of the customer's accounts has statements, and nobody else's", async () => {
  const { userId, businessId } = customer;
  const savings = await transact(bank, tx =>
    openAccount(tx, at(bank, Date.parse('2026-06-10')), { userId, businessId, kind: 'savings' }),
  );
  const stranger = await addCustomer(bank, { opened: '2026-03-20T10:00Z' });
  expect(await listed()).toMatchObject([
    { account: { id: customer.accountId } },
    { account: { id: savings.id }, months: ['2026-06'] },
  ]);
  expect(await textOf('2026-06', savings.id)).toMatch(
    new RegExp(`Savings account.*${savings.accountNumber}`),
  );
  expect(await outcomeOf(fetchStatement('2026-06', stranger.accountId))).toBe('not_found');
});

test("a month that doesn't reconcile is never printed", async () => {
  const { id } = await pay('2026-04-02T10:00Z', 100);
  await transactionsOf(bank, customer.accountId).doc(id).update({ amountPence: 101 });
  await expect(fetchStatement('2026-04')).rejects.toThrow('does not reconcile');
});
