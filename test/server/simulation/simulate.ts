import chunk from 'lodash-es/chunk';
import sortBy from 'lodash-es/sortBy';
import { DAY, HOUR, MINUTE, SECOND } from '../../../domain/time/clock';
import { ukDate, ukInstant } from '../../../domain/time/ukTime';
import { diceFor } from './dice';
import { planSteps } from './plan';
import { activeTrader, openAccount } from './steps/accounts';
import { CLOCK_CHANGES, pressTheLimits } from './steps/clockChanges';
import { CLOSING_SITTINGS } from './steps/closing';
import { runFees } from './steps/feeRuns';
import { resendPayments } from './steps/network';
import { payInterest } from './steps/savings';
import { goTo, openWorld } from './world';

const START = '2026-01-15T10:00Z';
const END = '2029-01-15T10:00Z';
const OUTAGE = 70 * DAY;
const FOUNDING_CUSTOMERS = 24;
const AWKWARD_OPENINGS = ['2024-02-29T12:00Z', '2025-01-31T12:00Z', '2025-06-30T23:30Z'];
const STEPS_A_SITTING = 8;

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
  const clockChanges = CLOCK_CHANGES.map(midnights => ({
    steps: [(world, customer) => pressTheLimits(world, customer, midnights)],
    at: midnights[0] - HOUR,
  }));
  return sortBy([...ordinary, ...clockChanges, ...CLOSING_SITTINGS], 'at');
}

/** Lives through three years in `length` steps, and then lets the jobs catch up. */
export async function simulate(seed, length) {
  const dice = diceFor(seed);
  const world = await openWorld(dice, START);
  const { clock } = world.bank;
  await openFoundingAccounts(world);

  for (const { at, steps } of planSittings(dice, length)) {
    goTo(world, at);
    const customer = activeTrader(world);
    for (const step of steps) {
      clock.advance(dice.between(SECOND, 2 * MINUTE));
      await step(world, customer);
    }
  }

  goTo(world, Date.parse(END) + DAY);
  for (const job of [runFees, resendPayments, payInterest]) await job(world);
  return world;
}
