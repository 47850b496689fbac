import { startScratchEmulators } from '../emulators/scratchEmulators';
import { command, commandArgs, run } from './command';

command(async cleanups => {
  await startScratchEmulators(cleanups);
  await run('jest', [...commandArgs, '--maxWorkers=2', '--selectProjects', 'server', 'rules']);
});
