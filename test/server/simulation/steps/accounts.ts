import { addPayer } from '../../../support/payments';
import { asAgent } from '../world';
import { runFees } from './feeRuns';
import { receive, reportOutcome } from './network';
import { prepare } from './payments';

const MOST_FROZEN = 4;
const CALLS = { frozen: 'freezeAccount', active: 'unfreezeAccount', closed: 'closeAccount' };

/** A dormant customer pays nothing in, so their fees take them below zero. */
export async function openAccount(world, { at = world.bank.clock.now(), isDormant }) {
  const { bank, customers, dice, note } = world;
  const internalSwitch = dice.chance(30);
  const opened = new Date(at).toISOString();
  const customer = await addPayer(bank, { opened, internalSwitch, pence: 0 });
  customers.push(Object.assign(customer, { isDormant, status: 'active' }));
  note('opened', { accountId: customer.accountId, openedAt: at, internalSwitch });
  if (!isDormant) await receive(world, customer, dice.between(500_000, 4_000_000));
}

export async function join(world) {
  await openAccount(world, { isDormant: world.dice.chance(50) });
  world.saw('account opened');
}

async function changeStatus(world, customer, status) {
  if (!customer) return;
  const { accountId } = customer;
  await asAgent(world, CALLS[status], { accountId });
  customer.status = status;
  world.note('status', { accountId, status });
  world.saw(`account ${status}`);
}

const oneThatIs = ({ customers, dice }, status, matches = () => true) =>
  dice.pick(customers.filter(each => each.status === status && matches(each)));

export const activeTrader = world => oneThatIs(world, 'active', each => !each.isDormant);

/** It comes between a payment's review and its confirmation. */
export async function freeze(world, customer) {
  const frozen = world.customers.filter(({ status }) => status === 'frozen');
  if (frozen.length >= MOST_FROZEN || frozen.includes(customer)) return;
  const underWay = await prepare(world, customer, 100);
  await changeStatus(world, customer, 'frozen');
  await underWay?.confirm();
}

export const unfreeze = world => changeStatus(world, oneThatIs(world, 'frozen'), 'active');

/** A dormant customer brings their balance to zero and leaves, and then someone pays them. */
export async function leave(world) {
  const customer = oneThatIs(world, 'active', each => each.isDormant);
  if (!customer) return;
  await runFees(world);
  const [balancePence] = await customer.balancesAndAllowance();
  if (balancePence < 0) await receive(world, customer, -balancePence);
  if (balancePence > 0) {
    const payment = await prepare(world, customer, balancePence);
    if (!(await payment?.confirm())) return;
    await reportOutcome(world, payment.id, 'completed');
  }
  await changeStatus(world, customer, 'closed');
  await receive(world, customer, world.dice.pence(100_000));
}
