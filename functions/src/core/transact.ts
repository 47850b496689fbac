import { Refusal } from '../../../domain/core/refusal';
import type { Bank } from './bank';
import type { Tx } from './documents';

/**
 * One Firestore transaction. Throw a refusal to change nothing. Return one to keep the writes
 * and then refuse, as a wrong code does so that the try is counted.
 */
export async function transact<Result>(
  bank: Bank,
  work: (tx: Tx) => Promise<Result>,
): Promise<Exclude<Result, Refusal>> {
  const result = await bank.db.runTransaction(async tx => {
    const outcome = await work(tx);
    bank.inEveryCommit?.(tx);
    return outcome;
  });
  if (result instanceof Refusal) throw result;
  return result as Exclude<Result, Refusal>;
}
