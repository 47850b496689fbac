import type { Firestore } from 'firebase-admin/firestore';

interface Offsets {
  businessMs: number;
  securityMs: number;
}

/** Kept in Firestore, so that a moved clock outlasts a rebuild and a restart. */
const offsetsDoc = (db: Firestore) => db.doc('dev/clock');

export async function readOffsets(db: Firestore): Promise<Offsets> {
  return { businessMs: 0, securityMs: 0, ...(await offsetsDoc(db).get()).data() };
}

export const writeOffsets = (db: Firestore, offsets: Partial<Offsets>) =>
  offsetsDoc(db).set(offsets, { merge: true });

export const clocksAhead = (offsets: Offsets) => ({
  clock: { now: () => Date.now() + offsets.businessMs },
  securityClock: { now: () => Date.now() + offsets.securityMs },
});
