import { DAY, MINUTE } from '../../../../domain/time/clock';
import { transact } from '../../../../functions/src/core/transact';
import { chargeFees } from '../../../../functions/src/fees/chargeFees';
import { jobs } from '../../../../functions/src/jobs';
import { queueText } from '../../../../functions/src/texts/queue';
import { cutOffAfter, perhapsSlow, stalledFor, withSmsDown } from '../faults';
import { inFull } from '../world';

/** Gives the number of accounts that the run had work for. */
export async function runFees(world, bank = world.bank) {
  const done = await inFull(chargeFees(bank));
  if (bank.clock.now() - world.feesRanAt > 62 * DAY) world.saw('two months of missed runs');
  world.feesRanAt = bank.clock.now();
  return done;
}

export const runFeesOnAnyServer = world => runFees(world, perhapsSlow(world));

export async function cutOffRun({ bank, dice, saw }) {
  const { done, failed } = await chargeFees(cutOffAfter(bank, dice.between(1, 2)), 1);
  if (done > 0 && failed > 0) saw('cut-off run');
}

/** One run lists its accounts, and another does all the work before it carries on. */
export const overtakenRun = world =>
  runFees(
    world,
    stalledFor(world.bank, () => runFees(world).then(() => world.saw('overtaken run'))),
  );

export async function simultaneousRuns(world) {
  const worked = await Promise.all([runFees(world), runFees(world)]);
  if (!worked.includes(0)) world.saw('simultaneous runs');
}

/** Every text that the provider fails to take is dealt with by the run after. */
export async function sendTexts({ bank, saw }, { userId }) {
  // Other texts wait overnight, so an urgent one gives the provider something to fail at any hour.
  const sendAt = bank.clock.now();
  const text = { userId, cause: `simulated_${sendAt}`, body: 'Simulated', urgent: true };
  await transact(bank, async tx => queueText(tx, bank, { ...text, sendAt, staleAt: sendAt + DAY }));
  const { failed } = await jobs.sendTexts.run(withSmsDown(bank));
  bank.clock.advance(5 * MINUTE);
  expect(await inFull(jobs.sendTexts.run(bank))).toBeGreaterThanOrEqual(failed);
  if (failed > 0) saw('SMS down');
}
