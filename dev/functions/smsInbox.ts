import { type CollectionReference, type Firestore, GrpcStatus } from 'firebase-admin/firestore';
import { readMany } from '../../functions/src/core/documents';
import type { SmsSender } from '../../functions/src/core/providers';

export interface InboxText {
  id: string;
  to: string;
  body: string;
  at: number;
}

const E164 = /^\+[1-9]\d{6,14}$/;

const inbox = (db: Firestore) => db.collection('dev/sms/inbox') as CollectionReference<InboxText>;

/** Sends nothing: texts go to an inbox that the back-office panel shows. */
export const smsInbox = (db: Firestore): SmsSender => ({
  async send(text) {
    if (!E164.test(text.to)) throw new Error('That is not a phone number');
    await inbox(db)
      .doc(text.id)
      .create({ ...text, at: Date.now() })
      .catch((error: { code?: number }) => {
        if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
      });
  },
});

/** Newest first. */
export const latestTexts = (db: Firestore, count: number) =>
  readMany(inbox(db).orderBy('at', 'desc').limit(count));
