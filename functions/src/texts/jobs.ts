import type { DocumentReference } from 'firebase-admin/firestore';
import { MINUTE } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { readAll } from '../core/documents';
import { type Job, sweep } from '../core/job';
import { connected } from '../core/providers';
import { transact } from '../core/transact';
import { users } from '../people/records';
import { type QueuedText, queuedTexts } from './queue';

/** How long one run has a text to itself, and so how soon a failed one is tried again. */
const LEASE = 5 * MINUTE;

async function send(bank: Bank, ref: DocumentReference<QueuedText>, userId: string) {
  const claimed = await transact(bank, async tx => {
    const { text, user } = await readAll(tx, { text: ref, user: users(bank).doc(userId) });
    const now = bank.clock.now();
    if (!text || text.sendAt > now) return null;
    if (!user || text.staleAt <= now) {
      tx.delete(ref);
      return null;
    }
    tx.update(ref, { sendAt: now + LEASE });
    return { id: text.id, to: user.mobile, body: text.body };
  });
  if (!claimed) return;

  await connected(bank, 'sms')
    .send(claimed)
    .catch(() => {
      // The provider's own error may quote the text, and this one is logged.
      throw new Error('The SMS provider did not take the text');
    });
  await ref.delete();
}

const sendTexts = (bank: Bank) =>
  sweep(bank, {
    name: 'sendTexts',
    query: queuedTexts(bank).where('sendAt', '<=', bank.clock.now()),
    by: 'sendAt',
    work: doc => send(bank, doc.ref, doc.data().userId),
  });

export const textJobs = {
  sendTexts: { schedule: '* * * * *', run: sendTexts },
} satisfies Record<string, Job>;
