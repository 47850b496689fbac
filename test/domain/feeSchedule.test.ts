import { execFileSync } from 'node:child_process';
import { feePeriodAfter, feePeriods } from '../../domain/fees/periods';
import { feeDueDates, feeFreeUntil } from '../../domain/fees/schedule';
import { plusDays } from '../../domain/time/calendar';
import { DAY } from '../../domain/time/clock';
import { fc } from '../support/seeded';

const LEAP_CYCLE = 1461;
const LONGEST = 1200;
const DAYS = Array.from({ length: LEAP_CYCLE + LONGEST + 1 }, (_, n) =>
  new Date(Date.UTC(2024, 0) + n * DAY).toISOString().slice(0, 10),
);
const dayOfMonth = n => Number(DAYS[n].slice(8));

/** Tears off a calendar's pages one by one, and does no arithmetic on months. */
function oracle({ opened, switchedIn, days }) {
  const anniversaries = [];
  for (let n = opened + 1; n <= opened + LONGEST; n += 1) {
    const monthRanOut = dayOfMonth(n + 1) === 1 && dayOfMonth(n) < dayOfMonth(opened);
    if (dayOfMonth(n) === dayOfMonth(opened) || monthRanOut) anniversaries.push(n);
  }
  return {
    free: switchedIn ? null : DAYS[anniversaries[11]],
    due: anniversaries
      .slice(switchedIn ? 0 : 12)
      .filter(n => n <= opened + days)
      .map(n => DAYS[n]),
  };
}

test.each([
  ['2025-03-01', false, '2026-03-01', ['2026-04-01', '2026-05-01']],
  ['2025-01-31', false, '2026-01-31', ['2026-02-28', '2026-03-31', '2026-04-30']],
  ['2024-02-29', false, '2025-02-28', ['2025-03-29', '2025-04-29']],
  ['2025-07-01', false, '2026-07-01', ['2026-08-01']],
  ['2026-01-31', true, null, ['2026-02-28', '2026-03-31']],
])(
  'opened %s (switched in: %s) is free until %s, then pays on %j',
  (openedAt, switchedIn, free, due) => {
    expect(feeFreeUntil(openedAt, switchedIn)).toBe(free);
    expect(feeDueDates({ openedAt, feeFreeUntil: free }, due.at(-1))).toEqual(due);
  },
);

describe('for every opening day of a leap cycle, the schedule matches the oracle', () => {
  const cases = fc.sample(fc.nat(LONGEST), 2 * LEAP_CYCLE).map((days, n) => {
    const opened = n % LEAP_CYCLE;
    return {
      opened,
      days,
      switchedIn: n >= LEAP_CYCLE,
      openedAt: DAYS[opened],
      through: DAYS[opened + days],
    };
  });
  const schedules = cases.map(oracle);

  // Santiago's clocks change at midnight, and Lord Howe's by half an hour.
  test.each([
    'Europe/London',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  ])('on a host in %s', zone => {
    const printed = execFileSync(
      process.execPath,
      ['--import', 'tsx', 'test/domain/support/printSchedules.ts'],
      {
        input: JSON.stringify(cases),
        env: { ...process.env, TZ: zone },
        maxBuffer: 10_000_000,
      },
    );
    expect(JSON.parse(printed)).toEqual({ zone, schedules });
  });
});

test('periods cover each day after the free ones exactly once', () => {
  fc.assert(
    fc.property(fc.nat(LEAP_CYCLE - 1), fc.boolean(), (opened, switchedIn) => {
      const openedAt = DAYS[opened];
      const terms = { openedAt, feeFreeUntil: feeFreeUntil(openedAt, switchedIn) };
      let coveredTo = terms.feeFreeUntil ?? openedAt;
      for (const { from, to } of feePeriods(terms, DAYS[opened + 500])) {
        expect(Date.parse(from) - Date.parse(coveredTo)).toBe(DAY);
        coveredTo = to;
      }
      expect(coveredTo > DAYS[opened + 500 - 31]).toBe(true);
    }),
  );
});

test('picking up the schedule part-way, even decades on, skips and repeats no period', () => {
  fc.assert(
    fc.property(
      fc.nat(LEAP_CYCLE - 1),
      fc.boolean(),
      fc.nat(10_000),
      (opened, switchedIn, days) => {
        const openedAt = DAYS[opened];
        const terms = { openedAt, feeFreeUntil: feeFreeUntil(openedAt, switchedIn) };
        const date = plusDays(openedAt, days);
        const whole = feePeriods(terms, plusDays(date, 400));
        expect(feePeriodAfter(terms, date)).toEqual(whole.find(({ to }) => to > date));
      },
    ),
  );
});
