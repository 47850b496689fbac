import { AGENT } from '../../dev/logins';
import { openForBusiness } from '../../dev/seed/areas';
import { addAgent } from '../../dev/seed/people';

const REFERENCE_COLLECTIONS = ['reference', 'terms'];

const publishedAt = new Map();

/**
 * `openForBusiness`, for an empty bank whose clock is at `start`. Only the first such bank has its
 * reference data published, which takes many calls. Later ones get a copy.
 */
export async function openBank(bank, start) {
  const { db } = bank;
  if (publishedAt.has(start)) {
    const batch = db.batch();
    for (const doc of publishedAt.get(start)) batch.create(db.doc(doc.ref.path), doc.data());
    await batch.commit();
    return addAgent(bank, AGENT);
  }
  const agent = await openForBusiness(bank);
  const read = await Promise.all(REFERENCE_COLLECTIONS.map(name => db.collection(name).get()));
  publishedAt.set(
    start,
    read.flatMap(({ docs }) => docs),
  );
  return agent;
}
