import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { SetUpProblem } from '../emulators/prerequisites';

/** Undone last first, however the command ends. */
export type Cleanups = (() => unknown)[];

async function withCleanups<Result>(work: (cleanups: Cleanups) => Promise<Result>) {
  const cleanups: Cleanups = [];
  try {
    return await work(cleanups);
  } finally {
    for (const cleanup of cleanups.reverse()) await cleanup();
  }
}

/** Runs an npm script's body. Ctrl-C ends it early, and still cleans up. */
export function command(
  body: (cleanups: Cleanups) => Promise<unknown>,
  statusIfInterrupted = 130,
): void {
  const interrupted = new Promise<number>(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
      process.on(signal, () => resolve(statusIfInterrupted));
  });
  withCleanups(cleanups => Promise.race([body(cleanups).then(() => 0), interrupted])).then(
    status => process.exit(status),
    (error: unknown) => {
      console.error(error instanceof SetUpProblem ? error.message : error);
      process.exit(1);
    },
  );
}

/** Runs a program in the foreground, and fails if it does. */
export async function run(program: string, args: string[], env: Record<string, string> = {}) {
  const child = spawn(program, args, { stdio: 'inherit', env: { ...process.env, ...env } });
  const stop = () => child.kill();
  process.once('exit', stop);
  const [status] = (await once(child, 'exit')) as [number | null];
  process.off('exit', stop);
  if (status !== 0) throw new SetUpProblem(`Failed: ${program} ${args.join(' ')}`);
}

export const commandArgs = process.argv.slice(2);
