import * as v from 'valibot';
import { sampleDirectory } from '../../dev/seed/branchNetwork';
import { branchSchema } from '../../domain/branches/model';
import { readDirectory } from '../../domain/branches/reader';
import { at, daysOf, entryWith, fileOf } from '../support/branchFiles';
import { fc } from '../support/seeded';

const readAll = (entries, brand) => readDirectory(fileOf(entries.map(entryWith), brand)).branches;
const read = (fields, brand) => readAll([fields], brand)[0];
const monday = (...times) => read({ days: daysOf(['Monday'], ...times) }).week[0];
const wordyEntry = (_, n) =>
  entryWith({ Identification: `${n}`, Note: Array(50).fill('ŵ'.repeat(290)) });
const fileOfMany = fields => fileOf(Array(2000).fill(fields));
const NO_STREET = { BuildingNumber: undefined, StreetName: undefined };

test('the envelope, the case of field names and a Windows save make no difference', () => {
  const entry = entryWith();
  const brand = { BrandName: 'Alder Bank', Branch: [entry] };
  const shapes = [[brand], brand, { Brand: brand }, { Data: { brand: [brand] } }, [entry]];
  for (const shape of shapes) {
    const saved = `\ufeff${JSON.stringify(shape, null, 2).replaceAll('\n', '\r\n')}\r\n`;
    expect(readDirectory(saved)).toEqual(readDirectory(fileOf([entry])));
  }
});

test.each(
  [
    [fileOf(Array(5001).fill({})), /more than 5000 entries/],
    [`[${'{},'.repeat(6e6)}{}]`, /more than 750000 values/],
    [`[${'{},'.repeat(3e5)}{}]`, /more than 5000 entries/],
    ['['.repeat(1e5) + ']'.repeat(1e5), /nested too deeply/],
    [fileOf([entryWith({ Note: Array(500_000).fill('Shut') })]), /"rhyl" is over 20000 characters/],
    [fileOf([entryWith({ Note: Array(51).fill('Shut') })]), /"rhyl" has more than 50 notes/],
    [fileOf(Array.from({ length: 60 }, wordyEntry)), /branches need more than the 1.5 MB/],
    [fileOfMany({ Name: 'é x'.repeat(90) }), /names run to more than 40000 words/],
    [fileOfMany({ PostalAddress: Array(9).fill('a,b,c,d,e,f,g,é') }), /addresses run to more/],
    [fileOfMany({ ContactInfo: { ContactContent: '1-2('.repeat(99) } }), /contact details run/],
    [fileOfMany({ Note: Array(45).fill('ŵ '.repeat(9)) }), /entries run to more than 650000/],
    ['\r\n', /is empty/],
    ['{"data": [],}', /not JSON.*position 12/],
    [fileOf([entryWith()]).slice(0, -9), /cut short/],
    ['["Rhyl", 7, null]', /lists nothing/],
    ['{"data":[{"Brand":[{"ATM":[{"Identification":"1"}]}]}]}', /lists nothing/],
    [fileOf([entryWith({ Type: 'Mobile' }), {}]), /no usable branch \(a mobile.*no name/],
    [`"${'é'.repeat(10 * 2 ** 20)}"`, /over 20 MB/],
  ].map(([file, cause]) => ({ file, cause })),
)('a file is refused as $cause', ({ file, cause }) => {
  expect(() => readDirectory(file)).toThrow(cause);
});

test.each(['09:00', '9:00', '09:00:00.000', '09:00:00+0000', '09:00:00.000Z', '0900', '9am'])(
  '%s is nine in the morning',
  time => expect(monday([time, '17:00'])).toEqual([[540, 1020]]),
);

test.each([
  [[['00:00', '00:00']], []],
  [[['24:00', '00:00']], []],
  [[['Closed', '']], []],
  [[], []],
  [[['18:00', '00:00']], [[1080, 1440]]],
  [
    [
      ['13:00', '17:00'],
      ['09:00', '12:00'],
    ],
    [
      [540, 720],
      [780, 1020],
    ],
  ],
  [
    [
      ['09:00', '12:00'],
      ['12:00', '17:00'],
    ],
    [[540, 1020]],
  ],
  [[['09:00', 'teatime']], null],
  [[['09:00', '05:00']], null],
])('the times %j give %j', (times, spans) => expect(monday(...times)).toEqual(spans));

test('a day left out is closed, and what is not given is not known', () => {
  expect(read({}).week[5]).toEqual([]);
  expect(
    read({ Availability: undefined, PostalAddress: undefined, Name: 'Quayside' }),
  ).toMatchObject({
    name: 'Quayside',
    week: [],
    address: null,
    town: null,
    postcode: null,
    point: null,
    phone: null,
  });
});

test.each([
  [{ TownName: 'LONDON SW3', GeoLocation: at(51.49, -0.16) }, { town: 'London' }],
  [{ TownName: 'WELLS-NEXT-THE-SEA' }, { town: 'Wells-next-the-Sea' }],
  [{ TownName: "KING'S LYNN" }, { town: "King's Lynn" }],
  [{ TownName: 'DENBIGHSHIRE' }, { town: 'Rhyl', county: 'Denbighshire' }],
  [{ TownName: 'Kent', AddressLine: ['Margate'], GeoLocation: null }, { town: 'Margate' }],
  [{ TownName: 'Merseyside', AddressLine: ['Bootle'], GeoLocation: null }, { town: 'Bootle' }],
  [{ TownName: 'West End, Rhyl' }, { town: 'Rhyl', address: '14 Market Street, West End' }],
  [{ StreetName: '<b>Hare&nbsp;&amp; Hounds Lane</b>' }, { address: '14 Hare & Hounds Lane' }],
  [{ TownName: undefined }, { town: 'Rhyl' }],
  [{ PostCode: ' ll1 81aa' }, { postcode: 'LL18 1AA' }],
  [
    { GeoLocation: at(51.5, -0.1) },
    { point: [expect.closeTo(53.32, 1), expect.closeTo(-3.49, 1)] },
  ],
  [
    {
      TownName: 'County Down',
      AddressLine: ['Newry'],
      PostCode: 'BT34 1AR',
      GeoLocation: at(54.18, -6.34),
    },
    { town: 'Newry', county: 'County Down' },
  ],
  [{ PostCode: 'GY2 4QN', GeoLocation: at(55.743, -2.87) }, { point: [49.455, -2.537] }],
  [{ PostCode: 'GY9 3TA', GeoLocation: at(49.715, -2.205) }, { point: [49.715, -2.205] }],
  [{ GeoLocation: at('0', '0') }, { point: null }],
  [{ GeoLocation: at('-003.492', '053.319') }, { point: [53.319, -3.492] }],
  [{ ...NO_STREET, AddressLine: 'ALDER BRANCH 28A THE PARADE' }, { address: '28A The Parade' }],
  [{ BuildingNumber: 'Alder Bank', StreetName: 'Alder Road' }, { address: 'Alder Road' }],
  [
    { ...NO_STREET, PostCode: '', AddressLine: ['3 High Street', 'Rhyl', 'LL18 2BB'] },
    { address: '3 High Street', postcode: 'LL18 2BB' },
  ],
])('the address %j is read as %j', (postal, wanted) =>
  expect(read({ postal })).toMatchObject(wanted),
);

test('branches get names that a person would recognise', () => {
  const named = (entries, brand) =>
    readAll(
      entries.map((entry, n) => ({ Identification: `${n}`, ...entry })),
      brand,
    ).map(({ name }) => name);
  const sites = [{}, { StreetName: 'Vale Road' }, { AddressLine: ['Kinmel Bay'] }];
  expect(named(sites.map(postal => ({ Name: 'ALDER BANK PLC', postal })))).toEqual([
    'Rhyl, Market Street',
    'Rhyl, Vale Road',
    'Kinmel Bay',
  ]);
  const prefixed = ['Bank of Elm Rhyl 14 MS', 'Bank of Elm - Towyn', 'BANK OF ELM DYSERTH BRANCH'];
  expect(
    named(
      prefixed.map(Name => ({ Name })),
      'BOE',
    ),
  ).toEqual(['Rhyl', 'Towyn', 'Dyserth']);
  expect(named([{ Name: 'Halifax Road' }, { Name: 'RHYL' }], 'Halifax')).toEqual([
    'Halifax Road',
    'Rhyl',
  ]);
});

test('the phone number is never the fax, and facilities are read under any bank’s names', () => {
  const branch = read({
    ContactInfo: [
      { ContactType: 'Fax', ContactContent: '+44-2079460999' },
      { ContactContent: '+44-2079460123(International:+44(0)2079460456)' },
    ],
    ServiceAndFacility: 'CounterServices',
    OtherServiceAndFacility: [{ Name: 'ATMAtBranch' }, { Name: 'No parking' }],
    Accessibility: ['LevelAccess', 'InductionLoop'],
  });
  expect(branch.phone).toBe('020 7946 0123');
  expect(branch.features).toEqual(['counter', 'cashMachine', 'stepFree', 'hearingLoop']);
});

test('branches that share an id are all kept, under ids that don’t depend on their order', () => {
  const entries = [
    entryWith(),
    entryWith({ SequenceNumber: '1', Name: 'Towyn', postal: { PostCode: 'LL22 9AA' } }),
    entryWith(),
    entryWith({ Identification: 'van', Type: 'Mobile' }),
  ];
  for (const order of [entries, entries.toReversed().slice(2).concat(entries.slice(2))]) {
    const { branches, skipped } = readDirectory(fileOf(order));
    expect(Object.fromEntries(branches.map(({ name, id }) => [name, id]))).toEqual({
      Rhyl: 'rhyl',
      Towyn: 'rhyl/1/LL22 9AA',
    });
    expect(skipped).toEqual([
      { id: 'van', reason: 'A mobile branch’s stop' },
      { id: 'rhyl', reason: 'Listed twice' },
    ]);
  }
});

test('nonsense in any one field never loses the branch or breaks the contract', () => {
  const fields = [...Object.keys(entryWith()), 'ContactInfo', 'Accessibility', 'days', 'special'];
  const postal = [...Object.keys(entryWith().PostalAddress), 'AddressLine'];
  fc.assert(
    fc.property(fc.constantFrom(...fields, ...postal), fc.jsonValue(), (name, value) => {
      const branch = read(
        postal.includes(name) ? { postal: { [name]: value } } : { [name]: value },
      );
      expect(v.parse(branchSchema, branch).name).not.toBe('');
    }),
  );
});

test('notes on particular days are kept for the customer to read', () => {
  const days = daysOf(['Monday', 'Friday'], ['09:00', '17:00']).map(day => ({
    ...day,
    Notes: 'No counter',
  }));
  expect(read({ days }).variations).toMatchObject([
    { note: 'Monday, Friday: No counter', hours: [] },
  ]);
});

test('the sample network is read whole', () => {
  const { branches, skipped } = readDirectory(sampleDirectory());
  expect(skipped).toEqual([]);
  expect(branches.filter(({ point, phone, town }) => !(point && phone && town))).toEqual([]);
  expect(new Set(branches.map(({ name }) => name)).size).toBe(150);
});
