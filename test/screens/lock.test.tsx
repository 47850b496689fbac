import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Modal, Platform } from 'react-native';
import { Refusal } from '../../domain/core/refusal';
import { IDLE_LOCK } from '../../domain/signIn/policy';
import { SECOND } from '../../domain/time/clock';
import { navigationRef } from '../../src/navigation/navigationRef';
import { homeWith } from './support/home';
import { onBothPlatforms } from './support/platforms';
import { pass, renderApp } from './support/renderApp';
import { press } from './support/thread';

const getHome = () => homeWith(10_000);

/** Those who listen to one of the phone's events, newest first. */
function listenersOf(source) {
  const listeners = [];
  jest.spyOn(source, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.unshift(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  return listeners;
}

test("Android's Back leaves the app from the lock screen, and spares the screens beneath", async () => {
  const listeners = listenersOf(BackHandler);
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const pressBack = () => act(async () => listeners.some(handles => handles()) || exitApp());
  await renderApp({ answers: { getHome } });
  act(() => navigationRef.navigate('Accessibility'));
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  await pass(IDLE_LOCK);

  fireEvent.press(screen.getByRole('button', { name: 'Help and branches' }));
  await pass(10);
  await pressBack();
  expect(screen.getByText('Coppice is locked')).toBeVisible();
  expect(exitApp).not.toHaveBeenCalled();

  await pressBack();
  android.restore();
  expect(navigationRef.getCurrentRoute().name).toBe('Accessibility');
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('the bank hears of the last touch before the app leaves the screen', async () => {
  const listeners = listenersOf(AppState);
  const { callsTo } = await renderApp({ answers: { getHome, keepAlive: () => ({}) } });
  await pass(15 * SECOND);
  fireEvent.press(screen.getByRole('tab', { name: 'More' }));
  await pass(2 * SECOND);
  await act(async () => [...listeners].forEach(listener => listener('inactive')));
  expect(callsTo('keepAlive')).toEqual([{ idleMs: 2 * SECOND }]);
});

test('a phone that is removed while locked is wiped', async () => {
  const watchChanges = jest.fn(() => jest.fn());
  const keepAlive = () => Promise.reject(new Refusal('session_ended', 'Signed out'));
  const { storage } = await renderApp({
    answers: { getHome, keepAlive },
    backend: { watchChanges },
  });
  await pass(IDLE_LOCK);
  expect([...storage.values()].join()).toMatch('Harbour');

  const [, , onDenied] = watchChanges.mock.lastCall;
  await act(async () => onDenied());
  await pass(SECOND);
  expect([...storage.values()].join()).not.toMatch(/Harbour|"nia"/);
});

onBothPlatforms(() => {
  test('live updates reconnect when the network or the app comes back, and not when it goes', async () => {
    const listeners = listenersOf(AppState);
    const becomes = state => act(async () => [...listeners].forEach(listener => listener(state)));
    const { backend, emit } = await renderApp({ answers: { getHome } });
    await emit('network', false);
    await becomes('background');
    expect(backend.reconnect).not.toHaveBeenCalled();
    await emit('network', true);
    expect(backend.reconnect).toHaveBeenCalledTimes(1);
    await becomes('active');
    expect(backend.reconnect).toHaveBeenCalledTimes(2);
  });

  test("a lock empties the sheet beneath the phone's picker, and dismisses it only after the picker", async () => {
    const { device } = await renderApp({ answers: { getHome }, backend: { media: {} } });
    let backOut;
    device.files.pick.mockReturnValue(new Promise(resolve => (backOut = resolve)));
    act(() => navigationRef.navigate('Messages'));
    await pass(SECOND);
    await press('Attach a file');
    await press(/^Choose a PDF/);
    await pass(IDLE_LOCK);
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);
    expect(screen.queryByText('Choose a PDF', { includeHiddenElements: true })).toBeNull();
    backOut(null);
    await pass(10);
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });
});
