// The one rule for text from outside: customers, agents, the payment network and branch files.
// Callers refuse or cut text by its length first, so that none of this runs on a huge input.
// Keep the patterns as literals: Babel expands their Unicode properties, which Hermes may lack.
import { cutText } from './characters';

/**
 * Half an emoji, as a cut-off paste leaves, is not UTF-8, so Firestore can't store it. The shorter
 * form with the `u` flag is no use: Babel rewrites it for the phone to take the letter before too.
 */
const HALF_A_CHARACTER = /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;

const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;

/** A tab and the blank Braille cell both show as a gap. */
const GAP = /[\t\u2800]/g;

/** Controls other than the line feed, direction marks, and whatever else draws nothing. */
const INVISIBLE =
  /(?!\n)[\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\p{Noncharacter_Code_Point}\ufffc]/gu;

/**
 * Where an invisible character changes what is drawn, and so stays. In order: the tags of the Welsh,
 * English or Scottish flag; a keycap; an emoji's selector, and its joiner to the next emoji; and a
 * joiner inside an Arabic-script or Indic word, where it is part of the spelling.
 */
const SHAPED =
  /(\u{1f3f4}\u{e0067}\u{e0062}[\u{e0061}-\u{e007a}]{3}\u{e007f}|[#*\d]\ufe0f\u20e3|\p{Extended_Pictographic}(?:\ufe0e|\ufe0f|\p{Emoji_Modifier})?(?:\u200d(?=\p{Extended_Pictographic}))?|[\u0900-\u0dff\u0620-\u06d5](?:\u200c|\u200d)(?=[\u0900-\u0dff\u0620-\u06d5]))/u;

export const isPlainAscii = (text: string): boolean => !/[^ -~]/.test(text);

export const withoutInvisibles = (text: string): string => text.replace(INVISIBLE, '');

/** Well-formed and composed, with no control, direction or invisible characters. Lines stay. */
export function cleanText(text: string): string {
  // A branch file has hundreds of thousands of values, and nearly all need no cleaning.
  if (isPlainAscii(text)) return text;
  return (
    text
      .replace(HALF_A_CHARACTER, '\ufffd')
      .replace(LINE_BREAK, '\n')
      .replace(GAP, ' ')
      .split(SHAPED)
      // `split` puts what it captured at the odd places.
      .map((part, n) => (n % 2 === 1 ? part : withoutInvisibles(part)))
      .join('')
      .normalize('NFC')
  );
}

/** Clean text on one line, trimmed, with single spaces. */
export const cleanLine = (text: string): string => cleanText(text).replace(/\s+/g, ' ').trim();

/** A clean line whose full-width digits and letters, and long dashes, are the ordinary ones. */
export const cleanFigures = (text: string): string =>
  cleanLine(text)
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-');

/** A sort code, IBAN, postcode or other code, in capitals and without spaces or dashes. */
export const cleanCode = (text: string): string =>
  cleanFigures(text).replace(/[ -]/g, '').toUpperCase();

/** The longest string worth cleaning for `max` characters: two units each, and room for padding. */
export const longestUncleaned = (max: number): number => 2 * max + 200;

/** For a provider's text, which can't be refused: a clean line of at most `max` characters. */
export const fitLine = (text: string, max: number): string =>
  cutText(cleanLine(cutText(text.trim(), longestUncleaned(max))), max).trimEnd();
