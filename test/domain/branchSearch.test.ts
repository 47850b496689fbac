import { sampleDirectory } from '../../dev/seed/branchNetwork';
import { matchesFilters } from '../../domain/branches/filters';
import { milesBetween } from '../../domain/branches/places/distance';
import { counties, mainPlaces } from '../../domain/branches/places/gazetteer';
import { TOWN_SIZE } from '../../domain/branches/places/names';
import { packPlaces, unpackPlaces } from '../../domain/branches/places/packing';
import { keyOf } from '../../domain/branches/places/spelling';
import { readDirectory } from '../../domain/branches/reader';
import { createSearch } from '../../domain/branches/search';
import { choiceLabel, explain, withCounty } from '../../domain/branches/search/explain';
import { allPlaces, allSectors, at, entryWith, fileOf, largeFile } from '../support/branchFiles';
import { fc } from '../support/seeded';

const { branches } = readDirectory(sampleDirectory());
const search = createSearch(branches);
const first = (query, options) => search(query, options).hits[0]?.branch;
const labels = ({ choices }) => choices.map(place => choiceLabel(place, choices));

/** Searches a directory with a branch for each address, and gives the ids found. */
function idsAmong(addresses) {
  const entries = Object.entries(addresses).map(([Identification, postal]) =>
    entryWith({ Identification, Name: undefined, postal }),
  );
  const searchThese = createSearch(readDirectory(fileOf(entries)).branches);
  return query => searchThese(query).hits.map(({ branch }) => branch.id);
}

test.each(
  Object.entries({
    "King's Lynn": ['kings lynn', 'King’s  Lynn ', 'KINGSLYNN'],
    'St Albans': ['saint albans', 'St. Alban’s', 'saint alb'],
    'Stoke-on-Trent': ['stoke upon trent', 'Stoke', 'stoke up', 'Stoke upn Trent'],
    Cardiff: ['Caerdydd', 'caerdy', 'Cardif', 'cardiff city centre', 'CF64 2AA'],
    Liverpool: ['CH41 1AA', 'ch41', 'Merseyside'],
    Mold: ['Yr Wyddgrug', 'Wyddgrug'],
    Pontypool: ['pont y pwl', 'Pont-y-pŵl'],
    Hull: ['Hull', 'Kingston-upon-Hull'],
    'Tunbridge Wells': ['Royal Tunbridge Wells', 'tunbr'],
    Bristol: ['Brsitol', 'Bristtol', 'Vristol', 'brsit', 'Bristol, Corn Street'],
    Rhyl: ['ll181aa', 'LL1 81AA', 'll18 1', '14 Market St, Rhyl LL18 1AA, UK', 'market st rhyl'],
    Chichester: ['P019', 'PO19 1ZZ'],
    Swansea: ['Pontardawe'],
    York: ['Gate Helmsley', 'Gate Helmsly'],
  }).flatMap(([town, queries]) => queries.map(query => [query, town])),
)('"%s" finds %s', (query, town) => expect(first(query).town).toBe(town));

test.each(
  Object.entries({
    Shrewsberry: 'Shrewsbury',
    Aberistwith: 'Aberystwyth',
    Glouster: 'Gloucester',
    Wooster: 'Worcester',
    Luffbra: 'Loughborough',
    Sirensester: 'Cirencester',
    Carnarvon: 'Caernarfon',
    Norridge: 'Norwich',
    Harridge: 'Harwich',
    Bister: 'Bicester',
    Lemster: 'Leominster',
  }),
)('"%s" is heard as %s', (query, name) => expect(search(query).place.name).toBe(name));

test.each([
  ['Brsitol', 'These are the nearest to Bristol, England.'],
  ['Slaidburn', 'No branch in Slaidburn, Lancashire. These are the nearest.'],
  ['Northam', 'No branch in Northam, Devon. These are the nearest.'],
  ['Abergele ll227aa', 'These are the nearest to LL22 7AA.'],
  ['LL22 7AA, flat 2', 'These are the nearest to LL22 7AA.'],
  ['Abergele LL227AA 01632 960123', 'These are the nearest to LL22 7AA.'],
  ['LL22 1AA', 'These are the nearest to the LL22 district.'],
  ['EC2', 'These are the nearest to the EC2 district.'],
  ['LL99', 'These are the nearest to the middle of the LL postcode area.'],
  ['Anglesey', 'These are the nearest to Isle of Anglesey, Wales.'],
])('"%s" is explained as %j', (query, words) => expect(explain(search(query), false)).toBe(words));

test.each(
  [
    '(',
    "'",
    '’ - ’',
    '',
    'north zzzzqq',
    '.*',
    'ZZ1',
    'constructor',
    '北京',
    'x'.repeat(100_000),
  ].map(query => ({ query, shown: query.slice(0, 12) })),
)('$shown matches nothing', ({ query }) => expect(search(query).hits).toEqual([]));

test('namesakes are offered, towns first, by county or else by the nearest town', () => {
  const found = search('newport');
  expect(labels(found).slice(0, 5)).toEqual([
    'Newport, Wales',
    'Newport, Isle of Wight',
    'Newport, Telford and Wrekin',
    'Newport, Pembrokeshire',
    'Newport-on-Tay, Fife',
  ]);
  expect(found.choices.slice(5).every(({ size }) => size < TOWN_SIZE)).toBe(true);
  expect(first('newport', { chosen: found.choices[2] }).town).toBe('Telford');
  expect(labels(search('Sutton, Shropshire'))).toContain('Sutton, near Market Drayton');
});

test('an exact name wins over a guess at a slip, and the guess is offered', () => {
  expect(labels(search('Bighton'))).toEqual(['Bighton, Hampshire', 'Brighton and Hove, England']);
  expect(first('Bighton').town).toBe('Winchester');
});

test.each([
  ['gt yarmouth', 'Great Yarmouth, Norfolk'],
  ['W. Bromwich', 'West Bromwich, Sandwell'],
  ['newport iow', 'Newport, Isle of Wight'],
  ['St Ives, Cambs', 'St Ives, Cambridgeshire'],
  ['Newport, Shropshire', 'Newport, Telford and Wrekin'],
  ['Richmond, Surrey', 'Richmond upon Thames, Greater London'],
  ['tooting broadway', 'Tooting Graveney, Greater London'],
  ['Pride Hill, Shrewsbury', 'Shrewsbury, Shropshire'],
  ['12 Church Street, Slaidburn, Clitheroe', 'Slaidburn, Lancashire'],
  ['Shirley, Southampton', 'Shirley, Southampton'],
  ['Hessle, Hull', 'Hessle, East Riding of Yorkshire'],
  ['New Quay', 'New Quay, Ceredigion'],
  ['Newquay', 'Newquay, Cornwall'],
])('"%s" is taken to mean %s', (query, place) =>
  expect(withCounty(search(query).place)).toBe(place),
);

test('Oxford Street goes before a street in Oxford', () => {
  const ids = idsAmong({ town: { TownName: 'Oxford' }, street: { StreetName: 'Oxford Street' } });
  expect(ids('oxford street')).toEqual(['street', 'town']);
});

test('a branch’s own postcode, district or town puts it first, and any other postcode goes by miles', () => {
  const ids = idsAmong({
    outskirts: { TownName: 'Gateshead', PostCode: 'NE8 1AA', GeoLocation: at(54.958, -1.668) },
    across: { TownName: 'Newcastle', PostCode: 'NE1 3AF', GeoLocation: at(54.969, -1.609) },
  });
  for (const query of ['NE8 1AA', 'NE8', 'Gateshead'])
    expect(ids(query)).toEqual(['outskirts', 'across']);
  expect(ids('NE8 1AB')).toEqual(['across', 'outskirts']);
});

test('a branch miles from its post town doesn’t go before a nearer one', () => {
  const ids = idsAmong({
    rothbury: { TownName: 'Morpeth', PostCode: 'NE65 7TB', GeoLocation: at(55.31, -1.91) },
    ashington: { TownName: 'Ashington', PostCode: 'NE63 9UZ', GeoLocation: at(55.183, -1.57) },
  });
  expect(ids('Morpeth')).toEqual(['ashington', 'rothbury']);
});

test('branches beyond the tables are found by town and postcode, even with no coordinates', () => {
  const ids = idsAmong({
    belfast: { TownName: 'Belfast', PostCode: 'BT1 1EL', GeoLocation: at(54.6, -5.93) },
    omagh: { TownName: 'Omagh', PostCode: 'BT78 1EH', GeoLocation: null },
    rhyl: {},
  });
  const firsts = ['Belfst', 'BT9 5AA', 'omagh', 'BT78'].map(query => ids(query)[0]);
  expect(firsts).toEqual(['belfast', 'belfast', 'omagh', 'omagh']);
});

test('when filters or a closing rule out a town’s branch, the nearest that pass are given', () => {
  const gone = { branchId: 'CPC-LL30', from: '2026-01-01', to: null, reason: 'Moved' };
  const keep = matchesFilters(
    ['saturdays', 'stepFree'],
    { holidays: {}, closures: [gone] },
    Date.UTC(2026, 0, 2),
  );
  const found = search('Colwyn Bay', { keep });
  expect(found.hits[0].branch.town).toBe('Rhyl');
  expect(found.hits.every(({ branch }) => branch.features.includes('stepFree'))).toBe(true);
  expect(explain(found, true)).toMatch(/^No branch in Colwyn Bay, Conwy matches your filters/);
});

test.each([{ point: null }, { point: null, postcode: null }])(
  'a directory with %j is still searched by Welsh name and by nearness',
  missing => {
    const blind = createSearch(branches.map(branch => ({ ...branch, ...missing })));
    expect(blind('Abertawe').hits[0].branch.town).toBe('Swansea');
    expect(blind('Abergele').hits[0].branch.town).toBe('Rhyl');
  },
);

test('places come out of the table as they went in', () => {
  const degrees = (min, max) => fc.integer({ min, max }).map(steps => steps / 1000);
  const row = fc.record({
    names: fc.array(fc.string({ unit: fc.constantFrom(..."ab ŵô-';%") }), { minLength: 1 }),
    point: fc.tuple(degrees(49_000, 61_000), degrees(-9000, 2000)),
    county: fc.nat(300),
    size: fc.nat(35),
  });
  fc.assert(
    fc.property(fc.array(row, { minLength: 1 }), rows => {
      expect(packPlaces(rows)).toMatch(/^[ -~]+$/);
      expect(unpackPlaces(packPlaces(rows))).toEqual(rows);
    }),
  );
});

describe('in a large directory', () => {
  const large = readDirectory(largeFile(1200)).branches;
  const searchLarge = createSearch(large);
  const pick = list => fc.nat(list.length - 1).map(n => list[n]);
  const offered = ({ place, choices }) => [place, ...choices];
  const leastMiles = (point, keep = () => true) =>
    large
      .filter(keep)
      .map(branch => milesBetween(point, branch.point))
      .sort((a, b) => a - b)
      .slice(0, 10);

  test('any postcode lists the nearest branches that pass the filters, in order', () => {
    fc.assert(
      fc.property(pick(allSectors()), fc.integer({ min: 1, max: 90 }), (sector, every) => {
        const keep = ({ id }) => id.slice(1) % every === 0;
        const { hits } = searchLarge(`${sector.postcode}ZZ`, { keep });
        expect(hits.map(({ miles }) => miles)).toEqual(leastMiles(sector.point, keep));
      }),
    );
  });

  test('any place can be reached by its name and county, and then gives its nearest branch', () => {
    fc.assert(
      fc.property(pick(allPlaces()), place => {
        const found = searchLarge(withCounty(place), { chosen: place });
        // Two places of one name that are this close are offered as one.
        expect(milesBetween(found.place.point, place.point)).toBeLessThanOrEqual(3);
        expect(found.hits[0].miles).toBeLessThan(leastMiles(found.place.point)[0] + 0.5);
      }),
    );
  });

  test('any one slip still leads to the town, unless it starts another’s name', () => {
    const oneWordTowns = large.map(({ town }) => town).filter(town => /^\w{5,}$/.test(town));
    fc.assert(
      fc.property(
        pick(oneWordTowns),
        fc.nat(),
        fc.nat(3),
        pick([...'aeilnrst']),
        (town, n, kind, letter) => {
          const key = keyOf(town);
          const position = n % (key.length - 1);
          const [one, next] = key.slice(position);
          const slip = [next, next + one, letter + next, letter + one + next][kind];
          const typed = key.slice(0, position) + slip + key.slice(position + 2);
          fc.pre([mainPlaces(), counties()].every(names => names.startingWith(typed).length === 0));
          expect(offered(searchLarge(typed)).map(({ name }) => name)).toContain(town);
        },
      ),
    );
  });
});
