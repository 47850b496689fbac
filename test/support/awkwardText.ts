// Written out by code point, so that the tests don't take their answers from the rule under test.
import { fc } from './seeded';

export const INVISIBLES = [
  ...'\u0000\u0007\u001b\u007f\u009b\u00ad\u061c\u115f\u180e\u200b\u200e\u200f\u202a\u202c\u202e',
  ...'\u2060\u2066\u2069\u3164\ufeff\uffa0\ufff9\ufffc\uffff\u{e0001}\u{e0041}',
];

export const EMOJI = {
  welshFlag: '🏴\u{e0067}\u{e0062}\u{e0077}\u{e006c}\u{e0073}\u{e007f}',
  family: '👨\u200d👩\u200d👧',
  mechanic: '👩🏽\u200d🔧',
  rainbowFlag: '🏳\ufe0f\u200d🌈',
  keycap: '1\ufe0f\u20e3',
  heart: '❤\ufe0f',
  unionFlag: '🇬🇧',
};

const HALVES = ['\ud83d', '\ude00'];
const STRAY_SHAPERS = ['\u200c', '\u200d', '\ufe0f', '\u{e0067}'];
const GAPS = [' ', '\t', '\n', '\r\n', '\u0085', '\u00a0', '\u2028', '\u2800', '\u3000'];
const LETTERS = ['a', 'ł', 'İ', 'ß', 'w\u0302', '\u0301', '𠮷', 'ﷺ', 'ש', 'रा', '한', '１', '&'];

/** Up to `maxLength` awkward pieces, and now and then any code point at all. */
export const awkwardText = maxLength =>
  fc.string({
    minLength: 1,
    maxLength,
    unit: fc.oneof(
      ...[INVISIBLES, Object.values(EMOJI), HALVES, STRAY_SHAPERS, GAPS, LETTERS].map(pieces =>
        fc.constantFrom(...pieces),
      ),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    ),
  });

/** `text` as a paste might bring it: the same to the eye, with invisible characters among it. */
export const pasted = text =>
  fc
    .array(fc.tuple(fc.nat(), fc.constantFrom(...INVISIBLES)), { minLength: 1, maxLength: 4 })
    .map(insertions => {
      const characters = [...text];
      for (const [at, hidden] of insertions) characters.splice(at % (text.length + 1), 0, hidden);
      return characters.join('');
    });

export const isUnclean = text =>
  !text.isWellFormed() || [...INVISIBLES, ...'\t\r\u0085\u2028'].some(each => text.includes(each));

/** Every string in a value, at any depth, keys included. */
export const stringsIn = value =>
  typeof value === 'string'
    ? [value]
    : Object.entries(value ?? {})
        .flat()
        .flatMap(stringsIn);
