import { plainWords } from '../../text/words';

/** The small words inside a name, as in Stoke-on-Trent and Chester-le-Street. */
export const JOINING_WORDS = new Set(
  'on upon under in le la en by next super and the of de cum with ar y yr'.split(' '),
);

/** Words with two spellings, and words that people leave out. "Y" and "yr" are Welsh for "the". */
const IN_A_KEY = new Map(
  Object.entries({ saint: 'st', upon: 'on', and: '', the: '', y: '', yr: '' }),
);

const STREET_OR_BUILDING =
  /\d|\b(road|rd|street|lane|avenue|way|drive|place|square|sq|parade|walk|row|terrace|crescent|court|broadway|arcade|precinct|mall|centre|house|buildings?|chambers|floor|level|unit|estate|campus|library|university|retail|shopping|market)\b|\bst$|^the /i;

/** What is left of some text without case, spaces, accents or punctuation. */
export const keyOf = (text: string): string => plainWords(text).join('');

/** The same for every way to write a place's name, given its plain words. */
export const placeKey = (words: string[]): string =>
  words.map(word => IN_A_KEY.get(word) ?? word).join('') || words.join('');

/** Whether a line of an address reads as something smaller than a suburb or a village. */
export const isStreetOrBuilding = (line: string): boolean => STREET_OR_BUILDING.test(line);
