import range from 'lodash-es/range';
import { dueOnFor } from '../../domain/cases/deadlines';
import { deskStatus, formatReplyTime, typicalReplyMs } from '../../domain/support/desk';
import { joinRuns } from '../../domain/support/messages';
import { DAY, MINUTE } from '../../domain/time/clock';
import { fc } from '../support/seeded';

const OPEN = [8 * 60, 20 * 60];
const TIMETABLE = {
  hours: {
    mon: OPEN,
    tue: OPEN,
    wed: OPEN,
    thu: OPEN,
    fri: OPEN,
    sat: null,
    sun: null,
    holiday: null,
  },
  holidays: { '2026-04-03': 'Good Friday', '2026-04-06': 'Easter Monday' },
};

/** A price list on which everything costs £77.77. */

test('a payment complaint is due on the fifteenth business day after it', () => {
  const dateOf = day => new Date(day * DAY).toISOString().slice(0, 10);
  const offsets = fc.array(fc.nat(30), { maxLength: 6 });
  fc.assert(
    fc.property(fc.integer({ min: 20_000, max: 24_000 }), offsets, (day, daysOff) => {
      const holidays = Object.fromEntries(daysOff.map(off => [dateOf(day + off), 'Holiday']));
      const working = range(day + 1, day + 60).filter(
        each => new Date(each * DAY).getUTCDay() % 6 !== 0 && !daysOff.includes(each - day),
      );
      expect(dueOnFor({ kind: 'complaint', topic: 'payments' }, dateOf(day), holidays)).toBe(
        dateOf(working[14]),
      );
    }),
  );
});

test('joining two runs of messages keeps all that it can, and never hides a gap', () => {
  const run = fc
    .tuple(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 1, max: 15 }))
    .map(([from, length]) => range(from, from + length).map(seq => ({ seq })));
  fc.assert(
    fc.property(run, run, (earlier, later) => {
      const touches = earlier.some(({ seq }) => seq === later[0].seq - 1);
      expect(joinRuns(earlier, later).map(({ seq }) => seq)).toEqual(
        range((touches ? earlier : later)[0].seq, later.at(-1).seq + 1),
      );
    }),
  );
});

test.each([
  ['2026-01-15T07:59Z', 'Closed until 8am'],
  ['2026-01-15T19:59Z', 'Open until 8pm'],
  ['2026-01-16T20:00Z', 'Closed until Mon 8am'],
  ['2026-04-02T07:00Z', 'Open until 8pm'],
  ['2026-04-02T19:00Z', 'Closed until Tue 8am'],
])('at %s support is "%s"', (iso, label) => {
  expect(deskStatus(TIMETABLE, Date.parse(iso)).label).toBe(label);
});

describe('the reply time', () => {
  const now = Date.parse('2026-01-19T12:00Z');
  const waits = (...minutes) => minutes.map(each => ({ from: now - each * MINUTE, to: now }));

  test('is the median of at least five waits from the last week', () => {
    const five = waits(200, 1, 6, 10, 2);
    expect(formatReplyTime(typicalReplyMs(TIMETABLE, five, now))).toBe('about 6 minutes');
    expect(typicalReplyMs(TIMETABLE, five.slice(1), now)).toBeNull();
    expect(typicalReplyMs(TIMETABLE, five, now + 8 * DAY)).toBeNull();
  });

  test('counts only the hours when support was open', () => {
    const weekend = { from: Date.parse('2026-01-16T19:55Z'), to: Date.parse('2026-01-19T08:04Z') };
    expect(typicalReplyMs(TIMETABLE, Array(5).fill(weekend), now)).toBe(9 * MINUTE);
  });
});
