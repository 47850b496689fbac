import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import { isWithinOneSlip } from '../../text/words';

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
  lnwick: 'nick',
  rwic: 'ric',
};
const NOT_SAID_SO = new RegExp(Object.keys(AS_SAID).join('|'), 'g');

const asSaid = (key: string) => key.replace(NOT_SAID_SO, part => AS_SAID[part] ?? part);

export const isSlipFor = (typed: string, key: string): boolean =>
  typed.length >= SHORTEST_SLIP && isWithinOneSlip(typed, key);

export const isSlipForStartOf = (typed: string, key: string): boolean =>
  typed.length >= SHORTEST_BY_EAR &&
  [-1, 0, 1].some(extra => isWithinOneSlip(typed, key.slice(0, typed.length + extra)));

/**
 * Gives a measure of how badly `typed` would be spelt if it meant a key: 1 for a slip of the finger,
 * more for spelling by ear or two slips, and Infinity if it can't have meant it.
 */
export function misspellingOf(typed: string): (key: string) => number {
  const said = asSaid(typed);
  const sounds = doubleMetaphone(said);
  return key => {
    if (isSlipFor(typed, key)) return 1;
    const longerBy = key.length - typed.length;
    if (typed.length < SHORTEST_BY_EAR || longerBy < -2 || longerBy > 5) return Infinity;
    const keySaid = asSaid(key);
    const edits = distance(said, keySaid);
    if (edits > Math.max(said.length, keySaid.length) * MOST_WRONG) return Infinity;
    if (doubleMetaphone(keySaid).some(sound => sounds.includes(sound))) return 1 + edits / 4;
    return edits <= 2 && typed.length >= SHORTEST_WITH_TWO_SLIPS ? 2.5 : Infinity;
  };
}
