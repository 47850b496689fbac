import noop from 'lodash-es/noop';
import upperFirst from 'lodash-es/upperFirst';
import { isRefusal } from '../../domain/core/refusal';
import type { CodeSent, Proof } from '../../domain/signIn/calls';
import { PROOF_PURPOSES, type ProofPurpose } from '../../domain/signIn/wording';
import {
  biometricsOffered,
  biometricsTurnedOff,
  biometricsTurnedOn,
  keyLost,
  offerAnswered,
} from '../store/biometricsSlice';
import { unlessPasswordFirst } from './passwordFirst';
import type { Runtime } from './runtime';

/** A key that the phone has made, and that the bank will take once the texted code is answered. */
export interface Enrolment {
  label: string;
  publicKey: string;
  /** Null while the bank waits for the password. Only an applicant, who has none, gets a code at once. */
  sent: CodeSent | null;
}

/** Has Home ask about them, unless they are on already or the phone has none. */
export async function offerBiometrics({ device, store }: Runtime) {
  const hasSensor = await device.biometrics.label().catch(noop);
  if (hasSensor && !store.getState().biometrics.label) store.dispatch(biometricsOffered());
}

export async function finishEnrolment(
  { call, store }: Runtime,
  { label, publicKey, code }: Omit<Enrolment, 'sent'> & { code?: string },
) {
  await call('turnOnBiometrics', { publicKey, code });
  store.dispatch(biometricsTurnedOn(label));
}

/** Whether the bank took the key on the password and code that have just signed the customer in. */
const enrolsWithoutCode = (runtime: Runtime, key: Omit<Enrolment, 'sent'>) =>
  finishEnrolment(runtime, key).then(
    () => true,
    (error: unknown) => (isRefusal(error, 'code_expired') ? false : Promise.reject(error)),
  );

/**
 * Gives null if nothing is left to do: the customer cancelled the phone's prompt, or took up the offer
 * that follows signing in. At any other time someone else may hold the phone, so it takes the password.
 */
export async function beginEnrolment(runtime: Runtime, label: string): Promise<Enrolment | null> {
  const { call, device, store } = runtime;
  const { isOnOffer } = store.getState().biometrics;
  const publicKey = await device.biometrics.enrol(`Use ${label} with Coppice`);
  if (!publicKey) return null;
  if (isOnOffer && (await enrolsWithoutCode(runtime, { label, publicKey }))) return null;
  const sent = await unlessPasswordFirst(call('requestProofCode', { purpose: 'enrol' }));
  store.dispatch(offerAnswered());
  return { label, publicKey, sent };
}

export async function turnOffBiometrics({ call, device, store }: Runtime) {
  await call('turnOffBiometrics', {});
  store.dispatch(biometricsTurnedOff());
  await device.biometrics.forget();
}

/** Tells the bank if the key is gone. A report that fails is made again at the next unlock. */
export function reportLostKey({ call, store }: Runtime): void {
  if (store.getState().biometrics.hasLostKey) call('turnOffBiometrics', {}).catch(noop);
}

/** Signs a challenge after the phone's prompt. Null means that a texted code is needed instead. */
export async function proveByBiometrics(
  runtime: Runtime,
  challenge: string,
  prompt: string,
): Promise<Proof | null> {
  const { device, store } = runtime;
  if (!store.getState().biometrics.label) return null;
  const signed = await device.biometrics.sign(challenge, prompt);
  if ('signature' in signed) return { by: 'biometrics', signature: signed.signature };
  if (signed.failure === 'changed') {
    store.dispatch(keyLost());
    reportLostKey(runtime);
    await device.biometrics.forget().catch(noop);
  }
  return null;
}

/** A fresh proof by biometrics. Null means that a texted code is needed instead. */
export async function signForPurpose(
  runtime: Runtime,
  purpose: ProofPurpose,
  subject?: string,
): Promise<Proof | null> {
  const { challenge } = await runtime.call('requestProofChallenge', { purpose, subject });
  return proveByBiometrics(runtime, challenge, upperFirst(PROOF_PURPOSES[purpose]));
}
