import { isFiltering, type TransactionFilter } from '../../domain/transactions/filter';
import type { Transaction } from '../../domain/transactions/model';
import { listedTransaction, saveCategory, saveNote } from '../services/transactionService';
import { useAction } from './useAction';
import { useOnline } from './useOnline';
import { type PagedReading, type Reading, usePagedRead, useRead } from './useRead';
import { useRuntime } from './useRuntime';

/** Offline, a list that was never opened falls back on the rows that Home holds. */
export function useTransactions(
  accountId: string,
  filter: TransactionFilter,
): PagedReading<Transaction> {
  const isSearch = isFiltering(filter);
  const input = { accountId, ...(isSearch && filter) };
  const list = usePagedRead('listTransactions', input, { transient: isSearch });
  const { data: home, updatedAt } = useRead('getHome', {}, { enabled: false });
  const isOnline = useOnline();
  if (list.data || isSearch || isOnline || home?.current?.account.id !== accountId) return list;
  const { recent } = home.current;
  return { ...list, data: recent, updatedAt, hasMore: recent.length > 0 };
}

export function useTransaction(transactionId: string): Reading<Transaction> {
  const { queries } = useRuntime();
  const reading = useRead('getTransaction', { transactionId });
  return reading.data ? reading : { ...reading, ...listedTransaction(queries, transactionId) };
}

export const useSaveCategory = () => useAction(saveCategory, ['account']);

export const useSaveNote = () => useAction(saveNote, ['account']);
