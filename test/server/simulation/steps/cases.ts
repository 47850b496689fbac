import { randomUUID } from 'node:crypto';
import { withApproval } from '../../../../dev/seed/approvals';
import { entryIdOf, liftAsAgent } from '../../../support/cases';
import { persistently, replay } from '../faults';
import { receive, reportOutcome } from './network';
import { prepare } from './payments';
import { moveSavings } from './savings';

async function lift(world, customer) {
  await liftAsAgent(world.bank.agent, customer);
  world.note('stop', { accountId: customer.accountId, isStopped: false });
}

/** It comes between a payment's review and its confirmation. Money is then pushed both ways. */
export async function stopForAWhile(world, customer) {
  const underWay = await prepare(world, customer, 100);
  await customer.call('stopPayments', {});
  world.note('stop', { accountId: customer.accountId, isStopped: true });
  await underWay?.confirm();
  await moveSavings(world, customer);
  await receive(world, customer, world.dice.pence(100_000));
  await replay(world);
  await lift(world, customer);
}

async function reportAndDecide(world, customer, payment, problem) {
  const { bank, dice, note } = world;
  const { userId, accountId } = customer;
  const id = randomUUID();
  const report = { id, transactionId: entryIdOf({ ...payment, accountId }), problem, body: '' };
  await persistently(world, inBank => customer.call('reportProblem', report, inBank));

  const amountPence = dice.between(Math.ceil(payment.amountPence / 3), payment.amountPence);
  const decision = { userId, caseId: id, reimbursePence: amountPence, reason: 'Simulated' };
  await persistently(world, inBank =>
    withApproval(bank, 'decideDispute', decision, inBank).then(
      () => {
        note('credited', {
          id,
          accountId,
          amountPence,
          cause: 'reimbursement',
          paymentId: payment.id,
        });
        world.saw('reimbursement');
      },
      world.refusedWith('conflict', 'over_limit', 'against_rules'),
    ),
  );
}

/** Two cases about one payment, which may be pending, and an agent who may try to pay too much. */
export async function dispute(world, customer) {
  const { dice } = world;
  const amountPence = dice.pence(200_000);
  const payment = await prepare(world, customer, amountPence);
  if (!(await payment?.confirm())) return;
  const isFirst = !world.happened.reimbursement;
  if (isFirst || dice.chance(75)) await reportOutcome(world, payment.id, 'completed');
  for (const problem of ['notArrived', 'notMade'])
    await reportAndDecide(world, customer, { id: payment.id, amountPence }, problem);
  await lift(world, customer);
}

const credit = kind => async (world, customer) => {
  const { accountId } = customer;
  const [id, amountPence] = [randomUUID(), world.dice.pence(60_000)];
  const input = { id, accountId, kind, amountPence, reference: 'Sorry', reason: 'Simulated' };
  await persistently(world, inBank =>
    withApproval(world.bank, 'creditCustomer', input, inBank).then(() => {
      world.note('credited', { id, accountId, amountPence, cause: kind });
      world.saw(kind);
    }, world.refusedWith('account_inactive')),
  );
};

export const payGoodwill = credit('goodwill');
export const payRedress = credit('redress');
