import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../domain/core/refusal';
import type { SessionGrant } from '../../../domain/signIn/calls';
import { IDLE_LOCK, MOST_DEVICES } from '../../../domain/signIn/policy';
import type { Instant } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { changesOf } from '../core/changes';
import { collectionAt, readAll, readMany, readOne, type Tx } from '../core/documents';
import { transact } from '../core/transact';
import { users } from '../people/records';

/** One signed-in device. Deleting it ends that device's access. */
export interface SessionRecord {
  id: string;
  deviceName: string;
  createdAt: Instant;
  lastActiveAt: Instant;
  /** The public half of the device's biometric key, as base64 SPKI. */
  publicKey: string | null;
}

export const sessionsOf = (bank: Bank, userId: string) =>
  collectionAt<SessionRecord>(bank, `users/${userId}/sessions`);

/** Well over the limit of devices, since sessions started under release 1.0.0 had no limit. */
const SESSIONS_READ = 5 * MOST_DEVICES;

/** The most recently used come first. */
export const latestSessions = (bank: Bank, userId: string) =>
  readMany(sessionsOf(bank, userId).orderBy('lastActiveAt', 'desc').limit(SESSIONS_READ));

export const sessionEnded = () =>
  new Refusal('session_ended', "You've been signed out. Sign in again to carry on.");

export const isIdle = (bank: Bank, session: SessionRecord): boolean =>
  bank.securityClock.now() - session.lastActiveAt >= IDLE_LOCK;

/**
 * Call it only once the user has proved who they are. Past the limit of devices, it signs out
 * those that have gone unused for longest.
 */
export async function startSession(
  bank: Bank,
  userId: string,
  deviceName: string,
): Promise<SessionGrant> {
  const sessionId = randomUUID();
  const now = bank.securityClock.now();
  const [token, changes = {}] = await Promise.all([
    bank.auth.createCustomToken(userId, { sessionId }),
    readOne(changesOf(bank, userId)),
  ]);
  await sessionsOf(bank, userId)
    .doc(sessionId)
    .create({ id: sessionId, deviceName, createdAt: now, lastActiveAt: now, publicKey: null });
  const sessions = await latestSessions(bank, userId);
  for (const { id } of sessions.filter(each => each.id !== sessionId).slice(MOST_DEVICES - 1)) {
    await endSession(bank, userId, id);
  }
  return { token, userId, sessionId, changes };
}

/**
 * Changes a session's key or ends it, and keeps `biometricsOn` true exactly while one of the user's
 * devices has a key. It reads, so call it before any write. Null if the session has already ended.
 */
export async function editSession(tx: Tx, bank: Bank, userId: string, sessionId: string) {
  const ref = sessionsOf(bank, userId).doc(sessionId);
  const { session } = await readAll(tx, { session: ref });
  if (!session) return null;
  const withKeys = await tx.get(sessionsOf(bank, userId).where('publicKey', '!=', null).limit(2));
  const isOnElsewhere = withKeys.docs.some(({ id }) => id !== sessionId);
  const recordKey = (hasKey: boolean) =>
    tx.update(users(bank).doc(userId), { biometricsOn: hasKey || isOnElsewhere });

  return {
    setKey(publicKey: string | null) {
      tx.update(ref, { publicKey });
      recordKey(publicKey !== null);
    },
    end() {
      tx.delete(ref);
      recordKey(false);
    },
  };
}

export const endSession = (bank: Bank, userId: string, sessionId: string) =>
  transact(bank, async tx => (await editSession(tx, bank, userId, sessionId))?.end());

/** Refuses if the kept session has itself ended. It reads, so call it before any write. */
export async function endOtherSessions(tx: Tx, bank: Bank, userId: string, keptId: string) {
  const { docs } = await tx.get(sessionsOf(bank, userId));
  const kept = docs.find(({ id }) => id === keptId);
  if (!kept) throw sessionEnded();
  for (const other of docs) if (other !== kept) tx.delete(other.ref);
  tx.update(users(bank).doc(userId), { biometricsOn: kept.data().publicKey !== null });
}
