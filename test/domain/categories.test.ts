import { carbonKg, carbonOf } from '../../domain/transactions/carbon';
import { categorise } from '../../domain/transactions/categories';
import { counterpartyKey } from '../../domain/transactions/overrides';

test.each([
  ['out', 'FENLAND TIMBER LTD', '', 'supplies'],
  ['out', 'Eastern Rail', 'Tools for the job', 'travel'],
  ['out', 'Wensum Energy', '', 'utilities'],
  ['out', 'N Pritchard', 'March salary', 'payroll'],
  ['out', 'H.M.R.C. Cumbernauld', '', 'tax'],
  ['out', 'Ace Taxis', '', 'travel'],
  ['out', 'Gaskell & Waterhouse', '', 'other'],
  ['in', 'Eastern Rail', 'Invoice 12', 'sales'],
  ['in', 'HMRC VAT', '', 'tax'],
  ['in', 'N Pritchard', 'Director’s loan', 'transfers'],
])('%s, %s, "%s" is %s', (direction, counterparty, reference, category) => {
  expect(categorise({ direction, counterparty, reference })).toBe(category);
});

test('a counterparty is the same however it is cased or spaced', () => {
  expect(counterpartyKey(' FEN LAND  timber ')).toBe(counterpartyKey('Fenland Timber'));
  expect(counterpartyKey('Michał & Sons')).toBe(counterpartyKey('MICHAL AND SONS'));
  expect(counterpartyKey('東京木材')).not.toBe(counterpartyKey('大阪木材'));
});

test('carbon rounds halves up, and only spending has any', () => {
  expect([carbonKg(290, 500), carbonKg(289, 500)]).toEqual([1.5, 1.4]);
  expect(carbonOf({ direction: 'out', amountPence: 124_000, category: 'supplies' })).toBe(737.8);
  expect(carbonOf({ direction: 'in', amountPence: 124_000, category: 'supplies' })).toBeNull();
});
