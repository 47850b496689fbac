// The emulator enforces no index and reports only composite ones, so queries are watched here.
import { Query, Transaction } from 'firebase-admin/firestore';
import declared from '../../firestore.indexes.json';

const EQUALITIES = ['==', 'in', 'array-contains', 'array-contains-any'];
const REFINERS = [
  'limit',
  'limitToLast',
  'offset',
  'select',
  'startAt',
  'startAfter',
  'endAt',
  'endBefore',
];

/** For each query, its collection's name and the fields that it filters or sorts by. */
const shapes = new WeakMap();
const needed = new Set();

const shapeOf = query => shapes.get(query) ?? { collection: query.id, clauses: [] };

/** An exemption covers a map's inner fields too. A collection group could be any collection. */
const isExempt = (collection, field) =>
  declared.fieldOverrides.some(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes.length === 0 &&
      collectionGroup === (collection ?? collectionGroup) &&
      `${field}.`.startsWith(`${fieldPath}.`),
  );

function noteRun(query) {
  const { collection, clauses } = shapeOf(query);
  const fields = new Set(clauses.map(({ field }) => field));
  const usesComposite = fields.size > 1 && clauses.some(({ isEquality }) => !isEquality);
  if (usesComposite) return;
  for (const field of fields)
    if (isExempt(collection, field)) needed.add(`${collection}: ${field}`);
}

function watch(owner, name, after) {
  const original = owner[name];
  owner[name] = function (...args) {
    const result = original.apply(this, args);
    after(this, args, result);
    return result;
  };
  afterAll(() => void (owner[name] = original));
}

for (const name of ['where', 'orderBy']) {
  watch(Query.prototype, name, (query, [field, operator], result) => {
    const { collection, clauses } = shapeOf(query);
    const added =
      typeof field === 'string' ? [{ field, isEquality: EQUALITIES.includes(operator) }] : [];
    shapes.set(result, { collection, clauses: [...clauses, ...added] });
  });
}
for (const name of REFINERS)
  watch(Query.prototype, name, (query, _args, result) => shapes.set(result, shapeOf(query)));
for (const name of ['get', 'stream', 'count', 'aggregate']) watch(Query.prototype, name, noteRun);
watch(Transaction.prototype, 'get', (_tx, [source]) => source instanceof Query && noteRun(source));

/** The exempted indexes that queries have needed since this was last called. */
export function takeExemptIndexesNeeded() {
  const names = [...needed].sort();
  needed.clear();
  return names;
}
