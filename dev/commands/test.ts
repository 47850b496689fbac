import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import pMap from 'p-map';
import { SECOND } from '../../domain/time/clock';
import { SetUpProblem } from '../emulators/prerequisites';
import { type Cleanups, command } from './command';

const journeys = (shard: number) =>
  `test:e2e -- --shard=${shard}/2 --output=.local/test-results/${shard}`;

/** Longest first. Those that need emulators start their own, so any can run side by side. */
const SCRIPTS = [journeys(1), journeys(2), 'test:server', 'test:unit', 'lint', 'typecheck'];

/** Prints a script's output in one piece when it ends, and says whether it passed. */
async function passes(script: string, cleanups: Cleanups): Promise<boolean> {
  console.log(`Started ${script}`);
  const startedAt = Date.now();
  const child = spawn('npm', ['run', ...script.split(' ')], { stdio: ['ignore', 'pipe', 'pipe'] });
  cleanups.push(() => child.kill());
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk: Buffer) => output.push(chunk));
  await once(child, 'close');
  await new Promise(written => process.stdout.write(Buffer.concat(output), written));
  console.log(`Ended ${script} after ${Math.round((Date.now() - startedAt) / SECOND)} s`);
  return child.exitCode === 0;
}

command(async cleanups => {
  const concurrency = availableParallelism();
  const passed = await pMap(SCRIPTS, script => passes(script, cleanups), { concurrency });
  const failed = SCRIPTS.filter((_, n) => !passed[n]);
  if (failed.length > 0) throw new SetUpProblem(`Failed: ${failed.join('; ')}`);
  console.log('Lint, types and every test passed.');
});
