import countBy from 'lodash-es/countBy';
import escapeRegExp from 'lodash-es/escapeRegExp';
import { textAt, textsAt, valuesAt } from './loose';

/** Takes the bank's own name off the front of a branch's name or address line. */
export interface Brand {
  offName(name: string): string;
  offAddress(line: string): string;
}

const MOST = 0.7;
const FEWEST_TO_SHOW_A_HABIT = 3;
const MOST_WORDS_IN_A_BRAND = 8;
const TITLES = '( (bank|branch|building society|plc|uk|ltd|limited))';
const GAP = '([ ,:–-]+|$)';

const wordsOf = (text: string) => text.toLowerCase().split(' ');

/** The words that most of `names` start with. */
function sharedStart(names: string[][]): string[] {
  for (let shared: string[] = []; ;) {
    const length = shared.length + 1;
    const starts = names.filter(name => name.length >= length).map(name => name.slice(0, length));
    const counts = countBy(starts, start => start.join(' '));
    const common = starts.find(start => (counts[start.join(' ')] ?? 0) >= names.length * MOST);
    if (!common) return shared;
    shared = common;
  }
}

/** A branch's name, up to the first word that its address also has, and so says where it is. */
function wordsBeforePlace(entry: unknown, brandWords: string[]): string[] {
  const postal = valuesAt(entry, 'PostalAddress');
  const address = ['AddressLine', 'StreetName', 'TownName'].flatMap(name => textsAt(postal, name));
  const local = wordsOf(address.join(' '));
  const words = wordsOf(textAt(entry, 'Name')).slice(0, MOST_WORDS_IN_A_BRAND);
  const ends = words.findIndex(word => local.includes(word) && !brandWords.includes(word));
  return ends < 0 ? words : words.slice(0, ends);
}

/** `BrandName` may be a code ("NWB"), so the name is also learned from the branches themselves. */
export function learnBrand(brandName: string, entries: unknown[]): Brand {
  const brandWords = wordsOf(brandName);
  const named = entries.filter(entry => textAt(entry, 'Name'));
  const shared = sharedStart(named.map(entry => wordsBeforePlace(entry, brandWords)));
  const habit = (
    entries.length < FEWEST_TO_SHOW_A_HABIT
      ? shared.filter(word => brandWords.includes(word))
      : shared
  ).join(' ');
  const names = [habit, brandName, brandWords[0]].filter(Boolean).map(escapeRegExp).join('|');

  // "Halifax Road" is not named after the bank, so the bank's bare name is removed only if its
  // branches usually start with it.
  const titled = new RegExp(`^(${names})(${TITLES}+${GAP}|$)`, 'i');
  const bare = new RegExp(`^(${names})${TITLES}*${GAP}`, 'i');
  const off = (start: RegExp) => (text: string) =>
    text.replace(start, '').replace(/^\((.*)\)$/, '$1');
  return { offName: off(habit ? bare : titled), offAddress: off(titled) };
}
