// Reach this file through `await import()`, so that only calls which check a number load the table.
import type { Input } from '../../../domain/contract';
import { Refusal } from '../../../domain/core/refusal';
import type { ModulusTable } from '../../../domain/payments/modulus';
import { readModulusFiles } from '../../../domain/payments/modulusFiles';
import type { Bank } from '../core/bank';
import { documentAt, readOne } from '../core/documents';
import { transact } from '../core/transact';
import shipped from './shippedModulusTable.json';

const publishedDoc = (bank: Bank) => documentAt<ModulusTable>(bank, 'reference/modulus');

const isOutdated = ({ version }: ModulusTable) => Number(version) < Number(shipped.version);

/** The table that an agent last published, unless this release ships a later one. */
export async function readModulusTable(bank: Bank): Promise<ModulusTable> {
  const published = await readOne(publishedDoc(bank));
  return published && !isOutdated(published) ? published : shipped;
}

export async function publishModulusTable(bank: Bank, files: Input<'publishModulusTable'>) {
  const table = readModulusFiles(files);
  if (isOutdated(table)) {
    throw new Refusal('against_rules', `We already have the later version ${shipped.version}.`);
  }
  await transact(bank, async tx => void tx.set(publishedDoc(bank), table));
  return { rows: table.checks.flatMap(({ ranges }) => ranges).length };
}
