import { report } from '../../../../dev/functions/pretendNetwork';
import { jobs } from '../../../../functions/src/jobs';
import { incomingTo } from '../../../support/payments';
import { perhapsSlow, persistently } from '../faults';
import { inFull } from '../world';

export async function receive(world, customer, amountPence, kind = 'domestic') {
  const event = incomingTo(customer, { amountPence, kind });
  world.note('incoming', { ...event, accountId: customer.accountId });
  await persistently(world, bank => report(bank, event));
  world.saw(customer.status === 'closed' ? 'incoming to a closed account' : `incoming ${kind}`);
}

export const receiveMoney = (world, customer) =>
  receive(world, customer, world.dice.pence(6_000_000));

/** Sometimes less than the fee for receiving it, and to any account, overdrawn or closed. */
export function receiveFromAbroad(world) {
  const { customers, dice } = world;
  return receive(world, dice.pick(customers), dice.pence(10_000), 'international');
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

export async function resendPayments({ bank, network, saw }) {
  const before = network.taken.size;
  await inFull(jobs.resendPayments.run(bank));
  if (network.taken.size > before) saw('stuck payment resent');
}
