import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

// Firebase's React Native build exports this, but its published typings are the browser's.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Keeps the Firebase session in the keychain, from which no backup can carry it to another phone. */
export const keychainPersistence = getReactNativePersistence({
  async getItem(service) {
    const item = await getGenericPassword({ service });
    return item ? item.password : null;
  },
  async setItem(service, value) {
    // A token may be refreshed with the screen off, so saving it asks for no unlock or prompt.
    await setGenericPassword('session', value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeItem(service) {
    await resetGenericPassword({ service });
  },
});
