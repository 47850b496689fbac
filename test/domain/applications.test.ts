import { format } from 'date-fns/format';
import * as v from 'valibot';
import {
  answersFrom,
  businessForm,
  eligibilityForm,
  personForm,
} from '../../domain/applications/answers';
import { typedBirthDate } from '../../domain/applications/birthDate';
import { reasonsAgainst } from '../../domain/applications/eligibility';
import { addressOf, isAdult, registryNumber } from '../../domain/applications/fields';
import { BUSINESS_TYPES, mobileNumber, RESIDENCES } from '../../domain/people/fields';
import { fc } from '../support/seeded';

const read = (schema, typed) => v.parse(v.fallback(schema, null), typed);

test('eligibility gives one reason for each rule that is broken', () => {
  const answers = fc.record({
    type: fc.constantFrom(...BUSINESS_TYPES),
    soleDirectorShareholder: fc.boolean(),
    soleOwner: fc.boolean(),
    turnoverPence: fc.integer({ min: 649_999_998, max: 650_000_002 }),
    residenceCountry: fc.constantFrom(...RESIDENCES),
  });
  fc.assert(
    fc.property(answers, given => {
      const rules = [
        ['england', 'wales'].includes(given.residenceCountry),
        given.turnoverPence <= 650_000_000,
        given.type === 'limited' ? given.soleDirectorShareholder : given.soleOwner,
      ];
      expect(reasonsAgainst(given)).toHaveLength(rules.filter(holds => !holds).length);
    }),
  );
});

test.each([
  ['£6,500,000', 0],
  ['0', 0],
  ['6500000.01', 1],
  ['6,500,001', 1],
])('a turnover of %s has %i against it', (turnover, count) => {
  const typed = { type: 'limited', isSole: true, residenceCountry: 'england', turnover };
  expect(reasonsAgainst(v.parse(eligibilityForm, typed))).toHaveLength(count);
});

test.each([
  ['2008-01-15', '2026-01-15', true],
  ['2008-01-16', '2026-01-15', false],
  ['2008-02-29', '2026-02-28', false],
  ['2008-02-29', '2026-03-01', true],
])('born %s, on %s, is adult: %s', (dob, today, expected) => {
  expect(isAdult(dob, today)).toBe(expected);
});

test('a date of birth is read however it is written', () => {
  const forms = [
    'dd/MM/yyyy',
    'd.M.yyyy',
    ' d-M-yyyy ',
    'ddMMyyyy',
    'd MMM yyyy',
    'do MMMM, yyyy',
    'yyyy-MM-dd',
  ];
  const dates = fc.date({ min: new Date(1920, 0), max: new Date(2020, 0), noInvalidDate: true });
  fc.assert(
    fc.property(dates, fc.constantFrom(...forms), (date, form) => {
      expect(read(typedBirthDate, format(date, form))).toBe(format(date, 'yyyy-MM-dd'));
    }),
  );
});

test.each(['31/02/1990', '14/05/87', '05/14/1987', '1111987', 'soon', ''])(
  '"%s" is not taken for a date of birth',
  typed => expect(read(typedBirthDate, typed)).toBeNull(),
);

test.each([
  ['00012345', '00012345'],
  ['1234567', '01234567'],
  [' sc 123456', 'SC123456'],
  ['123', null],
  ['123456789', null],
])('the company number "%s" is %s', (typed, expected) => {
  expect(read(registryNumber, typed)).toBe(expected);
});

test.each(['07700 900123', '+44 (0)7700-900123', '00447700900123', '\u202a+44 7700 900123\u202c'])(
  'the mobile number "%s" is read',
  typed => expect(read(mobileNumber, typed)).toBe('+447700900123'),
);

test.each(['020 7946 0000', '07700 90012', '070 1234 5678', '+33612345678'])(
  '"%s" is not a UK mobile number',
  typed => expect(read(mobileNumber, typed)).toBeNull(),
);

test('details on file, submitted again untouched, are the same details', () => {
  const person = { fullName: 'Siân Evans', dob: '1990-02-03', email: 'sian@example.com' };
  const held = fc.record({
    turnoverPence: fc.nat(900_000_000),
    soleDirectorShareholder: fc.boolean(),
    address: fc.constantFrom('1 Yard, Clun, SY7 8JA', 'Unit 2, Mill Lane, Hay-on-Wye, HR3 5AA'),
  });
  fc.assert(
    fc.property(held, ({ address, ...figures }) => {
      const ownership = { type: 'limited', soleOwner: false, ...figures };
      const firm = { name: 'Quay Ltd', registryNumber: 'SC012345', industry: 'Property' };
      const answers = answersFrom({
        person: { ...person, residenceCountry: 'wales' },
        business: { ...ownership, ...firm, address },
      });
      expect(v.parse(eligibilityForm, answers)).toEqual({
        ...ownership,
        residenceCountry: 'wales',
      });
      expect(v.parse(personForm('2026-01-15'), answers)).toEqual(person);
      const business = v.parse(businessForm('limited'), answers);
      expect([business, addressOf(business)]).toMatchObject([firm, address]);
    }),
  );
});
