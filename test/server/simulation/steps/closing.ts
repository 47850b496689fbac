import { randomUUID } from 'node:crypto';
import { withApproval } from '../../../../dev/seed/approvals';
import { DAY, MINUTE } from '../../../../domain/time/clock';
import { jobs } from '../../../../functions/src/jobs';
import { closingRequest } from '../../../support/closing';
import { lastCode } from '../../../support/testBank';
import { cutOffAfter, persistently } from '../faults';
import { inFull } from '../world';
import { activeTrader } from './accounts';
import { decideCheque, depositCheque } from './cheques';
import { runFees } from './feeRuns';
import { reportOutcome, resendPayments } from './network';
import { pay } from './payments';

const MOST_TURNS = 12;
const reason = 'Simulated';

async function ask(world, customer) {
  const { bank } = world;
  const input = await closingRequest(customer, () => lastCode(bank));
  await persistently(world, inBank => customer.call('requestClosing', input, inBank));
}

/** A cheque that nobody decides keeps the closing waiting while fee dates go by. */
async function askToClose(world) {
  const customer = activeTrader(world);
  await depositCheque(world, customer, 10_000);
  await ask(world, customer);
  Object.assign(customer, { status: 'closing', heldCheque: world.undecidedCheques.pop() });
  world.note('closingAsked', { accountId: customer.accountId });
  await pay(world, customer, 100);
  await depositCheque(world, customer);
}

async function writeOff(world) {
  const { bank, customers, note } = world;
  await runFees(world);
  const { items } = await bank.agent.call('listAccountQueue', { queue: 'abandoned' });
  const { id: accountId } = items.find(({ status }) => status === 'active');
  const { writtenOffPence, closesOn } = await withApproval(bank, 'writeOffAccount', {
    accountId,
    reason,
  });
  customers.find(each => each.accountId === accountId).status = 'on notice';
  note('writtenOff', { accountId, amountPence: writtenOffPence, closesOn });
  world.saw('debt written off');
}

function firstLeaver({ customers, undecidedCheques }) {
  const customer = customers.find(({ status }) => status === 'closing');
  undecidedCheques.push(customer.heldCheque);
  return customer;
}

async function changeMind(world) {
  const customer = firstLeaver(world);
  const { accountId } = customer;
  await customer.call('cancelClosing', { accountId });
  customer.status = 'active';
  world.note('closingCancelled', { accountId });
  world.saw('mind changed');
}

/** Runs the job, sometimes after a run that dies, and notes what the network and customers then see. */
async function runClosings(world, { accountId }) {
  const { bank, customers, dice, diary, note } = world;
  const before = diary.length;
  bank.clock.advance(5 * MINUTE);
  if (dice.chance(50)) await jobs.closeAccounts.run(cutOffAfter(bank, dice.between(0, 1)));
  await inFull(jobs.closeAccounts.run(bank));
  for (const { id, at, amountPence } of diary.slice(before)) {
    const payOut = { id, key: id, accountId, amountPence, kind: 'domestic', createdAt: at };
    note('paid', { ...payOut, limit: 'payments', isPayOut: true });
  }
  for (const customer of customers.filter(({ status }) =>
    ['closing', 'on notice'].includes(status),
  )) {
    if ((await customer.call('getHome', {})).current.account.status !== 'closed') continue;
    world.saw(customer.status === 'closing' ? 'closed by its customer' : 'closed after notice');
    customer.status = 'closed';
    note('status', { accountId: customer.accountId, status: 'closed' });
  }
}

async function finishWhatIsPending(world) {
  const { network, undecidedCheques } = world;
  await resendPayments(world);
  for (const id of network.taken) {
    if (!network.reported.has(id)) await reportOutcome(world, id, 'completed');
  }
  while (undecidedCheques.length > 0) await decideCheque(world);
}

/** Does whatever the closing waits for, until it is over. The first pay-out is rejected. */
async function seeThrough(world, customer) {
  const { bank, happened, note, saw } = world;
  const { accountId } = customer;
  const moves = {
    pending: () => finishWhatIsPending(world),
    destination: () => ask(world, customer),
    allowance: () => bank.clock.advance(DAY),
    async release() {
      const { releasedPence } = await withApproval(bank, 'releaseClosingBalance', {
        accountId,
        reason,
      });
      note('released', { accountId, amountPence: releasedPence });
    },
    async payOut({ paymentId }) {
      const outcome = happened['pay-out rejected'] ? 'completed' : 'rejected';
      await reportOutcome(world, paymentId, outcome);
      saw(`pay-out ${outcome}`);
    },
  };
  for (let turn = 0; turn < MOST_TURNS && customer.status !== 'closed'; turn += 1) {
    const { waitingFor, account } = await customer.call('getClosing', { accountId });
    await moves[waitingFor]?.(account.closing);
    await runClosings(world, customer);
  }
  const { account, waitingFor } = await customer.call('getClosing', { accountId });
  if (account.status !== 'closed') throw new Error(`A closing still waits for: ${waitingFor}`);
}

/** Once the account has closed, the bank turns out to owe its holder more. */
async function finishClosing(world) {
  const { bank, dice, note } = world;
  const customer = firstLeaver(world);
  const { accountId } = customer;
  await seeThrough(world, customer);

  const credit = { id: randomUUID(), accountId, amountPence: dice.pence(20_000) };
  await withApproval(bank, 'creditCustomer', {
    ...credit,
    kind: 'redress',
    reference: reason,
    reason,
  });
  note('credited', { ...credit, cause: 'redress' });
  note('status', { accountId, status: 'active' });
  customer.status = 'closing';
  await seeThrough(world, customer);
  world.saw('paid after closing');
}

/** More than 90 days apart, so that the bank's notice runs out between them. */
export const CLOSING_SITTINGS = [
  { at: Date.parse('2027-05-10T10:00Z'), steps: [writeOff, askToClose, askToClose] },
  { at: Date.parse('2027-09-01T10:00Z'), steps: [changeMind, finishClosing] },
];
