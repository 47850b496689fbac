import type { Biometrics } from '../../types/device';

/** An RSA key that signs after one prompt, and that the phone destroys when a face or finger is added. */
export interface SigningKey extends Pick<Biometrics, 'sign' | 'forget'> {
  /** Replaces the key without a prompt, and gives its public half as base64 SPKI. */
  create(): Promise<string>;
}
