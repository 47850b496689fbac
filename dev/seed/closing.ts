import { DAY } from '../../domain/time/clock';
import { jobs } from '../../functions/src/jobs';
import { ABSENT_CUSTOMER } from '../logins';
import type { AreaSeed } from './areaSeed';
import { addAccountHolder } from './people';

export const closingSeed: AreaSeed = {
  /** An account that was never paid into, for the agents' list of abandoned ones. */
  async samples(bank) {
    const at = bank.clock.now() - 160 * DAY;
    await addAccountHolder(bank, ABSENT_CUSTOMER, { internalSwitch: true, at });
    await jobs.chargeFees.run(bank);
  },
};
