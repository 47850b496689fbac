import sortBy from 'lodash-es/sortBy';
import { plainWords } from '../../text/words';
import type { Branch } from '../model';
import { milesBetween, type Point } from '../places/distance';
import {
  closestOf,
  gazetteer,
  loadGazetteer,
  LOCALITY_MILES,
  placeNamed,
  POST_TOWN_MILES,
} from '../places/gazetteer';
import { indexNames, type Name, namesFor, type Place } from '../places/names';
import { keyOf } from '../places/spelling';
import { isStreetOrBuilding } from '../places/streets';
import type { Steps } from '../steps';

/** A place as the directory writes it. */
export interface DirectoryName extends Name {
  isPostTown: boolean;
}

export interface Network {
  names: ReturnType<typeof indexNames<DirectoryName>>;
  /** Each place's own branches, the most central first. */
  branchesIn: Map<Place, Branch[]>;
  /** Every word of a branch's name and address, each after a space. */
  addresses: { branch: Branch; words: string }[];
}

/** For a place that only the directory knows: about a small town's. */
const UNLISTED_WEIGHT = 5000;

/** Where a branch is. Its town's centre stands in, if only one town has that name. */
export function pointOf({ point, town }: Branch): Point | null {
  if (point || !town) return point;
  const [place, namesake] = new Set(
    gazetteer()
      .exactly(keyOf(town))
      .map(name => name.place),
  );
  return place && !namesake ? place.point : null;
}

/** The suburbs and villages in a branch's name and address, as in "Tettenhall Wolverhampton". */
function localitiesOf({ name, address, town, point }: Branch): string[] {
  const [title = ''] = name.split(', ');
  const suburb = town && title.endsWith(` ${town}`) ? title.slice(0, -town.length - 1) : title;
  const isListed = (line: string) => !!point && !!placeNamed(line, point, LOCALITY_MILES);
  const listed = [suburb, ...(address?.split(', ').slice(1) ?? [])].filter(isListed);
  return [...listed, ...(isStreetOrBuilding(title) ? [] : [title])].filter(each => each !== town);
}

/** Ties each branch to the places that it is in. */
export function* indexNetwork(branches: Branch[]): Steps<Network> {
  yield* loadGazetteer();
  const unlisted = new Map<string, Place[]>();
  const sites = new Map<Place, { written: Set<string>; branches: Set<Branch> }>();
  const names: DirectoryName[] = [];
  const addresses: Network['addresses'] = [];

  function placeFor(name: string, { point, county }: Branch, miles: number): Place {
    const namesakes = unlisted.get(keyOf(name)) ?? [];
    const known = placeNamed(name, point, miles) ?? closestOf(namesakes, point, miles);
    if (known) return known;
    const place = { name, county, point, weight: UNLISTED_WEIGHT };
    unlisted.set(keyOf(name), [...namesakes, place]);
    return place;
  }

  function add(branch: Branch, name: string, isPostTown: boolean) {
    const place = placeFor(name, branch, isPostTown ? POST_TOWN_MILES : LOCALITY_MILES);
    const site = sites.get(place) ?? { written: new Set(), branches: new Set() };
    if (!site.written.has(name)) {
      names.push(...namesFor(place, name, true).map(each => ({ ...each, isPostTown })));
    }
    site.written.add(name);
    site.branches.add(branch);
    sites.set(place, site);
  }

  for (const branch of branches) {
    if (branch.town) add(branch, branch.town, true);
    yield;
  }
  for (const branch of branches) {
    for (const name of localitiesOf(branch)) add(branch, name, false);
    const words = plainWords([branch.name, branch.address, branch.town, branch.county].join(' '));
    addresses.push({ branch, words: ` ${words.join(' ')}` });
    yield;
  }

  const fromCentre = (place: Place) => (branch: Branch) =>
    place.point && branch.point ? milesBetween(place.point, branch.point) : LOCALITY_MILES;
  return {
    names: indexNames(names),
    branchesIn: new Map(
      [...sites].map(([place, site]) => [place, sortBy([...site.branches], fromCentre(place))]),
    ),
    addresses,
  };
}
