import chunk from 'lodash-es/chunk';
import minBy from 'lodash-es/minBy';
import pull from 'lodash-es/pull';
import sortBy from 'lodash-es/sortBy';
import { DAY, HOUR, MINUTE, SECOND } from '../../../domain/time/clock';
import { ukDate, ukInstant } from '../../../domain/time/ukTime';
import { diceFor } from './dice';
import { planSteps, stepsOwed } from './plan';
import { openAccount } from './steps/accounts';
import { CLOCK_CHANGES, pressTheLimits } from './steps/clockChanges';
import { runFees } from './steps/feeRuns';
import { resendPayments } from './steps/network';
import { payInterest } from './steps/savings';
import { activeTrader, goTo, openWorld } from './world';

const START = '2026-01-15T10:00Z';
const END = '2029-01-15T10:00Z';
const OUTAGE = 70 * DAY;
const FOUNDING_CUSTOMERS = 9;
const AWKWARD_OPENINGS = ['2024-02-29T12:00Z', '2025-01-31T12:00Z', '2025-06-30T23:30Z'];
const STEPS_A_SITTING = 8;
const MOST_EXTRA_SITTINGS = 20;

/** What the sittings' dates must bring about. */
export const FROM_THE_CALENDAR = [
  'two months of missed runs',
  'over_limit',
  'limit held for 23 hours',
  'limit held for 25 hours',
];

async function openFoundingAccounts(world) {
  for (let n = 0; n < FOUNDING_CUSTOMERS; n += 1) {
    const lastYear = Date.parse(START) - world.dice.between(0, 365 * 24) * HOUR;
    const at = n < AWKWARD_OPENINGS.length ? Date.parse(AWKWARD_OPENINGS[n]) : lastYear;
    await openAccount(world, { at, isDormant: n % 3 === 2 });
  }
}

/** A sitting is one customer's run of steps, minutes apart. Some run over UK midnight. */
function planSittings(dice, length) {
  const groups = chunk(planSteps(dice, length), STEPS_A_SITTING);
  const gap = Math.floor((Date.parse(END) - Date.parse(START) - OUTAGE) / groups.length);
  const outageBefore = dice.between(Math.floor(groups.length / 2), groups.length - 1);
  const ordinary = groups.map((steps, n) => {
    const at = Date.parse(START) + n * gap + (n >= outageBefore ? OUTAGE : 0);
    return { steps, at: dice.chance(30) ? ukInstant(ukDate(at), 23 * 60 + 55) : at };
  });
  const clockChanges = CLOCK_CHANGES.slice(0, 2 * Math.ceil(length / 400)).map(midnights => ({
    steps: [(world, customer) => pressTheLimits(world, customer, midnights)],
    at: midnights[0] - HOUR,
  }));
  return sortBy([...ordinary, ...clockChanges], 'at');
}

async function take(world, step, customer) {
  const { clock } = world.bank;
  clock.advance(world.dice.between(SECOND, 2 * MINUTE));
  try {
    await step(world, customer);
  } catch (cause) {
    throw new Error(`${step.name || 'A step'} failed on ${ukDate(clock.now())}: ${cause.message}`, {
      cause,
    });
  }
}

/** A customer who is frozen carries on, to be refused. One who starts to leave gives way to another. */
async function sit(world, steps) {
  let customer;
  for (const step of steps) {
    if (!activeTrader(world)) await openAccount(world);
    if (!['active', 'frozen'].includes(customer?.status)) customer = activeTrader(world);
    await take(world, step, customer);
  }
}

async function followUpUntil(world, moment) {
  const earliest = () => minBy(world.followUps, 'at');
  for (let next = earliest(); next?.at <= moment; next = earliest()) {
    pull(world.followUps, next);
    goTo(world, next.at);
    await take(world, next.step);
  }
}

/**
 * Lives through three years in `length` steps. Any step that chance has kept from its purpose is then
 * taken again, and the jobs catch up.
 */
export async function simulate(seed, length) {
  const dice = diceFor(seed);
  const world = await openWorld(dice, START);
  await openFoundingAccounts(world);

  for (const { at, steps } of planSittings(dice, length)) {
    // A closing can take days, which must not carry the clock past a sitting at a clock change.
    await followUpUntil(world, at - 3 * DAY);
    goTo(world, at);
    await sit(world, steps);
  }
  for (let extra = 0; extra < MOST_EXTRA_SITTINGS; extra += 1) {
    await followUpUntil(world, Infinity);
    const steps = stepsOwed(world.happened);
    if (steps.length === 0) break;
    world.bank.clock.advance(20 * DAY);
    await sit(world, steps);
  }

  world.bank.clock.advance(DAY);
  for (const job of [runFees, resendPayments, payInterest]) await job(world);
  return world;
}
