import range from 'lodash-es/range';
import { DAY } from '../../domain/time/clock';
import { transact } from '../../functions/src/core/transact';
import { raiseNotice } from '../../functions/src/notices/raise';
import { noticesOf } from '../../functions/src/notices/records';
import { unreadOf } from '../../functions/src/people/records';
import { countReads } from '../support/countReads';
import { addCustomer } from '../support/customers';
import { openTestBank } from '../support/testBank';

let bank, customer;

beforeAll(async () => {
  bank = await openTestBank();
});

beforeEach(async () => {
  customer = await addCustomer(bank);
});

const raise = (...ids) =>
  transact(bank, async tx => {
    for (const id of ids)
      raiseNotice(tx, bank, customer.userId, { id, topic: 'account', title: id, body: id });
  });
const markRead = (through = bank.clock.now()) => customer.call('markNoticesRead', { through });

async function unread() {
  const { items } = await customer.call('listNotices', {});
  const ids = items.filter(notice => notice.unread).map(({ id }) => id);
  expect((await customer.call('getHome', {})).unread.notices).toBe(ids.length);
  return ids;
}

test('a repeated id counts once: in one commit, in racing commits, and after it is read', async () => {
  await Promise.all([raise('a', 'a'), raise('a'), raise('a')]);
  expect(await unread()).toEqual(['a']);
  await markRead();
  bank.clock.advance(DAY);
  await raise('a');
  expect(await unread()).toEqual([]);
});

test('reading through a time to come hides no notice that is raised afterwards', async () => {
  await raise('a');
  await markRead(bank.clock.now() + DAY);
  await raise('b');
  expect(await unread()).toEqual(['b']);
});

test('reading a hundred notices costs what reading one does', async () => {
  await raise('a');
  const reads = await countReads(markRead);
  bank.clock.advance(DAY);
  await raise(...range(100).map(n => `n${n}`));
  expect(await countReads(markRead)).toBe(reads);
  expect(await unread()).toEqual([]);
});

test('notices that were read under release 1.0.0 stay read', async () => {
  const first = bank.clock.now();
  for (const id of ['a', 'b', 'c']) {
    await raise(id);
    bank.clock.advance(DAY);
  }
  for (const id of ['a', 'b'])
    await noticesOf(bank, customer.userId).doc(id).update({ unread: false });
  await unreadOf(bank, customer.userId).set({ notices: 1 });
  await markRead(first);
  expect(await unread()).toEqual(['c']);
  await markRead();
  expect(await unread()).toEqual([]);
});
