import { act, fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_RATES } from '../../dev/seed/products';
import { DOUBLE_TAP } from '../../src/hooks/useSingleTap';
import { navigationRef } from '../../src/navigation/navigationRef';
import { homeWith } from './support/home';
import { pass, renderApp } from './support/renderApp';

const getProductRates = () => ({ ...SAMPLE_RATES, effectiveFrom: '2026-01-01' });

const LOAN_APPLICATION = {
  id: 'loan',
  product: 'loan',
  status: 'approved',
  loan: {
    id: 'loan',
    businessId: 'harbour',
    principalPence: 1_000_000,
    termMonths: 36,
    aprBps: 990,
    status: 'approved',
  },
};

async function open(route) {
  act(() => navigationRef.navigate(route));
  await pass(10);
  await pass(10);
}

async function tap(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await pass(10);
  await pass(DOUBLE_TAP);
}

async function fill(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass(10);
}

test('changing product after the eligibility screen keeps all that was typed', async () => {
  await renderApp({ storage: new Map(), answers: { getProductRates } });
  await tap('Apply');
  await fill(/^Yearly turnover/, '70,000');
  await tap('I only want savings or a loan');
  await tap('Apply for a loan');
  await fill(/^Amount/, '5,000');
  await tap('Back');
  await tap('Apply for savings');
  expect(screen.getByLabelText(/^Yearly turnover/).props.value).toBe('70,000');
  await fill(/^Yearly turnover/, '80,000');
  await tap('Back');

  await tap('Apply for a loan');
  expect(screen.getByLabelText(/^Amount/).props.value).toBe('5,000');
  await tap('Back');
  await tap('Apply for savings');
  expect(screen.getByLabelText(/^Yearly turnover/).props.value).toBe('80,000');
});

test.each([
  ['a loan', { applications: [LOAN_APPLICATION] }, /current or savings account/],
  [
    'savings',
    {
      savings: {
        account: { ...homeWith(0).current.account, id: 'savings', kind: 'savings' },
        bankRateBps: 375,
        nominated: null,
      },
    },
    'Nothing saved yet',
  ],
])('with only %s, Transactions promises no payments from customers', async (_, held, words) => {
  await renderApp({
    answers: {
      getHome: () => ({ ...homeWith(), current: null, ...held }),
      listTransactions: () => ({ items: [], next: null }),
    },
  });
  await open('Transactions');
  expect(screen.queryByText(/Give your customers/)).toBeNull();
  expect(screen.getByText(words)).toBeTruthy();
});

test('closed savings say so, and another account can be applied for', async () => {
  const account = {
    ...homeWith(0).current.account,
    id: 'savings',
    kind: 'savings',
    status: 'closed',
  };
  const savings = { account, bankRateBps: 375, nominated: null };
  await renderApp({ answers: { getHome: () => ({ ...homeWith(), current: null, savings }) } });
  expect(screen.getByText('Your savings account is closed')).toBeVisible();
  await tap('Apply for savings');
  expect(screen.getByRole('heading', { name: 'Application' })).toBeVisible();
});
