import inRange from 'lodash-es/inRange';
import round from 'lodash-es/round';
import uniqBy from 'lodash-es/uniqBy';
import { fix, match, replace, toNormalised } from 'postcode';
import type { Branch } from '../model';
import type { Point } from '../places/distance';
import {
  isCounty,
  LOCALITY_MILES,
  placeAt,
  placeNamed,
  POST_TOWN_MILES,
} from '../places/gazetteer';
import { keyOf } from '../places/spelling';
import type { Brand } from './brand';
import { properCase } from './capitals';
import { textAt, textsAt, valuesAt } from './loose';

export type Address = Pick<Branch, 'address' | 'town' | 'county' | 'postcode' | 'point'>;

const TRAILING_DISTRICT = /(^| )[A-Z]{1,2}\d[A-Z\d]?$/i;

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

const partsOf = (lines: string[]) =>
  lines
    .flatMap(line => replace(line).result.split(','))
    .map(part => properCase(part.trim()))
    .filter(keyOf);

/** The town field is trusted unless it is empty or holds a county. Then the other lines are tried. */
function findTown(written: string[], others: string[], point: Point | null): string | null {
  const isPlace = (name: string) => placeNamed(name, point, POST_TOWN_MILES);
  return (
    [...written].reverse().find(isPlace) ??
    written.filter(name => !isCounty(name)).at(-1) ??
    others.find(isPlace) ??
    (point && placeAt(point, LOCALITY_MILES)?.name) ??
    null
  );
}

function streetLines(postal: unknown, brand: Brand): string[] {
  const read = (name: string) => textsAt(postal, name).map(brand.offAddress).map(properCase);
  const lines = read('AddressLine');
  const [building = ''] = read('BuildingNumber');
  const [street = ''] = read('StreetName');
  const numbered = [building, street].filter(Boolean).join(/\d\w?$/.test(building) ? ' ' : ', ');
  return keyOf(lines.join()).includes(keyOf(numbered)) ? lines : [numbered, ...lines];
}

export function readAddress(entry: unknown, brand: Brand, branchName: string): Address {
  const postal = valuesAt(entry, 'PostalAddress');
  const point = readPoint(postal);
  const townField = textsAt(postal, 'TownName');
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
    postcode: readPostcode(textAt(postal, 'PostCode'), [
      ...textsAt(postal, 'AddressLine'),
      ...townField,
    ]),
    point,
  };
}
