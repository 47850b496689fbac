import { randomInt } from 'node:crypto';
import type { Bank } from './bank';
import { collectionAt, readOne, type Tx } from './documents';

/** One document for each reference ever issued, which is what keeps them unique. */
export const references = (bank: Bank) => collectionAt<{ userId: string }>(bank, 'caseReferences');

/**
 * A reference for a customer to quote, such as C4827193. It is drawn at random, because a counter
 * would be one document for all customers to wait on. Seven digits keep it clear of the six-digit
 * references of release 1.0.0, which have no documents here.
 */
export async function issueReference(tx: Tx, bank: Bank, letter: string, userId: string) {
  for (;;) {
    const ref = references(bank).doc(`${letter}${randomInt(1_000_000, 10_000_000)}`);
    if (await readOne(ref)) continue;
    // If another commit takes it first, this fails and `transact` starts again.
    tx.create(ref, { userId });
    return ref.id;
  }
}
