import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import type { Bank } from './bank';

/** Firestore's transaction. In this project a `Transaction` is a line in the ledger. */
export type Tx = Transaction;

// Only the server writes these documents, through these same types, so they are not parsed again.
export const collectionAt = <Stored>(bank: Bank, path: string) =>
  bank.db.collection(path) as CollectionReference<Stored>;

export const documentAt = <Stored>(bank: Bank, path: string) =>
  bank.db.doc(path) as DocumentReference<Stored>;

type DataAt = <Stored>(ref: DocumentReference<Stored>) => Stored | undefined;

/** Several documents that are read together and make one value. */
export interface CombinedRead<Value> {
  refs: DocumentReference<unknown>[];
  build(dataAt: DataAt): Value;
}

/** For `readAll`: those of `refs` that exist. */
export const allOf = <Stored>(refs: DocumentReference<Stored>[]): CombinedRead<Stored[]> => ({
  refs,
  build: dataAt => refs.flatMap(ref => dataAt(ref) ?? []),
});

/** For `readAll`: the value of each of `reads`. */
export const eachOf = <Value>(reads: CombinedRead<Value>[]): CombinedRead<Value[]> => ({
  refs: reads.flatMap(({ refs }) => refs),
  build: dataAt => reads.map(read => read.build(dataAt)),
});

type Readable = DocumentReference<unknown> | CombinedRead<unknown> | null;

type ValueOf<Source> =
  Source extends CombinedRead<infer Value>
    ? Value
    : Source extends DocumentReference<infer Stored>
      ? Stored | undefined
      : undefined;

const refsOf = (source: Readable) =>
  source === null ? [] : 'refs' in source ? source.refs : [source];

/** A read that is waiting to go along with its transaction's next one. */
interface WaitingRead {
  refs: DocumentReference<unknown>[];
  join(read: Promise<DataAt>): Promise<unknown>;
}

const waitingReads = new WeakMap<Tx | Firestore, WaitingRead[]>();

/** Reads `source` as part of the transaction's next `readAll`, which fails if `source` throws. */
export const withNextRead = <Value>(tx: Tx, source: CombinedRead<Value>) =>
  new Promise<Value>(resolve => {
    function join(read: Promise<DataAt>) {
      const value = read.then(dataAt => source.build(dataAt));
      resolve(value);
      return value;
    }
    waitingReads.set(tx, [...(waitingReads.get(tx) ?? []), { refs: source.refs, join }]);
  });

async function getAll(reader: Tx | Firestore, refs: DocumentReference<unknown>[]): Promise<DataAt> {
  const snapshots: DocumentSnapshot[] =
    refs.length > 0 ? await reader.getAll(...(refs as DocumentReference[])) : [];
  const byPath = new Map(snapshots.map(snapshot => [snapshot.ref.path, snapshot]));
  return <Stored>(ref: DocumentReference<Stored>) =>
    byPath.get(ref.path)?.data() as Stored | undefined;
}

/**
 * Reads everything in one `getAll`. Under contention that aborts far less often than separate
 * reads do. A null source, like a missing document, gives undefined.
 */
export async function readAll<Sources extends Record<string, Readable>>(
  reader: Tx | Firestore,
  sources: Sources,
): Promise<{ [Name in keyof Sources]: ValueOf<Sources[Name]> }> {
  const waiting = waitingReads.get(reader) ?? [];
  waitingReads.delete(reader);
  const read = getAll(reader, [
    ...waiting.flatMap(({ refs }) => refs),
    ...Object.values(sources).flatMap(refsOf),
  ]);
  const [dataAt] = await Promise.all([read, ...waiting.map(each => each.join(read))]);
  const valueOf = (source: Readable) =>
    source === null ? undefined : 'refs' in source ? source.build(dataAt) : dataAt(source);

  return Object.fromEntries(
    Object.entries(sources).map(([name, source]) => [name, valueOf(source)]),
  ) as { [Name in keyof Sources]: ValueOf<Sources[Name]> };
}

export const readOne = async <Stored>(ref: DocumentReference<Stored>) => (await ref.get()).data();

export const readMany = async <Stored>(query: Query<Stored>) =>
  (await query.get()).docs.map(doc => doc.data());

export const readCount = async (query: Query<unknown>) => (await query.count().get()).data().count;
