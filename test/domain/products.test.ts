import { accrue } from '../../domain/products/interest';
import { repaymentsOf, TERMS_IN_MONTHS } from '../../domain/products/loan';
import { plusDays } from '../../domain/time/calendar';
import { fc } from '../support/seeded';

const rate = (effectiveFrom, savingsRateBps) => ({ effectiveFrom, savingsRateBps });
const from = openingPence => ({ unpaidFrom: '2026-01-01', openingPence, carriedParts: 0 });
const untouched = () => undefined;

test("each day earns on its closing balance at that day's rate", () => {
  const closingOn = date => (date === '2026-01-11' ? 2_000_000 : undefined);
  const rates = [rate('2025-01-01', 365), rate('2026-01-21', 730)];
  // 10 days at £1, 10 at £2 and 11 at £4.
  expect(accrue(from(1_000_000), '2026-01-31', closingOn, rates)).toEqual({
    amountPence: 7400,
    next: { unpaidFrom: '2026-02-01', openingPence: 2_000_000, carriedParts: 0 },
  });
});

test('wherever a year is split, the payments add up to the rate', () => {
  fc.assert(
    fc.property(fc.nat(1e9), fc.nat(2000), fc.nat(363), (pence, bps, split) => {
      const rates = [rate('2025-01-01', bps)];
      const first = accrue(from(pence), plusDays('2026-01-01', split), untouched, rates);
      const rest = accrue(first.next, '2026-12-31', untouched, rates);
      expect(first.amountPence + rest.amountPence).toBe(Math.floor((pence * bps) / 10_000));
    }),
    { numRuns: 50 },
  );
});

test('repayments, discounted at the APR, are worth the loan to half a penny each', () => {
  const terms = fc.record({
    principalPence: fc.integer({ min: 100_000, max: 5_000_000 }),
    termMonths: fc.constantFrom(...TERMS_IN_MONTHS),
    aprBps: fc.integer({ min: 1, max: 10_000 }),
  });
  fc.assert(
    fc.property(terms, loan => {
      const { monthlyPence, totalPence } = repaymentsOf(loan);
      let worth = 0;
      for (let month = 1; month <= loan.termMonths; month += 1)
        worth += monthlyPence / (1 + loan.aprBps / 10_000) ** (month / 12);
      expect(Math.abs(worth - loan.principalPence)).toBeLessThanOrEqual(loan.termMonths / 2);
      expect(totalPence).toBe(monthlyPence * loan.termMonths);
    }),
  );
});
