import { carbonKg, carbonOf } from '../../domain/transactions/carbon';
import { categorise } from '../../domain/transactions/categories';
import {
  chosenCategory,
  counterpartyKey,
  overrideFor,
  rekeyed,
} from '../../domain/transactions/overrides';

test.each([
  ['out', 'FENLAND TIMBER LTD', '', 'supplies'],
  ['out', 'Eastern Rail', 'Tools for the job', 'travel'],
  ['out', 'Wensum Energy', '', 'utilities'],
  ['out', 'N Pritchard', 'March salary', 'payroll'],
  ['out', 'H.M.R.C. Cumbernauld', '', 'tax'],
  ['out', 'Ace Taxis', '', 'travel'],
  ['out', 'Gaskell & Waterhouse', '', 'other'],
  ['out', 'Dan Stock', 'March wages', 'payroll'],
  ['out', 'Ann Rail', 'Salary', 'payroll'],
  ['out', 'Amy Lane', 'March wages Lane', 'payroll'],
  ['out', 'Dan Stock', 'Wages St Ives', 'payroll'],
  ['out', 'N Pritchard', 'Drawings', 'transfers'],
  ['out', 'Dan Stock', '', 'other'],
  ['out', 'Owen Ferry', 'Timber', 'supplies'],
  ['out', 'Water Lane Dental', '', 'other'],
  ['out', 'Railway Street Dental', 'Water Lane job', 'other'],
  ['out', 'Toll House Bakery', '', 'other'],
  ['out', 'Teme Water Services Ltd', '', 'utilities'],
  ['out', 'HMRC PAYE', 'March payroll', 'tax'],
  ['in', 'Eastern Rail', 'Invoice 12', 'sales'],
  ['in', 'Alder Homes', 'Kitchen drawings', 'sales'],
  ['in', 'Dividend Homes', 'Invoice 12', 'sales'],
  ['in', 'Own account', 'Opening balance', 'transfers'],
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

test.each(['in', 'out'])("a saver's own money going %s is a transfer", direction => {
  const entry = { direction, counterparty: 'Harbour Timber Ltd', reference: 'For the van' };
  expect(categorise(entry, 'savings')).toBe('transfers');
});

const paid = counterparty => ({ counterparty, direction: 'out' });
const paidBy = counterparty => ({ counterparty, direction: 'in' });

test('a choice follows the payee with or without "Ltd", one way only', () => {
  const overrides = [overrideFor(paid('Alder Homes Ltd'), 'supplies')];
  for (const name of ['Alder Homes', 'ALDER HOMES LIMITED']) {
    expect(chosenCategory(overrides, paid(name))).toBe('supplies');
    expect(chosenCategory(overrides, paidBy(name))).toBeUndefined();
  }
});

test("1.0.0's choices take the direction of the entry that was chosen, and spare other cheques", () => {
  const stored = [
    { key: 'alderhomesltd', category: 'supplies' },
    { key: 'chequedeposit', category: 'tax' },
  ];
  const upgraded = rekeyed(stored, [
    { ...paidBy('Alder Homes Ltd'), category: 'supplies', postedAt: 2 },
    { ...paid('Alder Homes Ltd'), category: 'supplies', postedAt: 1 },
    { ...paidBy('Cheque deposit'), category: 'tax', postedAt: 3 },
  ]);
  for (const overrides of [stored, upgraded]) {
    expect(chosenCategory(overrides, paid('Alder Homes Ltd'))).toBe('supplies');
    expect(chosenCategory(overrides, paidBy('Cheque deposit'))).toBeUndefined();
  }
  expect(chosenCategory(upgraded, paid('Alder Homes'))).toBe('supplies');
  expect(chosenCategory(upgraded, paidBy('Alder Homes Ltd'))).toBeUndefined();
});

test('carbon rounds halves up, and only spending has any', () => {
  expect([carbonKg(290, 500), carbonKg(289, 500)]).toEqual([1.5, 1.4]);
  expect(carbonOf({ direction: 'out', amountPence: 124_000, category: 'supplies' })).toBe(737.8);
  expect(carbonOf({ direction: 'in', amountPence: 124_000, category: 'supplies' })).toBeNull();
});
