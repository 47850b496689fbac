import './stayLocal';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  closeSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOOPBACK, type Ports, PROJECT_ID } from './address';
import { findFirebase, SetUpProblem } from './prerequisites';

const READY = 'All emulators ready';
const LOG_TAIL = 3000;
const LOOK_EVERY = 100;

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
    // The emulator would otherwise start a process for each request that a function has in hand.
    FUNCTIONS_EMULATOR_PARALLEL: '1',
    // In seconds. A request is never answered if its process takes longer than this to start.
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
  return { home, env: { ...process.env, ...env } };
}

/** Starts the emulators, logging into `folder`, and points this process and its children at them. */
export function launchEmulators(folder: string, ports: Ports, args: string[]) {
  const firebase = findFirebase();
  const { home, env } = privateHome();
  // A file, because a pipe that we had left would crash the CLI before it had stopped Firestore.
  const logPath = join(folder, 'emulators.log');
  const log = openSync(logPath, 'w');
  // In a group of its own, so that Ctrl-C reaches it once, from `stop`, and it saves its data.
  const cli = spawn(firebase, ['emulators:start', '--project', PROJECT_ID, ...args], {
    cwd: folder,
    env,
    detached: true,
    stdio: ['ignore', log, log],
  });
  closeSync(log);
  const interrupt = () => cli.killed || cli.kill('SIGINT');
  // A crash ends this process without its cleanups, and so does Vite on SIGTERM.
  process.once('exit', interrupt);
  const exited = once(cli, 'exit').then(() => rmSync(home, { recursive: true, force: true }));

  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${ports.auth}`;

  const stopped = exited.then(() => {
    // Firestore says why it stopped only in a log of its own.
    const tails = [logPath, join(folder, 'firestore-debug.log')]
      .filter(existsSync)
      .map(path => readFileSync(path, 'utf8').slice(-LOG_TAIL));
    return new SetUpProblem(['The emulators stopped:', ...tails].join('\n'));
  });

  async function untilReady() {
    while (!readFileSync(logPath, 'utf8').includes(READY)) {
      const problem = await Promise.race([stopped, sleep(LOOK_EVERY)]);
      if (problem) throw problem;
    }
  }

  return {
    ready: untilReady(),
    stopped,
    async stop() {
      interrupt();
      await stopped;
    },
  };
}
