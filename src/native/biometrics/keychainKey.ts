import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createPublicKey, createSign, generateKeyPair } from 'react-native-quick-crypto';
import type { SigningKey } from './signingKey';

const service = 'coppice.signingKey';

const newKeyPair = () =>
  new Promise<{ publicKey: string; privateKey: string }>((resolve, reject) =>
    generateKeyPair(
      'rsa',
      {
        modulusLength: 2048,
        publicKeyEncoding: { type: 'spki', format: 'pem' },
        privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
      },
      (error, publicKey, privateKey) =>
        typeof publicKey === 'string' && typeof privateKey === 'string'
          ? resolve({ publicKey, privateKey })
          : reject(error),
    ),
  );

const signatureOf = (challenge: string, privateKey: string) =>
  createSign('sha256').update(challenge).sign(privateKey).toString('base64');

/**
 * iOS's key. The one that react-native-biometrics makes there would also open to a face enrolled
 * later, so ours is a keychain item bound to the current set. Reading it is the only prompt.
 */
export const keychainKey: SigningKey = {
  async create() {
    const { publicKey, privateKey } = await newKeyPair();
    await setGenericPassword('key', privateKey, {
      service,
      accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    });
    return createPublicKey(publicKey).export({ type: 'spki', format: 'der' }).toString('base64');
  },
  sign: (challenge, title) =>
    getGenericPassword({ service, authenticationPrompt: { title } }).then(
      item =>
        item ? { signature: signatureOf(challenge, item.password) } : { failure: 'changed' },
      () => ({ failure: 'cancelled' }),
    ),
  async forget() {
    await resetGenericPassword({ service });
  },
};
