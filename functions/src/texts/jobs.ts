import { nextWakingMoment } from '../../../domain/notices/model';
import { MINUTE } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { allOf, readAll, readMany, type Tx } from '../core/documents';
import { inTurn } from '../core/inTurn';
import { type Job, sweep, totalOf, withShareOfTime } from '../core/job';
import { connected } from '../core/providers';
import { transact } from '../core/transact';
import { type UserRecord, users } from '../people/records';
import { causeOf, type QueuedText, queuedTexts, type TextChecks } from './queue';

/** How long one run has a text to itself, and so how soon a failed one is tried again. */
const LEASE = 5 * MINUTE;

const MOST_COMPARED = 400;

const refOf = (bank: Bank, { id }: QueuedText) => queuedTexts(bank).doc(id);

/** The waiting texts that would say the same to the same number, `text` among them. */
async function copiesOf(bank: Bank, { userId, body, to }: QueuedText) {
  const waiting = queuedTexts(bank).where('userId', '==', userId).limit(MOST_COMPARED);
  return (await readMany(waiting)).filter(other => other.body === body && other.to === to);
}

function wordsNow(tx: Tx, bank: Bank, checks: TextChecks, user: UserRecord, text: QueuedText) {
  if (text.staleAt <= bank.clock.now()) return null;
  const cause = causeOf(text);
  const [kind = ''] = cause.split('_');
  const check = checks[kind];
  return check ? check(tx, bank, { user, cause, body: text.body }) : text.body;
}

/**
 * A try that failed may still have been delivered, so it is repeated under the same id, whichever
 * copy is reached first. A copy that has been queued since then is news, and needs a new id.
 */
function idToSend(text: QueuedText, copies: QueuedText[]): string {
  if (!text.triedAs) return text.id;
  return copies.find(copy => !copy.triedAs)?.id ?? text.triedAs;
}

/**
 * Decides whether a text goes now, waits or is dropped. When it goes, identical waiting texts are
 * dropped.
 */
async function claim(bank: Bank, checks: TextChecks, listed: QueuedText) {
  const copyRefs = (await copiesOf(bank, listed)).map(copy => refOf(bank, copy));
  return transact(bank, async tx => {
    const ref = refOf(bank, listed);
    const { text, user, copies } = await readAll(tx, {
      text: ref,
      user: users(bank).doc(listed.userId),
      copies: allOf(copyRefs),
    });
    const now = bank.clock.now();
    if (!text || text.sendAt > now) return null;

    const allowedAt = text.urgent ? now : nextWakingMoment(now);
    if (allowedAt > now) {
      tx.update(ref, { sendAt: allowedAt });
      return null;
    }
    const body = user && (await wordsNow(tx, bank, checks, user, text));
    if (!body) {
      tx.delete(ref);
      return null;
    }
    const id = idToSend(text, copies);
    for (const copy of copies) {
      tx.update(refOf(bank, copy), { sendAt: Math.max(copy.sendAt, now + LEASE), triedAs: id });
    }
    return { message: { id, to: text.to ?? user.mobile, body }, copies };
  });
}

async function send(bank: Bank, checks: TextChecks, text: QueuedText) {
  const sms = connected(bank, 'sms');
  const claimed = await inTurn(bank, `texts_${text.userId}`, () => claim(bank, checks, text));
  if (!claimed) return;

  await sms.send(claimed.message);
  const batch = bank.db.batch();
  for (const copy of claimed.copies) batch.delete(refOf(bank, copy));
  await batch.commit();
}

async function sendTexts(bank: Bank, checks: TextChecks) {
  const urgent = await sweep(withShareOfTime(bank, 1 / 2), {
    name: 'sendUrgentTexts',
    query: queuedTexts(bank).where('urgent', '==', true),
    work: doc => send(bank, checks, doc.data()),
  });
  const due = await sweep(bank, {
    name: 'sendTexts',
    query: queuedTexts(bank).where('sendAt', '<=', bank.clock.now()),
    by: 'sendAt',
    work: doc => send(bank, checks, doc.data()),
  });
  return totalOf([urgent, due]);
}

/** The areas that queue texts sit above this one, so their checks are handed in. */
export const textJobs = (checks: TextChecks) =>
  ({
    sendTexts: { schedule: 'everyMinute', run: bank => sendTexts(bank, checks) },
  }) satisfies Record<string, Job>;
