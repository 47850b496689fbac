import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { build } from 'rolldown';
import { pathOf } from '../../domain/routing';
import config from '../../firebase.dev.json';
import type { Cleanups } from '../commands/command';
import { LOOPBACK, type Ports } from './address';
import { functionUrl } from './callControl';
import { launchEmulators } from './firebaseCli';
import { functionsBuild } from './functionsBuild';
import { freePort, SetUpProblem } from './prerequisites';

const PROBES = [pathOf('getPriceList'), pathOf('getRates'), pathOf('getStatement')];

/**
 * The emulators start even when the functions fail to load, so this calls each one to find out. That
 * also starts their processes, so that no later call waits for one.
 */
export async function requireFunctions(ports: Ports): Promise<void> {
  for (const path of PROBES) {
    const response = await fetch(functionUrl(ports, path), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"data":{}}',
    });
    const body = await response.text();
    if (!body.includes('signed_out')) throw new SetUpProblem(`The functions did not load: ${body}`);
  }
}

/** Empty emulators on ports of their own, with the functions of `functionsEntry` if it is given. */
export async function startScratchEmulators(
  cleanups: Cleanups,
  functionsEntry?: string,
): Promise<Ports> {
  // Inside the checkout, so that the functions find its node_modules.
  mkdirSync('.local', { recursive: true });
  const folder = resolve(mkdtempSync('.local/emulators-'));
  cleanups.push(() => rmSync(folder, { recursive: true }));

  const listen = async () => ({ host: LOOPBACK, port: await freePort() });
  const emulators = {
    ...config.emulators,
    auth: await listen(),
    firestore: { ...(await listen()), websocketPort: await freePort() },
    functions: await listen(),
    hub: await listen(),
    logging: await listen(),
    eventarc: await listen(),
    tasks: await listen(),
  };
  const { auth, firestore, functions } = emulators;
  const ports = { auth: auth.port, firestore: firestore.port, functions: functions.port };
  writeFileSync(join(folder, 'firebase.json'), JSON.stringify({ ...config, emulators }));
  for (const file of [config.firestore.rules, `${config.functions.source}/package.json`]) {
    cpSync(file, join(folder, file));
  }
  if (functionsEntry)
    await build(functionsBuild(functionsEntry, join(folder, config.functions.source)));

  const wanted = functionsEntry ? 'auth,firestore,functions' : 'auth,firestore';
  const running = launchEmulators(folder, ports, ['--only', wanted]);
  cleanups.push(async () => {
    await running.stop();
    cpSync(join(folder, 'emulators.log'), '.local/last-emulators.log');
  });
  await running.ready;
  if (functionsEntry) await requireFunctions(ports);
  return ports;
}

/**
 * The same, for tests. Several run side by side for a few minutes, in which Java's optimising
 * compiler and parallel collector would use more of the processor than they save.
 */
export function startTestEmulators(cleanups: Cleanups, functionsEntry?: string): Promise<Ports> {
  process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';
  return startScratchEmulators(cleanups, functionsEntry);
}
