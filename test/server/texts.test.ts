import range from 'lodash-es/range';
import { postSample } from '../../dev/seed/postings';
import { DAY, MINUTE } from '../../domain/time/clock';
import { transact } from '../../functions/src/core/transact';
import { jobs } from '../../functions/src/jobs';
import { queuedTexts, queueText } from '../../functions/src/texts/queue';
import { reply } from '../support/conversation';
import { feeSteps } from '../support/fees';
import { openTestBank } from '../support/testBank';

const SMS_DOWN = { send: () => Promise.reject(new Error('Down')) };

let bank, fees, customer;

beforeEach(async () => {
  bank = await openTestBank('2025-12-01T10:00Z');
  fees = feeSteps(bank);
  customer = await fees.open({ pence: 0 });
});

async function textsAt(iso) {
  bank.clock.set(iso);
  await jobs.sendTexts.run(bank);
  return fees.textsTo(customer);
}

async function reviewAt(iso) {
  bank.clock.set(iso);
  await jobs.chargeFees.run(bank);
}

const waiting = async () => (await queuedTexts(bank).get()).size;

test('nine replies during an outage that ends at night make one text, in the morning', async () => {
  for (const n of range(9)) {
    await reply(bank.agent, customer, `Reply ${n}`);
    bank.clock.advance(15 * MINUTE);
  }
  expect(await jobs.sendTexts.run({ ...bank, sms: SMS_DOWN })).toMatchObject({ failed: 1 });
  expect(await textsAt('2025-12-01T21:00Z')).toEqual([]);
  expect(await textsAt('2025-12-02T07:59Z')).toEqual([]);
  expect(await textsAt('2025-12-02T08:00Z')).toHaveLength(1);
  expect(await waiting()).toBe(0);
});

test('a failed text keeps its id until another with the same words is queued', async () => {
  const send = vi.fn(SMS_DOWN.send);
  for (const newReplies of [2, 0, 1, 0]) {
    for (const n of range(newReplies)) await reply(bank.agent, customer, `Reply ${n}`);
    bank.clock.advance(30 * MINUTE);
    await jobs.sendTexts.run({ ...bank, sms: { send } });
  }
  expect(send.mock.calls.map(([{ id }]) => id)).toEqual(
    [1, 1, 3, 3].map(seq => `${customer.userId}_reply_${seq}`),
  );
});

test('an urgent text goes at night, and to an old number too', async () => {
  const sendAt = bank.clock.now();
  const text = { userId: customer.userId, body: 'Changed', sendAt, staleAt: sendAt + DAY };
  await transact(bank, async tx => {
    queueText(tx, bank, { ...text, cause: 'mobile_new', urgent: true });
    queueText(tx, bank, { ...text, cause: 'mobile_old', urgent: true, to: '+447700900001' });
    queueText(tx, bank, { ...text, cause: 'news_1', body: 'Not urgent' });
  });
  await textsAt('2025-12-02T03:00Z');
  expect(bank.texts.map(({ to }) => to).sort()).toEqual(['+447700900001', customer.mobile]);
});

test('an account that closes while its text waits hears nothing of prices', async () => {
  await fees.publish('2026-03-01', { monthlyFeePence: 750 });
  await reviewAt('2025-12-01T11:00Z');
  expect(await waiting()).toBe(1);
  await fees.act('closeAccount', customer);
  expect(await textsAt('2025-12-01T12:00Z')).toEqual([expect.stringContaining('is closed')]);
  expect(await waiting()).toBe(0);
});

test('a low-balance text is dropped once the money is there', async () => {
  await reviewAt('2026-03-29T00:05Z');
  expect(await waiting()).toBe(1);
  await postSample(bank, customer.accountId, 50_000);
  expect(await textsAt('2026-03-29T08:00Z')).toEqual([]);
});

test('a reminder is worded as things stand when it goes', async () => {
  await reviewAt('2026-01-30T00:05Z');
  await fees.act('waiveFees', customer, { count: 1 });
  expect(await textsAt('2026-01-30T08:00Z')).toEqual([
    expect.stringContaining("we've waived the fee up to 1 Apr 2026"),
  ]);
});

test('texts queued by release 1.0.0 get the same checks', async () => {
  await fees.publish('2026-03-01', { monthlyFeePence: 750 });
  const { userId } = customer;
  for (const n of range(3)) await reply(bank.agent, customer, `Reply ${n}`);
  await customer.call('markSupportRead', { seqs: [1] });
  await bank.db.recursiveDelete(queuedTexts(bank));
  const sendAt = bank.clock.now();
  for (const [id, body] of [
    [`reply_${userId}_1`, 'Read already'],
    [`reply_${userId}_2`, 'Unread'],
    [`reply_${userId}_3`, 'Unread'],
    [`${userId}_prices_2`, 'Prices that stand'],
    [`${userId}_prices_3`, 'Prices withdrawn'],
    [`${userId}_application_a1_info_needed_1`, 'Answered already'],
  ]) {
    await bank.db.doc(`texts/${id}`).set({ id, userId, body, sendAt, staleAt: sendAt + DAY });
  }
  expect((await textsAt('2025-12-01T12:00Z')).sort()).toEqual([
    expect.stringContaining('Our prices from 1 Mar 2026'),
    'Unread',
  ]);
});
