import { submissionFor } from '../../../../dev/seed/applications';
import { plusDays } from '../../../../domain/time/calendar';
import { DAY } from '../../../../domain/time/clock';
import { today } from '../../../../functions/src/core/bank';
import { approve } from '../../../support/applicants';
import { asAgent } from '../agents';
import { activeTrader } from '../world';
import { changeStatus, openAccount } from './accounts';
import { payRedress, reimburse, whileStopped } from './cases';
import { depositCheque } from './cheques';
import { ask, runClosings, seeThrough, writeOff } from './closingJob';
import { payIn } from './counter';
import { returnPayment } from './exceptions';
import { feeOf, refund } from './feeActions';
import { runFees } from './feeRuns';
import { receive } from './network';
import { concludedPayment, pay } from './payments';
import { move } from './savings';

/** Someone else joins in their place, so that a long run keeps as many traders as it began with. */
async function leaver(world, customer = activeTrader(world)) {
  await openAccount(world);
  return customer;
}

/** Money is then pushed both ways. */
async function startClosing(world, customer) {
  await depositCheque(world, customer);
  await ask(world, customer);
  await pay(world, customer, 100);
  await depositCheque(world, customer);
  await payIn(world, customer);
  await receive(world, customer, world.dice.pence(100_000));
  world.saw('incoming while closing');
}

export async function changeMind(world) {
  const customer = activeTrader(world);
  const { accountId } = customer;
  await startClosing(world, customer);
  world.afterDays(world.dice.between(0, 70), async function askToStay() {
    const isKept = await customer
      .call('cancelClosing', { accountId })
      .catch(world.refusedWith('conflict', 'account_inactive'));
    if (!isKept) return seeThrough(world, await leaver(world, customer));
    customer.status = 'active';
    world.note('closingCancelled', { accountId });
    world.saw('mind changed');
  });
}

/** Once the account has closed, the bank turns out to owe its holder more, in every way that it can. */
export async function closeAndBeOwed(world) {
  const { dice } = world;
  const payment = await concludedPayment(world, 'completed', { isAbroad: true });
  if (!payment) return;
  const customer = await leaver(world, payment.payer);
  await startClosing(world, customer);
  world.afterDays(dice.between(0, 40), async function finishAndBeOwed() {
    await whileStopped(world, customer, () => runClosings(world));
    await seeThrough(world, customer);
    await receive(world, customer, dice.pence(100_000));
    const debts = [
      () => payRedress(world, customer),
      () => reimburse(world, payment, 'notArrived'),
      () => returnPayment(world, payment),
      () => refund(world, customer, feeOf(payment)),
    ];
    for (const payDebt of dice.shuffle(debts)) await payDebt();
  });
}

/** With no current account left, savings leave by payments of their own. */
export async function closeCurrentThenSavings(world) {
  const customer = await leaver(world);
  await move(world, customer, 'in', 400_000);
  await ask(world, customer);
  await seeThrough(world, customer);
  world.afterDays(world.dice.between(1, 70), async function emptySavings() {
    const { savings } = customer;
    if (await pay(world, savings, world.dice.pence(300_000))) world.saw('savings withdrawn');
    await ask(world, savings);
    await seeThrough(world, savings);
    world.saw('savings paid out');
  });
}

/** The balance goes to the current account. An old withdrawal then arrives again, at the next savings. */
export async function sweepSavings(world) {
  const customer = activeTrader(world);
  await move(world, customer, 'in', 400_000);
  const withdrawAgain = await move(world, customer, 'out', 1000);
  const { savings } = customer;
  world.afterDays(world.dice.between(1, 70), async function closeSavings() {
    if (customer.status !== 'active' || savings.status !== 'active') return;
    await ask(world, savings, null);
    savings.sweepsInto = customer.accountId;
    await seeThrough(world, savings);
    await move(world, customer, 'in', 5000);
    await withdrawAgain(world.bank);
  });
}

/** Someone leaves and comes back. What the bank then owes their old account goes to the new one. */
export async function comeBack(world) {
  const { bank, customers, note } = world;
  const old = await openAccount(world, { isDormant: true });
  await changeStatus(world, old, 'closed');

  const application = submissionFor(old);
  await old.call('submitApplication', application);
  await approve(bank.agent, application);
  const { id: accountId, accountNumber } = (await old.call('getHome', {})).current.account;
  customers.push({ ...old, accountId, accountNumber, status: 'active' });
  // Like someone who switches in, they get no fee-free period.
  note('opened', { accountId, openedAt: bank.clock.now(), internalSwitch: true });

  old.sweepsInto = accountId;
  await payRedress(world, old);
}

function closeAfterNotice(world, customer) {
  customer.status = 'on notice';
  world.note('notice', {
    accountId: customer.accountId,
    closesOn: plusDays(today(world.bank), 90),
  });
  const tryTooSoon = () => runClosings(world);
  world.afterDays(80, tryTooSoon);
  world.afterDays(91, async function endNotice() {
    await seeThrough(world, customer);
    world.saw(customer.isDormant ? 'closed after a write-off' : 'closed after notice');
  });
}

export async function giveNotice(world) {
  const customer = await leaver(world);
  const { accountId } = customer;
  await asAgent(world, 'giveClosingNotice', { accountId, explanation: 'Simulated' });
  closeAfterNotice(world, customer);
}

async function addDebtor(world) {
  const at = world.bank.clock.now() - world.dice.between(150, 300) * DAY;
  const customer = await openAccount(world, { at, isDormant: true, internalSwitch: true });
  await runFees(world);
  return customer;
}

export async function abandon(world) {
  const customer = await addDebtor(world);
  await writeOff(world, customer);
  closeAfterNotice(world, customer);
}

export async function closeInDebt(world) {
  const customer = await addDebtor(world);
  await ask(world, customer, null);
  await seeThrough(world, customer);
}
