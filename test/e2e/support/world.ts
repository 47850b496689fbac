import { controls } from '../../../dev/functions/controls';
import { clocksAhead, writeOffsets } from '../../../dev/functions/movableClock';
import { latestTexts } from '../../../dev/functions/smsInbox';
import { addCustomer } from '../../support/customers';
import { openBank } from '../../support/openBank';

/** The bank behind the preview, emptied, with its business clock running on from `start`. */
export async function freshWorld(services, start = Date.now()) {
  const offsets = { businessMs: start - Date.now(), securityMs: 0 };
  const bank = { ...services, ...clocksAhead(offsets) };
  await bank.wipe();
  await writeOffsets(bank.db, offsets);

  return {
    bank,
    agent: await openBank(bank, start),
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

    /** Chooses a password through the latest reset e-mail to this customer. */
    async followResetLink(customer, password) {
      const auth = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
      const sent = await fetch(`${auth}/emulator/v1/projects/${bank.projectId}/oobCodes`);
      const { oobCodes } = await sent.json();
      const link = new URL(oobCodes.findLast(({ email }) => email === customer.email).oobLink);
      link.searchParams.set('newPassword', password);
      if (!(await fetch(link)).ok) throw new Error('The reset link was refused');
    },

    /** The bodies of the texts to a number, newest first. */
    async textsTo(mobile) {
      return (await latestTexts(bank.db, 100))
        .filter(({ to }) => to === mobile)
        .map(({ body }) => body);
    },
  };
}
