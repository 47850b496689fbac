import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import groupBy from 'lodash-es/groupBy';
import { isWithinOneSlip } from '../../text/words';
import type { Name, NameIndex } from '../places/names';

const SHORTEST_SLIP = 3;
const SHORTEST_BY_EAR = 5;
const SHORTEST_WITH_TWO_SLIPS = 8;

/** The share of its letters that a name spelt by ear may have wrong. */
const MOST_WRONG = 0.4;

/** Parts of English place names that are not said as they are written, as in Leicester and Warwick. */
const AS_SAID: Record<string, string> = {
  encester: 'ensester',
  rcester: 'ster',
  cester: 'ster',
  borough: 'bra',
  brough: 'bra',
  burgh: 'bra',
  boro: 'bra',
  mouth: 'muth',
  leominster: 'lemster',
  lnwick: 'nick',
  rwic: 'ric',
};
const NOT_SAID_SO = new RegExp(Object.keys(AS_SAID).join('|'), 'g');

const asSaid = (key: string) => key.replace(NOT_SAID_SO, part => AS_SAID[part] ?? part);

/** The same for a name and for how it is said: Bicester and Bister, or Norwich and Norridge. */
const spokenKey = (key: string) =>
  asSaid(key)
    .replace(/w?i(dge|t?ch)$/, 'ich')
    .replace(/(.)\1/g, '$1');

/** Gives the function that lists the names that are not said as written, and are said as `typed`. */
export function indexBySpeech({ all }: NameIndex): (typed: string) => Name[] {
  const irregular = all.filter(({ key }) => key.endsWith('wich') || asSaid(key) !== key);
  const names = new Map(Object.entries(groupBy(irregular, ({ key }) => spokenKey(key))));
  return typed => names.get(spokenKey(typed)) ?? [];
}

/** The names that `typed` is one wrong, missing, extra or swapped letter away from. */
export const slipsFor = (typed: string, names: NameIndex): Name[] =>
  typed.length < SHORTEST_SLIP
    ? []
    : names.withLettersOf(typed, 1, 1).filter(({ key }) => isWithinOneSlip(typed, key));

/** The same for a name that is not yet finished. Its first letter must be right. */
export const slipsForStart = (typed: string, names: NameIndex): Name[] =>
  typed.length < SHORTEST_BY_EAR
    ? []
    : names
        .startingWith(typed.charAt(0))
        .filter(({ key }) =>
          [-1, 0, 1].some(extra => isWithinOneSlip(typed, key.slice(0, typed.length + extra))),
        );

/**
 * Gives a measure of how badly `typed` would be spelt if it meant a key: 1 for a slip of the finger,
 * more for spelling by ear or two slips, and Infinity if it can't have meant it.
 */
function misspellingOf(typed: string): (key: string) => number {
  const said = asSaid(typed);
  const sounds = doubleMetaphone(said);
  return key => {
    if (isWithinOneSlip(typed, key)) return 1;
    const longerBy = key.length - typed.length;
    if (longerBy < -2 || longerBy > 5) return Infinity;
    const keySaid = asSaid(key);
    const edits = distance(said, keySaid);
    if (edits > Math.max(said.length, keySaid.length) * MOST_WRONG) return Infinity;
    if (doubleMetaphone(keySaid).some(sound => sounds.includes(sound))) return 1 + edits / 4;
    return edits <= 2 && typed.length >= SHORTEST_WITH_TWO_SLIPS ? 2.5 : Infinity;
  };
}

/** The names that `typed` could be a misspelling of, each with how bad a misspelling it would be. */
export function guessesAt(typed: string, indexes: NameIndex[]): Map<Name, number> {
  const misspelling = misspellingOf(typed);
  const guesses = new Map<Name, number>();
  for (const names of indexes) {
    const isByEar = typed.length >= SHORTEST_BY_EAR;
    for (const name of isByEar ? names.withLettersOf(typed, 2, 3) : slipsFor(typed, names)) {
      const badness = misspelling(name.key);
      if (badness < Infinity) guesses.set(name, badness);
    }
  }
  return guesses;
}
