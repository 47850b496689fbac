import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { readMany } from '../../functions/src/core/documents';
import type { SmsSender } from '../../functions/src/core/providers';

export interface InboxText {
  id: string;
  to: string;
  body: string;
  at: number;
}

const inbox = (db: Firestore) => db.collection('dev/sms/inbox') as CollectionReference<InboxText>;

/** Sends nothing: texts go to an inbox that the back-office panel shows. */
export const smsInbox = (db: Firestore): SmsSender => ({
  async send(text) {
    await inbox(db)
      .doc(text.id)
      .set({ ...text, at: Date.now() });
  },
});

/** Newest first. */
export const latestTexts = (db: Firestore, count: number) =>
  readMany(inbox(db).orderBy('at', 'desc').limit(count));
