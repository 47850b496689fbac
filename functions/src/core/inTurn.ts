import type { Firestore } from 'firebase-admin/firestore';
import type { Bank } from './bank';

const lastInLine = new WeakMap<Firestore, Map<string, Promise<unknown>>>();

/**
 * Runs this instance's work on one key in the order that it came. A crowd of transactions on one
 * document block each other until all abort. This only thins the crowd: other instances still race,
 * so the work must be a transaction all the same.
 */
export function inTurn<Result>({ db }: Bank, key: string, work: () => Promise<Result>) {
  const lines = lastInLine.get(db) ?? new Map<string, Promise<unknown>>();
  const turn = lines.get(key)?.then(work, work) ?? work();
  lastInLine.set(db, lines.set(key, turn));
  return turn.finally(() => lines.get(key) === turn && lines.delete(key));
}
