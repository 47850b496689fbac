import { Firestore, Query, Transaction } from 'firebase-admin/firestore';

// A document's own `get` goes through Firestore's `getAll`.
const READERS = [
  [Firestore.prototype, 'getAll'],
  [Transaction.prototype, 'getAll'],
  [Transaction.prototype, 'get'],
  [Query.prototype, 'get'],
];

/** Documents that `work` reads in this process, as Firestore bills them: an empty result is one. */
export async function countReads(work) {
  let reads = 0;
  const restorers = READERS.map(([owner, name]) => {
    const original = owner[name];
    owner[name] = async function (...args) {
      const result = await original.apply(this, args);
      reads += Math.max(1, result.length ?? result.size ?? 1);
      return result;
    };
    return () => (owner[name] = original);
  });
  try {
    await work();
  } finally {
    restorers.forEach(restore => restore());
  }
  return reads;
}
