import { randomUUID } from 'node:crypto';
import { sampleDeposit } from '../../dev/seed/cheques';
import { SAMPLE_TERMS } from '../../dev/seed/terms';
import { contract } from '../../domain/contract';
import { addCustomer } from '../support/customers';
import { openTestBank } from '../support/testBank';

let bank, customer;

beforeAll(async () => {
  bank = await openTestBank('2026-01-15T10:00Z');
  customer = await addCustomer(bank, { pence: 500_000 });
  await customer.call('applyAsCustomer', {
    applicationId: randomUUID(),
    product: 'savings',
    creditConsent: false,
    terms: SAMPLE_TERMS,
  });
});

const KINDS = {
  cheque: {
    send: idempotencyKey =>
      customer.call('depositCheque', { ...sampleDeposit(customer, 40_100), idempotencyKey }),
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
};

const settle = (kind, key, who = customer) => who.call('settleInstruction', { kind, key });

describe.each(contract.settleInstruction.input.entries.kind.options)('settling a %s', kind => {
  const { send, arrived } = KINDS[kind];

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
  const key = randomUUID();
  const { id } = await KINDS.cheque.send(key);
  await bank.agent.call('rejectCheque', { chequeId: id, reason: "It hasn't been signed." });
  expect(await settle('cheque', key)).toMatchObject({
    id,
    status: 'rejected',
    reason: "It hasn't been signed.",
  });
});
