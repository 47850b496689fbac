import { mkdir, readFile } from 'node:fs/promises';
import { outputOf } from './outputOf';
import { requireOnlyShippedCode } from './shipped';

const HERMES_BUILDS: Partial<Record<NodeJS.Platform, string>> = { darwin: 'osx', win32: 'win64' };
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMES_BUILDS[process.platform] ?? 'linux64'}-bin/hermesc`;

/** Builds index.js as a native release build does, and gives the bytecode's path. */
export async function bundlePhone(platform: 'android' | 'ios'): Promise<string> {
  const folder = `.local/bundle/${platform}`;
  const script = `${folder}/index.js`;
  const sourceMap = `${script}.map`;
  const bytecode = `${folder}/index.hbc`;
  await mkdir(folder, { recursive: true });

  await outputOf(process.execPath, [
    ...['node_modules/react-native/cli.js', 'bundle', '--entry-file', 'index.js'],
    ...['--platform', platform, '--dev', 'false', '--minify', 'false', '--max-workers', '2'],
    ...['--bundle-output', script, '--sourcemap-output', sourceMap, '--assets-dest', folder],
  ]);
  const { sources } = JSON.parse(await readFile(sourceMap, 'utf8')) as { sources: string[] };
  requireOnlyShippedCode(platform, sources);

  await outputOf(HERMESC, [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    '-out',
    bytecode,
    script,
  ]);
  return bytecode;
}
