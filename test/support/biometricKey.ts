import { generateKeyPairSync, sign } from 'node:crypto';

/** A key like the one that a phone makes. */
export function newBiometricKey(modulusLength = 2048) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength });
  return {
    publicKey: publicKey.export({ type: 'spki', format: 'der' }).toString('base64'),
    prove: challenge => ({
      by: 'biometrics',
      signature: sign('sha256', Buffer.from(challenge), privateKey).toString('base64'),
    }),
  };
}
