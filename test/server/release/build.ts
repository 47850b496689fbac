// A program that builds both entries into the given folder.
import { join } from 'node:path';
import { build } from 'rolldown';
import { command, commandArgs } from '../../../dev/commands/command';
import { functionsBuild, RELEASE_ENTRY } from '../../../dev/emulators/functionsBuild';

const [folder] = commandArgs;

command(() =>
  build([
    functionsBuild(RELEASE_ENTRY, join(folder, 'shipped')),
    functionsBuild('test/server/release/entry.ts', join(folder, 'connected')),
  ]),
);
