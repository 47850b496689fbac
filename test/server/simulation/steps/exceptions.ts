import { report } from '../../../../dev/functions/pretendNetwork';
import { incomingTo } from '../../../support/payments';
import { asAgent, withTwoAgents } from '../agents';
import { persistently } from '../faults';
import { notClosed } from '../world';
import { changeStatus, openAccount } from './accounts';
import { reimburse, whileStopped } from './cases';
import { followIfReopened } from './closingJob';
import { feeOf, refund } from './feeActions';
import { receive, reportOutcome } from './network';
import { concludedPayment, prepare } from './payments';

/** Reports an event that only an agent can settle, and gives its id in their queue. */
async function raise(world, event) {
  await persistently(world, inBank => report(inBank, event));
  const { items } = await world.bank.agent.call('listNetworkExceptions', {});
  const raised = items.find(each => each.event.includes(event.paymentId ?? event.id));
  // Replayed outcomes raise others, which would fill the queue's first page in a long run.
  for (const { id: exceptionId } of items.filter(each => each !== raised))
    await asAgent(world, 'settleNetworkException', { exceptionId, settlement: 'dismiss' });
  return raised.id;
}

/** Gives the answer to the one try that the bank took. */
async function settle(world, exceptionId, settlement, details = {}) {
  const decision = { ...details, exceptionId, settlement, reason: 'Simulated' };
  let taken;
  await persistently(world, inBank =>
    withTwoAgents(world, 'settleNetworkException', decision, inBank).then(
      answer => {
        if (taken) throw new Error(`${exceptionId} was settled twice`);
        taken = answer;
      },
      world.refusedWith('conflict', 'provider_failed'),
    ),
  );
  return taken;
}

async function correct(world, { id, accountId, payer }, to, settlement = 'apply') {
  await settle(world, await raise(world, { type: to, paymentId: id }), settlement);
  world.note('corrected', { id, accountId, to });
  await followIfReopened(world, payer);
}

export const returnPayment = (world, payment) => correct(world, payment, 'rejected');

/** Runs whichever of these stories has happened least, on a new payment abroad with that outcome. */
async function oneOf(world, outcome, stories) {
  const payment = await concludedPayment(world, outcome, { isAbroad: true });
  if (!payment) return;
  const story = world.leastSeen(Object.keys(stories));
  await stories[story](world, payment);
  world.saw(story);
}

export const LATE_PAYMENTS = {
  'late payment taken': (world, payment) => correct(world, payment, 'completed'),
  'late payment taken while stopped': (world, payment) =>
    whileStopped(world, payment.payer, () => correct(world, payment, 'completed')),
  'late payment dismissed': async (world, { id }) =>
    settle(world, await raise(world, { type: 'completed', paymentId: id }), 'dismiss'),
};

export const RETURNS = {
  'payment returned': returnPayment,
  async 'returned after reimbursement'(world, payment) {
    await reimburse(world, payment, 'notArrived');
    await returnPayment(world, payment);
  },
  async 'returned after a refund'(world, payment) {
    await refund(world, payment.payer, feeOf(payment));
    await returnPayment(world, payment);
  },
};

export const payAfterRejecting = world => oneOf(world, 'rejected', LATE_PAYMENTS);
export const rejectAfterPaying = world => oneOf(world, 'completed', RETURNS);

/** A customer whose payment was rejected pays again and leaves, and then the first turns out paid. */
export async function coverLatePayment(world) {
  const payer = await openAccount(world, { isDormant: true });
  const first = await concludedPayment(world, 'rejected', { payer });
  const { id, accountId, amountPence } = first;
  const second = await prepare(world, payer, amountPence);
  await second.confirm();
  await reportOutcome(world, second.id, 'completed');
  await changeStatus(world, payer, 'closed');
  await correct(world, first, 'completed', 'cover');
  world.note('credited', { id, accountId, amountPence, cause: 'goodwill' });
  world.saw('late payment covered');
}

async function creditByHand(world, exceptionId, { accountId, accountNumber }, event) {
  const { amountPence, kind } = event;
  const { isApproved } = await settle(world, exceptionId, 'credit', { accountNumber, amountPence });
  world.note('incoming', { id: exceptionId, accountId, amountPence, kind, isApproved });
}

export const REPEATS = ['repeated id credited', 'repeated id dismissed'];

/** The network gives two payments one id. Only an agent may credit the second. */
export async function repeatToAnotherAccount(world, customer) {
  const { dice } = world;
  const { id, amountPence } = await receive(world, customer, dice.pence(100_000));
  const other = dice.pick(notClosed(world).filter(each => each !== customer));
  const repeat = incomingTo(other, { id, amountPence });
  const exceptionId = await raise(world, repeat);
  const ending = world.leastSeen(REPEATS);
  if (ending === 'repeated id credited') await creditByHand(world, exceptionId, other, repeat);
  else await settle(world, exceptionId, 'dismiss');
  world.saw(ending);
}

export const UNREADABLE = ['unreadable payment credited', 'unreadable payment sent back'];

/** Once an agent has dealt with it, the network sends it again as it should have been. */
export async function receiveUnreadable(world, customer) {
  const { dice } = world;
  const kind = dice.pick(['domestic', 'international']);
  const event = incomingTo(customer, { amountPence: dice.pence(200_000), kind });
  const exceptionId = await raise(world, { ...event, amountPence: 'unknown' });
  const ending = world.leastSeen(UNREADABLE);
  if (ending === 'unreadable payment credited') {
    await creditByHand(world, exceptionId, customer, event);
  } else {
    await settle(world, exceptionId, 'send_back');
    world.note('incoming', { ...event, accountId: null });
  }
  await persistently(world, inBank => report(inBank, event));
  world.saw(ending);
}
