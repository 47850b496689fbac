import type { DocumentReference } from 'firebase-admin/firestore';
import { HOUR, type Instant } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { derivedId } from '../core/derivedId';
import { collectionAt, readOne } from '../core/documents';
import { sweep, type SweepReport, totalOf, withShareOfTime } from '../core/job';
import { type Progress, progressDoc } from '../core/migrationProgress';
import { transact } from '../core/transact';
import type { Migration } from './migration';

/**
 * While a deploy is under way, the earlier release can still write a document that the first pass
 * has gone by. So each migration makes a second pass, this long after its first.
 */
const SECOND_PASS_AFTER = HOUR;

/** The documents whose upgrade failed. Each run tries them again. */
const retries = (bank: Bank) =>
  collectionAt<{ ref: DocumentReference<unknown> }>(bank, 'migrationRetries');

/** Applies every migration that the document needs, so that they always reach it in their order. */
async function upgradeDocument(bank: Bank, list: Migration[], ref: DocumentReference<unknown>) {
  for (const migration of list.filter(({ collection }) => collection === ref.parent.id)) {
    await transact(bank, async tx => {
      const stored = (await tx.get(ref)).data();
      if (stored && migration.needsUpgrade(stored, ref))
        await migration.upgrade(tx, ref, stored, bank);
    });
  }
}

const retryFailures = (bank: Bank, list: Migration[]) =>
  sweep(bank, {
    name: 'migrationRetries',
    query: retries(bank),
    async work(retry) {
      await upgradeDocument(bank, list, retry.data().ref);
      await retry.ref.delete();
    },
  });

const makePass = (bank: Bank, list: Migration[], migration: Migration, pass: string) =>
  sweep(bank, {
    name: `${migration.id}.${pass}`,
    query: bank.db.collectionGroup(migration.collection),
    async work(doc) {
      const { ref } = doc;
      try {
        if (migration.needsUpgrade(doc.data(), ref)) await upgradeDocument(bank, list, ref);
      } catch (error) {
        await retries(bank).doc(derivedId(ref.path)).set({ ref });
        throw error;
      }
    },
  });

function passDue({ firstPassEndedAt, secondPassEndedAt }: Progress, now: Instant) {
  if (!firstPassEndedAt) return 'firstPass';
  return !secondPassEndedAt && now >= firstPassEndedAt + SECOND_PASS_AFTER ? 'secondPass' : null;
}

/** Does as much of `list` as there is time for. Once all of it is finished, this costs one read. */
export async function runMigrations(bank: Bank, list: Migration[]): Promise<SweepReport> {
  const progress = (await readOne(progressDoc(bank))) ?? {};
  const unfinished = list.filter(({ id }) => !progress[id]?.isFinished);
  if (unfinished.length === 0) return totalOf([]);

  // Progress only ever gains fields, so a run that overlaps another can't set it back.
  async function record(id: string, gained: Progress) {
    progress[id] = { ...progress[id], ...gained };
    await progressDoc(bank).set({ [id]: gained }, { merge: true });
  }

  const reports = [await retryFailures(withShareOfTime(bank, 1 / 2), list)];
  for (const migration of unfinished) {
    const pass = passDue(progress[migration.id] ?? {}, bank.securityClock.now());
    if (!pass) continue;
    if (!progress[migration.id])
      await record(migration.id, { startedAt: bank.securityClock.now() });
    const report = await makePass(bank, list, migration, pass);
    reports.push(report);
    if (report.unfinished) return totalOf(reports);
    await record(migration.id, { [`${pass}EndedAt`]: bank.securityClock.now() });
  }

  const passed = unfinished.filter(({ id }) => progress[id]?.secondPassEndedAt);
  if (passed.length > 0 && (await retries(bank).limit(1).get()).empty)
    for (const { id } of passed) await record(id, { isFinished: true });
  return totalOf(reports);
}
