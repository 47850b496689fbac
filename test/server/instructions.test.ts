import { randomUUID } from 'node:crypto';
import { sampleDeposit } from '../../dev/seed/cheques';
import { SAMPLE_TERMS } from '../../dev/seed/terms';
import { contract } from '../../domain/contract';
import { paidEntry, reportProblem } from '../support/cases';
import { closingRequest } from '../support/closing';
import { addCustomer } from '../support/customers';
import { addPayer } from '../support/payments';
import { lastCode, openTestBank } from '../support/testBank';

let bank, saver, customer, prepared;

const openSavings = ({ call }) =>
  call('applyAsCustomer', {
    applicationId: randomUUID(),
    product: 'savings',
    creditConsent: false,
    terms: SAMPLE_TERMS,
  });

beforeAll(async () => {
  bank = await openTestBank('2026-01-15T10:00Z');
  saver = await addCustomer(bank, { pence: 500_000 });
  await openSavings(saver);
});

beforeEach(() => {
  customer = saver;
});

/** `prepare` runs before each test. A kind that can be sent only once takes a new customer there. */
const KINDS = {
  cheque: {
    prepare: () => sampleDeposit(customer, 40_100),
    send: idempotencyKey => customer.call('depositCheque', { ...prepared, idempotencyKey }),
    arrived: { status: 'pending', summary: 'Cheque for £401.00' },
  },
  savingsMove: {
    send: moveId => customer.call('moveSavings', { moveId, direction: 'in', amountPence: 2500 }),
    arrived: { status: 'done', summary: '£25.00 into savings' },
  },
  complaint: {
    send: id => customer.call('makeComplaint', { id, topic: 'fees', body: 'Charged twice.' }),
    arrived: { status: 'done', summary: expect.stringMatching(/^C.+ · A fee or charge$/) },
  },
  dispute: {
    async prepare() {
      customer = await addPayer(bank);
      return paidEntry(bank, customer, 1000);
    },
    send: id => reportProblem(customer, prepared, 'notArrived', { id }),
    arrived: { status: 'done', summary: expect.stringMatching(/^D.+ · It hasn't arrived$/) },
  },
  closing: {
    async prepare() {
      customer = await addCustomer(bank, { pence: 1000 });
      return closingRequest(customer, () => lastCode(bank), null);
    },
    send: idempotencyKey => customer.call('requestClosing', { ...prepared, idempotencyKey }),
    arrived: { status: 'done', summary: 'Current account' },
  },
};

const settle = (kind, key, who = customer) => who.call('settleInstruction', { kind, key });

describe.each(contract.settleInstruction.input.entries.kind.options)('settling a %s', kind => {
  const { prepare, send, arrived } = KINDS[kind];

  beforeEach(async () => {
    prepared = await prepare?.();
  });

  test('finds one that arrived, for its sender alone', async () => {
    const key = randomUUID();
    const stranger = await addCustomer(bank);
    await send(key);
    expect(await settle(kind, key, stranger)).toMatchObject({ status: 'notSent', summary: null });
    expect(await settle(kind, key)).toMatchObject(arrived);
    await expect(send(key)).resolves.toBeDefined();
  });

  test('makes sure that one that had not arrived never happens', async () => {
    const key = randomUUID();
    expect(await settle(kind, key)).toMatchObject({ status: 'notSent' });
    await expect(send(key)).rejects.toMatchObject({ code: 'conflict' });
    expect(await settle(kind, key)).toMatchObject({ status: 'notSent' });
  });

  test('in a race with it, gives an answer that stays true', async () => {
    const key = randomUUID();
    const [sent, settled] = await Promise.allSettled([send(key), settle(kind, key)]);
    const status = sent.status === 'fulfilled' ? arrived.status : 'notSent';
    expect(settled.value).toMatchObject({ status });
    expect(await settle(kind, key)).toMatchObject({ status });
  });
});

test('settling again tells of a later rejection, with its reason', async () => {
  const deposit = sampleDeposit(customer, 40_100);
  const { id } = await customer.call('depositCheque', deposit);
  await bank.agent.call('rejectCheque', { chequeId: id, reason: "It hasn't been signed." });
  expect(await settle('cheque', deposit.idempotencyKey)).toMatchObject({
    id,
    status: 'rejected',
    reason: "It hasn't been signed.",
  });
});

test('a withdrawal is found, and not made again, once its savings have been replaced', async () => {
  const mover = await addCustomer(bank, { pence: 10_000 });
  const move = (direction, moveId = randomUUID()) =>
    mover.call('moveSavings', { moveId, direction, amountPence: 2500 });
  const key = randomUUID();
  await openSavings(mover);
  await move('in');
  await move('out', key);
  const { id: accountId } = (await mover.call('getHome', {})).savings.account;
  await bank.agent.call('closeAccount', { accountId, reason: 'Asked' });
  await openSavings(mover);
  await move('in');

  await move('out', key);
  const { current, savings } = await mover.call('getHome', {});
  expect([current.account.balancePence, savings.account.balancePence]).toEqual([7500, 2500]);
  expect(await settle('savingsMove', key, mover)).toMatchObject({ status: 'done' });
});
