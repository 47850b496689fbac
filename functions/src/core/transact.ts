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

/**
 * One Firestore transaction. Throw a refusal to change nothing. Return one to keep the writes
 * and then refuse, as a wrong code does so that the try is counted.
 */
export async function transact<Result>(
  bank: Bank,
  work: (tx: Tx) => Promise<Result>,
): Promise<Exclude<Result, Refusal>> {
  const result = await bank.db.runTransaction(async tx => {
    const tally = await bank.tallyOfChanges?.(tx);
    const outcome = await work(tally ? beforeFirstWrite(tx, () => tally.count(tx)) : tx);
    bank.inEveryCommit?.(tx);
    return outcome;
  });
  if (result instanceof Refusal) throw result;
  return result as Exclude<Result, Refusal>;
}
