import { startTestEmulators } from '../emulators/scratchEmulators';
import { command, commandArgs, run } from './command';

command(async cleanups => {
  await startTestEmulators(cleanups);
  await run('vitest', ['run', '--project=server', ...commandArgs]);
});
