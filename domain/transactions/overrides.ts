// The categories that a customer has chosen for counterparties, oldest choice first.
import dropRightWhile from 'lodash-es/dropRightWhile';
import findLast from 'lodash-es/findLast';
import groupBy from 'lodash-es/groupBy';
import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import { cutText } from '../text/characters';
import { cleanLine } from '../text/clean';
import { LEGAL_FORMS, nameWords } from '../text/words';
import type { Category } from './categories';
import { type Transaction, UNNAMED } from './model';

export interface Override {
  key: string;
  category: Category;
  /** Missing where 1.0.0 stored the choice and its direction is not yet known, so it covers both. */
  direction?: Transaction['direction'];
  /** Missing on a choice that 1.0.0 stored, whose key is a `firstFormatKey`. */
  format?: 2;
}

/** Folding can lengthen a name many times over, and all of an account's keys share one document. */
const LONGEST_KEY = 100;

/** Names that fold to the same letters are one counterparty, whatever their spacing or legal form. */
export function counterpartyKey(name: string): string {
  const words = dropRightWhile(nameWords(name), word => LEGAL_FORMS.includes(word));
  return cutText(words.join('') || cleanLine(name), LONGEST_KEY);
}

type Party = Pick<Transaction, 'counterparty' | 'direction'>;

/** A choice carries on to later entries only if it is about someone in particular. */
export const isNamed = ({ counterparty }: Party): boolean =>
  !Object.values(UNNAMED).includes(counterparty);

/** How 1.0.0 made a key. It must never change, as it is the only way to find what was stored. */
const firstFormatKey = (name: string) =>
  name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'‘’ʼ`]/g, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '') || name.trim();

export const overrideFor = ({ counterparty, direction }: Party, category: Category): Override => ({
  key: counterpartyKey(counterparty),
  category,
  direction,
  format: 2,
});

export function appliesTo({ counterparty, direction }: Party): (override: Override) => boolean {
  const keys = { 1: firstFormatKey(counterparty), 2: counterpartyKey(counterparty) };
  return override =>
    override.key === keys[override.format ?? 1] && (override.direction ?? direction) === direction;
}

export const chosenCategory = (overrides: Override[], party: Party): Category | undefined =>
  isNamed(party) ? findLast(overrides, appliesTo(party))?.category : undefined;

export type ChosenEntry = Party & Pick<Transaction, 'category' | 'postedAt'>;

/**
 * Gives each of 1.0.0's choices its present key and its direction, from `chosen`, the entries that
 * have a customer's category. If two choices merge, the later stands.
 */
export function rekeyed(overrides: Override[], chosen: ChosenEntry[]): Override[] {
  const oldestFirst = sortBy(chosen, 'postedAt');
  const byOldKey = new Map(
    Object.entries(groupBy(oldestFirst, entry => firstFormatKey(entry.counterparty))),
  );

  function upgraded({ key, category }: Override): Override[] {
    const entries = byOldKey.get(key) ?? [];
    // Later entries took the category whichever way they went, so only the first was surely chosen.
    const direction = entries.find(entry => entry.category === category)?.direction;
    if (!direction) return [{ key: counterpartyKey(key), category, format: 2 }];
    return entries.map(({ counterparty }) => overrideFor({ counterparty, direction }, category));
  }

  const all = overrides.flatMap(override => (override.format ? override : upgraded(override)));
  return uniqBy(all.reverse(), ({ key, direction }) => `${direction} ${key}`).reverse();
}
