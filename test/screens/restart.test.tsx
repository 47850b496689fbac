import { screen } from '@testing-library/react-native';
import { HOUR, SECOND } from '../../domain/time/clock';
import { createClient } from '../../src/services/client';
import { openOfflineCache } from '../../src/services/offlineCache';
import { createQueryClient } from '../../src/services/queries';
import { createStore } from '../../src/store';
import { releasedStorage, savedState } from '../support/releasedData';
import { pass, renderApp } from './support/renderApp';
import { storeOver } from './support/storeOver';
import { openThread } from './support/thread';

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

test('a phone that 1.0.0 saved opens offline, then sends its message and asks about its payment', async () => {
  const media = { put: jest.fn(async () => 'photo-key') };
  const { callsTo, emit } = await renderApp({
    storage: releasedStorage(),
    online: false,
    backend: { media },
  });
  expect(screen.getAllByText(/Harbour Joinery Ltd/)[0]).toBeVisible();
  await openThread();
  expect(screen.getByText('That was your monthly fee, Nia.')).toBeVisible();
  expect(screen.getByText('Here is the invoice from Michał 📎')).toBeVisible();
  expect(screen.getByLabelText('Write a message').props.value).toBe('And another thing');

  await emit('network', true);
  const [{ id, body }] = savedState.support.outbox;
  const [{ paymentId, idempotencyKey }] = savedState.payment.attempts;
  expect(media.put).toHaveBeenCalledWith('support', 'file:///kept/invoice.jpg');
  expect(callsTo('sendSupportMessage')[0]).toMatchObject({ id, body, photoKey: 'photo-key' });
  expect(callsTo('settlePayment')[0]).toEqual({ paymentId, idempotencyKey });
  for (const name of ['confirmPayment', 'depositCheque', 'moveSavings', 'makeComplaint'])
    expect(callsTo(name)).toEqual([]);
});

test('what a newer version saved is left as it is, and the customer is told to update', async () => {
  const text = JSON.stringify({ format: 99, state: {} });
  const { storage, backend } = await renderApp({ storage: new Map([['coppice.state', text]]) });
  expect(screen.getByRole('alert')).toHaveTextContent(/Update the app/);
  expect([...storage.values()]).toEqual([text]);
  expect(backend.signOut).not.toHaveBeenCalled();
});
