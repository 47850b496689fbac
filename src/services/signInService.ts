import { onlineManager } from '@tanstack/react-query';
import type { CodeSent, Proof, SessionGrant } from '../../domain/signIn/calls';
import { SIGN_OUT_WAIT } from '../constants/timing';
import { sessionChanged, signedIn, signedOut } from '../store/sessionSlice';
import type { Runtime } from './runtime';

const activeNow = () => ({ locked: false, activeAt: Date.now(), reportedAt: Date.now() });

export async function beginSignIn(
  { backend, call }: Runtime,
  login: { email: string; password: string },
): Promise<CodeSent> {
  await backend.signInWithPassword(login.email, login.password);
  return call('requestSignInCode', {});
}

export async function enterSession({ backend, store }: Runtime, grant: SessionGrant) {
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

export async function unlock({ call, store }: Runtime, proof: Proof) {
  await call('unlock', { proof });
  store.dispatch(sessionChanged(activeNow()));
}

/** Takes everything of the customer's off this phone. One part failing doesn't spare the rest. */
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

function endOnServer({ call }: Runtime): Promise<boolean> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(false), SIGN_OUT_WAIT);
    call('signOut', {})
      .then(
        () => resolve(true),
        () => resolve(false),
      )
      .finally(() => clearTimeout(timer));
  });
}

/** Works offline too. The server then ends the session at this phone's next sign-in. */
export async function signOut(runtime: Runtime) {
  const sessionId = runtime.store.getState().session.current?.sessionId;
  const ended = onlineManager.isOnline() && (await endOnServer(runtime));
  await forgetCustomer(runtime, ended ? undefined : sessionId);
}
