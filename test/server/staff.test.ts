import * as v from 'valibot';
import { addApplicant } from '../../dev/seed/applications';
import { requestIn, secondAgent, withApproval } from '../../dev/seed/approvals';
import { sampleDeposit } from '../../dev/seed/cheques';
import { addAgent } from '../../dev/seed/people';
import { CALL_NAMES, contract } from '../../domain/contract';
import { ROLES } from '../../domain/core/define';
import { DAY } from '../../domain/time/clock';
import { auditRecords } from '../../functions/src/access/audit';
import { readMany, readOne } from '../../functions/src/core/documents';
import { transactionsOf } from '../../functions/src/ledger/records';
import { staff, users } from '../../functions/src/people/records';
import { addCustomer, newPerson } from '../support/customers';
import { addPayer } from '../support/payments';
import { postEntry } from '../support/postEntry';
import { exampleOf } from '../support/schemaExamples';
import { accountOf, everyDocument, ledgerOf, openTestBank, outcomeOf } from '../support/testBank';

const reason = 'Agreed by phone';

let bank, sam, jo, customer;

beforeAll(async () => {
  bank = await openTestBank();
  [sam, jo] = [bank.agent, await secondAgent(bank)];
});

beforeEach(async () => {
  customer = await addCustomer(bank, { pence: 200_000 });
});

const employ = ({ userId }) => staff(bank).doc(userId).set({ firstName: 'Nia', roles: ROLES });
const balance = async () => (await accountOf(bank, customer)).balancePence;
const mobileNow = async () => (await readOne(users(bank).doc(customer.userId))).mobile;
const newNumber = () => ({ userId: customer.userId, mobile: newPerson().mobile, reason });
const ask = (name, input, agent = sam) => agent.call(name, input).catch(requestIn);

async function listed({ approvalNumber }, show = 'all') {
  const { items } = await jo.call('listApprovals', { show });
  return items.find(({ number }) => number === approvalNumber);
}

/** Takes a charge, and gives the input that refunds it. The server has to look its amount up. */
async function refundOf(amountPence, payer = customer) {
  const { id } = await postEntry(bank, payer, { cause: 'cheque', leg: 'charge', amountPence });
  return { transactionId: id, reason };
}

test('a staff document with no roles can only answer support', async () => {
  const agent = await addAgent(bank, newPerson());
  await staff(bank).doc(agent.userId).set({ firstName: 'Ali' });
  expect(await outcomeOf(agent.call('listSupportQueue', {}))).toBe('answered');
  expect(await outcomeOf(agent.call('listChequeQueue', {}))).toBe('not_allowed');
});

test('these calls, and no others, can need a second agent', () => {
  const needing = approval =>
    CALL_NAMES.filter(name => contract[name].approval === approval).sort();
  expect(needing('always')).toEqual([
    'changeEmail',
    'changeMobile',
    'recordClosingRequest',
    'restoreSignIn',
  ]);
  expect(needing('byAmount')).toEqual([
    'creditCounterDeposit',
    'creditCustomer',
    'decideDispute',
    'refundFee',
    'releaseClosingBalance',
    'settleNetworkException',
    'writeOffAccount',
  ]);
});

describe('an agent’s own affairs', () => {
  test('are refused by every call that can name them', async () => {
    const own = await addPayer(bank);
    const applicant = await addApplicant(bank, { ...newPerson(), mobile: own.mobile });
    const known = {
      userId: own.userId,
      accountId: own.accountId,
      accountNumber: own.accountNumber,
      paymentId: (await own.pay(100)).id,
      transactionId: (await ledgerOf(bank, own))[0].id,
      chequeId: (await own.call('depositCheque', sampleDeposit(own, 5000))).id,
      applicationId: applicant.applicationId,
      loanId: applicant.applicationId,
    };
    await employ(own);
    const names = CALL_NAMES.filter(name => {
      const { access, input } = contract[name];
      const namesThem = Object.keys(input.entries ?? {}).some(field => field in known);
      return access === 'agent' && namesThem && v.is(input, exampleOf(input, known));
    });
    expect(names).toEqual(
      expect.arrayContaining(['approveApplication', 'waiveFees', 'clearCheque', 'changeMobile']),
    );

    const before = await everyDocument(bank);
    for (const name of names) {
      const outcome = await outcomeOf(own.call(name, exampleOf(contract[name].input, known)));
      expect([name, outcome]).toEqual([name, 'not_allowed']);
    }
    expect(await everyDocument(bank)).toEqual(before);
  });

  test('include the users that their staff document lists', async () => {
    const agent = await addAgent(bank, newPerson());
    const look = () => agent.call('listCustomerCharges', { accountId: customer.accountId });
    expect(await outcomeOf(look())).toBe('answered');
    await staff(bank)
      .doc(agent.userId)
      .update({ ownUserIds: [customer.userId] });
    expect(await outcomeOf(look())).toBe('not_allowed');
  });
});

describe('a call that always needs approval', () => {
  test('changes nothing until then, and a repeat of either step does no more', async () => {
    const change = newNumber();
    const [request, repeat] = await Promise.all([1, 2].map(() => ask('changeMobile', change)));
    expect(repeat).toEqual(request);
    expect(await mobileNow()).toBe(customer.mobile);
    expect(await listed(request, 'waiting')).toMatchObject({
      call: 'changeMobile',
      customers: [{ id: customer.userId, name: customer.fullName }],
      requestedBy: { name: 'Sam Whitlock' },
    });

    await jo.call('approveCall', request);
    expect(await mobileNow()).toBe(change.mobile);
    const later = newNumber();
    await withApproval(bank, 'changeMobile', later);
    expect(await jo.call('approveCall', request)).toMatchObject({ answer: {} });
    expect(await mobileNow()).toBe(later.mobile);
    expect(await listed(request)).toMatchObject({ status: 'done', decidedBy: { id: jo.userId } });
  });

  test('is not approved by who asked, by the customer it is about, or without its role', async () => {
    const request = await ask('changeMobile', newNumber());
    await employ(customer);
    for (const agent of [sam, customer, await addAgent(bank, newPerson(), ['money'])])
      expect(await outcomeOf(agent.call('approveCall', request))).toBe('not_allowed');
    expect(await listed(request)).toMatchObject({ status: 'waiting' });
  });

  test('never runs once it is declined, has expired, or its agent has lost the role', async () => {
    const declined = await ask('changeMobile', newNumber());
    await jo.call('declineCall', { ...declined, reason: 'They failed the questions' });
    expect(await outcomeOf(jo.call('approveCall', declined))).toBe('conflict');
    expect(await listed(declined)).toMatchObject({ reason: 'They failed the questions' });

    const leaver = await addAgent(bank, newPerson());
    const orphaned = await ask('changeMobile', newNumber(), leaver);
    await staff(bank).doc(leaver.userId).update({ roles: [] });
    expect(await outcomeOf(jo.call('approveCall', orphaned))).toBe('not_allowed');

    const change = newNumber();
    const old = await ask('changeMobile', change);
    bank.clock.advance(DAY);
    expect(await outcomeOf(jo.call('approveCall', old))).toBe('expired');
    expect(await listed(old, 'waiting')).toBeUndefined();
    expect(await ask('changeMobile', change)).not.toEqual(old);
    expect(await mobileNow()).toBe(customer.mobile);
  });
});

describe('a call that is approved by amount', () => {
  test('runs at once for £250, and waits for a penny more', async () => {
    const [over, most] = [await refundOf(25_001), await refundOf(25_000)];
    const before = await balance();
    const request = await ask('refundFee', over);
    expect(await balance()).toBe(before);
    expect(await listed(request)).toMatchObject({ amountPence: 25_001 });
    const { answer } = await jo.call('approveCall', request);
    expect(answer).toMatchObject({ direction: 'in', amountPence: 25_001 });

    await sam.call('refundFee', most);
    expect(await balance()).toBe(before + 50_001);
  });

  test('adds up one agent’s credits to one customer over seven days', async () => {
    const parts = [await refundOf(10_000), await refundOf(10_000), await refundOf(10_000)];
    const outcomes = await Promise.all(parts.map(part => outcomeOf(sam.call('refundFee', part))));
    expect(outcomes.toSorted()).toEqual(['answered', 'answered', 'needs_approval']);

    await sam.call('refundFee', await refundOf(10_000, await addCustomer(bank)));
    const third = () => outcomeOf(sam.call('refundFee', parts[outcomes.indexOf('needs_approval')]));
    bank.clock.advance(7 * DAY - 1);
    expect(await third()).toBe('needs_approval');
    bank.clock.advance(1);
    expect(await third()).toBe('answered');
  });

  test('runs once when two approve and a third declines at the same moment', async () => {
    const request = await ask('refundFee', await refundOf(30_000));
    const before = await balance();
    const [ali, lee] = [await addAgent(bank, newPerson()), await addAgent(bank, newPerson())];
    const [declining] = await Promise.all([
      outcomeOf(lee.call('declineCall', { ...request, reason })),
      ...[jo, ali].map(agent => outcomeOf(agent.call('approveCall', request))),
    ]);
    expect([(await listed(request)).status, (await balance()) - before]).toEqual(
      declining === 'answered' ? ['declined', 0] : ['done', 30_000],
    );
  });

  test('moves nothing if the amount has grown since it was asked for', async () => {
    const refund = await refundOf(30_000);
    const request = await ask('refundFee', refund);
    const before = await balance();
    await transactionsOf(bank, customer.accountId)
      .doc(refund.transactionId)
      .update({ amountPence: 90_000 });
    expect(await outcomeOf(jo.call('approveCall', request))).toBe('conflict');
    expect(await balance()).toBe(before);
    expect(await listed(request)).toMatchObject({
      status: 'failed',
      reason: expect.stringContaining('£900.00, not £300.00'),
    });
  });
});

test('the audit holds reads, refused calls, and both agents of an approved one', async () => {
  const agent = await addAgent(bank, newPerson(), ['accounts']);
  await outcomeOf(agent.call('reviewCheque', { chequeId: 'abc' }));
  await outcomeOf(agent.call('freezeAccount', { secret: 'unchecked' }));
  await jo.call('approveCall', await ask('changeMobile', newNumber(), agent));
  await outcomeOf(customer.call('listChequeQueue', {}));
  await agent.call('getSupportCase', { userId: customer.userId });

  const records = await readMany(
    auditRecords(bank).where('agentId', 'in', [agent.userId, customer.userId]),
  );
  expect(records).toHaveLength(6);
  for (const record of [
    { call: 'getSupportCase', input: JSON.stringify({ userId: customer.userId }) },
    { call: 'reviewCheque', refusal: 'not_allowed', input: '{"chequeId":"abc"}' },
    { call: 'freezeAccount', refusal: 'invalid_input', input: 'null' },
    { call: 'changeMobile', refusal: 'needs_approval' },
    { call: 'changeMobile', approvedBy: jo.userId },
    { call: 'listChequeQueue', refusal: 'not_allowed', agentId: customer.userId },
  ])
    expect(records).toContainEqual(expect.objectContaining(record));
});
