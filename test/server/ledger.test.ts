import { postSample, postSamples } from '../../dev/seed/postings';
import { DAY } from '../../domain/time/clock';
import { accounts } from '../../functions/src/accounts/records';
import { changesOf } from '../../functions/src/core/changes';
import { readAll, readMany, readOne } from '../../functions/src/core/documents';
import { transact } from '../../functions/src/core/transact';
import { bookOf } from '../../functions/src/ledger/book';
import { post } from '../../functions/src/ledger/post';
import { monthsOf } from '../../functions/src/ledger/records';
import { countReads } from '../support/countReads';
import { addCustomer } from '../support/customers';
import { accountOf, ledgerOf, openTestBank, outcomeOf } from '../support/testBank';

const TIMBER = {
  cause: 'payment',
  causeId: 'one',
  leg: 'amount',
  direction: 'out',
  amountPence: 4000,
  counterparty: 'Fenland Timber',
  reference: 'Order 7',
};

let bank, customer;

beforeAll(async () => {
  bank = await openTestBank();
});

beforeEach(async () => {
  bank.clock.set('2026-06-30T10:00Z');
  customer = await addCustomer(bank, { pence: 10_000 });
});

const record = posting =>
  transact(bank, async tx => {
    const { book } = await readAll(tx, { book: bookOf(bank, customer.accountId, [posting]) });
    return post(tx, book, posting);
  });

async function balances() {
  const { balancePence, availablePence, pendingCount } = await accountOf(bank, customer);
  return [balancePence, availablePence, pendingCount];
}

test('a posting writes its category, carbon, totals and change in the UK month', async () => {
  const before = await readOne(changesOf(bank, customer.userId));
  bank.clock.set('2026-06-30T23:30Z');
  expect(await record(TIMBER)).toMatchObject({
    category: 'supplies',
    carbonKg: 23.8,
    balanceAfterPence: 6000,
  });
  expect(await readMany(monthsOf(bank, customer.accountId))).toMatchObject([
    { month: '2026-06', days: { '2026-06-30': { inPence: 10_000, closingPence: 10_000 } } },
    {
      month: '2026-07',
      days: { '2026-07-01': { outPence: 4000, closingPence: 6000 } },
      spending: { supplies: { pence: 4000, carbonGrams: 23_800 } },
    },
  ]);
  expect(await readOne(changesOf(bank, customer.userId))).toMatchObject({
    account: before.account + 1,
  });
});

test('a repeat does nothing, even at the same moment or with another amount', async () => {
  await Promise.all([record(TIMBER), record(TIMBER)]);
  expect(await record({ ...TIMBER, amountPence: 1 })).toMatchObject({ amountPence: 4000 });
  expect(await balances()).toEqual([6000, 6000, 0]);
  expect(await ledgerOf(bank, customer)).toHaveLength(2);
});

test.each([
  ['posted', 'failed', [6000, 6000, 0]],
  ['failed', 'posted', [10_000, 10_000, 0]],
])(
  'a pending entry holds its money, and once %s it cannot become %s',
  async (first, second, after) => {
    await record({ ...TIMBER, status: 'pending' });
    expect(await balances()).toEqual([10_000, 6000, 1]);
    await record({ ...TIMBER, status: first });
    expect(await record({ ...TIMBER, status: second })).toMatchObject({ status: first });
    expect(await balances()).toEqual(after);
  },
);

test('only the monthly fee can go below zero', async () => {
  const tooMuch = { ...TIMBER, amountPence: 10_001 };
  expect(await outcomeOf(record(tooMuch))).toBe('insufficient_funds');
  await record({ ...tooMuch, cause: 'monthlyFee', leg: 'charge' });
  expect(await balances()).toEqual([-1, -1, 0]);
});

test('ledger order survives a clock that goes backwards', async () => {
  bank.clock.advance(-DAY);
  await record(TIMBER);
  expect((await ledgerOf(bank, customer)).map(entry => entry.balanceAfterPence)).toEqual([
    10_000, 6000,
  ]);
});

test('pages run newest first with no gap or repeat, while more is posted', async () => {
  const { accountId } = customer;
  const samples = Array.from({ length: 49 }, (_, n) => ({
    at: bank.clock.now(),
    pence: n + 1,
    counterparty: 'Café',
    reference: '',
  }));
  await postSamples(bank, accountId, samples);
  const first = await customer.call('listTransactions', { accountId });
  await postSample(bank, accountId, 777);
  const second = await customer.call('listTransactions', { accountId, cursor: first.next });

  expect([...first.items, ...second.items].map(item => item.amountPence)).toEqual([
    ...samples.map(sample => sample.pence).reverse(),
    10_000,
  ]);
  expect(second.next).toBeNull();
  expect(first.items[0]).not.toHaveProperty('searchWords');
});

describe("Home's recent transactions", () => {
  const pay = (causeId, status) => record({ ...TIMBER, causeId, amountPence: 10, status });
  const getHome = () => customer.call('getHome', {});

  async function expectLedgerAfterEach(...steps) {
    for (const step of steps) {
      await step();
      const { items } = await customer.call('listTransactions', { accountId: customer.accountId });
      expect((await getHome()).current.recent).toEqual(items.slice(0, 5));
    }
  }

  test('follow the ledger through every change to an entry, and cost no reads', async () => {
    const old = await pay('old', 'pending');
    await pay('slow', 'pending');
    await expectLedgerAfterEach(...[...'abcd'].map(id => () => pay(id)));
    const { id: transactionId } = await pay('new', 'pending');
    await expectLedgerAfterEach(
      () => pay('old', 'failed'),
      () => pay('slow', 'posted'),
      () => customer.call('setNote', { transactionId, note: 'Shelves' }),
      () => customer.call('setCategory', { transactionId, category: 'travel' }),
      () => customer.call('setNote', { transactionId: old.id, note: 'Doors' }),
      () => pay('new', 'failed'),
      () => pay('last', 'pending'),
      () => pay('last', 'posted'),
    );
    const queried = new Set();
    await countReads(getHome, queried);
    expect([...queried]).toEqual([]);
  });

  test('include what release 1.0.0 posts during a deploy', async () => {
    for (const id of 'abcde') await pay(id);
    const { recentJson } = await accountOf(bank, customer);
    await pay('uncopied');
    await expectLedgerAfterEach(
      () => accounts(bank).doc(customer.accountId).update({ recentJson }),
      () => pay('next'),
    );
  });
});

test("another customer's ids never work", async () => {
  const { id: transactionId, accountId } = await record(TIMBER);
  const other = await addCustomer(bank);
  expect(await outcomeOf(other.call('listTransactions', { accountId }))).toBe('not_found');
  expect(await outcomeOf(other.call('getTransaction', { transactionId }))).toBe('not_found');
  expect(await customer.call('getTransaction', { transactionId })).toMatchObject({
    amountPence: 4000,
  });
});

test('nothing new leaves a frozen account, though what was on its way and charges still post', async () => {
  await record({ ...TIMBER, status: 'pending' });
  await accounts(bank).doc(customer.accountId).update({ status: 'frozen' });
  const attempts = [
    { causeId: 'two' },
    { causeId: 'two', status: 'pending' },
    { causeId: 'two', leg: 'charge' },
    { cause: 'ownTransfer' },
  ];
  for (const attempt of attempts) {
    expect(await outcomeOf(record({ ...TIMBER, ...attempt }))).toBe('account_inactive');
  }
  await record(TIMBER);
  await record({ ...TIMBER, cause: 'cheque', direction: 'in', amountPence: 1000 });
  await record({ ...TIMBER, cause: 'cheque', leg: 'charge', amountPence: 50 });
  expect(await balances()).toEqual([6950, 6950, 0]);
});
