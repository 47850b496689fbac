import { report } from '../../../../dev/functions/pretendNetwork';
import { MINUTE } from '../../../../domain/time/clock';
import { jobs } from '../../../../functions/src/jobs';
import { incomingTo } from '../../../support/payments';
import { perhapsSlow, persistently } from '../faults';
import { anyCustomer, inFull } from '../world';
import { payWithNetworkDown } from './payments';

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
export const receiveFromAbroad = world =>
  receive(world, anyCustomer(world), world.dice.pence(10_000), 'international');

export async function receiveForNobody(world, { sortCode }) {
  await receive(world, { sortCode, accountNumber: '00000000' }, world.dice.pence(100_000));
  world.saw('incoming to no account');
}

export async function reportOutcome(world, id, type) {
  const outcome = { type, paymentId: id, reason: 'Simulated' };
  world.network.unreported.delete(id);
  world.note(type, { id });
  await persistently(world, bank => report(bank, outcome), perhapsSlow(world));
  world.saw(`payment ${type}`);
}

export async function concludePayment(world) {
  const { dice, echoes } = world;
  const paymentId = dice.pick([...world.network.unreported].sort());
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

export async function resendAfterOutage(world, payer) {
  await payWithNetworkDown(world, payer);
  world.bank.clock.advance(2 * MINUTE);
  await resendPayments(world);
}
