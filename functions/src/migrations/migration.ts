import type { DocumentReference } from 'firebase-admin/firestore';
import type { Bank } from '../core/bank';
import type { Tx } from '../core/documents';

/** Brings one kind of document from the shape that an earlier release stored to the present one. */
export interface Migration<Stored = unknown> {
  /** Its progress is stored under this, so it never changes once released. */
  id: string;
  /** Every collection with this name is searched, at any depth. */
  collection: string;
  /** It must be false once `upgrade` has run, which is what makes a migration safe to repeat. */
  needsUpgrade(stored: Stored, ref: DocumentReference<Stored>): boolean;
  /** `stored` was read in `tx`, so nothing that a customer writes meanwhile is lost. */
  upgrade(tx: Tx, ref: DocumentReference<Stored>, stored: Stored, bank: Bank): unknown;
}
