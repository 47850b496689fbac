import sortedIndex from 'lodash-es/sortedIndex';
import { plainWords } from '../../text/words';
import { milesBetween, type Point } from './distance';
import { placeKey } from './spelling';

/** Anywhere that the finder can measure from. */
export interface Place {
  /** A `spot` is a postcode, a branch or the phone's position. */
  kind: 'settlement' | 'county' | 'spot';
  name: string;
  /** Tells it from other places with the same name. */
  county: string | null;
  /** Null only for somewhere that the directory names, and that nothing puts on the map. */
  point: Point | null;
  /** From 0 to 35, rising with its extent. Only towns and cities reach `TOWN_SIZE`. */
  size: number;
}

export const TOWN_SIZE = 18;

export const spotAt = (point: Point | null, name: string): Place => ({
  kind: 'spot',
  name,
  county: null,
  point,
  size: 0,
});

export const milesFrom = ({ point }: Pick<Place, 'point'>, other: Point | null): number =>
  point && other ? milesBetween(point, other) : Infinity;

/** One way to type a place. */
export interface Name {
  key: string;
  /** Its plain words, which tell New Quay from Newquay. */
  spelling: string;
  place: Place;
  /** False for a short, Welsh or everyday name. */
  isOwn: boolean;
}

export function nameFor(place: Place, written: string, isOwn: boolean): Name {
  const words = plainWords(written);
  return { key: placeKey(words), spelling: words.join(' '), place, isOwn };
}

/** A bit for each letter that a key uses. A shift counts in 32s, so a to z each get their own. */
function lettersOf(key: string): number {
  let letters = 0;
  for (let at = 0; at < key.length; at += 1) letters |= 1 << key.charCodeAt(at);
  return letters;
}

function hasAtMost(most: number, letters: number): boolean {
  let left = letters;
  // Each turn clears the lowest bit that is set.
  for (let cleared = 0; cleared < most; cleared += 1) left &= left - 1;
  return left === 0;
}

export function indexNames(names: Name[]) {
  const all = [...names].sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));
  const keys = all.map(({ key }) => key);
  const letters = Int32Array.from(keys, lettersOf);
  const byKey = new Map<string, Name[]>();
  for (const name of all) byKey.set(name.key, [...(byKey.get(name.key) ?? []), name]);
  return {
    all,
    exactly: (key: string): readonly Name[] => byKey.get(key) ?? [],
    startingWith(key: string): Name[] {
      const first = sortedIndex(keys, key);
      let end = first;
      while (keys[end]?.startsWith(key)) end += 1;
      return all.slice(first, end);
    },
    /**
     * The names that lack at most `lacking` of a key's letters, and use at most `adding` others. It
     * rules out nearly all of them far more quickly than comparing spellings does.
     */
    withLettersOf(key: string, lacking: number, adding: number): Name[] {
      const wanted = lettersOf(key);
      const alike: Name[] = [];
      for (let n = 0; n < letters.length; n += 1) {
        const used = letters[n] ?? 0;
        if (hasAtMost(adding, used & ~wanted) && hasAtMost(lacking, wanted & ~used)) {
          alike.push(all[n] as Name);
        }
      }
      return alike;
    },
  };
}

export type NameIndex = ReturnType<typeof indexNames>;
