import { screen } from '@testing-library/react-native';
import { HOUR, SECOND } from '../../domain/time/clock';
import { createClient } from '../../src/services/client';
import { openOfflineCache } from '../../src/services/offlineCache';
import { createQueryClient } from '../../src/services/queries';
import { createStore } from '../../src/store';
import { openSavedStore } from '../../src/store/savedStore';
import { pass, renderApp, signedInStorage } from './support/renderApp';

const storeOver = (entries = new Map()) => ({
  getItem: async key => entries.get(key) ?? null,
  setItem: async (key, value) => void entries.set(key, value),
  removeItem: async key => void entries.delete(key),
});

test('state saved by an earlier release gains the fields that it lacks, and keeps the rest', async () => {
  const earlier = signedInStorage({
    display: { textSize: 'large' },
    support: { draft: { body: 'Half a thought' }, seenSeqs: [4] },
  });
  const { store } = await openSavedStore(storeOver(earlier));
  expect(store.getState()).toMatchObject({
    session: { current: { userId: 'nia' } },
    display: { textSize: 'large', reduceMotion: false },
    support: { draft: { body: 'Half a thought', about: null }, outbox: [], seenSeqs: [4] },
  });
});

test('signed out, the app opens without waiting for the network', async () => {
  const signOut = jest.fn(() => new Promise(() => undefined));
  await renderApp({ storage: new Map(), backend: { signOut } });
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(signOut).toHaveBeenCalled();
});

test('a list that was once scrolled far reopens with only its first pages to read again', async () => {
  const storage = storeOver();
  const key = ['listTransactions', {}];
  const numbers = Array.from({ length: 40 }, (_, page) => page);
  const [before, after] = [createQueryClient(), createQueryClient()];
  await openOfflineCache(before, storage, () => 'nia');
  before.setQueryData(key, { pages: numbers, pageParams: numbers });
  await pass(SECOND);

  await openOfflineCache(after, storage, () => 'nia');
  expect(after.getQueryData(key)).toEqual({ pages: [0, 1, 2, 3], pageParams: [0, 1, 2, 3] });
  expect(before.getQueryData(key).pages).toHaveLength(40);
});

test("an answer that waited while the app was suspended doesn't set the bank's clock back", async () => {
  const store = createStore({});
  async function call() {
    const serverTime = Date.now();
    jest.setSystemTime(serverTime + 9 * HOUR);
    return { serverTime };
  }
  await createClient({ call }, store, jest.fn())('getPriceList', {});
  expect(store.getState().clock.offsetMs).toBe(0);
});
