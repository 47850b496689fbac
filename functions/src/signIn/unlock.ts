import type { signInCalls } from '../../../domain/signIn/calls';
import type { Instant } from '../../../domain/time/clock';
import type { Customer } from '../access/gate';
import type { Handlers } from '../access/handler';
import { sessionsOf } from '../access/sessions';
import type { Bank } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { requirePassword, transactUnlessPasswordChanged } from './passwordChanges';
import { issueChallenge, onceProved } from './proof';
import { proofStateOf, refuseIfLockedOut } from './proofState';
import { sendCodeTo } from './sendCode';

const unlocking = ({ session }: Customer) => `unlock:${session.id}`;

async function markActive(tx: Tx, bank: Bank, { uid, session }: Customer, at: Instant) {
  const ref = sessionsOf(bank, uid).doc(session.id);
  const { stored } = await readAll(tx, { stored: ref });
  if (stored && stored.lastActiveAt < at) tx.update(ref, { lastActiveAt: at });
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
  async requestUnlockCode(bank, caller, { passwordToken }) {
    if (caller.user.hasPassword) await requirePassword(bank, caller.user, passwordToken);
    return sendCodeTo(bank, caller.user, {
      kind: 'unlock',
      purpose: unlocking(caller),
      action: 'unlock the app',
    });
  },

  requestUnlockChallenge: (bank, caller) => issueChallenge(bank, caller, unlocking(caller)),

  unlock(bank, caller, { proof }) {
    const attempt = { purpose: unlocking(caller), proof, publicKey: caller.session.publicKey };
    const open = (tx: Tx) => markActive(tx, bank, caller, bank.securityClock.now());
    return transactUnlessPasswordChanged(
      bank,
      caller.user,
      onceProved(bank, caller.uid, attempt, open),
    );
  },

  // Only this keeps a session open, so one whose password has changed ends or locks within the idle time.
  keepAlive: (bank, caller, { idleMs }) =>
    transactUnlessPasswordChanged(bank, caller.user, tx =>
      markActive(tx, bank, caller, bank.securityClock.now() - idleMs),
    ),
} satisfies Partial<Handlers<typeof signInCalls>>;
