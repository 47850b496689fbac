import { alternativeTo } from '../../domain/branches/alternative';
import { matchesFilters } from '../../domain/branches/filters';
import { branchState } from '../../domain/branches/hours';
import { readDirectory } from '../../domain/branches/reader';
import { formatState } from '../../domain/branches/wording';
import { weekdayOf } from '../../domain/time/calendar';
import { MINUTE } from '../../domain/time/clock';
import {
  regularHolidays,
  regularNationalHolidays,
} from '../../functions/src/calendar/regularHolidays';
import { at, daysOf, entryWith, fileOf, WORKDAYS } from '../support/branchFiles';
import { fc } from '../support/seeded';

let holidays, nationalHolidays;
beforeAll(async () => {
  holidays = await regularHolidays('2026-01-01');
  nationalHolidays = await regularNationalHolidays('2026-01-01');
});

const branchWith = fields => readDirectory(fileOf([entryWith(fields)])).branches[0];
const closure = (from, to, branchId = 'rhyl') => ({ branchId, from, to, reason: 'Repairs' });
const LUNCH = {
  Name: 'Lunch Hour',
  StartDate: '2018-01-03',
  Day: daysOf(['Monday'], ['13:00', '12:00']),
};

function says(iso, fields, ...closures) {
  const now = Date.parse(iso);
  return formatState(
    branchState(branchWith(fields), { holidays, nationalHolidays, closures }, now),
    now,
  );
}

test('the weekday holidays are those that GOV.UK lists for England and Wales', () => {
  const weekdays = Object.keys(holidays).filter(date => weekdayOf(date) < 5);
  expect(weekdays.map(date => date.slice(5)).join(' ')).toBe(
    '01-01 04-03 04-06 05-04 05-25 08-31 12-25 12-28 01-01 03-26 03-29 05-03 05-31 08-30 12-27 12-28',
  );
});

test.each([
  ['2026-01-12T09:29Z', 'Opens 9:30am'],
  ['2026-01-12T09:30Z', 'Open until 4:30pm'],
  ['2026-01-12T16:10Z', 'Closes in 20 minutes'],
  ['2026-01-12T16:29Z', 'Closes in 1 minute'],
  ['2026-01-16T16:30Z', 'Opens Mon 9:30am'],
  ['2026-07-13T08:30Z', 'Open until 4:30pm'],
  ['2026-07-13T15:30Z', 'Opens Tue 9:30am'],
  ['2026-04-03T11:00Z', 'Closed for Good Friday'],
  ['2026-05-25T11:00Z', 'Closed for the Spring bank holiday'],
  ['2027-12-24T17:00Z', 'Opens Wed 9:30am'],
])('at %s a weekday branch says "%s"', (iso, words) => expect(says(iso)).toBe(words));

test('a Saturday branch is shut on a Saturday Christmas Day', () => {
  const days = daysOf([...WORKDAYS, 'Saturday'], ['09:30', '16:30']);
  expect(says('2027-12-18T11:00Z', { days })).toBe('Open until 4:30pm');
  expect(says('2027-12-25T11:00Z', { days })).toBe('Closed for Christmas Day');
});

test.each([
  ['Glasgow', 'G2 1AA', [55.86, -4.25], ['01-02', '08-03']],
  ['Dumfries', 'DG1 1AA', [55.07, -3.61], ['01-02', '08-03']],
  ['Stranraer', 'DG9 7AA', [54.9, -5.03], ['01-02', '08-03']],
  ['Kelso', 'TD5 7AA', [55.6, -2.43], ['01-02', '08-03']],
  ['Belfast', 'BT1 1AA', [54.6, -5.93], ['03-17', '04-06', '07-13', '08-31']],
  ['Berwick', 'TD15 1AA', [55.77, -2.0], ['04-06', '08-31']],
  ['Workington', 'CA14 2AA', [54.64, -3.55], ['04-06', '08-31']],
  ['Gloucester', 'GL1 1AA', [51.86, -2.24], ['04-06', '08-31']],
])('%s keeps its nation’s holidays, by postcode or by coordinates', (_, code, point, kept) => {
  for (const PostCode of [code, undefined]) {
    const postal = { PostCode, GeoLocation: at(...point) };
    const shut = ['01-02', '03-17', '04-06', '07-13', '08-03', '08-31'].filter(day =>
      says(`2026-${day}T11:00Z`, { postal }).startsWith('Closed for'),
    );
    expect(shut).toEqual(kept);
  }
});

test.each([
  ['Douglas', 'IM1 1AA', [54.15, -4.48], '2027-07-05', 'Tynwald Day'],
  ['St Helier', 'JE2 3AA', [49.19, -2.11], '2026-05-09', 'Liberation Day'],
  ['St Peter Port', 'GY1 1AA', [49.46, -2.54], '2026-05-09', 'Liberation Day'],
])('%s keeps its island’s holidays, and England’s', (_, code, point, date, name) => {
  const days = daysOf([...WORKDAYS, 'Saturday'], ['09:30', '16:30']);
  for (const PostCode of [code, undefined]) {
    const branch = { days, postal: { PostCode, GeoLocation: at(...point) } };
    expect(says(`${date}T11:00Z`, branch)).toBe(`Closed for ${name}`);
    expect(says('2026-08-31T11:00Z', branch)).toMatch(/^Closed for/);
  }
});

const THAT_WEEK = { StartDate: '2026-01-12', EndDate: '2026-01-16T00:00:00Z' };
const MORNINGS = daysOf(WORKDAYS, ['09:30', '12:00']);

test.each([
  [LUNCH, 'Opens 1pm'],
  [[LUNCH], 'Opens 1pm'],
  [{ Name: 'Closed for lunch', Day: daysOf(WORKDAYS, ['12:00', '13:00']) }, 'Opens 1pm'],
  [{ ...LUNCH, StartDate: '2026-02-01' }, 'Open until 4:30pm'],
  [{ Notes: 'Closed on bank holidays' }, 'Open until 4:30pm'],
  [{ ...THAT_WEEK, Notes: 'Counter closed' }, 'Open until 4:30pm'],
  [{ ...THAT_WEEK, Notes: 'Closed for a refit' }, 'Closed until 19 Jan'],
  [{ ...THAT_WEEK, Day: daysOf(WORKDAYS, ['00:00', '00:00']) }, 'Closed until 19 Jan'],
  [{ ...THAT_WEEK, Day: MORNINGS }, 'Opens Tue 9:30am'],
  [{ StartDate: '2025-06-01', EndDate: '2025-08-31', Day: MORNINGS }, 'Open until 4:30pm'],
  [{ Name: 'Summer hours', Day: MORNINGS }, 'Open until 4:30pm'],
])('with %j, half past twelve on a Monday says "%s"', (special, words) =>
  expect(says('2026-01-12T12:30Z', { special })).toBe(words),
);

test.each([
  ['This branch is temporarily closed', {}, 'Closed'],
  ['CLOSED UNTIL FURTHER NOTICE. The ATM still works.', {}, 'Closed'],
  ['This branch has now closed', {}, 'Closed'],
  ['The counter is temporarily closed', {}, 'Open until 4:30pm'],
  ['Our car park is currently closed', {}, 'Open until 4:30pm'],
  ['Currently closed on Saturday', {}, 'Open until 4:30pm'],
  ['This branch will be permanently closed in May', {}, 'Open until 4:30pm'],
  ['Temporarily closed from 2 March', {}, 'Open until 4:30pm'],
  ['Closed for a refit, but the cash machine is working', THAT_WEEK, 'Closed until 19 Jan'],
  ['Closed for five days', THAT_WEEK, 'Closed until 19 Jan'],
  ['Closed for repairs. We reopen at 9:30am on Monday', THAT_WEEK, 'Closed until 19 Jan'],
  ['Temporary closure: the counter is closed', THAT_WEEK, 'Open until 4:30pm'],
  ['Closed on Saturdays', THAT_WEEK, 'Open until 4:30pm'],
])('with only the note "%s" and the dates %j, a branch says "%s"', (Notes, dates, words) =>
  expect(says('2026-01-12T11:00Z', { special: { Notes, ...dates } })).toBe(words),
);

test('closures, closing for good and unknown hours', () => {
  const repairs = closure('2026-01-13', '2026-01-16');
  expect(says('2026-01-12T11:00Z', {}, repairs)).toBe('Open until 4:30pm');
  expect(says('2026-01-12T17:00Z', {}, repairs)).toBe('Closed until 19 Jan');
  expect(says('2026-01-16T11:00Z', {}, repairs)).toBe('Closed until 19 Jan');
  expect(says('2026-01-16T11:00Z', {}, { ...repairs, branchId: 'other' })).toBe(
    'Open until 4:30pm',
  );
  expect(says('2026-01-12T17:00Z', {}, closure('2026-01-13', null))).toBe('Closed');
  expect(says('2026-01-13T11:00Z', {}, closure('2026-01-13', null))).toBe('Closed for good');
  expect(says('2026-01-12T11:00Z', { days: [] })).toBe('Hours not known');
  expect(says('2026-01-13T11:00Z', { days: [] }, repairs)).toBe('Closed');
});

test('a branch opens and shuts exactly when it said, and "Open now" agrees', () => {
  const branch = branchWith({ special: LUNCH });
  const calendar = { holidays, closures: [closure('2026-03-25', '2026-04-02')] };
  const isOpen = now => matchesFilters(['openNow'], calendar, now)(branch);
  fc.assert(
    fc.property(
      fc.nat(600 * 24 * 60),
      fc.double({ min: 0, max: 1, noNaN: true }),
      (minutes, share) => {
        const now = Date.UTC(2026, 0) + minutes * MINUTE;
        const { is, opensAt, closesAt = opensAt } = branchState(branch, calendar, now);
        const between = now + Math.floor((closesAt - 1 - now) * share);
        expect([now, between, closesAt - 1].map(isOpen)).toEqual(Array(3).fill(is === 'open'));
        expect(isOpen(closesAt)).toBe(is !== 'open');
      },
    ),
  );
});

test('the alternative in a closure is the nearest branch that is open', () => {
  const south = (Identification, degrees, days) =>
    branchWith({ Identification, days, postal: { GeoLocation: at(53.319 - degrees, -3.492) } });
  const branches = [
    branchWith(),
    south('far', 0.1),
    south('mornings', 0.05, MORNINGS),
    south('flooded', 0.01),
  ];
  const closures = ['rhyl', 'flooded'].map(id => closure('2026-01-12', '2026-01-16', id));
  const instead = iso =>
    alternativeTo(branches[0], { branches, calendar: { holidays, closures } }, Date.parse(iso));
  expect(instead('2026-01-12T14:00Z')).toMatchObject({
    branch: { id: 'far' },
    miles: expect.closeTo(6.9, 1),
  });
  expect(instead('2026-01-12T20:00Z').branch.id).toBe('mornings');
  expect(instead('2026-01-19T20:00Z')).toBeNull();
});
