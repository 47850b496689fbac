import type { Instant } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { collectionAt, type Tx } from '../core/documents';

export interface QueuedText {
  /** The same cause must give the same id, which the provider uses to drop a repeat. */
  id: string;
  userId: string;
  body: string;
  sendAt: Instant;
  /** When it stops being true. After an outage it is dropped, not sent late. */
  staleAt: Instant;
}

export const queuedTexts = (bank: Bank) => collectionAt<QueuedText>(bank, 'texts');

/** Stores a text in the same commit as its cause. The `sendTexts` job sends it. */
export function queueText(tx: Tx, bank: Bank, text: QueuedText): void {
  tx.set(queuedTexts(bank).doc(text.id), text);
}

/** Withdraws a text that is no longer needed, if it has not gone. */
export function cancelText(tx: Tx, bank: Bank, id: string): void {
  tx.delete(queuedTexts(bank).doc(id));
}
