import deburr from 'lodash-es/deburr';
import { firstCharacterOf } from './characters';
import { cleanText, isPlainAscii, withoutInvisibles } from './clean';

const APOSTROPHES = /['‘’ʼ`´]/g;

/** Hebrew and Arabic vowel marks, and the Arabic stretching stroke, are as optional as accents. */
const VOWEL_POINTS = /[\u0591-\u05bd]|[\u05c1\u05c2]|[\u064b-\u065f]|\u0640|\u0670/g;

const WORD_IN_ANY_SCRIPT = /(?!\p{M})[\p{L}\p{N}\p{M}]+/gu;

/** `deburr` drops accents, and also spells the letters that have none to drop: ł, ø, ß, æ. */
const withPlainLetters = (text: string) =>
  deburr(withoutInvisibles(cleanText(text)).normalize('NFKD').toLowerCase())
    .replace(VOWEL_POINTS, '')
    .replaceAll('ς', 'σ');

/**
 * The one folding by which names are compared and searched: the words of `text` without case,
 * accents, apostrophes or punctuation, and with "&" as "and". Search fragments and category keys
 * are stored in this form, so a change to it needs a migration.
 */
export function plainWords(text: string): string[] {
  const joined = text.replace(APOSTROPHES, '');
  // The branch finder folds thousands of place names as it opens, and nearly all are plain already.
  const [plain, word] = isPlainAscii(joined)
    ? [joined.toLowerCase(), /[a-z\d]+/g]
    : [withPlainLetters(joined), WORD_IN_ANY_SCRIPT];
  return plain.replaceAll('&', ' and ').match(word) ?? [];
}

/** A name's plain words without "and", which is as often written "&" or "+", or left out. */
export const nameWords = (name: string): string[] =>
  plainWords(name).filter(word => word !== 'and');

/** The plain words that end a company's name, in English and Welsh. */
export const LEGAL_FORMS = ['ltd', 'limited', 'plc', 'llp', 'cyf', 'cyfyngedig'];

/** "AF" for "Alder & Finch Homes". */
export const initialsOf = (name: string): string =>
  nameWords(name).slice(0, 2).map(firstCharacterOf).join('').toUpperCase();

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

/** "1 day", "2 days" */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

export const firstNameOf = (fullName: string): string => fullName.trim().split(/\s+/)[0] ?? '';

/** A line such as "Sort code: 99-04-12" for each detail. */
export const labelledLines = (details: Record<string, string>): string =>
  Object.entries(details)
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');
