import minBy from 'lodash-es/minBy';
import once from 'lodash-es/once';
import type { Steps } from '../steps';
import { milesBetween, type Point } from './distance';
import { indexNames, namesFor, type Place } from './names';
import source from './places.json';
import { keyOf } from './spelling';

const HOME_COUNTRIES = ['England', 'Wales'];
const ELSEWHERE = 0.05;

/** Postal and old counties, which addresses still use and the list of councils lacks. */
const POSTAL_COUNTY =
  /(shire|glamorgan|sussex|midlands|humberside)$|^(middlesex|middx|merseyside|avon|cleveland|gwent|dyfed|clwyd|tyne(and)?wear|greatermanchester|(co|county)(durham|antrim|armagh|down|fermanagh|londonderry|tyrone)|hants|herts|lancs|berks|bucks|notts|oxon|staffs|wilts|england|wales|scotland|northernireland|channelislands)$/;

const namesByCounty = source.counties.map(({ county, country, places }) =>
  once(() =>
    places.flatMap(row => {
      const [name = '', latitude, longitude, hundreds, ...otherNames] = row.split('|');
      const place: Place = {
        name,
        county: county === name ? country : county,
        point: [Number(latitude), Number(longitude)],
        weight: Number(hundreds) * 100 * (HOME_COUNTRIES.includes(country) ? 1 : ELSEWHERE),
      };
      return [name, ...otherNames].flatMap(each => namesFor(place, each, each === name));
    }),
  ),
);

/** Every name of every town and village. It is built when first asked for, never at start-up. */
export const gazetteer = once(() => indexNames(namesByCounty.flatMap(names => names())));

export function* loadGazetteer(): Steps<void> {
  for (const load of [...namesByCounty, gazetteer]) {
    load();
    yield;
  }
}

const countyKeys = once(
  () =>
    new Set(
      source.counties.flatMap(({ county, country }) => (county === country ? [] : keyOf(county))),
    ),
);

export const isCounty = (name: string): boolean =>
  countyKeys().has(keyOf(name)) || POSTAL_COUNTY.test(keyOf(name));

/** Those of every council with `key` in its name, so "sussex" takes in East and West. */
export const placesInCounty = (key: string): Place[] =>
  source.counties
    .flatMap(({ county }, n) => (keyOf(county).includes(key) && namesByCounty[n]?.()) || [])
    .map(({ place }) => place);

/** The closest of `places` within `miles`. Where either point is unknown, the likeliest. */
export function closestOf(places: Place[], point: Point | null, miles: number): Place | undefined {
  const remoteness = (place: Place) =>
    point && place.point ? milesBetween(point, place.point) : -place.weight;
  const closest = minBy(places, remoteness);
  return closest && remoteness(closest) <= miles ? closest : undefined;
}

export function placeNamed(name: string, near: Point | null, miles: number): Place | undefined {
  const names = gazetteer().exactly(keyOf(name));
  // With no location to compare, prefer a place whose full name this is to one that it is short
  // for.
  const own = near ? [] : names.filter(({ isOwn }) => isOwn);
  const places = (own.length > 0 ? own : names).map(({ place }) => place);
  return closestOf(places, near, miles);
}

export const everyPlace = once(() => [...new Set(gazetteer().all.map(({ place }) => place))]);

export const placeAt = (point: Point, miles: number) => closestOf(everyPlace(), point, miles);

/** A post town takes in villages this far away. */
export const POST_TOWN_MILES = 20;

/** A suburb or village that a branch is said to be in is no further than this. */
export const LOCALITY_MILES = 3;
