import { randomUUID } from 'node:crypto';
import { SAMPLE_TERMS } from '../../../../dev/seed/terms';
import { jobs } from '../../../../functions/src/jobs';
import { cutOffAfter, persistently } from '../faults';
import { inFull } from '../world';

async function openSavings(world, customer) {
  const application = {
    applicationId: randomUUID(),
    product: 'savings',
    terms: SAMPLE_TERMS,
    creditConsent: false,
  };
  await customer.call('applyAsCustomer', application);
  const { id, interestRateBps } = (await customer.call('getHome', {})).savings.account;
  world.note('savingsOpened', { accountId: id, interestRateBps });
  return id;
}

export async function moveSavings(world, customer) {
  const { dice } = world;
  if (customer.status === 'active') customer.savingsId ??= await openSavings(world, customer);
  const { accountId, savingsId } = customer;
  if (!savingsId) return;
  const direction = dice.pick(['in', 'out']);
  const amountPence = dice.pence(direction === 'in' ? 3_000_000 : 50_000);
  const [from, to] = direction === 'in' ? [accountId, savingsId] : [savingsId, accountId];
  const id = randomUUID();
  await persistently(world, bank =>
    customer.call('moveSavings', { moveId: id, direction, amountPence }, bank).then(
      () => {
        world.note('moved', { id, from, to, amountPence });
        world.saw('savings move');
      },
      world.refusedWith('insufficient_funds', 'account_inactive', 'payments_stopped'),
    ),
  );
}

export async function payInterest({ bank, dice, saw }) {
  if (dice.chance(30)) await jobs.payInterest.run(cutOffAfter(bank, 1));
  if ((await inFull(jobs.payInterest.run(bank))) > 0) saw('interest run');
}
