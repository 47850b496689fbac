// Ordnance Survey's places. Each part of the table is unpacked when it is first asked for.
import maxBy from 'lodash-es/maxBy';
import memoize from 'lodash-es/memoize';
import once from 'lodash-es/once';
import { plainWords } from '../../text/words';
import { indexByPoint, type Point } from './distance';
import { indexNames, milesFrom, nameFor, type NameIndex, type Place, TOWN_SIZE } from './names';
import { unpackPlaces } from './packing';
import table from './places.json';
import { isStreetOrBuilding, placeKey } from './spelling';

/** A post town takes in villages this far away. */
export const POST_TOWN_MILES = 20;

/** A suburb or village that a branch is said to be in is no further than this. */
export const LOCALITY_MILES = 3;

const indexOf = (packed: string | undefined, kind: Place['kind']) =>
  indexNames(
    (packed ? unpackPlaces(packed) : []).flatMap(({ names, county, point, size }) => {
      const [name = ''] = names;
      const place = { kind, name, county: table.countyNames[county] ?? null, point, size };
      return names.map(written => nameFor(place, written, written === name));
    }),
  );

export const counties = once(() => indexOf(table.counties, 'county'));

/** Towns and cities, with the largest suburbs and any village that has a second name. */
export const mainPlaces = once(() => indexOf(table.main, 'settlement'));

const byInitial: Record<string, string> = table.villages;
const villagesWithInitial = memoize((initial: string) => indexOf(byInitial[initial], 'settlement'));

/** The other villages, hamlets and suburbs whose keys start with the same letter as `key`. */
export const villagesLike = (key: string): NameIndex => villagesWithInitial(key.charAt(0));

/**
 * The main place that an address means by `name`: a town of just that name in reach, or else a place
 * on the spot, or else a town that it is short for. With no point to go by, it is the largest.
 */
export function townNamed(name: string, near: Point | null): Place | undefined {
  const names = mainPlaces().exactly(placeKey(plainWords(name)));
  const largest = (fits: (place: Place, isOwn: boolean) => boolean) =>
    maxBy(
      names.filter(({ place, isOwn }) => fits(place, isOwn)),
      ({ place }) => place.size,
    )?.place;
  if (!near) return largest((_place, isOwn) => isOwn) ?? largest(() => true);
  const isTownInReach = (place: Place) =>
    place.size >= TOWN_SIZE && milesFrom(place, near) <= POST_TOWN_MILES;
  return (
    largest((place, isOwn) => isOwn && isTownInReach(place)) ??
    largest(place => milesFrom(place, near) <= LOCALITY_MILES) ??
    largest(isTownInReach)
  );
}

/** Whether `point` is in a town, suburb or village of that name. With none, whether one exists. */
export function isLocality(name: string, point: Point | null): boolean {
  const key = placeKey(plainWords(name));
  // There are hamlets called High Street and Town Centre, but an address never means those.
  const villages = isStreetOrBuilding(name) ? [] : [villagesLike(key)];
  return [mainPlaces(), ...villages].some(names =>
    names.exactly(key).some(({ place }) => !point || milesFrom(place, point) <= LOCALITY_MILES),
  );
}

const mainPlacesAround = once(() =>
  indexByPoint(
    mainPlaces().all.map(({ place }) => place),
    ({ point }) => point,
  ),
);

export function mainPlaceNearest(point: Point | null, withinMiles: number): Place | undefined {
  const [nearest] = point ? mainPlacesAround()(point, 1) : [];
  return nearest && milesFrom(nearest, point) <= withinMiles ? nearest : undefined;
}
