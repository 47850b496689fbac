import { sampleDirectory } from '../../dev/seed/branchNetwork';
import { matchesFilters } from '../../domain/branches/filters';
import { milesBetween } from '../../domain/branches/places/distance';
import { gazetteer } from '../../domain/branches/places/gazetteer';
import { AREA_TOWNS, townOfArea } from '../../domain/branches/places/postcodeAreas';
import { keyOf } from '../../domain/branches/places/spelling';
import { readDirectory } from '../../domain/branches/reader';
import { createSearch } from '../../domain/branches/search';
import { explain, withCounty } from '../../domain/branches/search/explain';
import { isWithinOneSlip } from '../../domain/text/words';
import { allPlaces, entryWith, fileOf, largeFile } from '../support/branchFiles';
import { fc } from '../support/seeded';

const { branches } = readDirectory(sampleDirectory());
const search = createSearch(branches);
const first = (query, options) => search(query, options).hits[0]?.branch;
const districts = query => search(query).hits.map(({ branch }) => branch.postcode.split(' ')[0]);

test.each(
  Object.entries({
    "King's Lynn": ['kings lynn', 'King’s  Lynn ', 'KINGSLYNN'],
    'St Albans': ['saint albans', 'St. Alban’s', 'saint alb'],
    'Stoke-on-Trent': ['stoke upon trent', 'Stoke', 'stoke up', 'Stoke upn Trent'],
    Cardiff: ['Caerdydd', 'caerdy', 'Cardif', 'cardiff city centre'],
    Pontypool: ['pont y pwl', 'Pont-y-pŵl'],
    Hull: ['Hull', 'Kingston-upon-Hull'],
    'Tunbridge Wells': ['Royal Tunbridge Wells', 'tunbr'],
    Bristol: ['Brsitol', 'Bristtol', 'Vristol', 'brsit'],
    Rhyl: ['ll181aa', 'LL1 81AA', 'll18 1', '14 Market Street, Rhyl LL18 1AA', 'market st rhyl'],
  }).flatMap(([town, queries]) => queries.map(query => [query, town])),
)('"%s" finds %s', (query, town) => expect(first(query).town).toBe(town));

test.each([
  ['bristol', null],
  ['Brsitol', 'Showing results for Bristol.'],
  ['Caerdydd', 'Showing results for Cardiff.'],
  ['abergele', 'No branch in Abergele, Conwy. These are the nearest.'],
  ['Abergele LL22 7AA', 'No branch in Abergele, Conwy. These are the nearest.'],
  ['polegate', 'No branch in Polegate, East Sussex. These are the nearest.'],
  ['Northam', 'No branch in Northam, Devon. These are the nearest.'],
  ['LL22 7AA', 'No branch in LL22. These are in the LL postcode area.'],
  ['ZE1 0AA', 'No branch in the ZE postcode area. These are the nearest to Lerwick.'],
  ['Bristol, Corn Street', 'Showing results for Bristol.'],
])('"%s" is explained as %j', (query, words) => expect(explain(search(query), false)).toBe(words));

test.each(
  ['(', "'", '’ - ’', '', 'zzzzqq', '.*', 'ZZ1', 'constructor', 'x'.repeat(100_000)].map(query => ({
    query,
    shown: query.slice(0, 12),
  })),
)('$shown matches nothing', ({ query }) => expect(search(query).hits).toEqual([]));

test('towns that share a name are offered by county', () => {
  const { choices } = search('newport');
  const shropshire = choices.find(({ county }) => county === 'Telford and Wrekin');
  expect(choices.slice(0, 2).map(withCounty)).toEqual(['Newport, Wales', 'Newport, Isle of Wight']);
  expect(first('newport').postcode).toMatch(/^NP20/);
  expect(first('newport', { chosen: shropshire }).town).toBe('Telford');
  expect(first('Newport, Isle of Wight').postcode).toMatch(/^PO30/);
});

test.each([
  ['gt yarmouth', 'Great Yarmouth, Norfolk'],
  ['W. Bromwich', 'West Bromwich, Sandwell'],
  ['newport iow', 'Newport, Isle of Wight'],
  ['St Ives, Cambs', 'Saint Ives, Cambridgeshire'],
  ['Newport, Shropshire', 'Newport, Telford and Wrekin'],
  ['tooting broadway', 'Tooting, Greater London'],
  ['Pride Hill, Shrewsbury', 'Shrewsbury, Shropshire'],
  ['Shirley, Southampton', 'Southampton, England'],
  ['Hessle, Hull', 'Hessle, East Riding of Yorkshire'],
])('"%s" is taken to mean %s', (query, place) =>
  expect(withCounty(search(query).place)).toBe(place),
);

test('Oxford Street goes before a street in Oxford', () => {
  const file = fileOf([
    entryWith({ Identification: 'town', postal: { TownName: 'Oxford' } }),
    entryWith({ Identification: 'street', postal: { StreetName: 'Oxford Street' } }),
  ]);
  const { hits } = createSearch(readDirectory(file).branches)('oxford street');
  expect(hits.map(({ branch }) => branch.id)).toEqual(['street', 'town']);
});

test('every postcode area leads to a branch, measured from a town in that area', () => {
  const searchOne = createSearch(branches.slice(0, 1));
  const lost = Object.keys(AREA_TOWNS).filter(area => searchOne(`${area}1`).hits.length === 0);
  expect(lost).toEqual([]);
  const misplaced = branches.filter(
    ({ postcode, point }) => milesBetween(townOfArea(postcode.match(/^\D+/)[0]).point, point) > 70,
  );
  expect(misplaced).toEqual([]);
  expect(townOfArea('JE').county).toBe('Jersey');
});

test('a postcode finds its district, then its area, and no other', () => {
  expect(districts('po1')).toEqual(['PO1', 'PO30', 'PO19']);
  expect(districts('PO19 1ZZ')).toEqual(['PO19', 'PO1', 'PO30']);
  expect(districts('P019')[0]).toBe('PO19');
  expect(districts('P01 1ZZ')[0]).toBe('PO1');
  expect(districts('b1')).toEqual(['B2', 'B18']);
  expect(search('EC2')).toMatchObject({ isInDistrict: true });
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

test('a directory with no coordinates is still searched by Welsh name and by nearness', () => {
  const blind = createSearch(branches.map(branch => ({ ...branch, point: null })));
  expect(blind('Abertawe').hits[0].branch.town).toBe('Swansea');
  expect(blind('Abergele').hits[0].branch.town).toBe('Rhyl');
});

describe('in a large directory', () => {
  const large = readDirectory(largeFile(1200)).branches;
  const searchLarge = createSearch(large);
  const pick = list => fc.nat(list.length - 1).map(n => list[n]);
  const isOffered = (found, name) =>
    [found.place, ...found.choices].some(place => place?.name === name);

  test('any one slip still leads to the town, unless it starts a real name', () => {
    fc.assert(
      fc.property(
        pick(large),
        fc.nat(),
        fc.nat(3),
        pick([...'aeilnrst']),
        ({ town }, n, kind, letter) => {
          const key = keyOf(town);
          const at = n % (key.length - 1);
          const [one, next] = key.slice(at);
          const typed =
            key.slice(0, at) +
            [next, next + one, letter + next, letter + one + next][kind] +
            key.slice(at + 2);
          expect(isWithinOneSlip(typed, key)).toBe(true);
          expect(isWithinOneSlip(`q${key.slice(1, -1)}q`, key)).toBe(key[0] === 'q');
          fc.pre(typed.length > 2 && gazetteer().startingWith(typed).length === 0);
          expect(isOffered(searchLarge(typed), town)).toBe(true);
        },
      ),
    );
  });

  test('every place can be reached by its name, and then gives its nearest branch', () => {
    fc.assert(
      fc.property(pick(allPlaces()), place => {
        expect(isOffered(searchLarge(place.name), place.name)).toBe(true);
        const [{ branch }] = searchLarge(place.name, { chosen: place }).hits;
        const least = Math.min(...large.map(({ point }) => milesBetween(place.point, point)));
        expect(milesBetween(place.point, branch.point)).toBeLessThan(least + 0.5);
      }),
    );
  });
});
