import { relative, sep } from 'node:path';

const TOOLING = ['dev', 'test'];

/** Fails if any of the files that went into a release bundle is this project's tooling. */
export function requireOnlyShippedCode(bundle: string, sources: string[]): void {
  const strays = sources
    .map(source => relative('.', source))
    .filter(path => TOOLING.some(folder => path.startsWith(folder + sep)));
  if (strays.length > 0)
    throw new Error(`The ${bundle} bundle holds code that must not ship:\n${strays.join('\n')}`);
}
