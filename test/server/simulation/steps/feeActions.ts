import mapValues from 'lodash-es/mapValues';
import union from 'lodash-es/union';
import { announceChanges, LAUNCH_PRICES } from '../../../../dev/seed/fees';
import { plusDays } from '../../../../domain/time/calendar';
import { today } from '../../../../functions/src/core/bank';
import { entryIdOf } from '../../../support/cases';
import { asAgent, withTwoAgents } from '../agents';
import { persistently } from '../faults';
import { anyCustomer, notClosed, pricesNow } from '../world';
import { reportAndDecide } from './cases';
import { followIfReopened } from './closingJob';

async function publish(world, prices, daysAhead, what) {
  const version = { ...prices, effectiveFrom: plusDays(today(world.bank), daysAhead) };
  await asAgent(world, 'publishPrices', version).then(() => {
    world.note('prices', version);
    world.pricesByDay.clear();
    world.saw(what);
  }, world.refusedWith('against_rules'));
  await announceChanges(world.bank);
}

export function changePrices(world) {
  const { between } = world.dice;
  const prices = mapValues(LAUNCH_PRICES, pence => between(pence, pence * 1.5));
  return publish(world, prices, between(62, 120), 'price change');
}

export async function cutPricesToday(world) {
  const standing = await pricesNow(world);
  const prices = mapValues(LAUNCH_PRICES, (pence, name) =>
    name.endsWith('LimitPence') ? pence * 1.5 : Math.floor(Math.min(pence, standing[name]) * 0.9),
  );
  await publish(world, prices, 0, 'same-day cut');
}

export async function waiveFees(world) {
  const { accountId } = anyCustomer(world);
  const count = world.dice.between(1, 3);
  await asAgent(world, 'waiveFees', { accountId, count }).then(
    ({ waivedThrough }) => {
      world.note('waived', { accountId, count, waivedThrough });
      world.saw('waiver');
    },
    world.refusedWith('conflict', 'against_rules'),
  );
}

export const feeOf = payment => ({
  id: entryIdOf(payment, 'charge'),
  accountId: payment.accountId,
  cause: 'payment',
  causeId: payment.id,
  amountPence: payment.feePence,
});

/** An agent refunds it directly, or the customer disputes it and wins. */
export function refund(world, customer, charge) {
  const { id: transactionId, cause, amountPence } = charge;
  function hear({ isApproved }) {
    world.note('refunded', { ...charge, isApproved });
    world.saw(`${cause} charge refunded`);
    return followIfReopened(world, customer);
  }
  if (!world.disputedFees.has(transactionId) && world.isFirstOr(20, 'fee disputed')) {
    world.disputedFees.add(transactionId);
    world.saw('fee disputed');
    const claim = { transactionId, problem: 'wrongFee', reimbursePence: amountPence };
    return reportAndDecide(world, customer, claim, hear);
  }
  return persistently(world, inBank =>
    withTwoAgents(world, 'refundFee', { transactionId, reason: 'Goodwill' }, inBank).then(
      hear,
      world.refusedWith('conflict'),
    ),
  );
}

export const REFUNDS = Object.fromEntries(
  ['monthlyFee', 'payment', 'external', 'cheque'].map(cause => [`${cause} charge refunded`, cause]),
);

/** The charge may have been refunded already. */
export async function refundFee(world) {
  const { bank, customers, dice } = world;
  const wanted = REFUNDS[world.leastSeen(Object.keys(REFUNDS))];
  const isWanted = ({ cause, leg, status }) =>
    cause === wanted && leg === 'charge' && status === 'posted';
  for (const customer of union(dice.shuffle(notClosed(world)), customers)) {
    let cursor;
    do {
      const { accountId } = customer;
      const { items, next } = await bank.agent.call('listCustomerCharges', { accountId, cursor });
      const charge = dice.pick(items.filter(isWanted));
      if (charge) return refund(world, customer, charge);
      cursor = next;
    } while (cursor);
  }
}
