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

/** Each word with two spellings doubles the combinations, so their number is capped. */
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
