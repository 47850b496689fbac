// Builds the branch finder's two tables from Ordnance Survey's data. docs/branches.md has the columns.
import { readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parse } from 'csv-parse/sync';
import {
  clamp,
  groupBy,
  mapValues,
  orderBy,
  partition,
  sortBy,
  sumBy,
  uniq,
  uniqWith,
} from 'lodash-es';
import * as v from 'valibot';
import { milesBetween, type Point } from '../../domain/branches/places/distance';
import { TOWN_SIZE } from '../../domain/branches/places/names';
import { packCentres, packPlaces } from '../../domain/branches/places/packing';
import { placeKey } from '../../domain/branches/places/spelling';
import { plainWords } from '../../domain/text/words';
import { otherNamesOf } from './otherNames';

const USAGE = 'Usage: npm run places:build -- PLACES.csv POSTCODE-SECTORS.csv';

/** A suburb of this many square kilometres is as well known as a town. */
const LARGE_KM2 = 8;

/** Ordnance Survey lists some places twice, as a village and as a suburb. */
const SAME_PLACE_MILES = 1;

const COUNTRIES = { E: 'England', W: 'Wales', S: 'Scotland' };

const decimal = v.pipe(v.string(), v.decimal(), v.transform(Number));
const located = {
  lat: v.pipe(decimal, v.minValue(49), v.maxValue(61)),
  lon: v.pipe(decimal, v.minValue(-9), v.maxValue(2)),
};
const placeRow = v.object({
  ...located,
  name: v.string(),
  otherName: v.string(),
  type: v.string(),
  area: v.string(),
  country: v.picklist(['E', 'W', 'S']),
  extentKm2: decimal,
});
const sectorRow = v.object({
  ...located,
  sector: v.pipe(v.string(), v.regex(/^[A-Z]{1,2}\d[A-Z\d]? \d$/)),
  postcodes: decimal,
});

type SourcePlace = v.InferOutput<typeof placeRow>;
type Sector = v.InferOutput<typeof sectorRow>;

function readRows<Row>(path: string, schema: v.GenericSchema<unknown, Row>): Row[] {
  // npm runs scripts from the project's root, wherever the command was typed.
  const file = readFileSync(resolve(process.env.INIT_CWD ?? '', path));
  return parse(file, { columns: true, bom: true, skip_empty_lines: true }).map((row, n) => {
    const read = v.safeParse(schema, row);
    if (!read.success) throw new Error(`${path}, row ${n + 2}: ${v.summarize(read.issues)}`);
    return read.output;
  });
}

function middleOf<Row extends Sector | SourcePlace>(rows: Row[], weigh: (row: Row) => number) {
  const mean = (axis: 'lat' | 'lon') =>
    sumBy(rows, row => row[axis] * weigh(row)) / sumBy(rows, weigh);
  return [mean('lat'), mean('lon')] satisfies Point;
}

const isTown = ({ type }: SourcePlace) => type === 'City' || type === 'Town';

/** Scotland's towns count as the smallest, since no customer lives there. */
function sizeOf(place: SourcePlace): number {
  const steps = (ratio: number) => clamp(Math.round(2 * Math.log2(ratio)), 0, TOWN_SIZE - 1);
  if (!isTown(place)) return steps(place.extentKm2 / 0.2);
  return TOWN_SIZE + (place.country === 'S' ? 0 : steps(place.extentKm2 / 2));
}

const countyOf = ({ area }: SourcePlace) =>
  area.replace(/^(the )?((city|county) of )?| City$/gi, '');

function settlementOf(place: SourcePlace) {
  const { country, extentKm2 } = place;
  // Ordnance Survey files Cirencester, Castleford and a few others under their Roman names.
  const [name = '', otherName = ''] = sortBy([place.name, place.otherName].filter(Boolean), each =>
    each.endsWith(' Roman Town'),
  );
  const isLarge = extentKm2 >= LARGE_KM2;
  const isWellKnown = isLarge || isTown(place);
  const names = [name, otherName, ...(isWellKnown ? otherNamesOf(name, isLarge) : [])];
  return {
    names: uniq(names.filter(Boolean)),
    point: [place.lat, place.lon] satisfies Point,
    county: countyOf(place) === name ? COUNTRIES[country] : countyOf(place),
    size: sizeOf(place),
    isMain: isWellKnown || otherName !== '',
  };
}

/** Each council that is not named after a town, and the old counties that several now share. */
function countiesOf(places: SourcePlace[]) {
  const townNames = new Set(places.filter(isTown).map(({ name }) => placeKey(plainWords(name))));
  const councils = uniq(places.map(countyOf));
  const oldCounties = councils.flatMap(name => name.match(/\w+shire|Sussex|Glamorgan/) ?? []);
  return uniq([...councils, ...oldCounties])
    .filter(name => !townNames.has(placeKey(plainWords(name))))
    .map(name => {
      const inside = places.filter(({ area }) => area.includes(name));
      return {
        names: uniq([name, name.replace(/^Isles? of /, '')]),
        point: middleOf(inside, () => 1),
        county: COUNTRIES[inside[0]?.country ?? 'E'],
        size: TOWN_SIZE - 1,
      };
    });
}

function placesTable(places: SourcePlace[]) {
  const largestFirst = orderBy(places, [sizeOf, 'extentKm2'], ['desc', 'desc']).map(settlementOf);
  const settlements = Object.values(groupBy(largestFirst, ({ names }) => names.join())).flatMap(
    same => uniqWith(same, (a, b) => milesBetween(a.point, b.point) < SAME_PLACE_MILES),
  );
  const counties = countiesOf(places);
  const countyNames = uniq([...settlements, ...counties].map(({ county }) => county)).sort();
  const pack = (rows: typeof counties) =>
    packPlaces(
      sortBy(rows, ({ names }) => names[0]).map(row => ({
        ...row,
        county: countyNames.indexOf(row.county),
      })),
    );
  const [main, villages] = partition(settlements, 'isMain');
  const initialOf = ({ names }: { names: string[] }) => placeKey(plainWords(names.join()))[0];
  return {
    countyNames,
    counties: pack(counties),
    main: pack(main),
    villages: mapValues(groupBy(sortBy(villages, initialOf), initialOf), pack),
  };
}

/** For each area: its own middle, and those of its districts and sectors. */
function postcodesTable(sectors: Sector[]) {
  const areas = groupBy(sectors, ({ sector }) => sector.replace(/\d.*/, ''));
  return mapValues(areas, (inArea, area) => {
    const parts = inArea.flatMap(row => {
      const sector = row.sector.slice(area.length);
      const codes = ['', sector.replace(/\D.*/, ''), sector.replace(/ .*/, ''), sector];
      return uniq(codes).map(code => ({ ...row, code }));
    });
    return packCentres(
      Object.entries(groupBy(parts, 'code')).map(([code, rows]) => [
        code,
        middleOf(rows, ({ postcodes }) => postcodes),
      ]),
    );
  });
}

try {
  const [placesPath, sectorsPath] = process.argv.slice(2);
  if (!placesPath || !sectorsPath) throw new Error(USAGE);
  const tables = {
    places: placesTable(readRows(placesPath, placeRow)),
    postcodes: postcodesTable(readRows(sectorsPath, sectorRow)),
  };
  for (const [name, table] of Object.entries(tables)) {
    const [path, json] = [`domain/branches/places/${name}.json`, JSON.stringify(table, null, 1)];
    writeFileSync(path, `${json}\n`);
    console.log(`${path}: ${Math.round(json.length / 1000)} KB`);
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
