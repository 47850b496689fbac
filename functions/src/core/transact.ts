import { GrpcStatus } from 'firebase-admin/firestore';
import once from 'lodash-es/once';
import { Refusal } from '../../../domain/core/refusal';
import type { Bank } from './bank';
import type { Tx } from './documents';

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

const lastSteps = new WeakMap<Tx, Map<string, Step>>();

/**
 * Has `transact` finish `step` just before it commits, once for each `key`. A transaction can't
 * read once it has written, so the step reads outside it and guards its write with `tx.create`.
 */
export function beforeCommit(tx: Tx, key: string, step: Step): void {
  const steps = lastSteps.get(tx);
  if (!steps) throw new Error('That transaction was not started by transact');
  if (!steps.has(key)) steps.set(key, step);
}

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
      const tally = await bank.tallyOfChanges?.(tx);
      const counted = tally ? beforeFirstWrite(tx, () => tally.count(tx)) : tx;
      const steps = new Map<string, Step>();
      lastSteps.set(counted, steps);
      const outcome = await work(counted);
      await Promise.all([...steps.values()].map(step => step()));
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
