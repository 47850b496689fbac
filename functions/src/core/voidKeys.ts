import { Refusal } from '../../../domain/core/refusal';
import type { Bank } from './bank';
import { collectionAt, type CombinedRead } from './documents';

/** The keys of instructions that the customer has been told did not arrive. They never expire. */
export const voidKeysOf = (bank: Bank, userId: string) =>
  collectionAt<{ kind: string }>(bank, `users/${userId}/voidKeys`);

/** For the `readAll` of the transaction that carries out an instruction. It refuses a void key. */
export function refuseVoidKey(bank: Bank, userId: string, key: string): CombinedRead<void> {
  const ref = voidKeysOf(bank, userId).doc(key);
  return {
    refs: [ref],
    build(dataAt) {
      if (dataAt(ref)) throw new Refusal('conflict', 'That came too late, so nothing was done.');
    },
  };
}
