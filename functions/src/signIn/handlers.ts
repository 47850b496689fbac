import { Refusal } from '../../../domain/core/refusal';
import type { signInCalls } from '../../../domain/signIn/calls';
import type { Instant } from '../../../domain/time/clock';
import type { Customer } from '../access/gate';
import type { Handlers } from '../access/handler';
import { endSession, sessionsOf, startSession } from '../access/sessions';
import type { Bank } from '../core/bank';
import { readAll } from '../core/documents';
import { transact } from '../core/transact';
import { issueChallenge, requireProof } from './proof';
import { sendCode } from './sendCode';

const SIGN_IN = 'signIn';
const unlocking = ({ session }: Customer) => `unlock:${session.id}`;

async function markActive(bank: Bank, { uid, session }: Customer, at: Instant) {
  const ref = sessionsOf(bank, uid).doc(session.id);
  await transact(bank, async tx => {
    const { stored } = await readAll(tx, { stored: ref });
    if (stored && stored.lastActiveAt < at) tx.update(ref, { lastActiveAt: at });
  });
  return {};
}

export const signInHandlers: Handlers<typeof signInCalls> = {
  requestSignInCode: (bank, { user }) =>
    sendCode(bank, { subject: user.id, mobile: user.mobile, purpose: SIGN_IN, action: 'sign in' }),

  async answerSignInCode(bank, { uid }, { code, deviceName, abandonedSessionId }) {
    await requireProof(bank, uid, { purpose: SIGN_IN, proof: { by: 'code', code } });
    if (abandonedSessionId) await endSession(bank, uid, abandonedSessionId);
    return startSession(bank, uid, deviceName);
  },

  requestUnlockCode: (bank, caller) =>
    sendCode(bank, {
      subject: caller.uid,
      mobile: caller.user.mobile,
      purpose: unlocking(caller),
      action: 'unlock the app',
    }),

  async requestUnlockChallenge(bank, caller) {
    if (!caller.session.publicKey) {
      throw new Refusal('against_rules', 'Biometrics are not set up on this phone. Use a code.');
    }
    return issueChallenge(bank, caller.uid, unlocking(caller));
  },

  async unlock(bank, caller, { proof }) {
    const { publicKey } = caller.session;
    await requireProof(bank, caller.uid, { purpose: unlocking(caller), proof, publicKey });
    return markActive(bank, caller, bank.securityClock.now());
  },

  async signOut(bank, { uid, session }) {
    await endSession(bank, uid, session.id);
    return {};
  },

  keepAlive: (bank, caller, { idleMs }) =>
    markActive(bank, caller, bank.securityClock.now() - idleMs),
};
