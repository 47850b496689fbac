import min from 'lodash-es/min';
import once from 'lodash-es/once';
import partition from 'lodash-es/partition';
import sortBy from 'lodash-es/sortBy';
import sortedIndex from 'lodash-es/sortedIndex';
import uniq from 'lodash-es/uniq';
import { POST_TOWN_MILES, villagesLike } from '../places/gazetteer';
import { milesFrom, type Name, type Place, TOWN_SIZE } from '../places/names';
import { isStreetOrBuilding, JOINING_WORDS, keyOf, placeKey } from '../places/spelling';
import { inFull } from './abbreviations';
import { guessesAt, indexBySpeech, slipsFor, slipsForStart } from './guesses';
import type { Network } from './network';

/** A town with a council of its own is still said to be in a county whose middle is this near. */
const COUNTY_MILES = 40;

const MOST_ADDRESSES = 20;

const FILLER = new Set(
  'royal spa city town village centre central north south east west of in near nr branch branches bank uk england wales'.split(
    ' ',
  ),
);

/** Whether a search stops part of the way through a word that keys change or leave out. */
const isMidWord = (words: string[]) => / (up|upo|an|th)$/.test(words.join(' '));

/** The first of these ways to take a search that gives any places. */
function firstOf(...ways: (() => Place[])[]): Place[] {
  for (const way of ways) {
    const places = way();
    if (places.length > 0) return uniq(places);
  }
  return [];
}

/** Gives the function that lists the places that some plain words may mean, likeliest first. */
export function meaningsIn({ towns, branchesIn, addresses }: Network) {
  const hasBranch = (place: Place) => branchesIn.has(place);
  const isTown = (place: Place) => place.size >= TOWN_SIZE || hasBranch(place);

  /** Under 1 in all, so that it chooses between spellings only if they are nearly as good. */
  const fame = (place: Place) =>
    Number(isTown(place)) * 0.4 + Number(hasBranch(place)) * 0.3 + place.size / 125;

  const ranked = (names: Name[], fit: (name: Name) => number = () => 0) =>
    names
      .map(name => ({ place: name.place, score: fit(name) + fame(name.place) }))
      .sort((a, b) => b.score - a.score)
      .map(({ place }) => place);

  /**
   * Towns first, then those whose own name it is, then those spelt just so. Spelling counts most
   * when it has a word that keys leave out, so that The Hyde is not taken for Hyde.
   */
  function named(words: string[]): Place[] {
    const [key, typed] = [placeKey(words), words.join(' ')];
    const forSpelling = words.some(word => word === 'the' || word === 'y') ? 8 : 1;
    return ranked(
      [...towns.exactly(key), ...villagesLike(key).exactly(key)],
      ({ place, isOwn, spelling }) =>
        Number(isTown(place)) * 4 + Number(isOwn) * 2 + Number(spelling === typed) * forSpelling,
    );
  }

  /** "Tooting" for Tooting Graveney */
  function withFirstWords(words: string[]): Place[] {
    const [key, start] = [placeKey(words), `${words.join(' ')} `];
    const names = [...towns.startingWith(key), ...villagesLike(key).startingWith(key)];
    return ranked(names.filter(({ spelling }) => spelling.startsWith(start)));
  }

  /** Those of `places` that are in the county, or near the town, that `words` start with. */
  function within(places: Place[], words: string[]): Place[] {
    const key = words.join('');
    const inCounty = places.filter(({ county }) => keyOf(county ?? '').includes(key));
    if (inCounty.length > 0) return inCounty;
    const around = towns.exactly(placeKey(words)).map(({ place }) => place);
    const reachOf = ({ kind }: Place) => (kind === 'county' ? COUNTY_MILES : POST_TOWN_MILES);
    const remoteness = (place: Place) =>
      min(around.map(other => milesFrom(other, place.point) / reachOf(other))) ?? Infinity;
    const near = sortBy(
      places.filter(place => remoteness(place) <= 1),
      place => !isTown(place),
      remoteness,
    );
    return near.length > 0 || words.length === 1 ? near : within(places, words.slice(0, -1));
  }

  /** "Newport, Shropshire", "Hessle, Hull", "Abingdon-on-Thames", "central Leeds" */
  function qualified(words: string[]): Place[] {
    const lead = words.findIndex(word => !FILLER.has(word));
    for (let ends = words.length; ends > lead; ends -= 1) {
      const rest = words.slice(ends);
      const telling = rest.filter(word => !FILLER.has(word));
      for (let starts = 0; starts <= lead; starts += 1) {
        const places = named(words.slice(starts, ends));
        if (places.length === 0) continue;
        const fitting = firstOf(
          () => (rest.length > 0 ? within(places, rest) : []),
          () => (telling.length > 0 ? within(places, telling) : places),
          () => (JOINING_WORDS.has(rest[0] ?? '') ? places.filter(isTown) : []),
        );
        if (fitting.length > 0) return [...fitting, ...places];
      }
    }
    return [];
  }

  /** "12 Church Street, Slaidburn", "Pride Hill, Shrewsbury", "Tooting Broadway" */
  function inAddress(words: string[]): Place[] {
    const cuts = words.slice(1).map((_, n) => [words.slice(0, n + 1), words.slice(n + 1)] as const);
    const endsAsStreet = (some: string[]) => isStreetOrBuilding(some.at(-1) ?? '');
    const beside = (name: string[], other: string[]) => () =>
      endsAsStreet(name)
        ? []
        : firstOf(
            () => qualified(name),
            () => (endsAsStreet(other) ? withFirstWords(name) : []),
          ).filter(place => endsAsStreet(other) || isTown(place));
    return firstOf(
      ...cuts.map(([start, end]) => beside(end, start)),
      ...cuts.map(([start, end]) => beside(start, end)).reverse(),
    );
  }

  const addressWords = once(() => uniq(addresses().flatMap(each => each.words.split(' '))).sort());
  const startsAddressWord = (word: string) =>
    addressWords()[sortedIndex(addressWords(), word)]?.startsWith(word);

  function branchesWith(words: string[]): Place[] {
    if (!words.every(startsAddressWord)) return [];
    const starts = words.map(word => ` ${word}`);
    const found = addresses().filter(each => starts.every(start => each.words.includes(start)));
    // For "Oxford Street", branches on a street of that name come before branches in Oxford.
    const phrase = starts.join('');
    const [together, apart] = partition(found, each => each.words.includes(phrase));
    return [...together, ...apart].slice(0, MOST_ADDRESSES).map(({ place }) => place);
  }

  const townsBySpeech = once(() => indexBySpeech(towns));

  function misspelt(key: string): Place[] {
    const guesses = guessesAt(key, [towns, villagesLike(key)]);
    return ranked([...guesses.keys()], name => -(guesses.get(name) ?? 0));
  }

  return function meaningsOf(typed: string[]): Place[] {
    const words = inFull(typed);
    const key = placeKey(words);
    const townsStarted = () => ranked(towns.startingWith(key), ({ isOwn }) => Number(isOwn) / 8);
    const townsSaid = () => ranked(townsBySpeech()(key));
    const townsSlipped = () => ranked(slipsFor(key, towns)).filter(isTown);

    // An exact name wins. If it is only a village's, the towns that may have been meant are offered.
    const exact = named(words);
    if (exact.some(isTown)) return uniq(exact);
    if (exact[0])
      return uniq([exact[0], ...townsSaid(), ...townsSlipped(), ...townsStarted(), ...exact]);

    return firstOf(
      townsStarted,
      () => [
        ...townsSaid(),
        ...townsSlipped().filter(hasBranch),
        ...ranked(villagesLike(key).startingWith(key)),
      ],
      () => (isMidWord(words) ? withFirstWords(words.slice(0, -1)) : []),
      () => qualified(words),
      () => branchesWith(typed),
      () => misspelt(key),
      () => ranked(slipsForStart(key, towns)),
      () => inAddress(words),
    );
  };
}
