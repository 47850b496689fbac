import { randomUUID } from 'node:crypto';
import { report } from '../../dev/functions/pretendNetwork';
import { OTHER_BANKS } from '../../dev/otherBanks';
import { withApproval } from '../../dev/seed/approvals';
import { SAMPLE_TERMS } from '../../dev/seed/terms';
import { startSession } from '../../functions/src/access/sessions';
import { accounts } from '../../functions/src/accounts/records';
import { jobs } from '../../functions/src/jobs';
import { serve } from '../../functions/src/serve';
import { entryIdOf, liftAsAgent, paidEntry, reportProblem } from '../support/cases';
import { say } from '../support/conversation';
import { addCustomer } from '../support/customers';
import { addPayer } from '../support/payments';
import { inSession, ledgerOf, openTestBank, outcomeOf } from '../support/testBank';

const SATURDAY_NIGHT = '2027-01-09T23:00Z';
const reason = 'We checked with their bank.';

let bank, payer, userId, entryId;

beforeAll(async () => {
  bank = await openTestBank(SATURDAY_NIGHT);
});

beforeEach(async () => {
  bank.clock.set(SATURDAY_NIGHT);
  payer = await addPayer(bank);
  userId = payer.userId;
  entryId = await paidEntry(bank, payer, 85_000);
});

const open = (problem, more) => reportProblem(payer, entryId, problem, more);
const decide = ({ id }, reimbursePence) =>
  withApproval(bank, 'decideDispute', { userId, caseId: id, reimbursePence, reason });
const extend = ({ id }) => bank.agent.call('extendCase', { userId, caseId: id, reason });
const said = async () =>
  (await payer.call('getSupportThread', {})).messages.map(({ body }) => body);
const credits = async () =>
  (await ledgerOf(bank, payer)).filter(({ cause }) => cause === 'reimbursement');

test('fraud goes to the top of the queue, and leaves it once decided', async () => {
  const patient = await addCustomer(bank);
  bank.clock.set('2027-01-09T17:30Z');
  await say(patient, 'A question about statements');
  bank.clock.set(SATURDAY_NIGHT);
  const queue = async name =>
    (await bank.agent.call('listSupportQueue', { queue: name })).items.map(each => each.userId);

  await open('notArrived');
  expect(await queue('waiting')).toEqual([patient.userId, userId]);
  const scam = await open('tricked');
  for (const name of ['waiting', 'open'])
    expect(await queue(name)).toEqual([userId, patient.userId]);
  await decide(scam, 0);
  expect(await queue('waiting')).toEqual([patient.userId, userId]);
  expect(await outcomeOf(bank.agent.call('resolveSupportCase', { userId, seenSeq: 99 }))).toBe(
    'against_rules',
  );
});

test.each([
  [SATURDAY_NIGHT, 'Mon 11 Jan 2027', 'Fri 15 Jan 2027'],
  ['2027-03-25T15:00Z', 'Tue 30 Mar 2027', 'Mon 5 Apr 2027'],
])(
  'reported at %s, it is due by %s if not made and %s if tricked',
  async (iso, notMade, tricked) => {
    bank.clock.set(iso);
    const references = [(await open('notMade')).reference, (await open('tricked')).reference];
    expect(await said()).toEqual([
      "I didn't make this payment",
      expect.stringContaining(`${references[0]}, and we'll answer by the end of ${notMade}.`),
      'I was tricked into it',
      expect.stringContaining(`${references[1]}, and we'll answer by the end of ${tricked}.`),
    ]);
  },
);

test('a report opens one case, however it is repeated, and shares a list with complaints', async () => {
  const first = await open('mistake', { body: 'I meant £85' });
  expect(await open('mistake', { id: first.id, body: 'I meant £85' })).toEqual(first);
  expect(await outcomeOf(open('notArrived', { id: first.id }))).toBe('conflict');
  await expect(open('mistake')).rejects.toThrow(first.reference);
  const settle = key => payer.call('settleInstruction', { kind: 'dispute', key });
  expect(await settle(first.id)).toMatchObject({ status: 'done', id: first.id });

  const late = randomUUID();
  expect(await settle(late)).toMatchObject({ status: 'notSent' });
  expect(await outcomeOf(open('notMade', { id: late }))).toBe('conflict');

  bank.clock.advance(1000);
  await payer.call('makeComplaint', { id: randomUUID(), topic: 'service', body: 'Slow' });
  const kinds = async name => (await payer.call(name, {})).items.map(({ kind }) => kind);
  expect(await kinds('listCases')).toEqual(['complaint', 'dispute']);
  expect(await kinds('listComplaints')).toEqual(['complaint']);
});

test("only a customer's own payments and fees can be reported, for a problem that fits", async () => {
  const [moneyIn] = await ledgerOf(bank, payer);
  const stranger = await addCustomer(bank);
  const { id: caseId } = await open('mistake');
  expect([
    await outcomeOf(open('wrongFee')),
    await outcomeOf(reportProblem(payer, moneyIn.id, 'notMade')),
    await outcomeOf(reportProblem(stranger, entryId, 'notMade')),
    await outcomeOf(stranger.call('getCase', { caseId })),
    await outcomeOf(stranger.call('withdrawCase', { caseId })),
  ]).toEqual(['against_rules', 'against_rules', 'not_found', 'not_found', 'not_found']);
});

test('"I didn\'t make it" stops payments and signs out the other phones, even if withdrawn', async () => {
  const other = inSession(await startSession(bank, userId, 'Unknown phone'));
  const dispute = await open('notMade');
  expect(await outcomeOf(serve(bank, 'getHome', other, {}))).toBe('session_ended');

  await payer.call('withdrawCase', { caseId: dispute.id });
  expect(await outcomeOf(decide(dispute, 100))).toBe('conflict');
  expect((await payer.call('getHome', {})).paymentStop).toMatchObject({ cause: 'fraudReport' });
  await liftAsAgent(bank.agent, payer);
  expect(await outcomeOf(payer.review(100))).toBe('answered');
  expect((await open('notMade')).reference).not.toBe(dispute.reference);
});

test('"I was tricked" blocks those bank details under any name, until an agent unblocks them', async () => {
  const signed = await payer.signed(await payer.review(100));
  await open('tricked');
  expect((await said()).at(-1)).toMatch(
    /blocked.*up to £85,000 if they claim within 13 months\. We can't promise/s,
  );

  const add = async details => (await payer.call('addPayee', details)).payee.id;
  const renamed = await add({ ...OTHER_BANKS.timber, name: 'Safe Account', despite: 'no_match' });
  for (const attempt of [
    () => payer.call('confirmPayment', signed),
    () => payer.review(100, renamed),
  ])
    await expect(attempt()).rejects.toThrow(/it's blocked/);
  expect(await outcomeOf(payer.review(100, await add(OTHER_BANKS.lettings)))).toBe('answered');

  const { blockedPayees } = await bank.agent.call('getCustomerStops', { userId });
  expect(blockedPayees).toMatchObject([
    { name: 'Fenland Timber Ltd', account: '08-99-99 66374958' },
  ]);
  await bank.agent.call('unblockPayee', { userId, blockId: blockedPayees[0].id, reason });
  expect(await outcomeOf(payer.review(100))).toBe('answered');
  expect((await said()).at(-1)).toMatch(/^We've unblocked Fenland Timber Ltd/);
});

test('an agent opens either kind of case for a customer who phones', async () => {
  const phoned = body => ({ userId, id: randomUUID(), body });
  const fraud = { ...phoned('My phone was taken'), transactionId: entryId, problem: 'notMade' };
  const first = await bank.agent.call('recordProblem', fraud);
  expect(await bank.agent.call('recordProblem', fraud)).toEqual(first);
  expect(
    await bank.agent.call('recordComplaint', { ...phoned('I was on hold'), topic: 'service' }),
  ).toMatchObject({ body: 'I was on hold', dueOn: '2027-03-06' });

  expect(await outcomeOf(said())).toBe('session_ended');
  const { messages, ...thread } = await bank.agent.call('getSupportCase', { userId });
  expect(thread).toMatchObject({ hasFraud: true, waitingSince: first.receivedAt });
  expect(messages[0]).toMatchObject({
    fromAgent: true,
    body: expect.stringMatching(/^You told us by phone.*was taken/s),
  });
});

test('a problem reported in a message on Saturday is still due on Monday when an agent opens it', async () => {
  const { id, body, sentAt } = await say(payer, "I didn't make this payment");
  expect(await outcomeOf(open('notMade', { id, body }))).toBe('conflict');

  bank.clock.set('2027-01-11T08:05Z');
  const record = problem =>
    bank.agent.call('recordProblem', { userId, id, body, transactionId: entryId, problem });
  const dispute = await record('notMade');
  expect(dispute).toMatchObject({ receivedAt: sentAt, dueOn: '2027-01-11' });
  expect(await record('notMade')).toEqual(dispute);
  expect(await outcomeOf(record('tricked'))).toBe('conflict');
  expect(await bank.agent.call('getSupportCase', { userId })).toMatchObject({
    hasFraud: true,
    messages: [{ body }, { body: expect.stringContaining(`opened case ${dispute.reference}`) }],
  });
});

test('reimbursing posts one linked entry outside Sales, and over £250 needs two agents', async () => {
  const dispute = await open('notMade');
  const alone = { userId, caseId: dispute.id, reimbursePence: 85_000, reason };
  expect(await outcomeOf(bank.agent.call('decideDispute', alone))).toBe('needs_approval');
  expect(await credits()).toEqual([]);

  const { decision } = await decide(dispute, 85_000);
  expect(await outcomeOf(decide(dispute, 85_000))).toBe('conflict');
  expect(await credits()).toMatchObject([
    {
      id: decision.transactionId,
      causeId: dispute.id,
      reference: dispute.reference,
      category: 'other',
      balanceAfterPence: 5_000_000,
    },
  ]);
  expect((await said()).at(-1)).toBe(
    `We've decided case ${dispute.reference}. We've paid £850.00 back into your account.\n\n${reason}`,
  );
});

test('two cases about one payment never pay back more than was lost', async () => {
  const [mistake, scam] = [await open('mistake'), await open('tricked')];
  expect(await outcomeOf(decide(mistake, 85_001))).toBe('over_limit');
  await decide(mistake, 80_000);
  expect((await said()).at(-1)).toContain('Make a complaint');
  await expect(decide(scam, 5001)).rejects.toMatchObject({ figures: { lostPence: 5000 } });
  await decide(scam, 0);
  expect((await said()).at(-1)).toMatch(
    /aren't paying any.*checked with their bank.*Make a complaint.*Ombudsman/s,
  );
  expect(await credits()).toHaveLength(1);
});

test('if the account that paid has closed, the money goes to another', async () => {
  const dispute = await open('mistake');
  await payer.call('applyAsCustomer', {
    applicationId: randomUUID(),
    product: 'savings',
    creditConsent: false,
    terms: SAMPLE_TERMS,
  });
  await accounts(bank).doc(payer.accountId).update({ status: 'closed' });
  await decide(dispute, 5000);
  expect((await payer.call('getHome', {})).savings.account.balancePence).toBe(5000);
});

test('nothing is paid back for a payment that is pending or has failed', async () => {
  const payment = await payer.pay(1000);
  const dispute = await reportProblem(payer, entryIdOf(payment), 'notArrived');
  await expect(decide(dispute, 1000)).rejects.toThrow(/still pending/);
  await report(bank, { type: 'rejected', paymentId: payment.id, reason: 'No such account' });
  await expect(decide(dispute, 1000)).rejects.toThrow(/no money was lost/);
});

test('a payment that comes back is not also reimbursed, whichever happens first', async () => {
  const [early, late] = [await open('mistake'), await open('notArrived')];
  await decide(early, 5000);
  const paymentId = (await ledgerOf(bank, payer)).find(({ id }) => id === entryId).causeId;
  await report(bank, { type: 'rejected', paymentId, reason: 'Account closed' });
  const [{ id: exceptionId }] = (await bank.agent.call('listNetworkExceptions', {})).items;
  await withApproval(bank, 'settleNetworkException', { exceptionId, settlement: 'apply', reason });

  await expect(decide(late, 1)).rejects.toThrow(/no money was lost/);
  expect((await payer.balancesAndAllowance())[0]).toBe(5_000_000);
});

test('a wrong fee goes back as its refund, in full and once', async () => {
  const payment = await payer.confirm(await payer.quote(10_000));
  await report(bank, { type: 'completed', paymentId: payment.id });
  const transactionId = entryIdOf(payment, 'charge');
  const dispute = await reportProblem(payer, transactionId, 'wrongFee');
  expect(await outcomeOf(decide(dispute, 1))).toBe('against_rules');
  const { decision } = await decide(dispute, payment.feePence);
  expect(decision.transactionId).toBe(entryIdOf(payment, 'reversal'));
  expect(await outcomeOf(withApproval(bank, 'refundFee', { transactionId, reason }))).toBe(
    'conflict',
  );
});

test('only a scam claim can be extended: once, to 35 business days, before it is late', async () => {
  const [notMade, scam] = [await open('notMade'), await open('tricked')];
  expect(await outcomeOf(extend(notMade))).toBe('against_rules');
  bank.clock.set('2027-01-16T00:00Z');
  expect(await outcomeOf(extend(scam))).toBe('expired');
  bank.clock.set('2027-01-15T23:59Z');
  expect(await extend(scam)).toMatchObject({ dueOn: '2027-02-26', extendedBecause: reason });
  expect((await said()).at(-1)).toMatch(/more time.*by 26 Feb 2027.*checked with their bank/s);
  expect(await outcomeOf(extend(scam))).toBe('conflict');
});

test('a missed deadline sends its own message, once, when the day has ended', async () => {
  const { reference } = await open('notMade');
  for (const iso of ['2027-01-11T23:59Z', '2027-01-12T00:00Z', '2027-01-13T09:00Z']) {
    bank.clock.set(iso);
    expect(await jobs.flagLateCases.run(bank)).toMatchObject({ failed: 0 });
    expect(await said()).toHaveLength(iso < '2027-01-12' ? 2 : 3);
  }
  expect((await said()).at(-1)).toContain(
    `We should have answered case ${reference} by 11 Jan 2027.`,
  );
});
