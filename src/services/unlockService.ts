import { onlineManager } from '@tanstack/react-query';
import { Refusal } from '../../domain/core/refusal';
import type { CodeSent, Proof } from '../../domain/signIn/calls';
import { OFFLINE_UNLOCK_FOR } from '../../domain/signIn/policy';
import { DAY } from '../../domain/time/clock';
import { sessionChanged } from '../store/sessionSlice';
import { proveByBiometrics, reportLostKey } from './biometricService';
import { activeNow, since } from './idleService';
import { NoAnswer } from './noAnswer';
import type { Runtime } from './runtime';
import { type Login, provePassword } from './signInService';

/** A code has been texted. The token asks for another without the password being typed again. */
export interface UnlockCode {
  sent: CodeSent;
  passwordToken?: string;
}

/** Gives the address whose password comes first. An applicant has none, so their code is sent at once. */
export async function beginUnlock({ call }: Runtime): Promise<{ email: string } | UnlockCode> {
  const { email } = await call('beginUnlock', {});
  return email ? { email } : { sent: await call('requestUnlockCode', {}) };
}

export async function requestUnlockCode(runtime: Runtime, login: Login): Promise<UnlockCode> {
  const passwordToken = await provePassword(runtime, login);
  return { passwordToken, sent: await runtime.call('requestUnlockCode', { passwordToken }) };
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

/** A phone that stays offline can't learn that it has been removed, so its cache opens only for a while. */
function refuseIfLongOffline({ store }: Runtime): void {
  if (since(store.getState().session.current?.answeredAt ?? 0) < OFFLINE_UNLOCK_FOR) return;
  // Once refused, setting the phone's clock back doesn't help.
  store.dispatch(sessionChanged({ answeredAt: 0 }));
  throw new Refusal(
    'expired',
    `This phone hasn't reached us for ${OFFLINE_UNLOCK_FOR / DAY} days. Connect to unlock it.`,
  );
}

/**
 * Out of the bank's reach, this opens only what is cached. The session stays locked on the server,
 * so the first call that gets through locks the app again.
 */
export async function unlockByBiometrics(runtime: Runtime) {
  const challenge = await unlockChallenge(runtime);
  if (!challenge) refuseIfLongOffline(runtime);
  const proof = await proveByBiometrics(runtime, challenge ?? 'offline', 'Unlock Coppice');
  if (!proof) return;
  if (challenge) await unlock(runtime, proof);
  else runtime.store.dispatch(sessionChanged(activeNow()));
}
