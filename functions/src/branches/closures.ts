import { notEnded } from '../../../domain/branches/hours';
import type { Closure } from '../../../domain/branches/model';
import { formatAddress } from '../../../domain/branches/wording';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { type Bank, today } from '../core/bank';
import { type CombinedRead, documentAt, readAll, readOne } from '../core/documents';
import { transact } from '../core/transact';
import { loadBranches, pointerDoc } from './directory';

/** They share one document, and on every phone they share a 2 MB entry with the directory. */
const MOST_CLOSURES = 2000;
export const MOST_CLOSURE_BYTES = 350_000;

const fits = (closures: Closure[]) =>
  closures.length <= MOST_CLOSURES &&
  Buffer.byteLength(JSON.stringify(closures)) <= MOST_CLOSURE_BYTES;

type ClosedDays = Omit<Closure, 'reason'>;

const closuresDoc = (bank: Bank) =>
  documentAt<{ closures: Closure[] }>(bank, 'reference/branchClosures');

/** For `readAll`: the closures that have not ended. */
export function currentClosures(bank: Bank): CombinedRead<Closure[]> {
  const ref = closuresDoc(bank);
  return {
    refs: [ref],
    build: dataAt => notEnded(dataAt(ref)?.closures ?? [], today(bank)),
  };
}

/** A branch closes for good only once, so a new date for that is a correction. */
const isSame = (a: ClosedDays, b: ClosedDays) =>
  a.branchId === b.branchId && a.to === b.to && (a.to === null || a.from === b.from);

const changeClosures = (bank: Bank, change: (closures: Closure[]) => Closure[]) =>
  transact(bank, async tx => {
    const { closures } = await readAll(tx, { closures: currentClosures(bank) });
    tx.set(closuresDoc(bank), { closures: change(closures) });
    return {};
  });

export async function addClosure(bank: Bank, closure: Closure) {
  const { branchId, from, to } = closure;
  if (to && to < from) throw new Refusal('invalid_input', 'The last day is before the first.');
  if (to && to < today(bank)) throw new Refusal('invalid_input', 'That closure has already ended.');
  const branches = await loadBranches(bank, await readOne(pointerDoc(bank)));
  const site = branches.find(({ id }) => id === branchId);
  if (!site) throw notFound('branch');
  // A file may list one building once for each sort code, so a closure applies to all those
  // entries.
  const added = branches
    .filter(each => each === site || (site.address && formatAddress(each) === formatAddress(site)))
    .map(({ id }) => ({ ...closure, branchId: id }));

  return changeClosures(bank, closures => {
    const all = [...closures.filter(other => !added.some(each => isSame(other, each))), ...added];
    // The closures of a branch that has left the file are kept while there is room, in case the
    // next file brings it back.
    const listed = new Set(branches.map(({ id }) => id));
    const kept = [all, all.filter(each => listed.has(each.branchId))].find(fits);
    if (kept) return kept;
    throw new Refusal('over_limit', 'There is no room for another closure. Cancel one first.');
  });
}

export const cancelClosure = (bank: Bank, days: ClosedDays) =>
  changeClosures(bank, closures => {
    const others = closures.filter(other => !isSame(other, days));
    if (others.length === closures.length) throw notFound('closure');
    return others;
  });
