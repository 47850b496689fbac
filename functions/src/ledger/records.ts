import type { IsoDate, IsoMonth } from '../../../domain/time/calendar';
import type { Category } from '../../../domain/transactions/categories';
import type { Transaction } from '../../../domain/transactions/model';
import type { Override } from '../../../domain/transactions/overrides';
import type { Bank } from '../core/bank';
import { collectionAt, documentAt } from '../core/documents';

export interface TransactionRecord extends Transaction {
  searchWords: string[];
}

/** The id of the migration that rewrites the `searchWords` which 1.0.0 stored. */
export const SEARCH_WORDS_MIGRATION = 'refoldSearchWords';

/** What posted in one UK month. Moves between a customer's own accounts only change balances. */
export interface MonthTotals {
  month: IsoMonth;
  days: Record<IsoDate, { inPence?: number; outPence?: number; closingPence: number }>;
  spending?: Partial<Record<Category, { pence: number; carbonGrams: number }>>;
}

export const transactionsOf = (bank: Bank, accountId: string) =>
  collectionAt<TransactionRecord>(bank, `accounts/${accountId}/transactions`);

export const monthsOf = (bank: Bank, accountId: string) =>
  collectionAt<MonthTotals>(bank, `accounts/${accountId}/months`);

/**
 * The categories that the customer chose, by `counterpartyKey`. They share one document so that a
 * posting can read them before it knows its counterparty.
 */
export const overridesOf = (bank: Bank, accountId: string) =>
  documentAt<{ overrides: Override[] }>(bank, `accounts/${accountId}/rules/categories`);
