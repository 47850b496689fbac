import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const exiting = new AbortController();
process.once('exit', () => exiting.abort());

/** Runs a program out of sight. A failure carries what it printed. */
export async function outputOf(
  program: string,
  args: string[],
  options: { cwd?: string; env?: NodeJS.ProcessEnv } = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(program, args, {
    ...options,
    signal: exiting.signal,
  });
  return stdout;
}
