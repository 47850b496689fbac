import { HOUR, MINUTE } from '../../domain/time/clock';
import {
  formatMoment,
  formatPeriod,
  formatRecentDate,
  formatTimeOfDay,
} from '../../domain/time/format';
import { ukDate, ukInstant, ukMinutes } from '../../domain/time/ukTime';
import { fc } from '../support/seeded';

const london = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/London',
  dateStyle: 'short',
  timeStyle: 'short',
});

function expectToMatchIntl(instant) {
  const [date, hours, minutes] = london.format(instant).split(/[ :]/);
  expect([ukDate(instant), ukMinutes(instant)]).toEqual([date, hours * 60 + Number(minutes)]);
  expect(london.format(ukInstant(date, ukMinutes(instant)))).toBe(london.format(instant));
}

test('UK time agrees with Intl at any moment', () => {
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2100, 0) }), expectToMatchIntl),
  );
});

test('and through every half hour of the weeks when the clocks change', () => {
  for (let year = 2024; year <= 2035; year += 1) {
    for (const month of [2, 9]) {
      for (let at = Date.UTC(year, month, 24); at < Date.UTC(year, month, 33); at += 30 * MINUTE)
        expectToMatchIntl(at);
    }
  }
});

test('the days of the clock changes are 23 and 25 hours long', () => {
  expect(ukInstant('2026-03-30') - ukInstant('2026-03-29')).toBe(23 * HOUR);
  expect(ukInstant('2026-10-26') - ukInstant('2026-10-25')).toBe(25 * HOUR);
});

test('dates and times read as a British customer expects', () => {
  expect([0, 570, 720, 1020].map(formatTimeOfDay)).toEqual(['12am', '9:30am', '12pm', '5pm']);
  expect(formatMoment(Date.parse('2025-06-30T23:30Z'))).toBe('1 Jul 2025 at 12:30am');
  expect(formatPeriod({ from: '2026-12-02', to: '2027-01-01' })).toBe('2 Dec 2026 to 1 Jan 2027');
  expect(
    ['2027-01-08', '2027-01-07', '2027-01-06', '2026-12-14'].map(date =>
      formatRecentDate(date, '2027-01-08'),
    ),
  ).toEqual(['Today', 'Yesterday', '6 Jan', '14 Dec 2026']);
});
