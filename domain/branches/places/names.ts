import sortedIndexBy from 'lodash-es/sortedIndexBy';
import { plainWords } from '../../text/words';
import type { Point } from './distance';
import { keysOf, shortForm } from './spelling';

export interface Place {
  name: string;
  /** Tells it from other places with the same name. */
  county: string | null;
  point: Point | null;
  /** How likely it is to be the one meant: its population, marked down where no customer lives. */
  weight: number;
}

/** One way to type a place. */
export interface Name {
  key: string;
  /** The key of its first word. */
  firstWord: string;
  place: Place;
  /** False for a short, Welsh or everyday name. */
  isOwn: boolean;
}

export function namesFor(place: Place, written: string, isOwn: boolean): Name[] {
  const words = plainWords(written);
  const short = shortForm(words);
  const spell = (these: string[], own: boolean) =>
    keysOf(these).map(key => ({ key, firstWord: these[0] ?? '', place, isOwn: own }));
  return [...spell(words, isOwn), ...(short.length < words.length ? spell(short, false) : [])];
}

export function indexNames<Entry extends Name>(names: Entry[]) {
  const all = [...names].sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));
  const before = (key: string) => sortedIndexBy<{ key: string }>(all, { key }, name => name.key);
  return {
    all,
    exactly: (key: string) => all.slice(before(key), before(`${key} `)),
    startingWith: (key: string) => all.slice(before(key), before(`${key}\uffff`)),
  };
}
