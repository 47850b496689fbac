import '../emulators/stayLocal';
import { cp, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { build } from 'esbuild';
import { CALL_NAMES } from '../../domain/contract';
import deployed from '../../functions/package.json';
import { PROJECT_ID } from '../emulators/address';
import { functionsBuild } from '../emulators/functionsBuild';
import { SetUpProblem } from '../emulators/prerequisites';
import { outputOf } from './outputOf';
import { requireOnlyShippedCode } from './shipped';

const FOLDER = 'functions';

/**
 * Loads what a deploy would upload, outside the checkout and with only its declared dependencies.
 * Some of what it `needs` is loaded only during a call, so each is looked for as well.
 */
async function exportsOfCopy(needs: string[]): Promise<string[]> {
  const copy = await mkdtemp(join(tmpdir(), 'coppice-functions-'));
  try {
    for (const file of ['package.json', deployed.main])
      await cp(join(FOLDER, file), join(copy, file));
    for (const name of Object.keys(deployed.dependencies)) {
      const link = join(copy, 'node_modules', name);
      await mkdir(dirname(link), { recursive: true });
      await symlink(resolve('node_modules', name), link, 'junction');
    }
    const names = await outputOf(
      process.execPath,
      [
        '--print',
        `${JSON.stringify(needs)}.map(path => require.resolve(path)); Object.keys(require("./")).join()`,
      ],
      {
        cwd: copy,
        env: { ...process.env, NODE_PATH: '', GCLOUD_PROJECT: PROJECT_ID },
      },
    );
    return names.trim().split(',');
  } finally {
    await rm(copy, { recursive: true });
  }
}

/** Builds the functions for a deploy, and gives the bundle's path. */
export async function bundleFunctions(): Promise<string> {
  const { metafile } = await build({
    ...functionsBuild(`${FOLDER}/src/index.ts`, FOLDER),
    metafile: true,
  });
  requireOnlyShippedCode('functions', Object.keys(metafile.inputs));

  const needs = Object.values(metafile.outputs).flatMap(({ imports }) => imports);
  const exported = await exportsOfCopy([...new Set(needs.map(({ path }) => path))]);
  const missing = CALL_NAMES.filter(name => !exported.includes(name));
  if (missing.length > 0)
    throw new SetUpProblem(`The functions bundle doesn't export ${missing.join(', ')}.`);
  return join(FOLDER, deployed.main);
}
