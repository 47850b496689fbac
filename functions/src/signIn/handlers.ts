import type { signInCalls } from '../../../domain/signIn/calls';
import type { Instant } from '../../../domain/time/clock';
import type { Customer } from '../access/gate';
import type { Handlers } from '../access/handler';
import { endSession, sessionsOf, startSession } from '../access/sessions';
import type { Bank } from '../core/bank';
import { readAll } from '../core/documents';
import { transact } from '../core/transact';
import { freshProofHandlers } from './freshProof';
import { issueChallenge, requireProof } from './proof';
import { sendCodeTo } from './sendCode';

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
  ...freshProofHandlers,

  requestSignInCode: (bank, { user }) =>
    sendCodeTo(bank, user, { kind: 'signIn', purpose: SIGN_IN, action: 'sign in' }),

  async answerSignInCode(bank, { uid }, { code, deviceName, abandonedSessionId }) {
    await requireProof(bank, uid, { purpose: SIGN_IN, proof: { by: 'code', code } });
    if (abandonedSessionId) await endSession(bank, uid, abandonedSessionId, 'signedOut');
    return startSession(bank, uid, deviceName);
  },

  requestUnlockCode: (bank, caller) =>
    sendCodeTo(bank, caller.user, {
      kind: 'unlock',
      purpose: unlocking(caller),
      action: 'unlock the app',
    }),

  requestUnlockChallenge: (bank, caller) => issueChallenge(bank, caller, unlocking(caller)),

  async unlock(bank, caller, { proof }) {
    const { publicKey } = caller.session;
    await requireProof(bank, caller.uid, { purpose: unlocking(caller), proof, publicKey });
    return markActive(bank, caller, bank.securityClock.now());
  },

  signOut: (bank, { uid, session }) => endSession(bank, uid, session.id, 'signedOut'),

  keepAlive: (bank, caller, { idleMs }) =>
    markActive(bank, caller, bank.securityClock.now() - idleMs),
};
