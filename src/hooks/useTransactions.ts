import type { Transaction } from '../../domain/transactions/model';
import { listedTransaction } from '../services/transactionService';
import { useOnline } from './useOnline';
import { type PagedReading, type Reading, usePagedRead, useRead } from './useRead';
import { useRuntime } from './useRuntime';

/** Offline, a list that was never opened falls back on the rows that Home holds. */
export function useTransactions(accountId: string): PagedReading<Transaction> {
  const list = usePagedRead('listTransactions', { accountId });
  const { data: home, updatedAt } = useRead('getHome', {}, { enabled: false });
  const isOnline = useOnline();
  if (list.data || isOnline || home?.current?.account.id !== accountId) return list;
  const { recent } = home.current;
  return { ...list, data: recent, updatedAt, hasMore: recent.length > 0 };
}

export function useTransaction(transactionId: string): Reading<Transaction> {
  const { queries } = useRuntime();
  const reading = useRead('getTransaction', { transactionId });
  return reading.data ? reading : { ...reading, ...listedTransaction(queries, transactionId) };
}
