import { randomUUID } from 'node:crypto';
import range from 'lodash-es/range';
import { postSample } from '../../dev/seed/postings';
import { MINUTE, SECOND } from '../../domain/time/clock';
import { jobs } from '../../functions/src/jobs';
import { reply, say } from '../support/conversation';
import { countReads } from '../support/countReads';
import { addCustomer } from '../support/customers';
import { openTestBank, outcomeOf } from '../support/testBank';

let bank, customer;

beforeAll(async () => {
  bank = await openTestBank();
});

beforeEach(async () => {
  customer = await addCustomer(bank);
});

const thread = (input = {}) => customer.call('getSupportThread', input);
const bodies = async () => (await thread()).messages.map(({ body }) => body);
const badge = async () => (await customer.call('getHome', {})).unread.replies;
const answer = body => reply(bank.agent, customer, body);
const read = (...replies) =>
  customer.call('markSupportRead', { seqs: replies.map(({ seq }) => seq) });

async function textsAfter(ms) {
  bank.clock.advance(ms);
  await jobs.sendTexts.run(bank);
  return bank.texts.filter(({ to }) => to === customer.mobile).map(({ body }) => body);
}

test('racing repeats of one id are one message, and "ok" under two ids is two', async () => {
  const id = randomUUID();
  const sent = await Promise.all(range(3).map(() => say(customer, 'ok', { id })));
  expect(sent.map(({ seq }) => seq)).toEqual([1, 1, 1]);
  await say(customer, 'ok');
  expect(await outcomeOf(say(customer, 'Other words', { id }))).toBe('conflict');
  expect(await bodies()).toEqual(['ok', 'ok']);
});

test('a message keeps its markup, emoji, spacing and lines, and loses what is invisible', async () => {
  const kept = [
    '<script>alert(1)</script> &amp; **bold** [a](b)',
    '👩🏽\u200d🔧🏴\u{e0067}\u{e0062}\u{e0077}\u{e006c}\u{e0073}\u{e007f}',
    '  indented\n\nlines \n',
    '😀'.repeat(4000),
  ];
  const cleaned = {
    'Tŷ w\u0302yn': 'Tŷ ŵyn',
    '\u200fשלום\r\nمرحبا': 'שלום\nمرحبا',
    'Hi \ud83d': 'Hi \ufffd',
  };
  for (const body of [...kept, ...Object.keys(cleaned)]) await say(customer, body);
  expect(await bodies()).toEqual([...kept, ...Object.values(cleaned)]);
});

test('an empty or overlong message is refused by name, but a photo needs no words', async () => {
  await expect(say(customer, ' \n\u200b')).rejects.toThrow('Write a message first');
  await expect(say(customer, 'a'.repeat(4001))).rejects.toThrow('over 4,000 characters');
  expect(await say(customer, '', { photoKey: 'support-1' })).toMatchObject({
    seq: 1,
    photoKey: 'support-1',
  });
});

test('the 31st message in a minute is told how long to wait, and a repeat is not', async () => {
  const { id } = await say(customer, 'First');
  bank.securityClock.advance(20 * SECOND);
  for (const n of range(29)) await say(customer, `Message ${n}`);
  await expect(say(customer, 'One more')).rejects.toMatchObject({
    code: 'rate_limited',
    figures: { retryInMs: 40 * SECOND },
  });
  expect((await say(customer, 'First', { id })).seq).toBe(1);
  bank.securityClock.advance(40 * SECOND);
  expect((await say(customer, 'One more')).seq).toBe(31);
});

test('the thread comes a page at a time, at a cost that does not grow', async () => {
  for (const n of range(25)) await say(customer, `Message ${n}`);
  const reads = await countReads(thread);
  for (const n of range(10)) await answer(`Reply ${n}`);
  expect(await countReads(thread)).toBe(reads);
  const pages = [await thread({ beforeSeq: 11 }), await thread()];
  expect(pages.map(page => page.messages.map(({ seq }) => seq))).toEqual([
    range(1, 11),
    range(11, 36),
  ]);

  const seqsFrom = async fromSeq => (await thread({ fromSeq })).messages.map(({ seq }) => seq);
  expect(await seqsFrom(34)).toEqual([34, 35]);
  expect(await seqsFrom(2)).toEqual(range(11, 36));
  expect((await thread({ fromSeq: 20, beforeSeq: 5 })).messages).toEqual([]);
});

test("a card is the server's own account of the customer's own transaction", async () => {
  const about = {
    kind: 'transaction',
    id: (await postSample(bank, customer.accountId, 64_000)).id,
  };
  expect((await say(customer, 'This one', { about })).about).toEqual({
    ...about,
    title: 'Marsh Lane Café',
    subtitle: '+£640.00 · 15 Jan 2026',
  });
  expect(await outcomeOf(say(await addCustomer(bank), 'Theirs', { about }))).toBe('not_found');
  expect(await outcomeOf(say(customer, 'Mine', { about: { ...about, title: '£1m' } }))).toBe(
    'invalid_input',
  );
});

test("a customer can't write as an agent, or reach another's thread", async () => {
  const { seq } = await answer('For you alone');
  const other = await addCustomer(bank);
  for (const forged of [{ fromAgent: true }, { agentName: 'Sam' }, { userId: customer.userId }])
    expect(await outcomeOf(say(other, 'Hello', forged))).toBe('invalid_input');
  await other.call('markSupportRead', { seqs: [seq] });
  expect((await other.call('getSupportThread', {})).messages).toEqual([]);
  expect(await badge()).toBe(1);
});

test('a third reply that lands while two are being marked read leaves the badge at 1', async () => {
  const two = [await answer('One'), await answer('Two')];
  expect(await badge()).toBe(2);
  await Promise.all([answer('Three'), read(...two)]);
  expect(await badge()).toBe(1);
  await read(...two);
  expect((await thread()).unreadSeqs).toEqual([3]);
});

test('replies unread for ten minutes send one text, which says nothing of them', async () => {
  const first = await answer('Your refund is £6.50');
  bank.clock.advance(MINUTE);
  await answer('See https://example.com');
  expect(await textsAfter(9 * MINUTE - 1)).toEqual([]);
  expect(await textsAfter(1)).toEqual([
    'You have a new message from Coppice. Open the app to read it.',
  ]);
  expect(await textsAfter(30 * MINUTE)).toHaveLength(1);
  await read(first);
  expect(await textsAfter(30 * MINUTE)).toHaveLength(1);
});

test('a reply read in time sends no text, and one left unread gets its own ten minutes', async () => {
  const first = await answer('One');
  bank.clock.advance(5 * MINUTE);
  await answer('Two');
  await read(first);
  expect(await textsAfter(9 * MINUTE)).toEqual([]);
  expect(await textsAfter(MINUTE)).toHaveLength(1);
});

test('a reply sent after a text still gets its own, whichever earlier ones are then read', async () => {
  const first = await answer('One');
  bank.clock.advance(8 * MINUTE);
  await answer('Two');
  expect(await textsAfter(4 * MINUTE)).toHaveLength(1);
  await answer('Three');
  bank.clock.advance(7 * MINUTE);
  await read(first);
  expect(await textsAfter(3 * MINUTE - 1)).toHaveLength(1);
  expect(await textsAfter(1)).toHaveLength(2);
});

test('a reply that shared a text gets no second one when the first reply is read', async () => {
  const first = await answer('One');
  bank.clock.advance(8 * MINUTE);
  await answer('Two');
  expect(await textsAfter(3 * MINUTE)).toHaveLength(1);
  await read(first);
  expect(await textsAfter(30 * MINUTE)).toHaveLength(1);
});
