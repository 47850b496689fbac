import { nameWords } from '../text/words';

/** A name is found by its first eight words, which make 36 keys. */
const MOST_WORDS = 8;

const wordsOf = (name: string) => [...new Set(nameWords(name))];

const keyOf = (words: string[]) => [...words].sort().join(' ');

/**
 * What an agent's search finds a name by: each word, and each pair of words. The pairs let one query
 * find "John Smith" without reading every John or every Smith.
 */
export const nameKeysOf = (name: string): string[] =>
  wordsOf(name)
    .slice(0, MOST_WORDS)
    .flatMap((word, at, words) => [
      word,
      ...words.slice(at + 1).map(later => keyOf([word, later])),
    ]);

/** A person's details, as they are written to their user. */
export const withNameKeys = <Person extends { fullName: string }>(person: Person) => ({
  ...person,
  nameKeys: nameKeysOf(person.fullName),
});

/** Callers add or leave out these words freely, so a search ignores them. */
const OPTIONAL_WORDS = new Set(['mr', 'mrs', 'ms', 'miss', 'mx', 'dr', 'the', 'ltd', 'limited']);

/** The key to look a typed name up by, and a test of whether a name that it finds has every word. */
export function nameSearchFor(typed: string) {
  const all = wordsOf(typed);
  const needed = all.filter(word => !OPTIONAL_WORDS.has(word));
  const words = needed.length > 0 ? needed : all;
  return {
    key: keyOf([...words].sort((a, b) => b.length - a.length).slice(0, 2)),
    matches: (name: string) => words.every(word => nameWords(name).includes(word)),
  };
}
