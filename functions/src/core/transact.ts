import { GrpcStatus } from 'firebase-admin/firestore';
import noop from 'lodash-es/noop';
import once from 'lodash-es/once';
import { Refusal } from '../../../domain/core/refusal';
import type { Bank, CommitGuard, Movement } from './bank';
import { checkWithNextRead, readAll, type Tx } from './documents';

const WRITES: PropertyKey[] = ['create', 'set', 'update', 'delete'] satisfies (keyof Tx)[];

/** The same transaction, but `before` runs ahead of its first write, and can throw to stop it. */
function beforeFirstWrite(tx: Tx, before: () => unknown): Tx {
  const runOnce = once(before);
  return new Proxy(tx, {
    get(target, name) {
      if (WRITES.includes(name)) runOnce();
      return Reflect.get(target, name) as unknown;
    },
  });
}

type Step = () => Promise<void>;

/** What a transaction's work leaves for `transact` to deal with before the commit. */
interface Pending {
  steps: Map<string, Step>;
  moved: Movement[];
}

const pendingByTx = new WeakMap<Tx, Pending>();

function pendingIn(tx: Tx): Pending {
  const pending = pendingByTx.get(tx);
  if (!pending) throw new Error('That transaction was not started by transact');
  return pending;
}

/**
 * Has `transact` finish `step` just before it commits, once for each `key`. A transaction can't
 * read once it has written, so the step reads outside it and guards its write with `tx.create`.
 */
export function beforeCommit(tx: Tx, key: string, step: Step): void {
  const { steps } = pendingIn(tx);
  if (!steps.has(key)) steps.set(key, step);
}

/**
 * Tells the guards of money that this commit moves. `post` does so by itself, so call this only for
 * money that the commit releases and a job posts later.
 */
export function noteMovement(tx: Tx, movement: Movement): void {
  pendingIn(tx).moved.push(movement);
}

/** The same bank, but every transaction in it must also pass `guard`. */
export const withCommitGuard = (bank: Bank, guard: CommitGuard): Bank => ({
  ...bank,
  guards: [...(bank.guards ?? []), guard],
});

const lostRaceToCreate = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS;

/**
 * One Firestore transaction. Throw a refusal to change nothing. Return one to keep the writes
 * and then refuse, as a wrong code does so that the try is counted.
 */
export async function transact<Result>(
  bank: Bank,
  work: (tx: Tx) => Promise<Result>,
): Promise<Exclude<Result, Refusal>> {
  const attempt = () =>
    bank.db.runTransaction(async tx => {
      let hasWritten = false;
      const lastChecks = await Promise.all((bank.guards ?? []).map(guard => guard(tx)));
      const pending: Pending = { steps: new Map(), moved: [] };
      const watched: Tx = beforeFirstWrite(tx, () => {
        // Work that has read nothing has not made the recheck, and no read can start after a write.
        const rechecked = readAll(watched, {}).then(noop);
        rechecked.catch(noop);
        pending.steps.set('recheck', () => rechecked);
        tally?.count(tx);
        hasWritten = true;
      });
      pendingByTx.set(watched, pending);
      if (bank.recheck) checkWithNextRead(watched, bank.recheck);
      const tally = await bank.tallyOfChanges?.(watched);
      const outcome = await work(watched);
      await Promise.all([...pending.steps.values()].map(step => step()));
      const change = hasWritten && !(outcome instanceof Refusal) ? { result: outcome } : null;
      for (const check of lastChecks) check?.(pending.moved, change);
      bank.inEveryCommit?.(tx);
      return outcome;
    });
  const result = await attempt().catch((error: unknown) => {
    if (lostRaceToCreate(error)) return attempt();
    throw error;
  });
  if (result instanceof Refusal) throw result;
  return result as Exclude<Result, Refusal>;
}
