import uniq from 'lodash-es/uniq';
import { isWithinOneSlip, plainWords } from '../../text/words';
import {
  closestOf,
  gazetteer,
  isCounty,
  placesInCounty,
  POST_TOWN_MILES,
} from '../places/gazetteer';
import type { Name, Place } from '../places/names';
import { JOINING_WORDS } from '../places/spelling';
import { isStreetOrBuilding } from '../places/streets';
import type { DirectoryName, Network } from './network';

/** How much of a place's weight it keeps, by how much of its name was typed. */
const FIT = { otherName: 0.3, firstWord: 0.01, partOfWord: 0.002 };
const HAS_A_BRANCH = 4;

/** Above any population: a town that the directory names, typed in full, always comes first. */
const CERTAIN = 1e9;

const SHORTEST_SLIP = 3;
const SHORTEST_UNFINISHED_SLIP = 5;

const FILLER = new Set(
  'royal spa city town centre central north south east west of the y yr in near branch branches bank uk england wales'.split(
    ' ',
  ),
);

const gist = (words: string[]) => words.filter(word => !FILLER.has(word)).join('');

function likelihood(name: Name | DirectoryName, typed: string): number {
  const isWhole = name.key === typed;
  const inDirectory = 'isPostTown' in name;
  if (inDirectory && name.isPostTown && name.isOwn && isWhole) return CERTAIN + name.place.weight;
  const extent = isWhole ? 1 : typed.startsWith(name.firstWord) ? FIT.firstWord : FIT.partOfWord;
  const fit = extent * (name.isOwn ? 1 : FIT.otherName);
  return name.place.weight * fit * (inDirectory ? HAS_A_BRANCH : 1);
}

/** The places that `names` stand for, likeliest first. With nothing `typed`, each counts as whole. */
const ranked = (names: Name[], typed?: string): Place[] =>
  uniq(
    names
      .map(name => ({ place: name.place, score: likelihood(name, typed ?? name.key) }))
      .sort((a, b) => b.score - a.score)
      .map(({ place }) => place),
  );

/** A town that has a council of its own is still said to be in the county beside it. */
function besideCounty(places: Place[], county: string): Place[] {
  const inCounty = placesInCounty(county);
  if (inCounty.length === 0) return places;
  return places.filter(({ point }) => closestOf(inCounty, point, POST_TOWN_MILES));
}

/** Each way to take a search as a place. All give places, likeliest first. */
export function meaningsOf(words: string[], { names, branchesIn }: Network) {
  const key = words.join('');
  const named = (text: string) => [...names.exactly(text), ...gazetteer().exactly(text)];
  const started = [...names.startingWith(key), ...gazetteer().startingWith(key)];
  const slipsAmong = (all: Name[]) =>
    key.length < SHORTEST_SLIP ? [] : ranked(all.filter(name => isWithinOneSlip(key, name.key)));

  /** "Newport, Shropshire", "Abingdon-on-Thames", "Leeds city centre" */
  function qualified(): Place[] {
    const lead = words.findIndex(word => !FILLER.has(word));
    for (let ends = words.length; ends > lead; ends -= 1) {
      const rest = words.slice(ends);
      const county = gist(rest);
      for (let starts = 0; starts <= lead; starts += 1) {
        const found = named(words.slice(starts, ends).join(''));
        const inCounty = found.filter(({ place }) =>
          [place, ...(branchesIn.get(place) ?? [])].some(each =>
            gist(plainWords(each.county ?? '')).includes(county),
          ),
        );
        if (inCounty.length > 0) return uniq([...ranked(inCounty), ...ranked(found)]);
        const own = ranked(found.filter(({ isOwn }) => isOwn));
        if (own.length === 0) continue;
        if (JOINING_WORDS.has(rest[0] ?? '')) return own;
        const beside = isCounty(rest.join('')) ? besideCounty(own, county) : [];
        if (beside.length > 0) return uniq([...beside, ...own]);
      }
    }
    return [];
  }

  /** "Pride Hill, Shrewsbury", "Hessle, Hull", "Tooting Broadway" */
  function inAddress(): Place[] {
    const cuts = words
      .slice(1)
      .map((_, n) => ({ start: words.slice(0, n + 1), end: words.slice(n + 1) }));
    for (const { start, end } of cuts) {
      const isAfterStreet = isStreetOrBuilding(start.join(' '));
      const towns = ranked(
        named(end.join('')).filter(
          ({ place, isOwn }) => isAfterStreet || (isOwn && branchesIn.has(place)),
        ),
      );
      if (!towns[0] || isStreetOrBuilding(end.at(-1) ?? '')) continue;
      const suburb = closestOf(ranked(named(start.join(''))), towns[0].point, POST_TOWN_MILES);
      return suburb ? [suburb] : towns;
    }
    const beforeStreet = cuts
      .filter(({ end }) => isStreetOrBuilding(end.join(' ')))
      .map(({ start }) => ranked(named(start.join('')).filter(({ isOwn }) => isOwn)));
    return beforeStreet.filter(towns => towns.length > 0).at(-1) ?? [];
  }

  return {
    exact: new Set(named(key).map(({ place }) => place)),
    /** Places of just that name, and places with a branch whose name starts that way. */
    plain: () =>
      ranked(
        started.filter(name => name.key === key || branchesIn.has(name.place)),
        key,
      ),
    slipForBranch: () => slipsAmong(names.all),
    unfinished: () => ranked(started, key),
    qualified,
    inAddress,
    slip: () => slipsAmong(gazetteer().all),
    unfinishedSlip: () =>
      key.length < SHORTEST_UNFINISHED_SLIP
        ? []
        : ranked(
            names
              .startingWith(key.charAt(0))
              .filter(name =>
                [-1, 0, 1].some(n => isWithinOneSlip(key, name.key.slice(0, key.length + n))),
              ),
          ),
  };
}
