import type Sensor from 'react-native-biometrics';
import type { SigningKey } from './signingKey';

/** The library has no error codes. This is how it reports a key that won't open, before any prompt. */
const isKeyUnusable = (error: unknown) =>
  error instanceof Error && error.message.startsWith('Error generating signature');

/** Android's key, which never leaves the Keystore. */
export const keystoreKey = (sensor: Sensor): SigningKey => ({
  create: async () => (await sensor.createKeys()).publicKey,
  async sign(payload, promptMessage) {
    try {
      const { signature } = await sensor.createSignature({ payload, promptMessage });
      return signature ? { signature } : { failure: 'cancelled' };
    } catch (error) {
      return { failure: isKeyUnusable(error) ? 'changed' : 'cancelled' };
    }
  },
  async forget() {
    await sensor.deleteKeys();
  },
});
