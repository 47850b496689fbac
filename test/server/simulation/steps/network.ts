import { report } from '../../../../dev/functions/pretendNetwork';
import { withApproval } from '../../../../dev/seed/approvals';
import { jobs } from '../../../../functions/src/jobs';
import { incomingTo } from '../../../support/payments';
import { perhapsSlow, persistently } from '../faults';
import { inFull } from '../world';
import { prepare } from './payments';

export async function receive(world, customer, amountPence, kind = 'domestic') {
  const event = incomingTo(customer, { amountPence, kind });
  world.note('incoming', { ...event, accountId: customer.accountId });
  await persistently(world, bank => report(bank, event));
  world.saw(customer.status === 'closed' ? 'incoming to a closed account' : `incoming ${kind}`);
  return event;
}

export const receiveMoney = (world, customer) =>
  receive(world, customer, world.dice.pence(6_000_000));

/** Sometimes less than the fee for receiving it, and to any account, overdrawn or closed. */
export function receiveFromAbroad(world) {
  const { customers, dice } = world;
  return receive(world, dice.pick(customers), dice.pence(10_000), 'international');
}

/** The diary has only the first, so the auditor finds any second credit. */
export async function repeatToAnotherAccount(world, customer) {
  const { customers, dice } = world;
  const { id, amountPence } = await receive(world, customer, dice.pence(100_000));
  const repeat = incomingTo(dice.pick(customers.filter(each => each !== customer)), {
    id,
    amountPence,
  });
  await persistently(world, bank => report(bank, repeat));
  world.saw('id repeated to another account');
}

const unreported = ({ network }) =>
  [...network.taken].filter(id => !network.reported.has(id)).sort();

export async function reportOutcome(world, id, type) {
  const outcome = { type, paymentId: id, reason: 'Simulated' };
  world.network.reported.add(id);
  world.note(type, { id });
  await persistently(world, bank => report(bank, outcome), perhapsSlow(world));
  world.saw(`payment ${type}`);
}

export async function concludePayment(world) {
  const { dice, echoes } = world;
  const paymentId = dice.pick(unreported(world));
  if (!paymentId) return;
  const [type, opposite] = dice.chance(65) ? ['completed', 'rejected'] : ['rejected', 'completed'];
  await reportOutcome(world, paymentId, type);
  if (dice.chance(10)) echoes.push(bank => report(bank, { type: opposite, paymentId, reason: '' }));
}

const reverseOutcome = (first, later) => async (world, payer) => {
  const { bank, dice } = world;
  const amountPence = dice.pence(50_000);
  await receive(world, payer, amountPence);
  const prepared = await prepare(world, payer, amountPence);
  if (!(await prepared?.confirm(bank))) return;
  const { id } = prepared;
  await reportOutcome(world, id, first);
  await persistently(world, inBank => report(inBank, { type: later, paymentId: id }));

  const { docs } = await bank.db.collection('networkExceptions').where('paymentId', '==', id).get();
  const decision = { exceptionId: docs[0].id, settlement: 'apply', reason: 'Simulated' };
  await withApproval(bank, 'settleNetworkException', decision);
  world.note('corrected', { id, accountId: payer.accountId, amountPence, to: later });
  world.saw(`${first}, then ${later}`);
};

export const payAfterRejecting = reverseOutcome('rejected', 'completed');
export const rejectAfterPaying = reverseOutcome('completed', 'rejected');

export async function resendPayments({ bank, network, saw }) {
  const before = network.taken.size;
  await inFull(jobs.resendPayments.run(bank));
  if (network.taken.size > before) saw('stuck payment resent');
}
