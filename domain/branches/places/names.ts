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

export function indexNames(names: Name[]) {
  const all = [...names].sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));
  const keys = all.map(({ key }) => key);
  const between = (from: string, to: string) =>
    all.slice(sortedIndex(keys, from), sortedIndex(keys, to));
  return {
    all,
    exactly: (key: string) => between(key, `${key} `),
    startingWith: (key: string) => between(key, `${key}\uffff`),
  };
}

export type NameIndex = ReturnType<typeof indexNames>;
