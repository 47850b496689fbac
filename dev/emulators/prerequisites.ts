import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';
import which from 'which';
import { LOOPBACK } from './address';

/** Something that the person at the keyboard can put right. It is shown without a stack. */
export class SetUpProblem extends Error {}

function find(commands: string[], advice: string): string {
  const path = commands.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) throw new SetUpProblem(advice);
  return path;
}

export function findFirebase(): string {
  find(['java'], 'Java is missing. The Firestore emulator needs Java 17 or later on your PATH.');
  return find(['firebase'], 'The Firebase CLI is missing. Install firebase-tools 14 globally.');
}

export const findChromium = (): string =>
  process.env.CHROMIUM_PATH ??
  find(
    // The headless shell comes first, as it opens a page with much less work.
    ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'],
    'Chromium is missing. Put it on your PATH, or set CHROMIUM_PATH to it or to Chrome.',
  );

export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if ((await getPort({ port, host: LOOPBACK })) !== port) {
      throw new SetUpProblem(
        `Port ${port} (${name}) is in use. Stop what is using it and try again.`,
      );
    }
  }
}

/** Below the range that outgoing connections use, so that it is still free some seconds later. */
export function freePort(): Promise<number> {
  const from = randomInt(12_000, 32_000);
  return getPort({ port: portNumbers(from, from + 200), host: LOOPBACK });
}
