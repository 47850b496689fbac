import { createHash } from 'node:crypto';

/** The same parts always give the same id, which is safe in a path whatever they hold. */
export const derivedId = (...parts: (string | null)[]): string =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);
