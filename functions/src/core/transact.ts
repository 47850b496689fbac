import { GrpcStatus } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/core/refusal';
import type { Bank, Movement, TransactionHook } from './bank';
import type { Tx } from './documents';

/** The same bank, but `hook` takes part in every transaction that is made in it. */
export const withHook = (bank: Bank, hook: TransactionHook): Bank => ({
  ...bank,
  hooks: [...(bank.hooks ?? []), hook],
});

/** For what the bank does of its own accord during a call, which is no part of that call's change. */
export const withoutHooks = (bank: Bank): Bank => ({ ...bank, hooks: [] });

/** What a transaction's work leaves for `transact` to deal with before the commit. */
interface Pending {
  writes: Map<string, () => Promise<void>>;
  moved: Movement[];
}

const pendingByTx = new WeakMap<Tx, Pending>();

function pendingIn(tx: Tx): Pending {
  const pending = pendingByTx.get(tx);
  if (!pending) throw new Error('That transaction was not started by transact');
  return pending;
}

/**
 * Puts off a write that needs a read of its own until the work is done, once for each `key`. A
 * transaction can't read once it has written, so `write` must read outside it and use `tx.create`.
 */
export function deferWrite(tx: Tx, key: string, write: () => Promise<void>): void {
  const { writes } = pendingIn(tx);
  if (!writes.has(key)) writes.set(key, write);
}

/**
 * Tells the hooks of money that this commit moves. `post` does so by itself, so call this only for
 * money that the commit releases and a job posts later.
 */
export function noteMovement(tx: Tx, movement: Movement): void {
  pendingIn(tx).moved.push(movement);
}

const WRITES: PropertyKey[] = ['create', 'set', 'update', 'delete'] satisfies (keyof Tx)[];

/** The same transaction, but `onWrite` runs ahead of each write, and can throw to stop it. */
const watchWrites = (tx: Tx, onWrite: () => void): Tx =>
  new Proxy(tx, {
    get(target, name) {
      if (WRITES.includes(name)) onWrite();
      return Reflect.get(target, name) as unknown;
    },
  });

type Work<Result> = (tx: Tx) => Promise<Result>;

/** Starts the hooks, does the work and its deferred writes, and then lets the hooks finish. */
async function runWithHooks<Result>(bank: Bank, firestoreTx: Tx, work: Work<Result>) {
  const progress = { hasWritten: false, isDone: false };
  const tx: Tx = watchWrites(firestoreTx, () => {
    if (progress.hasWritten || progress.isDone) return;
    progress.hasWritten = true;
    for (const hook of hooks) hook.beforeFirstWrite?.();
  });
  const pending: Pending = { writes: new Map(), moved: [] };
  pendingByTx.set(tx, pending);

  const hooks = await Promise.all((bank.hooks ?? []).map(async start => start(tx)));
  const result = await work(tx);
  await Promise.all([...pending.writes.values()].map(write => write()));
  progress.isDone = true;

  const change = progress.hasWritten && !(result instanceof Refusal) ? { result } : null;
  for (const hook of hooks) await hook.beforeCommit?.({ moved: pending.moved, change });
  return { result, hooks };
}

const lostRaceToCreate = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS;

/**
 * One Firestore transaction. Throw a refusal to change nothing. Return one to keep the writes
 * and then refuse, as a wrong code does so that the try is counted.
 */
export async function transact<Result>(
  bank: Bank,
  work: Work<Result>,
): Promise<Exclude<Result, Refusal>> {
  const attempt = () => bank.db.runTransaction(tx => runWithHooks(bank, tx, work));
  const { result, hooks } = await attempt().catch((error: unknown) => {
    if (lostRaceToCreate(error)) return attempt();
    throw error;
  });
  for (const hook of hooks) hook.afterCommit?.();
  if (result instanceof Refusal) throw result;
  return result as Exclude<Result, Refusal>;
}
