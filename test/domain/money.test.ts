import { formatPence, formatPrice, formatSignedPence } from '../../domain/money/format';
import { MAX_PENCE, parsePounds } from '../../domain/money/parse';
import { fc } from '../support/seeded';

test.each([
  ['£1,500.00', 150_000],
  ['110.7', 11_070],
  [' 19.99 ', 1999],
  ['£ 5', 500],
  ['.5', 50],
  ['7.', 700],
  ['1 500', 150_000],
  ['1\u00a0500.25', 150_025],
  ['６.５０', 650],
  ['20 GBP', 2000],
  ['6,500,001', 650_000_100],
])('"%s" is %i pence', (typed, pence) => {
  expect(parsePounds(typed)).toEqual({ pence });
});

test.each([
  ['3,80', /full stop before the pence/],
  ['0,500', /full stop before the pence/],
  ['1.500,00', /full stop before the pence/],
  ['1.005', /two digits/],
  ['1e3', /only digits/],
  ['50p', /only digits/],
  ['-5', /minus/],
  ['£-5', /minus/],
  ['', /Enter an amount/],
  ['.', /Enter an amount/],
  ['99999999999999999', /too large/],
])('"%s" gets a message that names the cause', (typed, problem) => {
  expect(parsePounds(typed).problem).toMatch(problem);
});

test('every amount that we print reads back the same', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_PENCE }), pence => {
      expect(parsePounds(formatPence(pence))).toEqual({ pence });
    }),
  );
});

test('amounts carry their sign, and prices read as prose', () => {
  expect([-650, 0, 318_000].map(formatSignedPence)).toEqual(['−£6.50', '£0.00', '+£3,180.00']);
  expect([50, 650, 2_500_000].map(formatPrice)).toEqual(['50p', '£6.50', '£25,000']);
});
