import { cutText } from './characters';

const LONGEST_QUOTED_NAME = 20;

/** Enough for "A1 Taxis" or "Studio 54", and too few for a phone number or a code. */
const MOST_DIGITS = 3;

/**
 * A name that somebody typed, made safe to put in the bank's own words. It is short and in quotes,
 * and has nothing that could end a sentence or make a web address or a phone number. Null if nothing
 * is left.
 */
export function quotedName(name: string): string | null {
  const hasLongNumber = (name.match(/\p{N}/gu) ?? []).length > MOST_DIGITS;
  const words = name.match(hasLongNumber ? /[\p{sc=Latin}&'’-]+/gu : /[\p{sc=Latin}\d&'’-]+/gu);
  return words && `"${cutText(words.join(' '), LONGEST_QUOTED_NAME).trim()}"`;
}
