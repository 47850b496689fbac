import './stayLocal';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LOOPBACK, type Ports, PROJECT_ID } from './address';
import { findFirebase, SetUpProblem } from './prerequisites';

const READY = 'All emulators ready';
const LOG_TAIL = 3000;

/** A home for the CLI in which it checks for no updates or news, and meets no other run. */
function privateHome() {
  const home = mkdtempSync(join(tmpdir(), 'coppice-'));
  mkdirSync(join(home, 'configstore'));
  writeFileSync(
    join(home, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  const env = {
    XDG_CONFIG_HOME: home,
    TMPDIR: home,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
  };
  return { home, env: { ...process.env, ...env } };
}

/** Starts the emulators, logging into `folder`, and points this process and its children at them. */
export function launchEmulators(folder: string, ports: Ports, args: string[]) {
  const firebase = findFirebase();
  const { home, env } = privateHome();
  const log = createWriteStream(join(folder, 'emulators.log'));
  // In a group of its own, so that Ctrl-C reaches it once, from `stop`, and it saves its data.
  const cli = spawn(firebase, ['emulators:start', '--project', PROJECT_ID, ...args], {
    cwd: folder,
    env,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(cli, 'exit').then(() => rmSync(home, { recursive: true, force: true }));

  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${ports.auth}`;

  let output = '';
  const stopped = exited.then(() => new SetUpProblem(`The emulators stopped:\n${output}`));
  const ready = new Promise<void>((resolve, reject) => {
    for (const stream of [cli.stdout, cli.stderr]) {
      stream.on('data', (chunk: Buffer) => {
        log.write(chunk);
        if ((output + String(chunk)).includes(READY)) resolve();
        output = (output + String(chunk)).slice(-LOG_TAIL);
      });
    }
    stopped.then(reject);
  });

  return {
    ready,
    stopped,
    async stop() {
      cli.kill('SIGINT');
      await exited;
    },
  };
}
