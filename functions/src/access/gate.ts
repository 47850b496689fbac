import type { Access, Role } from '../../../domain/core/define';
import { Refusal } from '../../../domain/core/refusal';
import type { Instant } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { readAll, readOne } from '../core/documents';
import { staff, type StaffRecord, type UserRecord, users } from '../people/records';
import { changedAtOf, type Login, readLogin, refuseIfOldPassword, userIdOfLogin } from './logins';
import {
  isIdle,
  isUnused,
  sessionEnded,
  type SessionRecord,
  sessionsOf,
  whySessionEnded,
} from './sessions';

/** What a verified Firebase ID token says, and where it came from. */
export interface Identity {
  uid: string;
  provider: string;
  sessionId: string | null;
  /** When the token's holder signed in, on Firebase Auth's clock. A call made in-process has none. */
  signedInAt?: Instant;
  /** The network address that the call came from. A call made in-process has none. */
  address?: string;
}

export interface Customer extends Identity {
  user: UserRecord;
  session: SessionRecord;
}

/** A call that waited for approval runs as the agent who asked, outside any session of theirs. */
export interface Agent extends Identity {
  user: UserRecord;
  staff: StaffRecord;
}

export interface Callers {
  visitor: Identity;
  password: Identity & { user: UserRecord; login: Login };
  locked: Customer;
  customer: Customer;
  agent: Agent;
}

const signInFirst = () => new Refusal('signed_out', 'Sign in to carry on.');

async function admitByPassword(bank: Bank, identity: Identity) {
  if (identity.provider !== 'password') throw signInFirst();
  const userId = userIdOfLogin(identity.uid);
  const [user, login] = userId
    ? await Promise.all([readOne(users(bank).doc(userId)), readLogin(bank, userId)])
    : [];
  // Anyone can make an Auth user with a password. Only one that the bank set up counts.
  if (!user?.hasPassword || !login) {
    throw new Refusal('not_allowed', 'Those details are not linked to a Coppice account.');
  }
  refuseIfOldPassword(identity, changedAtOf(login));
  return { ...identity, uid: user.id, user, login };
}

async function admitBySession(bank: Bank, identity: Identity, access: Access) {
  if (!identity.sessionId) throw signInFirst();
  // Callables ignore token revocation, so the session document is checked every time.
  const { session, user, member } = await readAll(bank.db, {
    session: sessionsOf(bank, identity.uid).doc(identity.sessionId),
    user: users(bank).doc(identity.uid),
    member: access === 'agent' ? staff(bank).doc(identity.uid) : null,
  });
  if (!session || !user) throw await whySessionEnded(bank, identity.uid, identity.sessionId);
  if (isUnused(bank, session)) throw sessionEnded('unused');
  if (access !== 'locked' && isIdle(bank, session)) {
    throw new Refusal('session_locked', 'Coppice is locked. Unlock it to carry on.');
  }
  if (access !== 'agent') return { ...identity, user, session };
  if (!member) throw new Refusal('not_allowed', 'Only Coppice staff can do that.');
  return { ...identity, user, session, staff: member };
}

export const hasRole = ({ roles }: StaffRecord, role: Role): boolean =>
  role === 'support' || (roles?.includes(role) ?? false);

export function requireRole(agent: Agent, role: Role): void {
  if (!hasRole(agent.staff, role)) throw new Refusal('not_allowed', `That needs the ${role} role.`);
}

/** Says who is calling, or refuses someone below the call's level. */
export async function admit(
  bank: Bank,
  access: Access,
  identity: Identity | null,
): Promise<Callers[Access]> {
  if (!identity) throw signInFirst();
  if (access === 'visitor') return identity;
  return access === 'password'
    ? admitByPassword(bank, identity)
    : admitBySession(bank, identity, access);
}
