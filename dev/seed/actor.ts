import type { Answer, CallName, Input } from '../../domain/contract';
import { sessionsOf } from '../../functions/src/access/sessions';
import type { Bank } from '../../functions/src/core/bank';
import { serve } from '../../functions/src/serve';

/** The session that scripts act through. It never goes idle, or is asked for its password. */
export const SCRIPT_SESSION = 'script';

const FAR_FUTURE = Date.UTC(2199, 0);

/** Someone whom a seed or a test acts as, through the real gate and handlers. */
export interface Actor {
  userId: string;
  /** `inBank` is for a call at another time, or with other providers. */
  call<Name extends CallName>(name: Name, input: Input<Name>, inBank?: Bank): Promise<Answer<Name>>;
}

export async function actAs(bank: Bank, userId: string): Promise<Actor> {
  await sessionsOf(bank, userId).doc(SCRIPT_SESSION).set({
    id: SCRIPT_SESSION,
    deviceName: 'Script',
    createdAt: bank.securityClock.now(),
    lastActiveAt: FAR_FUTURE,
    unlockedAt: FAR_FUTURE,
    passwordAt: FAR_FUTURE,
    publicKey: null,
  });
  const identity = { uid: userId, provider: 'custom', sessionId: SCRIPT_SESSION };
  return { userId, call: (name, input, inBank = bank) => serve(inBank, name, identity, input) };
}
