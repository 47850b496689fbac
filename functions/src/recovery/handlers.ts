import { randomUUID } from 'node:crypto';
import type { RateLimit } from '../../../domain/core/limits';
import { Refusal } from '../../../domain/core/refusal';
import type { recoveryCalls } from '../../../domain/recovery/calls';
import { DAY } from '../../../domain/time/clock';
import { isAddressTaken, saveLogin } from '../access/addresses';
import type { Handlers } from '../access/handler';
import { readLogin } from '../access/logins';
import { endSessions } from '../access/sessions';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import { readAll, type Tx } from '../core/documents';
import { tallyOf } from '../core/tally';
import { transact } from '../core/transact';
import { raiseSecurityAlert } from '../notices/securityAlert';
import { readUser } from '../people/knownUser';
import { users } from '../people/records';
import {
  beginLoginChange,
  endLoginChange,
  loginOf,
  noticePasswordChange,
} from '../signIn/passwordChanges';
import { proofStateOf, saveProofState } from '../signIn/proofState';
import { liftLockOut } from '../signIn/sendCode';

/** Without it, one agent who had learnt a password could guess codes without end. */
const LOCK_OUTS_LIFTED: RateLimit = { most: 3, windowMs: DAY, what: 'lifted lock-outs' };

const tell = (tx: Tx, bank: Bank, userId: string, title: string, body: string) =>
  raiseSecurityAlert(tx, bank, userId, { id: `recovery_${randomUUID()}`, title, body });

/** Ends every session, and any sign-in that is waiting for its code. It reads before it writes. */
async function signOutEverywhere(tx: Tx, bank: Bank, userId: string) {
  const { proofState } = await readAll(tx, { proofState: proofStateOf(bank, userId) });
  await endSessions(tx, bank, userId, 'byBank');
  saveProofState(tx, bank, { ...proofState, code: null, challenge: null });
}

// Firebase Auth can't share a commit, so the first two are safe to repeat after failing part-way.
export const recoveryHandlers: Handlers<typeof recoveryCalls> = {
  async restoreSignIn(bank, _agent, { userId }) {
    const user = await readUser(bank.db, bank, userId);
    if (!user.hasPassword) {
      throw new Refusal(
        'against_rules',
        'They have no sign-in yet. They can use Find your application.',
      );
    }
    await transact(bank, async tx => beginLoginChange(tx, bank, userId));
    // It is made afresh, so that nothing which an intruder attached to the old one is left.
    const old = await readLogin(bank, userId);
    if (old) await bank.auth.deleteUser(old.uid);
    const login = await saveLogin(bank, userId, { email: user.email });

    return transact(bank, async tx => {
      await endSessions(tx, bank, userId, 'byBank');
      liftLockOut(tx, bank, user);
      endLoginChange(tx, bank, userId, login);
      tell(
        tx,
        bank,
        userId,
        "We've restored your sign-in, as you asked",
        'To choose a new password, tap Sign in and then "Forgotten your password?".',
      );
      return {};
    });
  },

  async changeEmail(bank, _agent, { userId, email }) {
    // The new address will be the login's latest change, and would hide a reset made before it.
    const before = await readUser(bank.db, bank, userId);
    await noticePasswordChange(bank, before, await loginOf(bank, before));
    const { hasPassword } = await transact(bank, async tx => {
      const user = await readUser(tx, bank, userId);
      if (user.email === email) return user;
      if (await isAddressTaken(tx, bank, userId, email)) {
        throw new Refusal('conflict', 'Another customer signs in with that e-mail address.');
      }
      tx.update(users(bank).doc(userId), { email });
      markChanged(tx, bank, userId, 'profile');
      tell(tx, bank, userId, 'Your e-mail address has changed', 'Use the new one to sign in.');
      return user;
    });
    if (!hasPassword || (await readLogin(bank, userId))?.email === email) return {};

    await transact(bank, async tx => beginLoginChange(tx, bank, userId));
    const login = await saveLogin(bank, userId, { email });
    return transact(bank, async tx => {
      await signOutEverywhere(tx, bank, userId);
      endLoginChange(tx, bank, userId, login);
      return {};
    });
  },

  endSessions: (bank, _agent, { userId }) =>
    transact(bank, async tx => {
      await readUser(tx, bank, userId);
      await signOutEverywhere(tx, bank, userId);
      tell(tx, bank, userId, "We've signed out all your devices", 'Sign in again to carry on.');
      return {};
    }),

  liftLockOut: (bank, _agent, { userId }) =>
    transact(bank, async tx => {
      const user = await readUser(tx, bank, userId);
      const { lifted } = await readAll(tx, {
        lifted: tallyOf(bank, LOCK_OUTS_LIFTED, ['lockOutsLifted', userId]),
      });
      lifted.count(tx);
      liftLockOut(tx, bank, user);
      tell(
        tx,
        bank,
        userId,
        "We've lifted your sign-in lock, as you asked",
        'You can try again now.',
      );
      return {};
    }),
};
