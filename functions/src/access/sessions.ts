import { randomUUID } from 'node:crypto';
import type { CollectionGroup } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/core/refusal';
import type { SessionGrant } from '../../../domain/signIn/calls';
import {
  CODE_LIFE,
  IDLE_LOCK,
  MOST_DEVICES,
  UNUSED_SESSION_LIFE,
} from '../../../domain/signIn/policy';
import { SESSION_ENDINGS, type SessionEnding } from '../../../domain/signIn/wording';
import { DAY, type Instant } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { changesOf, markChanged } from '../core/changes';
import { collectionAt, readMany, readOne, type Tx } from '../core/documents';
import { deletedAfter, type Expiring } from '../core/expiry';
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
  /** When it was last unlocked. One from release 1.0.0 has none until it is migrated. */
  unlockedAt?: Instant;
  /** Until then it can take one key with no further proof, as both factors have just been given. */
  mayEnrolUntil?: Instant;
  /** Only its own phone is told this, unlike its id. */
  signOutKey?: string;
}

export const sessionsOf = (bank: Bank, userId: string) =>
  collectionAt<SessionRecord>(bank, `users/${userId}/sessions`);

export const allSessions = (bank: Bank) =>
  bank.db.collectionGroup('sessions') as CollectionGroup<SessionRecord>;

export const ownerOfSession = ({ path }: { path: string }): string => path.split('/')[1] ?? '';

/** Why each session ended, by its id, for when its phone next reaches the bank. */
const endingsOf = (bank: Bank, userId: string) =>
  collectionAt<Expiring & { ending: SessionEnding }>(bank, `users/${userId}/sessionEndings`);

const ENDING_KEPT_FOR = 365 * DAY;

/** Far over the limit of devices, which holds for those of release 1.0.0 only once they are migrated. */
const SESSIONS_READ = 20 * MOST_DEVICES;

const byLatestUse = (bank: Bank, userId: string) =>
  sessionsOf(bank, userId).orderBy('lastActiveAt', 'desc').limit(SESSIONS_READ);

export const isUnused = (bank: Bank, session: SessionRecord): boolean =>
  bank.securityClock.now() - session.lastActiveAt >= UNUSED_SESSION_LIFE;

/** Those that still work, the most recently used first. */
export const latestSessions = async (bank: Bank, userId: string) =>
  (await readMany(byLatestUse(bank, userId))).filter(session => !isUnused(bank, session));

/** A session as its owner or an agent sees it. */
export const deviceOf = ({
  id,
  deviceName,
  publicKey,
  createdAt,
  lastActiveAt,
}: SessionRecord) => ({
  sessionId: id,
  name: deviceName,
  biometricsOn: publicKey !== null,
  signedInAt: createdAt,
  lastUsedAt: lastActiveAt,
});

export const sessionEnded = (ending: SessionEnding = 'signedOut') =>
  new Refusal('session_ended', SESSION_ENDINGS[ending]);

/** The refusal for a session that no longer exists, which says why. */
export const whySessionEnded = async (bank: Bank, userId: string, sessionId: string) =>
  sessionEnded((await readOne(endingsOf(bank, userId).doc(sessionId)))?.ending);

export const isIdle = (bank: Bank, session: SessionRecord): boolean =>
  bank.securityClock.now() - session.lastActiveAt >= IDLE_LOCK;

/**
 * Reads a user's sessions, so call it before any write. What it gives only writes, and keeps
 * `biometricsOn` true exactly while one of the user's devices has a key.
 */
export async function editSessions(tx: Tx, bank: Bank, userId: string) {
  const refOf = (id: string) => sessionsOf(bank, userId).doc(id);
  let sessions = (await tx.get(byLatestUse(bank, userId))).docs.map(doc => doc.data());

  // The rules deny this change to an ended session's listener, which makes that phone sign out.
  function become(changed: SessionRecord[]) {
    sessions = changed;
    const biometricsOn = sessions.some(({ publicKey }) => publicKey !== null);
    tx.update(users(bank).doc(userId), { biometricsOn });
    markChanged(tx, bank, userId, 'profile');
  }

  function end(ending: SessionEnding, isEnded: (session: SessionRecord, place: number) => boolean) {
    const ended = sessions.filter(isEnded);
    if (ended.length === 0) return;
    const record = { ending, ...deletedAfter(bank.securityClock.now() + ENDING_KEPT_FOR) };
    for (const { id } of ended) {
      tx.delete(refOf(id));
      if (ending !== 'signedOut') tx.set(endingsOf(bank, userId).doc(id), record);
    }
    become(sessions.filter(session => !ended.includes(session)));
  }

  return {
    end,

    /** Past the limit of devices, it ends those that have gone unused for longest. */
    start(deviceName: string, { mayEnrol = false } = {}): SessionRecord {
      end('tooManyDevices', (_session, place) => place >= MOST_DEVICES - 1);
      const now = bank.securityClock.now();
      const session = {
        id: randomUUID(),
        deviceName,
        createdAt: now,
        lastActiveAt: now,
        unlockedAt: now,
        publicKey: null,
        mayEnrolUntil: mayEnrol ? now + CODE_LIFE : 0,
        signOutKey: randomUUID(),
      };
      tx.create(refOf(session.id), session);
      become([session, ...sessions]);
      return session;
    },

    setKey(sessionId: string, publicKey: string | null) {
      tx.update(refOf(sessionId), { publicKey, mayEnrolUntil: 0 });
      become(sessions.map(each => (each.id === sessionId ? { ...each, publicKey } : each)));
    },
  };
}

/**
 * Ends all of a user's sessions, or all but one. It reads and then writes, so call it after the
 * transaction's other reads and before its other writes.
 */
export async function endSessions(
  tx: Tx,
  bank: Bank,
  userId: string,
  ending: SessionEnding,
  { except }: { except?: string } = {},
) {
  (await editSessions(tx, bank, userId)).end(ending, ({ id }) => id !== except);
}

export const endSession = (bank: Bank, userId: string, sessionId: string, ending: SessionEnding) =>
  transact(bank, async tx => {
    (await editSessions(tx, bank, userId)).end(ending, ({ id }) => id === sessionId);
    return {};
  });

/** What a phone needs to enter a session that has been committed. */
export async function grantOf(
  bank: Bank,
  userId: string,
  { id: sessionId, signOutKey }: SessionRecord,
): Promise<SessionGrant> {
  const [token, changes = {}] = await Promise.all([
    bank.auth.createCustomToken(userId, { sessionId }),
    readOne(changesOf(bank, userId)),
  ]);
  return { token, userId, sessionId, signOutKey, changes };
}

/** Call it only once the user has proved who they are. */
export async function startSession(bank: Bank, userId: string, deviceName: string) {
  const session = await transact(bank, async tx =>
    (await editSessions(tx, bank, userId)).start(deviceName),
  );
  return grantOf(bank, userId, session);
}
