import { at } from '../../dev/seed/postings';
import { ukDate } from '../../domain/time/ukTime';
import { openAccount } from '../../functions/src/accounts/open';
import { accounts } from '../../functions/src/accounts/records';
import { readAll } from '../../functions/src/core/documents';
import { transact, withHook } from '../../functions/src/core/transact';
import { chargeFees } from '../../functions/src/fees/chargeFees';
import { reviewAccounts } from '../../functions/src/fees/reviewAccount';
import { unreadOf } from '../../functions/src/people/records';
import { priceVersions } from '../../functions/src/prices/records';
import { countReads } from '../support/countReads';
import { feeSteps } from '../support/fees';
import { accountOf, ledgerOf, openTestBank } from '../support/testBank';

let bank, fees;

beforeEach(async () => {
  bank = await openTestBank();
  fees = feeSteps(bank);
});

const balanceOf = async customer => (await accountOf(bank, customer)).balancePence;

test('a fee waits for UK midnight, and two runs at once take it once', async () => {
  const customer = await fees.open();
  bank.clock.set('2026-03-31T22:59Z');
  await chargeFees(bank);
  expect(await balanceOf(customer)).toBe(10_000);

  bank.clock.set('2026-03-31T23:30Z');
  await Promise.all([chargeFees(bank), chargeFees(bank)]);
  await chargeFees(at(bank, Date.parse('2026-03-31T22:59Z')));
  await chargeFees(bank);
  expect(await balanceOf(customer)).toBe(9350);
  expect(await fees.inboxOf(customer)).toMatchObject([
    { id: 'feeDue_2026-04-01' },
    { id: 'firstFee_2026-04-01' },
    { id: 'feeTaken_2026-04-01' },
  ]);
  expect((await customer.call('getHome', {})).unread.notices).toBe(3);
});

test('a fee costs three reads, and its notice is unread even if a clock has run ahead', async () => {
  const customer = await fees.open();
  await fees.runOn('2026-03-31');
  fees.goTo('2026-04-01');
  await unreadOf(bank, customer.userId).update({ noticesReadThrough: bank.clock.now() + 500 });
  const listed = await accountOf(bank, customer);
  const { prices } = await readAll(bank.db, { prices: priceVersions(bank) });

  expect(await countReads(() => reviewAccounts(bank, [listed], prices, '2026-04-01'))).toBe(3);
  const { items } = await customer.call('listNotices', {});
  expect(items.filter(({ unread }) => unread)).toMatchObject([{ id: 'feeTaken_2026-04-01' }]);
});

test('missed periods are posted today, each labelled with the days that it covers', async () => {
  const customer = await fees.open();
  await fees.runOn('2026-06-03');
  const [, ...taken] = await ledgerOf(bank, customer);
  expect(await balanceOf(customer)).toBe(8050);
  expect(taken.map(fee => [ukDate(fee.postedAt), fee.category, fee.reference])).toEqual([
    ['2026-06-03', 'fees', '2 Mar to 1 Apr 2026'],
    ['2026-06-03', 'fees', '2 Apr to 1 May 2026'],
    ['2026-06-03', 'fees', '2 May to 1 Jun 2026'],
  ]);
});

test('an account opened just after UK midnight counts from the UK date', async () => {
  const customer = await fees.open({ opened: '2025-06-30T23:30Z' });
  expect(await fees.homeOf(customer)).toMatchObject({
    account: { openedAt: '2025-07-01', feeFreeUntil: '2026-07-01' },
    nextFee: { dueOn: '2026-08-01' },
  });
});

test('a short balance goes below zero by the fees alone, and savings pay none', async () => {
  const customer = await fees.open({ pence: 200 });
  const savings = await transact(bank, tx =>
    openAccount(tx, bank, { ...customer, kind: 'savings', internalSwitch: false }),
  );
  await fees.runOn('2026-04-01', '2026-05-01');
  expect(await balanceOf(customer)).toBe(-1100);
  expect(await ledgerOf(bank, { accountId: savings.id })).toEqual([]);
});

test('one bad account stops no other in its commit, and is charged once it is mended', async () => {
  const bad = await fees.open({ opened: '2025-02-28T09:00Z' });
  const good = await fees.open();
  const ref = accounts(bank).doc(bad.accountId);
  await ref.update({ statusChanges: null });
  fees.goTo('2026-04-01');
  expect(await chargeFees(bank)).toEqual({ done: 1, failed: 1 });
  expect([await balanceOf(bad), await balanceOf(good)]).toEqual([10_000, 9350]);

  await ref.update({ statusChanges: [] });
  expect(await chargeFees(bank)).toEqual({ done: 1, failed: 0 });
  expect(await balanceOf(bad)).toBe(9350);
});

test('twelve accounts are each charged once, in two commits', async () => {
  const customers = await Promise.all(Array.from({ length: 12 }, () => fees.open()));
  fees.goTo('2026-04-01');
  const beforeCommit = vi.fn();
  const report = await chargeFees(withHook(bank, () => ({ beforeCommit })));
  expect(report).toEqual({ done: 12, failed: 0 });
  expect(beforeCommit).toHaveBeenCalledTimes(2);
  expect(await Promise.all(customers.map(balanceOf))).toEqual(Array(12).fill(9350));
});

test('a run that is cut off is finished by the next', async () => {
  const customers = [await fees.open(), await fees.open(), await fees.open()];
  const balances = async () => (await Promise.all(customers.map(balanceOf))).sort((a, b) => a - b);
  fees.goTo('2026-04-01');
  let commits = 0;
  function beforeCommit() {
    if (++commits > 1) throw new Error('Cut off');
  }
  await chargeFees(
    withHook(bank, () => ({ beforeCommit })),
    1,
  );
  expect(await balances()).toEqual([9350, 10_000, 10_000]);
  expect(await chargeFees(bank)).toEqual({ done: 2, failed: 0 });
  expect(await balances()).toEqual([9350, 9350, 9350]);
  expect(await countReads(() => chargeFees(bank))).toBe(3);
});

test('a rise applies to periods that start on or after its date', async () => {
  const onThe1st = await fees.open();
  const onThe14th = await fees.open({ opened: '2025-05-14T09:00Z' });
  await fees.runOn('2026-04-15');
  await fees.publish('2026-06-15', { monthlyFeePence: 750 });
  await fees.runOn('2026-04-15');
  expect(await fees.homeOf(onThe1st)).toMatchObject({
    account: { monthlyFeePence: 650 },
    nextYearPence: 3 * 650 + 9 * 750,
    savedPence: 12 * 650,
  });

  await fees.runOn('2026-08-01');
  expect(await fees.feesOf(onThe1st)).toEqual({
    '2026-04-01': 650,
    '2026-05-01': 650,
    '2026-06-01': 650,
    '2026-07-01': 650,
    '2026-08-01': 750,
  });
  expect(await fees.feesOf(onThe14th)).toEqual({ '2026-06-14': 650, '2026-07-14': 750 });
  expect((await fees.homeOf(onThe1st)).account.monthlyFeePence).toBe(750);
});

test('a month that is priced at nothing is settled with no posting', async () => {
  const customer = await fees.open();
  await fees.publish('2026-03-01', { monthlyFeePence: 0 });
  await fees.publish('2026-04-01', { monthlyFeePence: 650 });
  await fees.runOn('2026-01-15', '2026-04-01', '2026-05-01');
  expect(await fees.feesOf(customer)).toEqual({ '2026-05-01': 650 });
});

test('a customer who is told late still gets two months before a rise or a lower limit', async () => {
  const customer = await fees.open({ opened: '2025-05-14T09:00Z' });
  await fees.runOn('2026-04-15');
  await fees.publish('2026-06-15', { monthlyFeePence: 750, dailyPaymentLimitPence: 1_000_000 });
  await fees.runOn('2026-04-16');
  const { body } = (await fees.inboxOf(customer)).at(-1);
  expect(body).toContain('nothing gets worse for you until 16 Jun 2026');
  expect(body).toContain('Your first £7.50 fee is on 14 Aug 2026');

  await fees.runOn('2026-06-15');
  expect((await fees.homeOf(customer)).allowanceLeftPence).toBe(2_500_000);
  fees.goTo('2026-06-16');
  expect((await fees.homeOf(customer)).allowanceLeftPence).toBe(1_000_000);
  await fees.runOn('2026-08-14');
  expect(Object.values(await fees.feesOf(customer))).toEqual([650, 650, 750]);
});
