import { Timestamp } from 'firebase-admin/firestore';
import type { Instant } from '../../../domain/time/clock';

/** A document that Firestore deletes by itself. Its collection needs a TTL in firestore.indexes.json. */
export interface Expiring {
  /** Deletion can come a day or more after this, so no rule may depend on it. Null means never. */
  deleteAt?: Timestamp | null;
}

/** A TTL ignores numbers, so this is the one moment that is not stored as an `Instant`. */
export const deletedAfter = (moment: Instant) => ({ deleteAt: Timestamp.fromMillis(moment) });
