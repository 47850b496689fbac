import { verify } from 'node:crypto';
import * as Keychain from 'react-native-keychain';
import { keychainKey } from '../../../src/native/biometrics/keychainKey';
import { keystoreKey } from '../../../src/native/biometrics/keystoreKey';

// quick-crypto implements Node's API, so Node's own stands in for it.
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESS_CONTROL: { BIOMETRY_CURRENT_SET: 'current set' },
    ACCESSIBLE: { WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'this device' },
    setGenericPassword: jest.fn(async (_name, password, { service }) =>
      items.set(service, { password }),
    ),
    getGenericPassword: jest.fn(async ({ service }) => items.get(service) ?? false),
    resetGenericPassword: async ({ service }) => items.delete(service),
  };
});

const CHALLENGE = 'pay:£1,500:Gŵyr Timber';

describe("iOS's key", () => {
  test('signs as the server verifies, after one prompt, from an item bound to the current faces', async () => {
    const publicKey = await keychainKey.create();
    const { signature } = await keychainKey.sign(CHALLENGE, 'Confirm');

    const key = { key: Buffer.from(publicKey, 'base64'), format: 'der', type: 'spki' };
    expect(verify('sha256', Buffer.from(CHALLENGE), key, Buffer.from(signature, 'base64'))).toBe(
      true,
    );
    expect(Keychain.getGenericPassword).toHaveBeenCalledTimes(1);
    expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
      accessControl: 'current set',
      accessible: 'this device',
    });
  });

  test('tells a cancelled prompt from a key that has gone', async () => {
    await keychainKey.create();
    Keychain.getGenericPassword.mockRejectedValueOnce(new Error('User canceled the operation.'));
    expect(await keychainKey.sign(CHALLENGE, 'Confirm')).toEqual({ failure: 'cancelled' });
    await keychainKey.forget();
    expect(await keychainKey.sign(CHALLENGE, 'Confirm')).toEqual({ failure: 'changed' });
  });
});

describe("Android's key", () => {
  const signWith = createSignature => keystoreKey({ createSignature }).sign(CHALLENGE, 'Confirm');

  test.each([
    [{ success: true, signature: 'c2ln' }, { signature: 'c2ln' }],
    [{ success: false, error: 'User cancellation' }, { failure: 'cancelled' }],
  ])('reads the answer %j', async (answer, outcome) => {
    expect(await signWith(async () => answer)).toEqual(outcome);
  });

  test.each([
    ['Error generating signature: Key permanently invalidated', 'changed'],
    ['Too many attempts. Try again later.', 'cancelled'],
  ])('reads the error "%s" as %s', async (message, failure) => {
    expect(await signWith(() => Promise.reject(new Error(message)))).toEqual({ failure });
  });
});
