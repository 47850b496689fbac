import { firebaseBackend } from '../../src/services/firebaseBackend';

const mockSteps = [];

jest.mock('firebase/app', () => ({}));
jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/functions', () => ({}));
jest.mock('firebase/firestore', () => ({
  setLogLevel() {},
  disableNetwork: firestore => Promise.resolve().then(() => mockSteps.push(`${firestore} off`)),
  enableNetwork: async firestore => mockSteps.push(`${firestore} on`),
}));

test("reconnecting turns Firestore off first, which is what ends the library's back-off", async () => {
  await firebaseBackend({ firestore: 'Firestore' }, null).reconnect();
  expect(mockSteps).toEqual(['Firestore off', 'Firestore on']);
});
