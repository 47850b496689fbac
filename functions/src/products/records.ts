import type { Accrual } from '../../../domain/products/interest';
import type { DatedRates, PublishedRates } from '../../../domain/products/rates';
import type { Bank } from '../core/bank';
import { collectionAt, type CombinedRead, documentAt } from '../core/documents';

export const productRatesDoc = (bank: Bank) =>
  documentAt<PublishedRates>(bank, 'reference/products');

/** For `readAll`: every published version, in date order. */
export function rateVersions(bank: Bank): CombinedRead<DatedRates[]> {
  const ref = productRatesDoc(bank);
  return { refs: [ref], build: dataAt => dataAt(ref)?.versions ?? [] };
}

/** One for each open savings account, under the account's id. */
export const accruals = (bank: Bank) => collectionAt<Accrual>(bank, 'accruals');
