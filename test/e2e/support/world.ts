import { controls } from '../../../dev/functions/controls';
import { clocksAhead, writeOffsets } from '../../../dev/functions/movableClock';
import { latestTexts } from '../../../dev/functions/smsInbox';
import { openForBusiness } from '../../../dev/seed/areas';
import { addCustomer } from '../../support/customers';

/** The bank behind the preview, emptied, with its business clock running on from `start`. */
export async function freshWorld(services, start = Date.now()) {
  const offsets = { businessMs: start - Date.now(), securityMs: 0 };
  const bank = { ...services, ...clocksAhead(offsets) };
  await bank.wipe();
  await writeOffsets(bank.db, offsets);

  return {
    bank,
    agent: await openForBusiness(bank),
    addCustomer: options => addCustomer(bank, options),
    runJobs: () => controls.runJobs(bank),

    /** Moves business time on and runs the jobs, as the back-office panel does. */
    async moveClock(iso) {
      const to = Date.parse(iso);
      const businessMs = to - Date.now();
      await controls.moveClock(bank, { to });
      offsets.businessMs = businessMs;
    },

    /** Ages codes, lock-outs and sessions. */
    async passSecurityTime(ms) {
      offsets.securityMs += ms;
      await writeOffsets(bank.db, { securityMs: offsets.securityMs });
    },

    /** The bodies of the texts to a number, newest first. */
    async textsTo(mobile) {
      return (await latestTexts(bank.db, 100))
        .filter(({ to }) => to === mobile)
        .map(({ body }) => body);
    },
  };
}
