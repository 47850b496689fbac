import { startScratchEmulators } from '../emulators/scratchEmulators';
import { command, commandArgs, run } from './command';

command(async cleanups => {
  await startScratchEmulators(cleanups);
  await run('vitest', ['run', '--project=server', ...commandArgs]);
});
