// Payment networks carry only unaccented letters, digits and some punctuation.
import deburr from 'lodash-es/deburr';
import { firstCharacterOf } from '../text/characters';
import { cleanFigures, cleanLine } from '../text/clean';

const SPELLINGS: Record<string, string> = {
  ...Object.fromEntries([...'‘’‚ʼ`′'].map(mark => [mark, "'"])),
  ...Object.fromEntries([...'“”„«»'].map(mark => [mark, '"'])),
  ...Object.fromEntries([...'_~·•'].map(mark => [mark, '-'])),
  ...Object.fromEntries([...'\\|⁄'].map(mark => [mark, '/'])),
  '[': '(',
  ']': ')',
  '£': 'GBP',
  '€': 'EUR',
};

interface CharacterSet {
  notCarried: RegExp;
  spellings: Record<string, string>;
}

/** Those of Faster Payments, and of SWIFT, which has less punctuation. */
const CHARACTER_SETS = {
  domestic: { notCarried: /[^A-Za-z0-9 /?:().,'+#=!"%&*<>;@-]/g, spellings: {} },
  international: {
    notCarried: /[^A-Za-z0-9 /?:().,'+-]/g,
    spellings: { '&': '+', '"': "'", ';': ',', '!': '.', '#': 'No.' },
  },
} satisfies Record<string, CharacterSet>;

export type Network = keyof typeof CHARACTER_SETS;

const respell = (text: string, spellings: Record<string, string>) =>
  [...text].map(character => spellings[character] ?? character).join('');

/** "Jo’s café – May" as "Jo's cafe - May". A character with no plain form stays as it is. */
export function networkText(text: string, network: Network): string {
  // Normalising would turn an acute accent that was typed as an apostrophe into a space.
  const letters = deburr(cleanFigures(text.replaceAll('´', "'")).normalize('NFD'));
  return cleanLine(respell(respell(letters, SPELLINGS), CHARACTER_SETS[network].spellings));
}

/** The message for text that can't be made plain, or null if it can. */
export function networkTextProblem(text: string, network: Network): string | null {
  const plain = networkText(text, network).normalize('NFC');
  const at = plain.search(CHARACTER_SETS[network].notCarried);
  if (at < 0) return null;
  return `Banks can't send “${firstCharacterOf(plain.slice(at))}”. Use A to Z, numbers and simple punctuation`;
}

export const withoutUncarried = (text: string, network: Network): string =>
  networkText(text, network).replace(CHARACTER_SETS[network].notCarried, '');
