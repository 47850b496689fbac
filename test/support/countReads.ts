import { Firestore, Query, Transaction } from 'firebase-admin/firestore';

const COUNTED_FOR_ONE_READ = 1000;

function sizeOf(result) {
  const isCount = result.query && result.data;
  if (isCount) return Math.ceil(result.data().count / COUNTED_FOR_ONE_READ);
  return result.length ?? result.size ?? 1;
}

/**
 * Documents that `work` reads in this process, as Firestore bills them: an empty result is one.
 * `queried` gains the name of each collection that it queries.
 */
export async function countReads(work, queried = new Set()) {
  let reads = 0;
  const reading = original =>
    async function (...args) {
      const result = await original.apply(this, args);
      reads += Math.max(1, sizeOf(result));
      if (result.docs?.[0]) queried.add(result.docs[0].ref.parent.id);
      return result;
    };
  const counting = original =>
    function () {
      const count = original.call(this);
      return Object.assign(count, { get: reading(count.get) });
    };
  // A query that finds nothing can only be told by the collection that it was built on.
  const narrowing = original =>
    function (...args) {
      queried.add(this.id);
      return original.apply(this, args);
    };

  // A document's own `get` goes through Firestore's `getAll`.
  const restorers = [
    [Firestore.prototype, 'getAll', reading],
    [Transaction.prototype, 'getAll', reading],
    [Transaction.prototype, 'get', reading],
    [Query.prototype, 'get', reading],
    [Query.prototype, 'count', counting],
    [Query.prototype, 'where', narrowing],
    [Query.prototype, 'orderBy', narrowing],
  ].map(([owner, name, wrap]) => {
    const original = owner[name];
    owner[name] = wrap(original);
    return () => (owner[name] = original);
  });
  try {
    await work();
  } finally {
    restorers.forEach(restore => restore());
  }
  return reads;
}
