import type { BuildOptions } from 'esbuild';
import deployed from '../../functions/package.json';

/** A deploy uploads one folder, so all but that folder's own dependencies is bundled in. */
export const functionsBuild = (entry: string, folder: string): BuildOptions => ({
  entryPoints: [entry],
  outfile: `${folder}/${deployed.main}`,
  external: Object.keys(deployed.dependencies),
  bundle: true,
  platform: 'node',
  target: 'node20',
  logLevel: 'warning',
});
