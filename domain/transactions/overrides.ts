// The categories that a customer has chosen for counterparties, oldest choice first.
import findLast from 'lodash-es/findLast';
import uniqBy from 'lodash-es/uniqBy';
import { cutText } from '../text/characters';
import { cleanLine } from '../text/clean';
import { nameWords } from '../text/words';
import type { Category } from './categories';

export interface Override {
  key: string;
  category: Category;
  /** Missing on a choice that 1.0.0 stored, whose key is a `firstFormatKey`. */
  format?: 2;
}

/** Folding can lengthen a name many times over, and all of an account's keys share one document. */
const LONGEST_KEY = 100;

/** Names that fold to the same letters, whatever their spacing, are one counterparty. */
export const counterpartyKey = (name: string): string =>
  cutText(nameWords(name).join('') || cleanLine(name), LONGEST_KEY);

/** How 1.0.0 made a key. It must never change, as it is the only way to find what was stored. */
const firstFormatKey = (name: string) =>
  name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'‘’ʼ`]/g, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '') || name.trim();

export const overrideFor = (name: string, category: Category): Override => ({
  key: counterpartyKey(name),
  category,
  format: 2,
});

export function appliesTo(name: string): (override: Override) => boolean {
  const keys = { 1: firstFormatKey(name), 2: counterpartyKey(name) };
  return ({ key, format }) => key === keys[format ?? 1];
}

export const chosenCategory = (overrides: Override[], name: string): Category | undefined =>
  findLast(overrides, appliesTo(name))?.category;

/**
 * Gives each of 1.0.0's choices its present key. An old key has lost its spaces, so the new one is
 * made from `names`, the counterparties that were given a category. If two merge, the later stands.
 */
export function rekeyed(overrides: Override[], names: Iterable<string>): Override[] {
  const namesByOldKey = new Map<string, string[]>();
  for (const name of names) {
    const key = firstFormatKey(name);
    namesByOldKey.set(key, [...(namesByOldKey.get(key) ?? []), name]);
  }
  const all = overrides.flatMap(override => {
    const { key, category, format } = override;
    if (format) return override;
    return (namesByOldKey.get(key) ?? [key]).map(name => overrideFor(name, category));
  });
  return uniqBy(all.reverse(), 'key').reverse();
}
