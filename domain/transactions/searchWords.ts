import { plainWords } from '../text/words';
import type { Transaction } from './model';

/** The words that are stored beside a transaction so that a search can find it. */
export const searchWordsOf = ({ counterparty, reference, note }: Transaction): string[] => [
  ...new Set(plainWords(`${counterparty} ${reference} ${note ?? ''}`)),
];
