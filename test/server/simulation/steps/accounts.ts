import { addPayer } from '../../../support/payments';
import { asAgent } from '../agents';
import { oneThatIs } from '../world';
import { receive } from './network';
import { prepare } from './payments';

const MOST_FROZEN = 2;
const CALLS = { frozen: 'freezeAccount', active: 'unfreezeAccount', closed: 'closeAccount' };

/** A dormant customer pays nothing in, so their fees take them below zero. */
export async function openAccount(
  world,
  { at = world.bank.clock.now(), isDormant = false, internalSwitch = world.dice.chance(30) } = {},
) {
  const { bank, customers, dice, note } = world;
  const opened = new Date(at).toISOString();
  const customer = await addPayer(bank, { opened, internalSwitch, pence: 0 });
  customers.push(Object.assign(customer, { isDormant, status: 'active', openCases: new Set() }));
  note('opened', { accountId: customer.accountId, openedAt: at, internalSwitch });
  if (!isDormant) await receive(world, customer, dice.between(2_000_000, 8_000_000));
  return customer;
}

export async function changeStatus(world, customer, status) {
  if (!customer) return;
  const { accountId } = customer;
  await asAgent(world, CALLS[status], { accountId });
  customer.status = status;
  world.note('status', { accountId, status });
  world.saw(`account ${status}`);
}

/** It comes between a payment's review and its confirmation. */
export async function freeze(world, customer) {
  const frozen = world.customers.filter(({ status }) => status === 'frozen');
  if (frozen.length >= MOST_FROZEN || frozen.includes(customer)) return;
  const underWay = await prepare(world, customer, 100);
  await changeStatus(world, customer, 'frozen');
  await underWay?.confirm();
}

export const unfreeze = world => changeStatus(world, oneThatIs(world, 'frozen'), 'active');
