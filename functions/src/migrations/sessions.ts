// 1.0.0 set no limit on a customer's sessions, and ending them all reads only so many.
import { MOST_DEVICES } from '../../../domain/signIn/policy';
import { editSessions, ownerOfSession, type SessionRecord } from '../access/sessions';
import type { Migration } from './migration';

export const limitSessions: Migration<SessionRecord> = {
  id: 'limitSessions',
  collection: 'sessions',
  needsUpgrade: session => session.unlockedAt === undefined,
  async upgrade(tx, ref, { lastActiveAt }, bank) {
    const sessions = await editSessions(tx, bank, ownerOfSession(ref));
    tx.update(ref, { unlockedAt: lastActiveAt });
    sessions.end('tooManyDevices', (_session, place) => place >= MOST_DEVICES);
  },
};
