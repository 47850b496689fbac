import { randomUUID } from 'node:crypto';
import { entryIdOf, liftAsAgent } from '../../../support/cases';
import { withTwoAgents } from '../agents';
import { persistently, replay } from '../faults';
import { followIfReopened } from './closingJob';
import { receive } from './network';
import { concludedPayment, prepare } from './payments';
import { moveSavings } from './savings';

async function lift(world, customer) {
  await liftAsAgent(world.bank.agent, customer);
  world.note('stop', { accountId: customer.accountId, isStopped: false });
}

export async function whileStopped(world, customer, tryToMoveMoney) {
  await customer.call('stopPayments', {});
  world.note('stop', { accountId: customer.accountId, isStopped: true });
  await tryToMoveMoney();
  await lift(world, customer);
}

/** It comes between a payment's review and its confirmation. Money is then pushed both ways. */
export async function stopForAWhile(world, customer) {
  const underWay = await prepare(world, customer, 100);
  await whileStopped(world, customer, async () => {
    await underWay?.confirm();
    await moveSavings(world, customer);
    await receive(world, customer, world.dice.pence(100_000));
    await replay(world);
  });
}

/** A decision that was refused can be replayed, and taken, much later, so `onPaid` runs then. */
export async function reportAndDecide(world, customer, { reimbursePence, ...about }, onPaid) {
  const { userId, openCases } = customer;
  const id = randomUUID();
  await persistently(world, inBank =>
    customer.call('reportProblem', { ...about, id, body: '' }, inBank),
  );
  openCases.add(id);

  const decision = { userId, caseId: id, reimbursePence, reason: 'Simulated' };
  await persistently(world, inBank =>
    withTwoAgents(world, 'decideDispute', decision, inBank).then(
      ({ isApproved }) => {
        openCases.delete(id);
        return onPaid({ id, isApproved });
      },
      world.refusedWith('conflict', 'over_limit', 'against_rules'),
    ),
  );
}

export function reimburse(world, payment, problem) {
  const { payer } = payment;
  const amountPence = world.dice.between(Math.ceil(payment.amountPence / 3), payment.amountPence);
  const claim = { transactionId: entryIdOf(payment), problem, reimbursePence: amountPence };
  return reportAndDecide(world, payer, claim, paid => {
    const holder = [payer, payer.savings].find(each => each && each.status !== 'closed') ?? payer;
    const { accountId } = holder;
    world.note('credited', {
      ...paid,
      accountId,
      amountPence,
      cause: 'reimbursement',
      paymentId: payment.id,
    });
    world.saw('reimbursement');
    return followIfReopened(world, holder);
  });
}

/** Two cases about one payment, which may be pending, and an agent who may try to pay too much. */
export async function dispute(world) {
  const payment = await concludedPayment(
    world,
    world.isFirstOr(75, 'reimbursement') && 'completed',
  );
  if (!payment) return;
  for (const problem of ['notArrived', 'notMade']) await reimburse(world, payment, problem);
  await lift(world, payment.payer);
}

function credit(world, customer, kind) {
  const { accountId } = customer;
  const [id, amountPence] = [randomUUID(), world.dice.pence(60_000)];
  const input = { id, accountId, kind, amountPence, reference: 'Sorry', reason: 'Simulated' };
  return persistently(world, inBank =>
    withTwoAgents(world, 'creditCustomer', input, inBank).then(({ isApproved }) => {
      world.note('credited', { id, accountId, amountPence, cause: kind, isApproved });
      world.saw(kind);
      return followIfReopened(world, customer);
    }),
  );
}

export const payGoodwill = (world, customer) => credit(world, customer, 'goodwill');
export const payRedress = (world, customer) => credit(world, customer, 'redress');
