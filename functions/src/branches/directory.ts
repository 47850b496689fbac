import { randomUUID } from 'node:crypto';
import range from 'lodash-es/range';
import type { Branch } from '../../../domain/branches/model';
import { Refusal } from '../../../domain/core/refusal';
import { DAY, type Instant } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { collectionAt, documentAt, readMany } from '../core/documents';
import { transact } from '../core/transact';

/** A document holds 1 MiB, so a directory is kept as slices of its JSON. */
const PART_BYTES = 900_000;

export interface DirectoryPointer {
  version: string;
  parts: number;
}

interface Part {
  version: string;
  position: number;
  bytes: Buffer;
  writtenAt: Instant;
}

export const pointerDoc = (bank: Bank) => documentAt<DirectoryPointer>(bank, 'reference/branches');

export const directoryParts = (bank: Bank) => collectionAt<Part>(bank, 'branchDirectoryParts');

export async function loadBranches(bank: Bank, pointer?: DirectoryPointer): Promise<Branch[]> {
  if (!pointer) return [];
  const parts = await readMany(directoryParts(bank).where('version', '==', pointer.version));
  if (parts.length !== pointer.parts) {
    throw new Refusal('busy', 'Our branch list has just changed. Try again.');
  }
  parts.sort((a, b) => a.position - b.position);
  return JSON.parse(Buffer.concat(parts.map(({ bytes }) => bytes)).toString()) as Branch[];
}

/** Nobody sees the new parts until the pointer moves, in the commit that removes the old ones. */
export async function replaceBranches(bank: Bank, branches: Branch[]): Promise<void> {
  const json = Buffer.from(JSON.stringify(branches));
  const version = randomUUID();
  const writtenAt = bank.securityClock.now();
  const starts = range(0, json.length, PART_BYTES);
  await Promise.all(
    starts.map((start, position) =>
      directoryParts(bank)
        .doc(`${version}-${position}`)
        .set({ version, position, writtenAt, bytes: json.subarray(start, start + PART_BYTES) }),
    ),
  );

  // Left by a publish that was cut off, or else about to be replaced.
  const stale = await directoryParts(bank)
    .where('writtenAt', '<', writtenAt - DAY)
    .select()
    .get();
  await transact(bank, async tx => {
    const old = (await tx.get(pointerDoc(bank))).data();
    const replaced = old ? range(old.parts).map(position => `${old.version}-${position}`) : [];
    for (const id of new Set([...replaced, ...stale.docs.map(doc => doc.id)])) {
      tx.delete(directoryParts(bank).doc(id));
    }
    tx.set(pointerDoc(bank), { version, parts: starts.length });
  });
}
