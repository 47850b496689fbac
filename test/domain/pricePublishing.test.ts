import { LAUNCH_PRICES } from '../../dev/seed/fees';
import { isRefusal } from '../../domain/core/refusal';
import { pricesOn } from '../../domain/fees/prices';
import { withVersion } from '../../domain/fees/publishing';
import { plusDays, plusMonths } from '../../domain/time/calendar';
import { fc } from '../support/seeded';

const version = (announcedOn, effectiveFrom, prices) => ({
  ...LAUNCH_PRICES,
  announcedOn,
  effectiveFrom,
  ...prices,
});
const LAUNCHED = withVersion([], version('2026-01-15', '2024-01-01'));

test.each([
  ['2026-06-14', { monthlyFeePence: 651 }, 'The earliest it can start is 15 Jun 2026'],
  ['2026-06-14', { monthlyFeePence: 1, chequeChargePence: 51 }, "needs 2 months' notice"],
  ['2026-06-14', { dailyPaymentLimitPence: 2_499_999 }, "cut in a limit needs 2 months' notice"],
  ['2026-04-14', { monthlyFeePence: 500 }, "can't start in the past"],
  ['2026-07-01', {}, 'already the prices'],
])('on 15 Apr, prices from %s with %j are refused', (from, prices, words) => {
  expect(() => withVersion(LAUNCHED, version('2026-04-15', from, prices))).toThrow(words);
});

test.each([
  ['2026-06-15', { monthlyFeePence: 750 }],
  ['2026-04-15', { monthlyFeePence: 500 }],
  ['2026-04-15', { chequeLimitPence: 600_000 }],
])('on 15 Apr, prices from %s with %j are taken', (from, prices) => {
  const versions = withVersion(LAUNCHED, version('2026-04-15', from, prices));
  expect(pricesOn(versions, from)).toMatchObject(prices);
  expect(pricesOn(versions, plusDays(from, -1))).toMatchObject(LAUNCH_PRICES);
});

test('a version names every announced change that it ends, even through another', () => {
  const versions = ['2026-09-01', '2026-08-01', '2026-07-01']
    .map(from => version('2026-04-15', from, { monthlyFeePence: 750 }))
    .reduce(withVersion, LAUNCHED);
  expect(versions).toMatchObject([
    { edition: 1 },
    { edition: 4, withdrew: ['2026-09-01', '2026-08-01'] },
  ]);
});

test('no run of publications raises the price of a day less than two months off, or alters a past one', () => {
  const step = fc.record({
    wait: fc.nat(40),
    notice: fc.nat(90),
    pence: fc.constantFrom(500, 600, 650, 750),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 6 }), steps => {
      let versions = LAUNCHED;
      let today = '2026-01-15';
      for (const { wait, notice, pence } of steps) {
        const before = versions;
        today = plusDays(today, wait);
        try {
          versions = withVersion(
            before,
            version(today, plusDays(today, notice), { monthlyFeePence: pence }),
          );
        } catch (error) {
          if (!isRefusal(error)) throw error;
        }
        for (const { effectiveFrom: day } of [...before, ...versions]) {
          const [was, is] = [before, versions].map(list => pricesOn(list, day).monthlyFeePence);
          if (day < today) expect(is).toBe(was);
          if (day < plusMonths(today, 2)) expect(is).toBeLessThanOrEqual(was);
        }
      }
    }),
  );
});
