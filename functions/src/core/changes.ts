import { FieldValue } from 'firebase-admin/firestore';
import type { Area, ChangeCounts } from '../../../domain/core/changes';
import type { Bank } from './bank';
import { documentAt, type Tx } from './documents';

export const changesOf = (bank: Bank, userId: string) =>
  documentAt<ChangeCounts>(bank, `users/${userId}/live/changes`);

/** The counters that each transaction has raised, since Firestore bills a repeat as another write. */
const raisedIn = new WeakMap<Tx, Set<string>>();

/** Tells the customer's open apps to read these areas again. */
export function markChanged(tx: Tx, bank: Bank, userId: string, ...areas: Area[]): void {
  const raised = raisedIn.get(tx) ?? new Set();
  const counters = areas.map(area => `${userId}/${area}`);
  if (counters.every(counter => raised.has(counter))) return;
  raisedIn.set(tx, new Set([...raised, ...counters]));
  const increments = Object.fromEntries(areas.map(area => [area, FieldValue.increment(1)]));
  tx.set(changesOf(bank, userId), increments, { merge: true });
}
