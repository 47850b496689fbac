import '../emulators/stayLocal';
import { cp, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import difference from 'lodash-es/difference';
import uniq from 'lodash-es/uniq';
import { build } from 'rolldown';
import { CALL_NAMES } from '../../domain/contract';
import { callableOf } from '../../domain/routing';
import deployed from '../../functions/package.json';
import { PROJECT_ID } from '../emulators/address';
import { functionsBuild, RELEASE_ENTRY } from '../emulators/functionsBuild';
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
    for (const file of ['package.json', dirname(deployed.main)])
      await cp(join(FOLDER, file), join(copy, file), { recursive: true });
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

/** The files, such as fonts, that `code` finds with `require.resolve`. The bundler doesn't list them. */
const resolvedIn = (code: string) => code.match(/(?<=require\.resolve\(")[^"]+/g) ?? [];

/** Builds the functions for a deploy, and gives the folder that holds the built files. */
export async function bundleFunctions(): Promise<string> {
  const { output } = await build(functionsBuild(RELEASE_ENTRY, FOLDER));
  const chunks = output.filter(file => file.type === 'chunk');
  requireOnlyShippedCode(
    'functions',
    chunks.flatMap(chunk => chunk.moduleIds),
  );

  const needs = difference(
    uniq(
      chunks.flatMap(chunk => [
        ...chunk.imports,
        ...chunk.dynamicImports,
        ...resolvedIn(chunk.code),
      ]),
    ),
    chunks.map(chunk => chunk.fileName),
  );
  const missing = difference(uniq(CALL_NAMES.map(callableOf)), await exportsOfCopy(needs));
  if (missing.length > 0)
    throw new SetUpProblem(`The functions bundle doesn't export ${missing.join(', ')}.`);
  return join(FOLDER, dirname(deployed.main));
}
