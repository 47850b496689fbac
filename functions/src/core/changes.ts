import { FieldValue } from 'firebase-admin/firestore';
import type { Area, ChangeCounts } from '../../../domain/core/changes';
import type { Bank } from './bank';
import { documentAt, type Tx } from './documents';

export const changesOf = (bank: Bank, userId: string) =>
  documentAt<ChangeCounts>(bank, `users/${userId}/live/changes`);

/** Tells the customer's open apps to read these areas again. */
export function markChanged(tx: Tx, bank: Bank, userId: string, ...areas: Area[]): void {
  const raised = Object.fromEntries(areas.map(area => [area, FieldValue.increment(1)]));
  tx.set(changesOf(bank, userId), raised, { merge: true });
}
