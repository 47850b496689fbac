// Firebase Auth tells the bank nothing when a password is reset. So the bank keeps the moment at which
// it last knew the login to have changed, and compares the two whenever that matters.
import { FieldValue } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/core/refusal';
import { PASSWORD_PROOF_LIFE } from '../../../domain/signIn/policy';
import { type Instant, MINUTE, SECOND } from '../../../domain/time/clock';
import {
  changedAtOf,
  type Login,
  loginIdOf,
  readLogin,
  refuseIfOldPassword,
} from '../access/logins';
import { editSessions, type SessionRecord } from '../access/sessions';
import type { Bank } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { wasUpgradedBy } from '../core/migrationProgress';
import { transact, withoutHooks } from '../core/transact';
import { raiseSecurityAlert } from '../notices/securityAlert';
import { type UserRecord, users } from '../people/records';
import { proofStateOf, saveProofState } from './proofState';

/** Cloud Functions gives up on a call after this long. */
const LONGEST_CALL = MINUTE;

/**
 * Commit this before the bank changes a login itself, so that no check takes the change for a reset. If
 * the call dies before `endLoginChange`, the change is noticed as a reset would be.
 */
export function beginLoginChange(tx: Tx, bank: Bank, userId: string) {
  const loginChangingUntil = bank.securityClock.now() + LONGEST_CALL;
  tx.update(users(bank).doc(userId), { loginChangingUntil });
}

export function endLoginChange(tx: Tx, bank: Bank, userId: string, login: Login) {
  tx.update(users(bank).doc(userId), {
    loginChangedAt: changedAtOf(login),
    loginChangingUntil: FieldValue.delete(),
  });
}

/**
 * When the wait to pay anyone new starts. That is with the alert, or a thief could sit it out before
 * the customer was told. But 1.0.0 gave no alert, so a reset from its time counts from when it was made.
 */
async function startOfWait(bank: Bank, changedAt: Instant, known: Instant | undefined) {
  const isFromOldRelease = known === undefined && !(await wasUpgradedBy(bank, changedAt));
  return bank.clock.now() - (isFromOldRelease ? Date.now() - changedAt : 0);
}

/**
 * Ends the sessions and any sign-in that the old password began, and tells the customer. `changedIn` is
 * the session that made the change, which is kept.
 */
export function recordPasswordChange(bank: Bank, userId: string, login: Login, changedIn?: string) {
  const changedAt = changedAtOf(login);
  return transact(bank, async tx => {
    const ref = users(bank).doc(userId);
    const { user, proofState } = await readAll(tx, {
      user: ref,
      proofState: proofStateOf(bank, userId),
    });
    const known = user?.loginChangedAt;
    if (!changedIn && known !== undefined && known >= changedAt) return;
    // This may be the bank's own change or a reset, so nothing is done until that is known.
    if (!changedIn && (user?.loginChangingUntil ?? 0) > bank.securityClock.now()) {
      throw new Refusal('busy', 'The sign-in details are being changed. Try again in a minute.');
    }

    // Release 1.0.0 noticed no change, so some of its sessions may have begun with the new password.
    const isKept = ({ id, createdAt }: SessionRecord) =>
      changedIn ? id === changedIn : known === undefined && createdAt >= changedAt + SECOND;
    (await editSessions(tx, bank, userId)).end('passwordChanged', session => !isKept(session));
    endLoginChange(tx, bank, userId, login);
    if (!changedIn) tx.update(ref, { passwordResetAt: await startOfWait(bank, changedAt, known) });
    saveProofState(tx, bank, { ...proofState, code: null, challenge: null });
    // A password alone can give the login another address, which Firebase dates in the same way.
    const what = login.email === user?.email ? 'password' : 'sign-in e-mail address';
    raiseSecurityAlert(tx, bank, userId, {
      id: `password_${changedAt}`,
      title: `Your ${what} has changed`,
      body: "We've signed out the devices that used the old one.",
    });
  });
}

function hasUnnoticedChange({ loginChangedAt }: UserRecord, login: Login | undefined): boolean {
  if (!login) return false;
  // Creating a login sets both of its times, but not always within the same second.
  const known = loginChangedAt ?? Date.parse(login.metadata.creationTime) + SECOND;
  return changedAtOf(login) > known;
}

export const loginOf = async (bank: Bank, user: UserRecord) =>
  user.hasPassword ? readLogin(bank, user.id) : undefined;

/** Acts on a change that the bank did not make itself, such as a reset by e-mail. */
export async function noticePasswordChange(bank: Bank, user: UserRecord, login: Login | undefined) {
  if (!login || !hasUnnoticedChange(user, login)) return;
  await recordPasswordChange(withoutHooks(bank), user.id, login);
}

/** Throws unless the token shows that this user's present password was typed a moment ago. */
export async function requirePassword(bank: Bank, user: UserRecord, passwordToken = '') {
  const [token, login] = await Promise.all([
    bank.auth.verifyIdToken(passwordToken).catch(() => null),
    loginOf(bank, user),
  ]);
  await noticePasswordChange(bank, user, login);
  const isTheirs =
    token?.uid === loginIdOf(user.id) && token.firebase.sign_in_provider === 'password';
  const signedInAt = isTheirs ? token.auth_time * SECOND : 0;
  // Firebase Auth dates its tokens by real time, so neither of the bank's clocks can age one.
  if (!login || Date.now() - signedInAt >= PASSWORD_PROOF_LIFE) {
    throw new Refusal('wrong_password', 'We need your password first. Go back and enter it.');
  }
  refuseIfOldPassword({ signedInAt }, changedAtOf(login));
}

class PasswordChanged extends Error {}

/**
 * `transact`, for what a changed password must stop at once. Firebase Auth is asked while the
 * transaction reads, so the usual case takes no longer.
 */
export async function transactUnlessPasswordChanged<Result>(
  bank: Bank,
  user: UserRecord,
  work: (tx: Tx) => Promise<Result>,
) {
  const login = loginOf(bank, user);
  const unlessChanged = transact(bank, async tx => {
    const result = await work(tx);
    if (hasUnnoticedChange(user, await login)) throw new PasswordChanged();
    return result;
  });
  await Promise.allSettled([unlessChanged, login]);
  if (!hasUnnoticedChange(user, await login)) return unlessChanged;

  await noticePasswordChange(bank, user, await login);
  // Every commit checks its caller's session, so this is refused if that has just been ended.
  return transact(bank, work);
}
