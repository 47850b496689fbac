import { isRefusal, Refusal } from '../../domain/core/refusal';
import type { CodeSent, SessionGrant } from '../../domain/signIn/calls';
import { signedIn } from '../store/sessionSlice';
import { offerBiometrics } from './biometricService';
import { activeNow } from './idleService';
import type { Runtime } from './runtime';

export interface Login {
  email: string;
  password: string;
}

export async function beginSignIn({ backend, call }: Runtime, login: Login): Promise<CodeSent> {
  await backend.signInWithPassword(login.email, login.password);
  return call('requestSignInCode', {});
}

export async function enterSession(
  { backend, store }: Pick<Runtime, 'backend' | 'store'>,
  grant: SessionGrant,
) {
  const { token, userId, sessionId, signOutKey, changes } = grant;
  await backend.signInWithToken(token);
  store.dispatch(
    signedIn({ userId, sessionId, signOutKey, changes, answeredAt: Date.now(), ...activeNow() }),
  );
}

export async function finishSignIn(runtime: Runtime, code: string) {
  const grant = await runtime.call('answerSignInCode', { code, deviceName: runtime.device.name });
  await enterSession(runtime, grant);
  await offerBiometrics(runtime);
}

export async function createSignIn(runtime: Runtime, login: Login) {
  await runtime.call('createSignIn', login);
  await offerBiometrics(runtime);
}

/** An unknown address gets the same answer as a known one. */
export async function sendPasswordReset({ backend }: Runtime, email: string) {
  await backend.sendPasswordReset(email).catch((error: unknown) => {
    if (!isRefusal(error, 'wrong_password')) throw error;
  });
}

/** For someone who is signed in, and so has typed no address that could be the mistake. */
export const provePassword = ({ backend }: Runtime, { email, password }: Login) =>
  backend.provePassword(email, password).catch((error: unknown) => {
    if (!isRefusal(error, 'wrong_password')) throw error;
    throw new Refusal(
      'wrong_password',
      "That isn't your current password. Check it and try again.",
    );
  });

export async function proveOwnPassword(runtime: Runtime, password: string) {
  const { email } = await runtime.call('getProfile', {});
  return provePassword(runtime, { email, password });
}

export async function changePassword(
  runtime: Runtime,
  { newPassword, ...login }: Login & { newPassword: string },
) {
  // After a try whose answer was lost, the new password may already be the current one.
  const passwordToken = await provePassword(runtime, login).catch((error: unknown) => {
    if (!isRefusal(error, 'wrong_password')) throw error;
    return provePassword(runtime, { ...login, password: newPassword });
  });
  await runtime.call('changePassword', { passwordToken, newPassword });
}
