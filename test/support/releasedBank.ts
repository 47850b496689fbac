import mapValues from 'lodash-es/mapValues';
import { PASSWORD } from '../../dev/logins';
import { actAs } from '../../dev/seed/actor';
import { ROLES } from '../../domain/core/define';
import { HOUR } from '../../domain/time/clock';
import { migrationJobs } from '../../functions/src/migrations';
import authUsers from '../fixtures/1.0.0/auth.json';
import { documents, storedIn } from './releasedData';
import { openTestBank } from './testBank';

const withBytes = stored =>
  mapValues(stored, value => (value?.base64 ? Buffer.from(value.base64, 'base64') : value));

/**
 * A test bank that holds what release 1.0.0 stored, with nothing migrated and nothing published
 * since. `bank.nia`, `bank.michal`, `bank.carys` and `bank.agent` make calls as its people.
 */
export async function openReleasedBank() {
  const bank = await openTestBank('2026-01-15T10:00Z');
  await bank.wipe();
  const batch = bank.db.batch();
  for (const [path, stored] of Object.entries(documents))
    batch.create(bank.db.doc(path), withBytes(stored));
  await Promise.all([
    batch.commit(),
    ...authUsers.map(user => bank.auth.createUser({ ...user, password: PASSWORD })),
  ]);

  async function person(name) {
    const user = storedIn('users').find(({ email }) => email === `${name}@example.com`);
    const { email, mobile, accountIds } = user;
    return { email, mobile, accountId: accountIds.current, ...(await actAs(bank, user.id)) };
  }

  const [nia, michal, carys, agent] = await Promise.all(
    ['nia', 'michal', 'carys', 'sam'].map(person),
  );
  // The one manual step of the upgrade.
  await bank.db.doc(`staff/${agent.userId}`).update({ roles: ROLES });
  return Object.assign(bank, { nia, michal, carys, agent });
}

/** Runs both passes of every migration, and leaves the bank's clocks where they were. */
export async function migrate(bank) {
  const anHourOn = { now: () => bank.securityClock.now() + HOUR };
  for (const securityClock of [bank.securityClock, anHourOn])
    expect(await migrationJobs.migrate.run({ ...bank, securityClock })).toMatchObject({
      failed: 0,
    });
}
