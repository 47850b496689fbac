import { rmSync } from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import { type BuildOptions, watch } from 'rolldown';
import deployed from '../../functions/package.json';
import type { Cleanups } from '../commands/command';
import { SetUpProblem } from './prerequisites';

export const RELEASE_ENTRY = 'functions/src/index.ts';

const isInstalledByDeploy = (id: string) =>
  Object.keys(deployed.dependencies).some(name => id === name || id.startsWith(`${name}/`));

/**
 * A deploy uploads one folder, so all but that folder's own dependencies is bundled in. Code that is
 * reached only through `import()` gets a file of its own, which a cold start never reads.
 */
export const functionsBuild = (entry: string, folder: string) =>
  ({
    input: resolve(entry),
    platform: 'node',
    external: isInstalledByDeploy,
    // Firebase searches every export of the entry for functions, so shared code must not join them.
    preserveEntrySignatures: 'strict',
    // The dev controls import directly some of what the release loads only when it is used.
    checks: { ineffectiveDynamicImport: entry === RELEASE_ENTRY },
    output: {
      // Firebase's libraries take twice as long to load from an ES module.
      format: 'cjs',
      dir: join(folder, dirname(deployed.main)),
      entryFileNames: basename(deployed.main),
      cleanDir: true,
      // All that the entry imports goes in one file, which loads faster than fifty small ones.
      codeSplitting: {
        groups: [{ name: 'start', tags: ['$initial'], test: id => id !== resolve(entry) }],
      },
      comments: { jsdoc: false, annotation: false },
    },
  }) satisfies BuildOptions;

/** Builds the functions, and again whenever their source changes. Settles with the first build. */
export function keepBuilt(entry: string, folder: string, cleanups: Cleanups): Promise<void> {
  const { output, ...options } = functionsBuild(entry, folder);
  // The folder is emptied only now, as the emulator may be loading from it during a later build.
  rmSync(output.dir, { recursive: true, force: true });
  const watcher = watch({ ...options, output: { ...output, cleanDir: false } });
  cleanups.push(() => watcher.close());
  return new Promise((built, failed) => {
    watcher.on('event', async event => {
      if (event.code === 'BUNDLE_END') built();
      if (event.code === 'ERROR') {
        console.error(event.error.message);
        failed(new SetUpProblem('The functions did not build.'));
      }
      if ('result' in event) await event.result.close();
    });
  });
}
