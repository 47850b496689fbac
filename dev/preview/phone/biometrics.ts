import type { Biometrics } from '../../../src/types/device';
import { condition } from './conditions';

const KEY = 'preview.biometricKey';
const RSA = { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-256' };

const base64 = (bytes: ArrayBuffer) => btoa(String.fromCharCode(...new Uint8Array(bytes)));

/** A real key and real signatures, with the face check decided by the panel. */
export const browserBiometrics: Biometrics = {
  label: async () => (condition('biometrics') === 'missing' ? null : 'Face ID'),

  async enrol() {
    if (condition('biometrics') !== 'match') return null;
    const shape = { ...RSA, modulusLength: 2048, publicExponent: new Uint8Array([1, 0, 1]) };
    const { publicKey, privateKey } = await crypto.subtle.generateKey(shape, true, [
      'sign',
      'verify',
    ]);
    localStorage.setItem(KEY, JSON.stringify(await crypto.subtle.exportKey('jwk', privateKey)));
    return base64(await crypto.subtle.exportKey('spki', publicKey));
  },

  async sign(challenge) {
    const stored = localStorage.getItem(KEY);
    if (!stored || condition('biometrics') === 'changed') return { failure: 'changed' };
    if (condition('biometrics') !== 'match') return { failure: 'cancelled' };
    const key = await crypto.subtle.importKey('jwk', JSON.parse(stored) as JsonWebKey, RSA, false, [
      'sign',
    ]);
    return {
      signature: base64(await crypto.subtle.sign(RSA, key, new TextEncoder().encode(challenge))),
    };
  },

  forget: async () => localStorage.removeItem(KEY),
};
