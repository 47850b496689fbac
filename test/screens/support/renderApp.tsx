import { randomUUID } from 'node:crypto';
import { act, render } from '@testing-library/react-native';
import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';
import { App } from '../../../App';
import { NoAnswer } from '../../../src/services/noAnswer';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-01-15T10:00Z') }));

export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

const asyncMocks = (...names) =>
  Object.fromEntries(names.map(name => [name, jest.fn(async () => null)]));

/** A phone's storage with a customer signed in, and any other saved slices. */
export function signedInStorage(slices = {}) {
  const now = Date.now();
  const current = {
    userId: 'nia',
    sessionId: 'phone',
    locked: false,
    activeAt: now,
    reportedAt: now,
    changes: {},
  };
  return new Map([
    ['coppice.state', JSON.stringify({ format: 1, state: { session: { current }, ...slices } })],
  ]);
}

/** The whole app on a scripted backend. `answers` has a function for each call that gets through. */
export async function renderApp({
  answers = {},
  storage = signedInStorage(),
  online = true,
  ...overrides
} = {}) {
  const listeners = {};
  const listen = (name, listener) => {
    listeners[name] = listener;
    return jest.fn();
  };
  const device = {
    name: 'Test phone',
    safeArea: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 0, right: 0, bottom: 0, left: 0 },
    },
    storage: {
      getItem: async key => storage.get(key) ?? null,
      setItem: async (key, value) => void storage.set(key, value),
      removeItem: async key => void storage.delete(key),
    },
    watchNetwork(listener) {
      listener(online);
      return listen('network', listener);
    },
    newUuid: randomUUID,
    locate: jest.fn(async () => ({ failure: 'refused' })),
    hasDecimalComma: () => false,
    keyboard: { Provider: Fragment, AvoidingView: View, ScrollView },
    ...asyncMocks('copyText', 'shareText'),
    biometrics: asyncMocks('label', 'enrol', 'sign', 'forget'),
    camera: { hasPermission: () => false, ...asyncMocks('requestPermission', 'readGrey') },
    files: {
      ...asyncMocks('pick', 'remove', 'clear'),
      keep: jest.fn(async uri => uri.split('/').at(-1)),
      uriOf: jest.fn(async fileName => `file:///kept/${fileName}`),
    },
    documents: asyncMocks('save', 'share', 'clear'),
    links: asyncMocks('call', 'directions', 'website', 'settings'),
    notifications: {
      ...asyncMocks('isAllowed', 'requestPermission', 'show', 'dismiss', 'scheduleOnly', 'clear'),
      onOpen: listener => listen('open', listener),
    },
    ...overrides.device,
  };
  const backend = {
    ...asyncMocks(
      'signInWithPassword',
      'provePassword',
      'signInWithToken',
      'signOut',
      'sendPasswordReset',
      'reconnect',
      'savePreferences',
    ),
    call: jest.fn(async (name, input) => {
      if (!answers[name]) throw new NoAnswer();
      return { serverTime: Date.now(), ...(await answers[name](input)) };
    }),
    watchChanges: (_userId, listener) => listen('changes', listener),
    watchPreferences: (_userId, listener) => listen('preferences', listener),
    media: null,
    ...overrides.backend,
  };

  render(<App device={device} backend={backend} />);
  await pass(10);
  await pass(10);
  return {
    device,
    backend,
    storage,
    callsTo: name =>
      backend.call.mock.calls.filter(([called]) => called === name).map(([, input]) => input),
    /** Plays an event from outside: "network", "changes", "preferences" or "open". */
    async emit(name, value) {
      await act(async () => listeners[name](value));
      await pass(10);
    },
  };
}
