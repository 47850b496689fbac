import inRange from 'lodash-es/inRange';
import round from 'lodash-es/round';
import uniqBy from 'lodash-es/uniqBy';
import { fix, match, replace, toNormalised } from 'postcode';
import { plainWords } from '../../text/words';
import type { Branch } from '../model';
import { milesBetween, type Point } from '../places/distance';
import {
  counties,
  isLocality,
  LOCALITY_MILES,
  mainPlaceNearest,
  townNamed,
} from '../places/gazetteer';
import { pointOfAddress, postcodeOf } from '../places/postcodes';
import { isStreetOrBuilding, keyOf, placeKey } from '../places/spelling';
import type { Brand } from './brand';
import { properCase } from './capitals';
import { textAt, textsAt, valuesAt } from './loose';

export type Address = Pick<Branch, 'address' | 'town' | 'county' | 'postcode' | 'point'>;

const TRAILING_DISTRICT = /(^| )[A-Z]{1,2}\d[A-Z\d]?$/i;

/** Postal and old counties, which addresses still use and the list of councils lacks. */
const POSTAL_COUNTY =
  /(shire|glamorgan|sussex|midlands|humberside)$|^(middlesex|middx|merseyside|avon|cleveland|gwent|dyfed|clwyd|tyne(and)?wear|greatermanchester|(co|county)(durham|antrim|armagh|down|fermanagh|londonderry|tyrone)|hants|herts|lancs|berks|bucks|notts|oxon|staffs|wilts|england|wales|scotland|northernireland|channelislands|isleofman)$/;

export const isCounty = (name: string): boolean =>
  counties().exactly(placeKey(plainWords(name))).length > 0 || POSTAL_COUNTY.test(keyOf(name));

/** A point outside the British Isles is a placeholder, unless its halves were swapped. */
function readPoint(postal: unknown): Point | null {
  const location = valuesAt(postal, 'GeoLocation');
  const holders = [...valuesAt(location, 'GeographicCoordinates'), ...location];
  const degrees = (name: string) => round(parseFloat(textAt(holders, name).replace(',', '.')), 5);
  const [north, east] = [degrees('Latitude'), degrees('Longitude')];
  const readings: Point[] = [
    [north, east],
    [east, north],
  ];
  return readings.find(point => inRange(point[0], 49, 61) && inRange(point[1], -11, 2)) ?? null;
}

function readPostcode(written: string, lines: string[]): string | null {
  const compact = written.replace(/[\s.-]/g, '').toUpperCase() || match(lines.join(', ')).at(-1);
  return compact ? (toNormalised(fix(compact)) ?? compact) : null;
}

/** Coordinates this far from their own postcode are a mistake, and the postcode is believed. */
const ASTRAY_MILES = 30;

/** The main towns of Guernsey, Jersey and the Isle of Man, whose postcodes are not in the table. */
const ISLANDS: Record<string, Point> = {
  GY: [49.455, -2.537],
  JE: [49.186, -2.107],
  IM: [54.15, -4.482],
};

function checkedPoint(point: Point | null, postcode: string | null): Point | null {
  const byPostcode = pointOfAddress(postcode) ?? ISLANDS[postcodeOf(postcode)?.area ?? ''];
  return point && byPostcode && milesBetween(point, byPostcode) > ASTRAY_MILES ? byPostcode : point;
}

/** The standard allows an address seven lines. */
const MOST_PARTS = 20;

const partsOf = (lines: string[]) =>
  lines
    .flatMap(line => replace(line).result.split(','))
    .slice(0, MOST_PARTS)
    .map(part => properCase(part.trim()))
    .filter(keyOf);

/** The town field is trusted unless it is empty or holds a county. Then the other lines are tried. */
function findTown(written: string[], others: string[], point: Point | null): string | null {
  // A search takes Merseyside for Liverpool, but in an address it is only a county.
  const isTown = (name: string) => !POSTAL_COUNTY.test(keyOf(name)) && townNamed(name, point);
  const isSmallerPlace = (name: string) => !isCounty(name) && isLocality(name, point);
  const lastFirst = [...written].reverse();
  return (
    lastFirst.find(isTown) ??
    lastFirst.find(isSmallerPlace) ??
    lastFirst.find(name => !isCounty(name)) ??
    others.find(isTown) ??
    others.find(isSmallerPlace) ??
    mainPlaceNearest(point, LOCALITY_MILES)?.name ??
    // Ordnance Survey's places stop short of Northern Ireland and the islands.
    (point && others.find(line => line && !isStreetOrBuilding(line) && !isCounty(line))) ??
    null
  );
}

function streetLines(postal: unknown, brand: Brand): string[] {
  const read = (name: string) =>
    textsAt(postal, name).slice(0, MOST_PARTS).map(brand.offAddress).map(properCase);
  const lines = read('AddressLine');
  const [building = ''] = read('BuildingNumber');
  const [street = ''] = read('StreetName');
  const numbered = [building, street].filter(Boolean).join(/\d\w?$/.test(building) ? ' ' : ', ');
  return keyOf(lines.join()).includes(keyOf(numbered)) ? lines : [numbered, ...lines];
}

export function readAddress(entry: unknown, brand: Brand, branchName: string): Address {
  const postal = valuesAt(entry, 'PostalAddress');
  const townField = textsAt(postal, 'TownName');
  const postcode = readPostcode(textAt(postal, 'PostCode'), [
    ...textsAt(postal, 'AddressLine'),
    ...townField,
  ]);
  const point = checkedPoint(readPoint(postal), postcode);
  const withoutDistrict = (part: string) => properCase(part.replace(TRAILING_DISTRICT, ''));
  const townParts = partsOf(townField).map(withoutDistrict).filter(Boolean);
  const parts = [...partsOf(streetLines(postal, brand)), ...townParts];
  const divisions = partsOf(textsAt(postal, 'CountrySubDivision'));

  const others = [...parts.map(withoutDistrict).reverse(), branchName, ...divisions];
  const town = findTown(townParts, others, point);
  const isTown = (part: string) => keyOf(withoutDistrict(part)) === keyOf(town ?? '');
  const [county = null] = [...townParts.filter(isCounty), ...divisions].filter(
    part => !isTown(part),
  );
  const lines = uniqBy(parts, keyOf).filter(part => !isTown(part) && part !== county);
  return {
    address: lines.join(', ').replace(/^(\d[\w/-]*), /, '$1 ') || null,
    town,
    county,
    postcode,
    point,
  };
}
