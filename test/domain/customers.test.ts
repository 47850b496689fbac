import { nameKeysOf, nameSearchFor } from '../../domain/people/nameKeys';
import { repaymentsOf, stillOwed, TERMS_IN_MONTHS } from '../../domain/products/loan';
import { formatSize, LARGEST_ATTACHMENT, sizeProblem } from '../../domain/support/attachments';
import { fc } from '../support/seeded';

const WORDS = ['Michał', "O'Neill", 'Tŷ', 'Gwyn', 'ZOË', 'Smith', 'Ltd', 'The', '王', 'A1'];

test('any words of a name, in any order and case, find it', () => {
  const nameAndPart = fc
    .shuffledSubarray(WORDS, { minLength: 1, maxLength: 8 })
    .chain(words => fc.tuple(fc.constant(words), fc.shuffledSubarray(words, { minLength: 1 })));
  fc.assert(
    fc.property(nameAndPart, ([words, part]) => {
      const { key, matches } = nameSearchFor(part.join('  ').toUpperCase());
      expect(nameKeysOf(words.join(' '))).toContain(key);
      expect(matches(words.join(' '))).toBe(true);
      expect(nameSearchFor(`${part.join(' ')} Jones`).matches(words.join(' '))).toBe(false);
    }),
  );
});

test('the longest name has a bounded number of keys', () => {
  expect(nameKeysOf([...'abcdefghijklmnopqrstuvwxyz'].join(' '))).toHaveLength(36);
});

test('a settlement figure is the balance after running the loan a month at a time', () => {
  const terms = fc.record({
    principalPence: fc.integer({ min: 100_000, max: 5_000_000 }),
    termMonths: fc.constantFrom(...TERMS_IN_MONTHS),
    aprBps: fc.integer({ min: 1, max: 2500 }),
  });
  fc.assert(
    fc.property(terms, loan => {
      let balance = loan.principalPence;
      for (let made = 0; made <= loan.termMonths; made += 1) {
        // Each repayment is rounded to the penny, which the figure doesn't carry forward.
        expect(Math.abs(stillOwed(loan, made) - balance)).toBeLessThanOrEqual(made + 0.5);
        balance *= (1 + loan.aprBps / 10_000) ** (1 / 12);
        balance -= repaymentsOf(loan).monthlyPence;
      }
      expect(stillOwed(loan, loan.termMonths)).toBe(0);
    }),
    { numRuns: 25 },
  );
});

test('a file is refused only if it is empty or over the limit, and then never reads as 10 MB', () => {
  expect([1, 999_000, 999_001, 2_500_000].map(formatSize)).toEqual([
    '1 KB',
    '999 KB',
    '1 MB',
    '2.5 MB',
  ]);
  expect(sizeProblem(LARGEST_ATTACHMENT)).toBeUndefined();
  expect(sizeProblem(LARGEST_ATTACHMENT + 1)).toMatch(
    /^That file is 10.1 MB, and we can take up to 10 MB/,
  );
  expect(sizeProblem(0)).toMatch(/empty/);
});
