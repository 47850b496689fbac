import groupBy from 'lodash-es/groupBy';
import mapValues from 'lodash-es/mapValues';
import type { Branch } from '../model';
import { isLocality } from '../places/gazetteer';
import { isStreetOrBuilding, keyOf } from '../places/spelling';
import { type Address, isCounty } from './address';
import type { Brand } from './brand';
import { properCase } from './capitals';
import { textAt } from './loose';

/** A number or initials that only staff would know, as in "Preston 102 FG". */
const STAFF_CODE = /(\p{Ll})( \d[\w/-]*)?( [A-Z]{1,3})?$/u;

const PART_OF_A_BUILDING = /^(units?|room|po box) \S+$|\b(floor|house|buildings?)$/i;

/** The file's name for a branch, or nothing if that only names the bank. */
export function readName(entry: unknown, brand: Brand): string {
  const name = brand
    .offName(textAt(entry, 'Name'))
    .replace(/^[ ,.-]+|(^| )branch$/gi, '')
    .replace(STAFF_CODE, '$1');
  return /\p{L}{2}/u.test(name) ? properCase(name) : '';
}

/** The suburb or village in an address, or else its town. */
export function nameFromAddress({ address, town, postcode, point }: Address): string | null {
  const lines = address?.split(', ') ?? [];
  const locality =
    lines.slice(1).find(line => point && isLocality(line, point)) ??
    lines.slice(1).find(line => !isStreetOrBuilding(line) && !isCounty(line));
  return locality ?? town ?? lines[0] ?? postcode;
}

function streetOf({ address }: Branch) {
  const lines = address?.split(', ') ?? [];
  const street = lines.find(line => !PART_OF_A_BUILDING.test(line)) ?? lines[0] ?? '';
  return street.replace(/^.*\d\S* /, '');
}

const TELLS_APART = [
  (branch: Branch) => branch.town,
  streetOf,
  (branch: Branch) => branch.postcode,
];

function withDetail(name: string, detail: string) {
  if (keyOf(name).includes(keyOf(detail))) return name;
  return detail.startsWith(`${name} `) ? detail : `${name}, ${detail}`;
}

/** Where branches share a name, adds whichever of town, street and postcode tells them apart. */
export const withDistinctNames = <Named extends Branch>(branches: Named[]): Named[] =>
  TELLS_APART.reduce((named, detailOf) => {
    const details = mapValues(
      groupBy(named, ({ name }) => keyOf(name)),
      namesakes => new Set(namesakes.map(detailOf)),
    );
    return named.map(branch =>
      details[keyOf(branch.name)]?.size === 1
        ? branch
        : { ...branch, name: withDetail(branch.name, detailOf(branch) ?? '') },
    );
  }, branches);
