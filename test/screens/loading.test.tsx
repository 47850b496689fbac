import { act, fireEvent, screen } from '@testing-library/react-native';
import { LAUNCH_PRICES } from '../../dev/seed/fees';
import { Refusal } from '../../domain/core/refusal';
import { MINUTE, SECOND } from '../../domain/time/clock';
import { SLOW_AFTER } from '../../src/constants/timing';
import { navigationRef } from '../../src/navigation/navigationRef';
import { homeWith } from './support/home';
import { pass, renderApp, signedInStorage } from './support/renderApp';

const never = () => new Promise(() => undefined);
const balance = () => screen.queryByTestId('balance');
const age = () => screen.queryByText('Last updated today at 10am.');

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(10);
}

/** A phone's storage after Home has been seen and the app closed. */
async function storageAfterUse() {
  const { storage } = await renderApp({ answers: { getHome: () => homeWith(10_000) } });
  await pass(SECOND);
  screen.unmount();
  return storage;
}

test('a slow call shows a spinner, then a Retry that calls again', async () => {
  const getHome = jest.fn(() => homeWith(10_000)).mockImplementationOnce(never);
  await renderApp({ answers: { getHome } });
  expect(screen.getByText('Loading your account')).toBeVisible();
  expect(screen.queryByText('Retry')).toBeNull();
  await pass(SLOW_AFTER);
  await press('Retry');
  expect(balance()).toHaveTextContent('£100.00');
});

test('a failed list says so, and never looks empty', async () => {
  await renderApp({ answers: { getHome: () => homeWith() } });
  fireEvent.press(screen.getByRole('tab', { name: 'Transactions' }));
  await pass(5 * SECOND);
  expect(screen.getByText("We couldn't load your transactions")).toBeVisible();
  expect(screen.queryByText('No transactions yet')).toBeNull();
});

test('a change that lands while Home is loading is not missed', async () => {
  const getHome = jest.fn(() => homeWith(9350)).mockImplementationOnce(never);
  const { emit } = await renderApp({ answers: { getHome } });
  await emit('changes', { account: 1 });
  expect(balance()).toHaveTextContent('£93.50');
});

test('after a restart offline, the cache shows with its time', async () => {
  await renderApp({ storage: await storageAfterUse(), online: false });
  expect(balance()).toHaveTextContent('£100.00');
  expect(screen.getByText('Last updated today at 10am.')).toBeVisible();
});

test('while calls hang, the balance shows its age within 3 s and until an answer comes', async () => {
  const getHome = jest.fn(never);
  await renderApp({ storage: await storageAfterUse(), answers: { getHome } });
  expect(balance()).toHaveTextContent('£100.00');
  await pass(2900);
  expect(age()).toBeVisible();
  await press('Retry');
  expect(getHome).toHaveBeenCalledTimes(2);
  expect(age()).toBeVisible();
  await pass(SECOND);
  getHome.mockImplementation(() => homeWith(5000));
  await press('Retry');
  expect(balance()).toHaveTextContent('£50.00');
  expect(age()).toBeNull();
});

test.each([
  ['Savings', 'getHome', 'Last updated today at 10am.'],
  ['MoveSavings', 'getHome', 'Balances last updated today at 10am.'],
  ['DepositCheque', 'getChequeUsage', 'today at 10am'],
  ['DepositCheque', 'getPriceList', 'today at 10am'],
])('%s shows the age of its figures when only %s hangs', async (route, call, words) => {
  const account = { ...homeWith().current.account, id: 'savings', kind: 'savings' };
  const prices = { ...LAUNCH_PRICES, effectiveFrom: '2024-01-01', announcedOn: '2024-01-01' };
  const answers = {
    getHome: () => ({ ...homeWith(), savings: { account, bankRateBps: 375, nominated: null } }),
    listTransactions: () => ({ items: [], next: null }),
    getChequeUsage: () => ({ depositedTodayPence: 0 }),
    getPriceList: () => ({ versions: [prices] }),
  };
  const { emit } = await renderApp({ answers });
  act(() => navigationRef.navigate(route));
  await pass(SECOND);
  expect(screen.queryByText(words)).toBeNull();

  answers[call] = never;
  await emit('changes', { account: 1, cheques: 1, notices: 1 });
  await pass(2900);
  expect(screen.getByText(words)).toBeVisible();
});

test('after a failed update, Retry leaves the age on show', async () => {
  const answers = {};
  await renderApp({ storage: await storageAfterUse(), answers });
  await pass(5 * SECOND);
  expect(screen.getByText("We couldn't update this")).toBeVisible();
  answers.getHome = never;
  await press('Retry');
  expect(age()).toBeVisible();
});

test('an update that is answered promptly shows no age', async () => {
  const getHome = () => new Promise(answer => setTimeout(answer, 2 * SECOND, homeWith(5000)));
  await renderApp({ storage: await storageAfterUse(), answers: { getHome } });
  await pass(1900);
  expect(age()).toBeNull();
  await pass(200);
  await pass(2 * SECOND);
  expect(balance()).toHaveTextContent('£50.00');
  expect(age()).toBeNull();
});

test('after a restart five minutes later, the cache is hidden behind the lock', async () => {
  const storage = await storageAfterUse();
  await pass(5 * MINUTE);
  const { callsTo } = await renderApp({ storage });
  expect(screen.getByText('Coppice is locked')).toBeVisible();
  expect(balance()).toBeNull();
  expect(callsTo('getHome')).toEqual([]);
});

test("one customer's cache is never shown to another", async () => {
  const storage = await storageAfterUse();
  storage.set('coppice.state', signedInStorage().get('coppice.state').replace('nia', 'tom'));
  await renderApp({ storage, online: false });
  expect(screen.getByText('Connect to see your account.')).toBeVisible();
});

test('a session that the server has ended is wiped from the phone', async () => {
  const getHome = () => Promise.reject(new Refusal('session_ended', 'Signed out'));
  const { storage } = await renderApp({ storage: await storageAfterUse(), answers: { getHome } });
  await pass(SECOND);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect([...storage.values()].join()).not.toMatch(/Harbour|"nia"/);
});

test("business dates follow the server's clock, not the phone's", async () => {
  const { callsTo } = await renderApp({
    answers: { getHome: () => ({ ...homeWith(), serverTime: Date.parse('2026-03-02T10:00Z') }) },
  });
  expect(screen.getByText('£6.50 monthly fee')).toBeVisible();
  expect(callsTo('getHome')).toHaveLength(1);
});

test('a list that comes back from the cache is read again from its start', async () => {
  const answers = {
    getHome: () => homeWith(),
    listTransactions: () => ({ items: [], next: null }),
  };
  async function openList(storage) {
    const app = await renderApp({ answers, storage });
    fireEvent.press(screen.getByRole('tab', { name: 'Transactions' }));
    await pass(SECOND);
    screen.unmount();
    return app;
  }
  const restarted = await openList((await openList()).storage);
  expect(restarted.callsTo('listTransactions')).toEqual([{ accountId: 'current' }]);
});
