import type { PriceEdition } from '../../../domain/fees/publishing';
import type { Bank } from '../core/bank';
import { type CombinedRead, documentAt } from '../core/documents';

export const priceListDoc = (bank: Bank) =>
  documentAt<{ versions: PriceEdition[] }>(bank, 'reference/prices');

/** For `readAll`: every published version, in date order. */
export function priceVersions(bank: Bank): CombinedRead<PriceEdition[]> {
  const ref = priceListDoc(bank);
  return { refs: [ref], build: dataAt => dataAt(ref)?.versions ?? [] };
}
