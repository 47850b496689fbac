import type { Instant } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { collectionAt, type Tx } from '../core/documents';
import type { UserRecord } from '../people/records';

export interface QueuedText {
  /** Made of the user's id and the text's cause. The provider uses it to drop a repeat. */
  id: string;
  userId: string;
  body: string;
  /** The earliest that it may go. */
  sendAt: Instant;
  /** If it is still waiting then, it is dropped. */
  staleAt: Instant;
  /** A security warning, which goes at any hour and ahead of other texts. */
  urgent?: true;
  /** Where it goes, if not to the number that the user has when it is sent. */
  to?: string;
  /** The id under which it was last tried, which is another text's if that one went for both. */
  triedAs?: string;
}

export interface NewText extends Omit<QueuedText, 'id' | 'triedAs'> {
  /** Its kind, an underscore, and whatever makes it unique for this user, as in `prices_2`. */
  cause: string;
}

/** Gives the words to send as things now stand, or null if the text is no longer true. */
export type TextCheck = (
  tx: Tx,
  bank: Bank,
  text: { user: UserRecord; cause: string; body: string },
) => Promise<string | null>;

/** By kind. A kind with no check tells of something that happened, and so stays true. */
export type TextChecks = Record<string, TextCheck>;

export const queuedTexts = (bank: Bank) => collectionAt<QueuedText>(bank, 'texts');

export const causeOf = ({ id, userId }: QueuedText): string => id.replace(`${userId}_`, '');

/** Stores a text in the same commit as its cause. The `sendTexts` job sends it. */
export function queueText(tx: Tx, bank: Bank, { cause, ...text }: NewText): void {
  const id = `${text.userId}_${cause}`;
  tx.set(queuedTexts(bank).doc(id), { ...text, id });
}
