// Each customer has two Firebase Auth users: one that sessions' custom tokens name, and a "login"
// that holds the password. Firebase can't revoke a custom token, and lets its holder set a password
// on the user that it names. So only a password on the login user is accepted for signing in.
import type { UserRecord as Login } from 'firebase-admin/auth';
import { Refusal } from '../../../domain/core/refusal';
import type { Instant } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import type { UserRecord } from '../people/records';

export type { Login };

const PREFIX = 'login_';

export const loginIdOf = (userId: string): string => PREFIX + userId;

/** Only the server can choose an Auth user's id, so any other id is nobody's login. */
export const userIdOfLogin = (authId: string): string | null =>
  authId.startsWith(PREFIX) ? authId.slice(PREFIX.length) : null;

/** Undefined if they have none, or whoever held its password has deleted it. */
export const readLogin = async (bank: Bank, userId: string): Promise<Login | undefined> =>
  (await bank.auth.getUsers([{ uid: loginIdOf(userId) }])).users[0];

/** When its password or address was last set, in whole seconds on Firebase Auth's own clock. */
export const changedAtOf = ({ tokensValidAfterTime, metadata }: Login): Instant =>
  Date.parse(tokensValidAfterTime ?? metadata.creationTime);

/** Callables accept a token for up to an hour after the password behind it has been replaced. */
export function refuseIfOldPassword(
  { signedInAt }: { signedInAt?: Instant },
  changedAt: Instant,
): void {
  if (signedInAt !== undefined && signedInAt < changedAt) {
    throw new Refusal('wrong_password', 'Your password has changed. Start again with the new one.');
  }
}

/** Until they have a password, a texted code alone opens their session, which is one factor. */
export function requireTwoFactors({ hasPassword }: UserRecord): void {
  if (hasPassword) return;
  throw new Refusal(
    'against_rules',
    'Create your sign-in first, from Home. Until then, no money can leave your account.',
  );
}
