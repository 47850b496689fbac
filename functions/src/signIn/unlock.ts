import type { signInCalls } from '../../../domain/signIn/calls';
import { IDLE_LOCK, LONGEST_UNLOCKED } from '../../../domain/signIn/policy';
import type { Instant } from '../../../domain/time/clock';
import type { Customer } from '../access/gate';
import type { Handlers } from '../access/handler';
import { type SessionRecord, sessionsOf } from '../access/sessions';
import type { Bank } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { sendCodeAfterPassword } from './codeAfterPassword';
import { transactUnlessPasswordChanged } from './passwordChanges';
import { issueChallenge, onceProved } from './proof';
import { proofStateOf, refuseIfLockedOut } from './proofState';

const unlocking = ({ session }: Customer) => `unlock:${session.id}`;

/** Any later use is not counted, so whoever holds the phone can't keep it unlocked for ever. */
const lastCountedUse = ({ createdAt, unlockedAt = createdAt }: SessionRecord): Instant =>
  unlockedAt + LONGEST_UNLOCKED - IDLE_LOCK;

async function markActive(tx: Tx, bank: Bank, { uid, session }: Customer, at: Instant) {
  const ref = sessionsOf(bank, uid).doc(session.id);
  const { stored } = await readAll(tx, { stored: ref });
  if (stored && stored.lastActiveAt < at) tx.update(ref, { lastActiveAt: at });
  return {};
}

async function markUnlocked(tx: Tx, bank: Bank, caller: Customer) {
  const now = bank.securityClock.now();
  await markActive(tx, bank, caller, now);
  tx.update(sessionsOf(bank, caller.uid).doc(caller.session.id), { unlockedAt: now });
  return {};
}

export const unlockHandlers = {
  beginUnlock: (bank, { user }) =>
    transactUnlessPasswordChanged(bank, user, async tx => {
      const { proofState } = await readAll(tx, { proofState: proofStateOf(bank, user.id) });
      refuseIfLockedOut(proofState, bank.securityClock.now());
      return { email: user.hasPassword ? user.email : null };
    }),

  // No code exists until the password has been given, so a lost phone can't use up the tries either.
  requestUnlockCode: (bank, caller, { passwordToken }) =>
    sendCodeAfterPassword(bank, caller.user, {
      kind: 'unlock',
      purpose: unlocking(caller),
      action: 'unlock the app',
      passwordToken,
    }),

  requestUnlockChallenge: (bank, caller) => issueChallenge(bank, caller, unlocking(caller)),

  unlock(bank, caller, { proof }) {
    const attempt = { purpose: unlocking(caller), proof, publicKey: caller.session.publicKey };
    const open = (tx: Tx) => markUnlocked(tx, bank, caller);
    return transactUnlessPasswordChanged(
      bank,
      caller.user,
      onceProved(bank, caller.uid, attempt, open),
    );
  },

  // Only this keeps a session open, so one whose password has changed ends or locks within the idle time.
  keepAlive(bank, caller, { idleMs }) {
    const usedAt = Math.min(bank.securityClock.now() - idleMs, lastCountedUse(caller.session));
    return transactUnlessPasswordChanged(bank, caller.user, tx =>
      markActive(tx, bank, caller, usedAt),
    );
  },
} satisfies Partial<Handlers<typeof signInCalls>>;
