import { onlineManager } from '@tanstack/react-query';
import { isRefusal } from '../../domain/core/refusal';
import type { CodeSent, Proof, SessionGrant } from '../../domain/signIn/calls';
import { withinTime } from '../../domain/time/withinTime';
import { SIGN_OUT_WAIT } from '../constants/timing';
import { sessionChanged, signedIn, signedOut } from '../store/sessionSlice';
import { proveByBiometrics, reportLostKey } from './biometricService';
import { NoAnswer } from './noAnswer';
import type { Runtime } from './runtime';

const activeNow = () => ({ locked: false, activeAt: Date.now(), reportedAt: Date.now() });

export async function beginSignIn(
  { backend, call }: Runtime,
  login: { email: string; password: string },
): Promise<CodeSent> {
  await backend.signInWithPassword(login.email, login.password);
  return call('requestSignInCode', {});
}

export async function enterSession(
  { backend, store }: Pick<Runtime, 'backend' | 'store'>,
  grant: SessionGrant,
) {
  const { token, userId, sessionId, changes } = grant;
  await backend.signInWithToken(token);
  store.dispatch(signedIn({ userId, sessionId, changes, ...activeNow() }));
}

export async function finishSignIn(runtime: Runtime, code: string) {
  const grant = await runtime.call('answerSignInCode', {
    code,
    deviceName: runtime.device.name,
    abandonedSessionId: runtime.store.getState().session.abandonedSessionId,
  });
  await enterSession(runtime, grant);
}

/** An unknown address gets the same answer as a known one. */
export async function sendPasswordReset({ backend }: Runtime, email: string) {
  await backend.sendPasswordReset(email).catch((error: unknown) => {
    if (!isRefusal(error, 'wrong_password')) throw error;
  });
}

export async function unlock(runtime: Runtime, proof: Proof) {
  await runtime.call('unlock', { proof });
  runtime.store.dispatch(sessionChanged(activeNow()));
  reportLostKey(runtime);
}

/** Null when the bank is out of reach. */
async function unlockChallenge({ call }: Runtime): Promise<string | null> {
  if (!onlineManager.isOnline()) return null;
  try {
    return (await call('requestUnlockChallenge', {})).challenge;
  } catch (error) {
    if (error instanceof NoAnswer) return null;
    throw error;
  }
}

/**
 * Out of the bank's reach, this opens only what is cached. The session stays locked on the server,
 * so the first call that gets through locks the app again.
 */
export async function unlockByBiometrics(runtime: Runtime) {
  const challenge = await unlockChallenge(runtime);
  const proof = await proveByBiometrics(runtime, challenge ?? 'offline', 'Unlock Coppice');
  if (!proof) return;
  if (challenge) await unlock(runtime, proof);
  else runtime.store.dispatch(sessionChanged(activeNow()));
}

/**
 * Removes all of the customer's data from this phone. If one part fails, the rest are still
 * removed.
 */
export async function forgetCustomer(runtime: Runtime, abandonedSessionId?: string) {
  const { backend, cache, device, store, saved } = runtime;
  store.dispatch(signedOut({ abandonedSessionId }));
  await Promise.allSettled([
    saved(),
    backend.signOut(),
    cache.wipeCustomerPart(),
    device.biometrics.forget(),
    device.camera.clear(),
    device.documents.clear(),
    device.notifications.clear(),
  ]);
}

const endOnServer = ({ call }: Runtime): Promise<boolean> =>
  withinTime(SIGN_OUT_WAIT, call('signOut', {})).then(
    () => true,
    () => false,
  );

/** Works offline too. The server then ends the session at this phone's next sign-in. */
export async function signOut(runtime: Runtime) {
  const sessionId = runtime.store.getState().session.current?.sessionId;
  const ended = onlineManager.isOnline() && (await endOnServer(runtime));
  await forgetCustomer(runtime, ended ? undefined : sessionId);
}
