import mapValues from 'lodash-es/mapValues';
import { announceChanges, LAUNCH_PRICES } from '../../../../dev/seed/fees';
import { plusDays } from '../../../../domain/time/calendar';
import { today } from '../../../../functions/src/core/bank';
import { persistently } from '../faults';
import { asAgent, pricesNow } from '../world';

async function publish(world, prices, daysAhead, what) {
  const version = { ...prices, effectiveFrom: plusDays(today(world.bank), daysAhead) };
  await asAgent(world, 'publishPrices', version).then(() => {
    world.note('prices', version);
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
  const { customers, dice } = world;
  const { accountId } = dice.pick(customers);
  const count = dice.between(1, 3);
  await asAgent(world, 'waiveFees', { accountId, count }).then(
    ({ waivedThrough }) => {
      world.note('waived', { accountId, count, waivedThrough });
      world.saw('waiver');
    },
    world.refusedWith('conflict', 'against_rules'),
  );
}

export async function refundFee(world) {
  const { bank, customers, dice } = world;
  const { accountId } = dice.pick(customers.filter(({ status }) => status !== 'closed'));
  const { items } = await bank.agent.call('listCustomerCharges', { accountId });
  const charge = dice.pick(items.filter(({ leg }) => leg === 'charge'));
  if (!charge) return;
  const input = { transactionId: charge.id, reason: 'Goodwill' };
  await persistently(world, inBank =>
    bank.agent.call('refundFee', input, inBank).then(
      () => {
        world.note('refunded', charge);
        world.saw('refund');
      },
      world.refusedWith('conflict', 'against_rules'),
    ),
  );
}
