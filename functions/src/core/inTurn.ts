import type { Firestore } from 'firebase-admin/firestore';
import type { Bank } from './bank';

const lastInLine = new WeakMap<Firestore, Map<string, Promise<unknown>>>();

/**
 * Runs this instance's work on one key one piece at a time, in order of arrival, because many
 * transactions on one document block each other until all abort. It only reduces contention: other
 * instances can still race, so the work must be a transaction too.
 */
export function inTurn<Result>({ db }: Bank, key: string, work: () => Promise<Result>) {
  const lines = lastInLine.get(db) ?? new Map<string, Promise<unknown>>();
  const turn = lines.get(key)?.then(work, work) ?? work();
  lastInLine.set(db, lines.set(key, turn));
  return turn.finally(() => lines.get(key) === turn && lines.delete(key));
}
