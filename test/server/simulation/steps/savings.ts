import { randomUUID } from 'node:crypto';
import { SAMPLE_RATES } from '../../../../dev/seed/products';
import { SAMPLE_TERMS } from '../../../../dev/seed/terms';
import { jobs } from '../../../../functions/src/jobs';
import { cutOffAfter, persistently } from '../faults';
import { activeTrader, inFull } from '../world';

async function openSavings(world, customer) {
  const application = {
    applicationId: randomUUID(),
    product: 'savings',
    terms: SAMPLE_TERMS,
    creditConsent: false,
  };
  await customer.call('applyAsCustomer', application);
  const { id: accountId, accountNumber } = (await customer.call('getHome', {})).savings.account;
  const withdrawal = { accountId, payeeId: customer.payee.id, reference: 'Savings' };
  const review = amountPence => customer.call('reviewPayment', { ...withdrawal, amountPence });
  customer.savings = { ...customer, accountId, accountNumber, review };
  world.savers.push(customer.savings);
  world.note('savingsOpened', { accountId });
}

/** Opens savings if need be. It gives the request, so that it can be sent again. */
export async function move(world, customer, direction, amountPence) {
  if (customer.status === 'active' && customer.savings?.status !== 'active')
    await openSavings(world, customer);
  if (!customer.savings) return null;
  const id = randomUUID();
  function hear() {
    const ends = [customer.accountId, customer.savings.accountId];
    const [from, to] = direction === 'in' ? ends : ends.reverse();
    world.note('moved', { id, from, to, amountPence });
    world.saw('savings move');
  }
  const send = bank =>
    customer
      .call('moveSavings', { moveId: id, direction, amountPence }, bank)
      .then(hear, world.refusedWith('insufficient_funds', 'account_inactive', 'payments_stopped'));
  await persistently(world, send);
  return send;
}

export const moveSavings = (world, customer) =>
  move(world, customer, world.dice.pick(['in', 'out']), world.dice.pence(2_000_000));

/** Publishes the rate that `next` makes of today's, and notes the date that is then given for a cut. */
async function publishRate({ bank, note }, next) {
  const shown = () => bank.agent.call('getProductRates', {});
  const rateBps = next((await shown()).savingsRateBps);
  await bank.agent.call('publishProductRates', { ...SAMPLE_RATES, savingsRateBps: rateBps });
  await inFull(jobs.announceRates.run(bank));
  note('savingsRate', { rateBps, cutOn: (await shown()).comingCut?.effectiveFrom });
}

/** One cut takes effect. A second is soon followed by a rise, which usually calls it off. */
export async function changeRate(world) {
  const { between } = world.dice;
  const cut = () => publishRate(world, rateBps => between(Math.ceil(rateBps / 2), rateBps - 1));
  await move(world, activeTrader(world), 'in', 400_000);
  await cut();
  world.afterDays(between(15, 60), async function cutRateAgain() {
    await cut();
    world.afterDays(between(0, 16), async function raiseRate() {
      await publishRate(world, rateBps => rateBps + between(100, 300));
      world.saw('savings rate cut and raised');
    });
  });
}

export async function payInterest({ bank, dice, saw }) {
  if (dice.chance(30)) await jobs.payInterest.run(cutOffAfter(bank, 1));
  if ((await inFull(jobs.payInterest.run(bank))) > 0) saw('interest run');
}
