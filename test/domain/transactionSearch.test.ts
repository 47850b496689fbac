import { formatPence, formatPrice, formatSignedPence } from '../../domain/money/format';
import { searchFor, searchWordsOf } from '../../domain/transactions/searchWords';
import { fc } from '../support/seeded';

const entry = (counterparty, reference, amountPence, note = null) => ({
  counterparty,
  reference,
  amountPence,
  note,
});

const LEDGER = {
  timber: entry('Fenland Timber', 'INV-1042', 124_000),
  rail: entry('Eastern Rail', 'Ticket 4821', 4820, 'Trade fair, £15 of it to claim'),
  cafe: entry('Tŷ Gwyn Café', 'Order 1240', 1_240_000),
  screws: entry('Screwfix', 'O’Brien job', 50),
  tax: entry('H.M.R.C.', '', 4899),
  tokyo: entry('東京木材', '', 700),
  yoshida: entry('𠮷田商店', '', 10_000),
  michal: entry('Michał Sørensen', 'B&Q run', 900),
  alder: entry('Alder & Finch Homes', '', 300),
  marks: entry('MARKS SPENCER', 'Salt and vinegar', 200),
};

const isIndexedFor = ({ fragments }, each) =>
  fragments.every(fragment => searchWordsOf(each).includes(fragment));

test.each([
  ['fen', 'timber'],
  ['  TIMBER   fenl ', 'timber'],
  ['fenlandtimber', 'timber'],
  ['inv1042', 'timber'],
  ['INV-104', 'timber'],
  ['1042,', 'timber'],
  ['ty gwyn cafe', 'cafe'],
  ['CAFE\u0301', 'cafe'],
  ['screw fix', 'screws'],
  ["o'brien", 'screws'],
  ['hmrc', 'tax'],
  ['東京', 'tokyo'],
  ['𠮷', 'yoshida'],
  ['𠮷田商店', 'yoshida'],
  ['michal sorensen', 'michal'],
  ['Mi\u00adchał\u200f', 'michal'],
  ['b&q', 'michal'],
  ['bq', 'michal'],
  ['bandq', 'michal'],
  ['alder and finch', 'alder'],
  ['alder an', 'alder'],
  ['alderfinch', 'alder'],
  ['marks & spencer', 'marks'],
  ['salt & vinegar', 'marks'],
  ['fair rail', 'rail'],
  ['£1,240', 'timber'],
  ['£ 1240', 'timber'],
  ['1240.00', 'timber'],
  ['−£1,240.00', 'timber'],
  ['1240', 'timber cafe'],
  ['48.2', 'rail'],
  ['£48', 'rail tax'],
  ['£48.', 'rail tax'],
  ['48.20 eastern', 'rail'],
  ['£15', 'rail'],
  ['50p', 'screws'],
  ['.50', 'screws'],
  ['48.21', ''],
  ['timber rail', ''],
  ['andtim', ''],
])('"%s" finds "%s"', (typed, names) => {
  const search = searchFor(typed);
  const found = Object.keys(LEDGER).filter(name => search.matches(LEDGER[name]));
  expect(found.join(' ')).toBe(names);
  expect(found.filter(name => isIndexedFor(search, LEDGER[name]))).toEqual(found);
});

const textUpTo = maxLength =>
  fc.string({ unit: fc.constantFrom(...'aabé10 -£.,p&𠮷र\u093e', 'and'), maxLength });

test('the stored fragments never hide a match', () => {
  const entries = fc.tuple(textUpTo(12), textUpTo(12), fc.integer({ min: 1, max: 1200 }));
  fc.assert(
    fc.property(entries, textUpTo(6), (fields, typed) => {
      const search = searchFor(typed);
      fc.pre(search.fragments.length > 0 && search.matches(entry(...fields)));
      expect(isIndexedFor(search, entry(...fields))).toBe(true);
    }),
  );
});

test('any amount is found as the app writes it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e9 }), pence => {
      for (const typed of [formatPence(-pence), formatSignedPence(pence), formatPrice(pence)]) {
        const [search, paid] = [searchFor(typed), entry('A', '', pence)];
        expect(search.matches(paid) && isIndexedFor(search, paid)).toBe(true);
      }
    }),
  );
});
