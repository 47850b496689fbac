import type { Answer, CallName, Input } from '../../domain/contract';
import { SECOND } from '../../domain/time/clock';
import { loginIdOf } from '../../functions/src/access/logins';
import { sessionsOf } from '../../functions/src/access/sessions';
import type { Bank } from '../../functions/src/core/bank';
import { serve } from '../../functions/src/serve';

/** The session that scripts act through. It never goes idle. */
export const SCRIPT_SESSION = 'script';

const FAR_FUTURE = Date.UTC(2199, 0);

/** The unsigned ID token that the Auth emulator gives for a right password. */
export function passwordTokenOf(
  { auth }: Pick<Bank, 'auth'>,
  { userId }: { userId: string },
  { at = Date.now(), provider = 'password' } = {},
): string {
  const { projectId } = auth.app.options;
  const now = Math.floor(Date.now() / SECOND);
  const claims = {
    iss: `https://securetoken.google.com/${projectId}`,
    aud: projectId,
    sub: loginIdOf(userId),
    iat: now,
    exp: now + 3600,
    auth_time: Math.floor(at / SECOND),
    firebase: { sign_in_provider: provider },
  };
  const parts = [{ alg: 'none', typ: 'JWT' }, claims].map(part =>
    Buffer.from(JSON.stringify(part)).toString('base64url'),
  );
  return `${parts.join('.')}.`;
}

/** An actor gives their password with these, as the app has the customer do. */
const CONFIRMING_CODES: CallName[] = ['requestPaymentCode', 'requestProofCode'];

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
    publicKey: null,
  });
  const identity = { uid: userId, provider: 'custom', sessionId: SCRIPT_SESSION };
  const withPassword = (input: object) => ({
    passwordToken: passwordTokenOf(bank, { userId }),
    ...input,
  });
  return {
    userId,
    call: (name, input, inBank = bank) =>
      serve(inBank, name, identity, CONFIRMING_CODES.includes(name) ? withPassword(input) : input),
  };
}
