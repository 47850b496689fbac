import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import sumBy from 'lodash-es/sumBy';

/** The size of a file, or of everything in a folder. */
export function megabytesOf(path: string): number {
  const entry = statSync(path);
  if (!entry.isDirectory()) return entry.size / 1e6;
  return sumBy(readdirSync(path), name => megabytesOf(join(path, name)));
}
