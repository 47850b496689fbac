import { plainWords } from '../../text/words';

/** The small words inside a name, as in Stoke-on-Trent and Chester-le-Street. */
export const JOINING_WORDS = new Set(
  'on upon under in le la en by next super and the of de cum with ar y yr'.split(' '),
);

const SAME_WORDS = [
  ['st', 'saint'],
  ['on', 'upon'],
  ['and', ''],
  ['the', ''],
];

/** Each such word doubles the count, so a freak name must not be followed all the way. */
const MOST_SPELLINGS = 16;

const SPELLINGS = new Map(SAME_WORDS.flatMap(group => group.map(word => [word, group] as const)));

/** What is left of a name without case, spaces, accents or punctuation. */
export const keyOf = (text: string): string => plainWords(text).join('');

/** The key of each way to spell these words. */
export const keysOf = (words: string[]): string[] =>
  words.reduce(
    (keys, word) =>
      (SPELLINGS.get(word) ?? [word])
        .flatMap(next => keys.map(key => key + next))
        .slice(0, MOST_SPELLINGS),
    [''],
  );

/** What people call a town for short: Stoke, Weston, Leamington. */
export function shortForm(words: string[]): string[] {
  const ends = words.findIndex((word, n) => n > 0 && (JOINING_WORDS.has(word) || word === 'spa'));
  return words.slice(words[0] === 'royal' ? 1 : 0, ends < 0 ? undefined : ends);
}

/** Whether at most one letter is wrong, missing, extra or swapped with its neighbour. */
export function isWithinOneSlip(typed: string, key: string): boolean {
  const extra = typed.length - key.length;
  if (Math.abs(extra) > 1) return false;
  let at = 0;
  while (at < typed.length && typed[at] === key[at]) at += 1;
  if (extra > 0) return typed.endsWith(key.slice(at));
  if (extra < 0) return key.endsWith(typed.slice(at));
  const isSwap = typed[at] === key[at + 1] && typed[at + 1] === key[at];
  return key.endsWith(typed.slice(at + (isSwap ? 2 : 1)));
}
