import { onlineManager } from '@tanstack/react-query';
import { withinTime } from '../../domain/time/withinTime';
import { SIGN_OUT_AGAIN_AFTER, SIGN_OUT_WAIT } from '../constants/timing';
import { abandonedSessionEnded, signedOut, type SignOut } from '../store/sessionSlice';
import { unsentWork } from '../store/unsentWork';
import type { Unsubscribe } from '../types/device';
import { drain, sleep } from './drain';
import type { Runtime } from './runtime';

/**
 * Removes all of the customer's data from this phone. If one part fails, the rest are still
 * removed.
 */
async function forgetCustomer(runtime: Runtime, how: SignOut) {
  const { backend, cache, device, store, saved } = runtime;
  store.dispatch(signedOut(how));
  await Promise.allSettled([
    saved(),
    backend.signOut(),
    cache.wipeCustomerPart(),
    device.biometrics.forget(),
    device.files.clear(),
    device.documents.clear(),
    device.notifications.clear(),
  ]);
}

const endOnServer = ({ call }: Runtime): Promise<boolean> =>
  withinTime(SIGN_OUT_WAIT, call('signOut', {})).then(
    () => true,
    () => false,
  );

/** Works offline too. `endAbandonedSessions` then tells the server when it can. */
export async function signOut(runtime: Runtime) {
  const ended = onlineManager.isOnline() && (await endOnServer(runtime));
  await forgetCustomer(runtime, { isAbandoned: !ended });
}

/** For a session that the bank has ended. Welcome then says why, and what was lost with it. */
export const signOutBecause = (runtime: Runtime, reason: string) =>
  forgetCustomer(runtime, { ending: { reason, lost: unsentWork(runtime.store.getState()) } });

/** It needs no session, so it works whoever is signed in by then, or nobody. */
export const endAbandonedSessions = ({ call, store }: Runtime): Unsubscribe =>
  drain(
    store,
    state => state.session.abandoned[0],
    abandoned =>
      call('endAbandonedSession', abandoned).then(
        () => void store.dispatch(abandonedSessionEnded(abandoned.sessionId)),
        () => sleep(SIGN_OUT_AGAIN_AFTER),
      ),
    { needsUnlocking: false },
  );
