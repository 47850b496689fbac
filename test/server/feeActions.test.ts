import { postSample } from '../../dev/seed/postings';
import { auditRecords } from '../../functions/src/access/audit';
import { readAll, readMany } from '../../functions/src/core/documents';
import { transact } from '../../functions/src/core/transact';
import { bookOf } from '../../functions/src/ledger/book';
import { post } from '../../functions/src/ledger/post';
import { countReads } from '../support/countReads';
import { feeSteps } from '../support/fees';
import { accountOf, openTestBank, outcomeOf } from '../support/testBank';

let bank, fees, customer;

beforeEach(async () => {
  bank = await openTestBank();
  fees = feeSteps(bank);
  customer = await fees.open();
});

const chequeCharge = (causeId, more) => ({
  cause: 'cheque',
  causeId,
  leg: 'charge',
  direction: 'out',
  amountPence: 50,
  counterparty: 'Cheque deposit',
  reference: '',
  ...more,
});

const record = (...postings) =>
  transact(bank, async tx => {
    const { book } = await readAll(tx, { book: bookOf(bank, customer.accountId, postings) });
    return postings.map(posting => post(tx, book, posting));
  });

const listCharges = cursor =>
  customer.call('listCharges', { accountId: customer.accountId, cursor });

test('a fee is refunded once, by a linked credit, even when two agents race', async () => {
  await fees.runOn('2026-04-01');
  const [fee] = (await listCharges()).items;
  expect(await customer.call('getRefund', { transactionId: fee.id })).toMatchObject({
    refund: null,
  });
  const outcomes = await Promise.all([fee, fee].map(fees.refund).map(outcomeOf));
  expect(outcomes.sort()).toEqual(['answered', 'conflict']);

  const { refund } = await customer.call('getRefund', { transactionId: fee.id });
  expect(refund).toMatchObject({
    direction: 'in',
    amountPence: 650,
    period: fee.period,
    balanceAfterPence: 10_000,
  });
  await fees.runOn('2026-04-02');
  expect((await listCharges()).items).toEqual([refund, fee]);
  expect(await outcomeOf(fees.refund(refund))).toBe('not_found');
});

test('other charges are refundable once taken, and ordinary payments never', async () => {
  const [taken, held] = await record(chequeCharge('a'), chequeCharge('b', { status: 'pending' }));
  expect(await fees.refund(taken)).toMatchObject({ amountPence: 50, category: 'fees' });
  expect(await outcomeOf(fees.refund(held))).toBe('against_rules');
  expect(await outcomeOf(fees.refund(await postSample(bank, customer.accountId, -100)))).toBe(
    'not_found',
  );
});

test('charges page, and a first page reads no more as history grows', async () => {
  const addCharges = name =>
    record(...Array.from({ length: 30 }, (_, n) => chequeCharge(name + n)));
  await addCharges('a');
  const first = await listCharges();
  expect([first.items.length, (await listCharges(first.next)).items.length]).toEqual([25, 5]);
  const reads = await countReads(listCharges);
  await addCharges('b');
  expect(await countReads(listCharges)).toBe(reads);
});

test('waived fees are passed over, a repeat waives no more, and the free period stays put', async () => {
  await fees.act('waiveFees', customer, { count: 2 });
  expect(await outcomeOf(fees.act('waiveFees', customer, { count: 2 }))).toBe('conflict');
  expect(await outcomeOf(fees.act('waiveFees', customer, { count: 13 }))).toBe('invalid_input');
  expect(await fees.homeOf(customer)).toMatchObject({
    account: { feeFreeUntil: '2026-03-01' },
    nextFee: { dueOn: '2026-06-01' },
    comingFees: [{ excuse: 'waived' }, { excuse: 'waived' }, { excuse: null }],
  });
  await fees.runOn('2026-04-01', '2026-06-01');
  expect(await fees.feesOf(customer)).toEqual({ '2026-06-01': 650 });
});

test.each([
  ['on time', true],
  ['only afterwards', false],
])(
  'periods that fall due while frozen are not charged, when the job runs %s',
  async (_when, isOnTime) => {
    const reach = isOnTime ? fees.runOn : fees.goTo;
    await reach('2026-04-01');
    await fees.act('freezeAccount', customer);
    await reach('2026-06-01');
    await fees.act('unfreezeAccount', customer);
    await fees.runOn('2026-07-01');
    expect(await fees.feesOf(customer)).toEqual({ '2026-04-01': 650, '2026-07-01': 650 });
  },
);

test('closing needs a zero balance and nothing pending or due, and ends all fees', async () => {
  const close = () => fees.act('closeAccount', customer);
  const cheque = chequeCharge('c', { leg: 'amount', direction: 'in' });
  await expect(close()).rejects.toThrow('its balance is £100.00');
  await postSample(bank, customer.accountId, -10_000);
  await record({ ...cheque, status: 'pending' });
  await expect(close()).rejects.toThrow('a transaction is pending');
  await record({ ...cheque, status: 'failed' });
  fees.goTo('2026-04-20');
  await expect(close()).rejects.toThrow('a fee is due');

  await fees.runOn('2026-04-20');
  await postSample(bank, customer.accountId, 650);
  await close();
  const told = await fees.inboxOf(customer);
  await fees.publish('2026-07-01', { monthlyFeePence: 750 });
  await fees.runOn('2026-04-29', '2027-01-01');
  expect(await fees.feesOf(customer)).toEqual({ '2026-04-01': 650 });
  expect(await fees.inboxOf(customer)).toEqual(told);
  expect((await accountOf(bank, customer)).statusChanges).toEqual([
    { status: 'closed', on: '2026-04-20' },
  ]);
  expect(await outcomeOf(fees.act('unfreezeAccount', customer))).toBe('account_inactive');
  expect(await outcomeOf(fees.act('waiveFees', customer, { count: 1 }))).toBe('against_rules');
});

test('an action needs a reason, and its audit record keeps it', async () => {
  expect(await outcomeOf(fees.act('freezeAccount', customer, { reason: ' ' }))).toBe(
    'invalid_input',
  );
  await fees.act('freezeAccount', customer, { reason: 'Phone stolen' });
  expect(await outcomeOf(fees.act('freezeAccount', customer))).toBe('conflict');
  const records = await readMany(auditRecords(bank).where('call', '==', 'freezeAccount'));
  expect(records.filter(({ refusal }) => !refusal)).toMatchObject([
    { agentId: bank.agent.userId, input: expect.stringContaining('Phone stolen') },
  ]);
});

test("another customer's ids never work", async () => {
  const [{ id: transactionId, accountId }] = await record(chequeCharge('a'));
  const other = await fees.open();
  expect(await outcomeOf(other.call('listCharges', { accountId }))).toBe('not_found');
  expect(await outcomeOf(other.call('getRefund', { transactionId }))).toBe('not_found');
});
