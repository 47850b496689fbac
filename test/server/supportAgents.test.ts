import { SAMPLE_DESK } from '../../dev/seed/support';
import { MINUTE } from '../../domain/time/clock';
import { changesOf } from '../../functions/src/core/changes';
import { readOne } from '../../functions/src/core/documents';
import { jobs } from '../../functions/src/jobs';
import { users } from '../../functions/src/people/records';
import { serve } from '../../functions/src/serve';
import { reply, say } from '../support/conversation';
import { addCustomer } from '../support/customers';
import { openTestBank, outcomeOf, VISITOR } from '../support/testBank';

let bank, agent, nia, userId;

beforeEach(async () => {
  bank = await openTestBank();
  agent = bank.agent;
  nia = await addCustomer(bank, { fullName: 'Nia', pence: 500 });
  userId = nia.userId;
});

const queued = async queue => (await agent.call('listSupportQueue', { queue })).items;
const namesIn = async queue => (await queued(queue)).map(({ customerName }) => customerName);
const desk = () => serve(bank, 'getSupportDesk', VISITOR, {});

test('the longest wait comes first, and writing again does not lose a place', async () => {
  const tom = await addCustomer(bank, { fullName: 'Tom' });
  for (const customer of [tom, nia, tom]) {
    await say(customer, 'Hello?');
    bank.clock.advance(MINUTE);
  }
  expect(await namesIn('waiting')).toEqual(['Tom', 'Nia']);
  const { id } = await reply(agent, tom, 'Hello');
  expect(await reply(agent, tom, 'Hello', { id })).toMatchObject({
    seq: 3,
    fromAgent: true,
    agentName: 'Sam',
  });
  expect(await namesIn('waiting')).toEqual(['Nia']);
  expect(await namesIn('open')).toEqual(['Tom', 'Nia']);
  await agent.call('resolveSupportCase', { userId, seenSeq: 1 });
  expect([await namesIn('waiting'), await namesIn('open')]).toEqual([[], ['Tom']]);
});

test('a message that lands while the agent types stays unread and in the queue', async () => {
  await say(nia, 'One thing');
  bank.clock.advance(MINUTE);
  const late = await say(nia, 'And another');
  await reply(agent, nia, 'About the first', { seenSeq: 1 });
  expect(await queued('waiting')).toMatchObject([{ waitingSince: late.sentAt }]);
  expect((await nia.call('getSupportThread', {})).agentReadSeq).toBe(1);
  expect(await outcomeOf(agent.call('resolveSupportCase', { userId, seenSeq: 1 }))).toBe(
    'conflict',
  );

  await agent.call('markSupportCaseRead', { userId, seenSeq: 99 });
  expect((await nia.call('getSupportThread', {})).agentReadSeq).toBe(2);
});

test('opening a thread changes only its status, and resolving or replying is news', async () => {
  await say(nia, 'Thank you');
  await agent.call('markSupportCaseRead', { userId, seenSeq: 1 });
  await agent.call('resolveSupportCase', { userId, seenSeq: 1 });
  expect(await readOne(changesOf(bank, userId))).toMatchObject({ support: 2, threadStatus: 1 });
  await reply(agent, nia, "You're welcome");
  expect(await readOne(changesOf(bank, userId))).toMatchObject({ support: 3, threadStatus: 1 });
});

test('a case has its account summary, and someone with no account has support too', async () => {
  expect(await agent.call('getSupportCase', { userId })).toMatchObject({
    businessName: 'Harbour Joinery Ltd',
    accounts: [{ kind: 'current', balancePence: 500 }],
  });
  await users(bank).doc(userId).update({ businessId: null, accountIds: {} });
  await bank.db.doc(`accounts/${nia.accountId}`).delete();
  await say(nia, 'How is my application going?');
  expect(await agent.call('getSupportCase', { userId })).toMatchObject({
    businessName: null,
    accounts: [],
    messages: [{ seq: 1 }],
  });
  expect(await outcomeOf(reply(agent, { userId: 'nobody' }, 'Hello'))).toBe('not_found');
});

test('the reply time is measured from first replies, once there are five', async () => {
  for (const minutes of [2, 40, 6, 3, 9]) {
    expect((await desk()).typicalReplyMs).toBeNull();
    await say(nia, 'A question');
    bank.clock.advance(minutes * MINUTE);
    await reply(agent, nia, 'An answer');
    await reply(agent, nia, 'An afterthought');
    await jobs.updateReplyTime.run(bank);
  }
  expect((await desk()).typicalReplyMs).toBe(6 * MINUTE);
});

test('an agent publishes the hours and numbers, however the numbers are typed', async () => {
  const publish = changed => agent.call('publishSupportDesk', { ...SAMPLE_DESK, ...changed });
  await publish({ phone: ' +44 (0)3069-990 555 ' });
  await expect(publish({ phone: '0306' })).rejects.toThrow('not a UK phone number');
  await expect(publish({ hours: { ...SAMPLE_DESK.hours, mon: [600, 540] } })).rejects.toThrow(
    'open before it closes',
  );
  expect(await desk()).toMatchObject({ phone: '0306 999 0555', hours: SAMPLE_DESK.hours });
});
