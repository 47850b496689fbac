// The form of places.json and postcodes.json, which dev/places/build.ts writes. Hermes keeps a
// string of ASCII at a byte a character, and does no work on it until it is used, so the tables are
// a few long strings, with numbers in base 36 at fixed widths.
import type { Point } from './distance';

const SOUTH_WEST: Point = [49, -9];
const STEPS_PER_DEGREE = 1000;
const POINT_WIDTH = 6;

const digits = (number: number, width: number) => number.toString(36).padStart(width, '0');
const numberAt = (text: string, start: number, width: number) =>
  parseInt(text.slice(start, start + width), 36);

const packPoint = ([latitude, longitude]: Point) =>
  [latitude - SOUTH_WEST[0], longitude - SOUTH_WEST[1]]
    .map(degrees => digits(Math.round(degrees * STEPS_PER_DEGREE), 3))
    .join('');

const unpackPoint = (text: string): Point => [
  (SOUTH_WEST[0] * STEPS_PER_DEGREE + numberAt(text, 0, 3)) / STEPS_PER_DEGREE,
  (SOUTH_WEST[1] * STEPS_PER_DEGREE + numberAt(text, 3, 3)) / STEPS_PER_DEGREE,
];

/** Each entry is a point and then its code. */
export const packCentres = (centres: [code: string, point: Point][]): string =>
  centres.map(([code, point]) => packPoint(point) + code).join(';');

export const unpackCentres = (packed: string): Map<string, Point> =>
  new Map(packed.split(';').map(entry => [entry.slice(POINT_WIDTH), unpackPoint(entry)]));

export interface PlaceRow {
  /** Its own name, then any Welsh, short or everyday ones. */
  names: string[];
  point: Point;
  /** A position in the table's list of county names. */
  county: number;
  size: number;
}

/**
 * Each entry is a point, a county, a size, how many letters its names share with the start of the
 * entry before, and the rest of its names. Accented letters are percent-encoded.
 */
export function packPlaces(rows: PlaceRow[]): string {
  let before = '';
  const entries = rows.map(({ names, point, county, size }) => {
    const text = names.join('|').replace(/[^ -~]|[%;]/gu, encodeURIComponent);
    let shared = 0;
    while (shared < Math.min(text.length, 35) && text[shared] === before[shared]) shared += 1;
    before = text;
    const numbers = digits(county, 2) + digits(size, 1) + digits(shared, 1);
    return packPoint(point) + numbers + text.slice(shared);
  });
  return entries.join(';');
}

export function unpackPlaces(packed: string): PlaceRow[] {
  let text = '';
  return packed.split(';').map(entry => {
    text = text.slice(0, numberAt(entry, POINT_WIDTH + 3, 1)) + entry.slice(POINT_WIDTH + 4);
    return {
      names: decodeURIComponent(text).split('|'),
      point: unpackPoint(entry),
      county: numberAt(entry, POINT_WIDTH, 2),
      size: numberAt(entry, POINT_WIDTH + 2, 1),
    };
  });
}
