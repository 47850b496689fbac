import { randomUUID } from 'node:crypto';
import range from 'lodash-es/range';
import { emulatedServices } from '../../dev/functions/emulatedServices';
import { addAgent } from '../../dev/seed/people';
import { jobs } from '../../functions/src/jobs';
import { reply, say } from '../support/conversation';
import { addCustomer, newPerson } from '../support/customers';
import { openTestBank, outcomeOf } from '../support/testBank';

let bank, customer, userId;

beforeEach(async () => {
  bank = await openTestBank('2026-03-27T10:00Z');
  customer = await addCustomer(bank);
  userId = customer.userId;
});

const complain = (topic, { id = randomUUID(), by = customer } = {}) =>
  by.call('makeComplaint', { id, topic, body: 'It went wrong' });
const thread = () => customer.call('getSupportThread', {});
const deadlines = async () =>
  (await bank.agent.call('listSupportQueue', { queue: 'complaints' })).items.flatMap(item =>
    item.openComplaints.map(({ dueOn }) => dueOn),
  );

test.each([
  ['2026-03-27T10:00Z', 'payments', '21 Apr 2026'],
  ['2026-03-27T10:00Z', 'service', '22 May 2026'],
  ['2026-12-18T10:00Z', 'fees', '13 Jan 2027'],
  ['2026-12-18T10:00Z', 'other', '12 Feb 2027'],
  ['2026-06-30T23:30Z', 'fees', '22 Jul 2026'],
])('received at %s about %s, it is acknowledged as due by %s', async (iso, topic, due) => {
  bank.clock.set(iso);
  const { reference } = await complain(topic);
  expect(await thread()).toMatchObject({
    unreadSeqs: [],
    messages: [
      { fromAgent: false, body: 'It went wrong' },
      {
        agentName: null,
        body: expect.stringContaining(`${reference}, and we must answer it by ${due}`),
      },
    ],
  });
});

test('a retry makes one complaint, and the queue puts the nearest deadline first', async () => {
  const first = await complain('service');
  expect(await complain('service', { id: first.id })).toEqual(first);
  const second = await complain('fees', { by: await addCustomer(bank) });
  expect(second.reference).not.toBe(first.reference);
  expect(await deadlines()).toEqual(['2026-04-21', '2026-05-22']);
  expect((await customer.call('listComplaints', {})).items).toMatchObject([{ id: first.id }]);
});

test('twenty complaints at once, on two instances, each get a reference and a reply', async () => {
  const second = emulatedServices(bank.projectId);
  const instances = [bank, { ...bank, db: second.db }];
  const customers = await Promise.all(range(20).map(() => addCustomer(bank)));
  const agents = await Promise.all(range(20).map(() => addAgent(bank, newPerson())));
  const atOnce = call =>
    Promise.all(customers.map((each, n) => call(each, instances[n % 2], agents[n])));

  const made = await atOnce(({ call }, instance) =>
    call('makeComplaint', { id: randomUUID(), topic: 'fees', body: 'It went wrong' }, instance),
  );
  const replies = await atOnce((each, instance, agent) =>
    reply({ call: (name, input) => agent.call(name, input, instance) }, each, 'Sorry'),
  );
  await second.close();

  const references = new Set(made.map(({ reference }) => reference));
  expect([...references]).toEqual(Array(20).fill(expect.stringMatching(/^C\d{7}$/)));
  expect(replies.map(({ seq }) => seq)).toEqual(Array(20).fill(3));
});

test('a message turned into a complaint is dated from that message, once', async () => {
  const { id, sentAt } = await say(customer, 'This fee is unfair');
  bank.clock.set('2026-04-08T10:00Z');
  const raise = messageId =>
    bank.agent.call('raiseComplaint', { userId, messageId, topic: 'fees' });
  expect(await raise(id)).toMatchObject({
    receivedAt: sentAt,
    dueOn: '2026-04-21',
    body: 'This fee is unfair',
  });
  await raise(id);
  expect(await thread()).toMatchObject({ complaintCount: 1, unreadSeqs: [2] });
  expect(await outcomeOf(raise((await reply(bank.agent, customer, 'Sorry')).id))).toBe('not_found');
});

test('only a final response, which names the Ombudsman, closes a complaint', async () => {
  const { id: complaintId } = await complain('fees');
  const answer = () =>
    bank.agent.call('answerComplaint', {
      userId,
      complaintId,
      outcome: 'notUpheld',
      body: 'The fee was due.',
    });
  expect(await outcomeOf(bank.agent.call('resolveSupportCase', { userId, seenSeq: 2 }))).toBe(
    'against_rules',
  );
  await bank.agent.call('investigateComplaint', { userId, complaintId });
  expect((await customer.call('getComplaint', { complaintId })).status).toBe('investigating');

  bank.clock.set('2026-03-31T10:00Z');
  await answer();
  expect(await outcomeOf(answer())).toBe('conflict');
  const { messages, unreadSeqs } = await thread();
  expect(messages.at(-1).body).toMatch(
    /final response.*not upheld.*The fee was due.*may be able to go to the Financial Ombudsman Service.*six months, by 30 Sep 2026/s,
  );
  expect([unreadSeqs, await deadlines()]).toEqual([[3], []]);
});

test.each([
  [true, /We waive the time limits/],
  [undefined, /We do not waive the time limits/],
])(
  'a final response gives the leaflet, and says whether time limits are waived (%s)',
  async (waivesTimeLimits, words) => {
    const { id: complaintId } = await complain('fees');
    await bank.agent.call('answerComplaint', {
      userId,
      complaintId,
      outcome: 'upheld',
      body: 'Sorry.',
      waivesTimeLimits,
    });
    const { body } = (await thread()).messages.at(-1);
    expect(body).toMatch(words);
    expect(body).toMatch(/leaflet is at www\.financial-ombudsman\.org\.uk\/\S+/);
  },
);

test('the deadline follows a corrected topic and a holding reply, and missing it is owned up to', async () => {
  const { id } = await complain('service');
  const correct = topic =>
    bank.agent.call('correctComplaintTopic', { userId, complaintId: id, topic });
  const hold = () =>
    bank.agent.call('extendCase', { userId, caseId: id, reason: 'Their bank has not answered.' });
  expect(await outcomeOf(hold())).toBe('against_rules');
  expect((await correct('payments')).dueOn).toBe('2026-04-21');
  expect((await hold()).dueOn).toBe('2026-05-20');
  expect((await correct('fees')).dueOn).toBe('2026-05-20');
  expect(await correct('other')).toMatchObject({ dueOn: '2026-05-22', extendedBecause: null });
  expect(await deadlines()).toEqual(['2026-05-22']);

  bank.clock.set('2026-05-22T23:00Z');
  await jobs.flagLateCases.run(bank);
  const { messages, unreadSeqs } = await thread();
  expect(messages.at(-1).body).toMatch(
    /should have answered complaint C\d+ by 22 May 2026.*Ombudsman Service now.*leaflet/,
  );
  expect(unreadSeqs).toEqual([3, 4, 5, 6, 7]);
});

test("another customer's complaint can't be read or attached", async () => {
  const { id } = await complain('fees', { by: await addCustomer(bank) });
  const about = { kind: 'complaint', id };
  expect(await outcomeOf(customer.call('getComplaint', { complaintId: id }))).toBe('not_found');
  expect(await outcomeOf(say(customer, 'This one', { about }))).toBe('not_found');
  expect(await outcomeOf(bank.agent.call('getSupportSubject', { userId, about }))).toBe(
    'not_found',
  );
});
