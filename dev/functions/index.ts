import '../emulators/stayLocal';
import { callable, cloudFunctions } from '../../functions/src/cloudFunctions';
import { PROJECT_ID } from '../emulators/address';
import { type ControlName, controls } from './controls';
import { emulatedServices } from './emulatedServices';
import { clocksAhead, readOffsets } from './movableClock';

const services = emulatedServices(PROJECT_ID);

const openBank = async () => ({ ...services, ...clocksAhead(await readOffsets(services.db)) });

export = {
  ...cloudFunctions({ openBank }),
  devControl: callable(
    async ({ data }) => {
      const { name, input } = data as { name: ControlName; input: never };
      return controls[name](await openBank(), input);
    },
    // Seeding a slow computer can take longer than the default minute.
    { timeoutSeconds: 540 },
  ),
};
