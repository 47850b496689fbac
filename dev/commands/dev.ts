import { existsSync, mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { createServer } from 'vite';
import { MINUTE } from '../../domain/time/clock';
import { DEV_PORTS, DEV_PREVIEW_PORT, LOOPBACK, PROJECT_ID } from '../emulators/address';
import { callControl } from '../emulators/callControl';
import { launchEmulators } from '../emulators/firebaseCli';
import { keepBuilt } from '../emulators/functionsBuild';
import { keepSignedIn } from '../emulators/keepSignedIn';
import { findFirebase, requireFreePorts } from '../emulators/prerequisites';
import { requireFunctions } from '../emulators/scratchEmulators';
import { emulatedServices } from '../functions/emulatedServices';
import { previewConfig } from '../preview/viteConfig';
import { command } from './command';

const FOLDER = resolve('.local/dev');
const DATA = `${FOLDER}/data`;

command(async cleanups => {
  findFirebase();
  await requireFreePorts({ ...DEV_PORTS, preview: DEV_PREVIEW_PORT });
  mkdirSync(FOLDER, { recursive: true });

  await keepBuilt('dev/functions/index.ts', 'dev/functions', cleanups);

  console.log('Starting the emulators…');
  const emulators = launchEmulators(FOLDER, DEV_PORTS, [
    ...['--config', resolve('firebase.dev.json'), '--only', 'auth,firestore,functions'],
    ...['--export-on-exit', DATA, ...(existsSync(DATA) ? ['--import', DATA] : [])],
  ]);
  cleanups.push(emulators.stop, () => console.log('\nSaving the data and stopping…'));
  await emulators.ready;
  // Before the functions have started, as an app that was left open may already be calling them.
  await keepSignedIn(emulatedServices(PROJECT_ID));
  await requireFunctions(DEV_PORTS);
  if (await callControl(DEV_PORTS, 'seedOnce')) console.log('Seeded the sample customers.');

  // The emulator never fires a scheduled function.
  const runJobs = () => callControl(DEV_PORTS, 'runJobs').catch(console.error);
  await runJobs();
  const timer = setInterval(runJobs, MINUTE);
  cleanups.push(() => clearInterval(timer));

  const preview = await createServer(previewConfig(DEV_PORTS, DEV_PREVIEW_PORT, 'development'));
  cleanups.push(() => preview.close());
  await preview.listen();
  console.log(`Coppice is ready at http://${LOOPBACK}:${DEV_PREVIEW_PORT}`);
  console.log('Server logs and saved data are in .local/dev. Press Ctrl-C to stop.');
  throw await emulators.stopped;
}, 0);
