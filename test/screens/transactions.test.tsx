import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, StyleSheet, View } from 'react-native';
import { CardSlice } from '../../src/components/ui';
import { CATEGORY_LOOKS } from '../../src/constants/categories';
import { navigationRef } from '../../src/navigation/navigationRef';
import { colors } from '../../src/theme';
import { homeWith } from './support/home';
import { pass, renderApp } from './support/renderApp';

const TIMBER = {
  id: 'current_payment_one_amount',
  accountId: 'current',
  cause: 'payment',
  causeId: 'one',
  leg: 'amount',
  direction: 'out',
  amountPence: 4000,
  counterparty: 'Fenland Timber',
  reference: 'Order 7',
  category: 'supplies',
  userCategory: false,
  note: null,
  carbonKg: 23.8,
  status: 'posted',
  postedAt: Date.parse('2026-01-14T10:00Z'),
  balanceAfterPence: 6000,
  period: null,
};

async function openAt(route, params, answers) {
  const app = await renderApp({ answers: { getHome: () => homeWith(), ...answers } });
  act(() => navigationRef.navigate(route, params));
  await pass(10);
  return app;
}

async function press(element) {
  fireEvent.press(element);
  await pass(10);
}

test('a search says that nothing matches only once it has looked everywhere', async () => {
  let finish;
  const app = await openAt('Transactions', undefined, {
    listTransactions({ search, cursor }) {
      if (!search) return { items: [TIMBER], next: null };
      return cursor ? new Promise(resolve => (finish = resolve)) : { items: [], next: '1:a' };
    },
  });
  for (const typed of ['o', 'oa', 'oak']) {
    fireEvent.changeText(screen.getByLabelText('Search transactions'), typed);
    await pass(100);
  }
  await pass(200);
  await pass(10);
  expect(app.callsTo('listTransactions').slice(1)).toMatchObject([
    { search: 'oak' },
    { search: 'oak', cursor: '1:a' },
  ]);
  expect(screen.getByText('Loading the transactions that match')).toBeTruthy();

  finish({ items: [], next: null });
  await pass(10);
  expect(screen.getByText('Nothing matches')).toBeTruthy();
});

test("a day's rows share one card, even across two pages", async () => {
  const on = (id, day) => ({ ...TIMBER, id, postedAt: Date.parse(`2026-01-${day}T10:00Z`) });
  await openAt('Transactions', undefined, {
    listTransactions: ({ cursor }) =>
      cursor
        ? { items: [on('c', '09'), on('d', '08')], next: null }
        : { items: [on('a', '09'), on('b', '09')], next: '1:b' },
  });
  await press(screen.getByRole('button', { name: 'Show more' }));
  expect(screen.getAllByText('Fri 9 Jan')).toHaveLength(1);
  const ends = screen
    .UNSAFE_getByType(FlatList)
    .findAllByType(CardSlice)
    .map(({ props }) => [props.isFirst, props.isLast]);
  expect(ends).toEqual([
    [true, false],
    [false, false],
    [false, true],
    [true, true],
  ]);
});

test('no two categories of spending have the same colour', () => {
  const tones = Object.entries(CATEGORY_LOOKS)
    .filter(([name]) => name !== 'sales')
    .map(([, { tone }]) => tone);
  expect([...new Set(tones)]).toEqual(tones);
});

test('a day on the calendar becomes a filter', async () => {
  const app = await openAt('Transactions', undefined, {
    listTransactions: () => ({ items: [], next: null }),
  });
  for (const label of ['Filters', 'From: Any date', 'Previous month', '31 Dec 2025', 'Apply']) {
    await press(screen.getByLabelText(label));
  }
  expect(app.callsTo('listTransactions').at(-1)).toMatchObject({ from: '2025-12-31' });
});

test('bars are as tall as their amounts', async () => {
  await openAt('Insights', undefined, {
    getInsights: () => ({
      transactionCount: 5,
      months: [{ month: '2026-01', inPence: 90_000, outPence: 30_000, spending: [] }],
      days: [],
    }),
  });
  const chart = screen.getByLabelText(/January 2026: £900.00 in, £300.00 out/);
  const styles = chart.findAllByType(View).map(view => StyleSheet.flatten(view.props.style));
  const heightOf = color => styles.find(style => style?.backgroundColor === color).height;
  expect(heightOf(colors.green) / heightOf(colors.field)).toBeCloseTo(3);
});
