import orderBy from 'lodash-es/orderBy';
import { useMemo } from 'react';
import type { UnchargedMonth } from '../../domain/fees/paid';
import type { IsoDate } from '../../domain/time/calendar';
import { ukDate } from '../../domain/time/ukTime';
import type { Transaction } from '../../domain/transactions/model';
import { alongWith, usePagedRead, useRead } from './useRead';

export type FeeHistoryItem = { id: string; date: IsoDate } & (
  { entry: Transaction } | { month: UnchargedMonth }
);

function merged(entries: Transaction[], months: UnchargedMonth[], hasMore: boolean) {
  const charges = entries.map(entry => ({ id: entry.id, date: ukDate(entry.postedAt), entry }));
  // An uncharged month waits until the pages reach its date, so that rows never change places.
  const reached = (hasMore && charges.at(-1)?.date) || '';
  const uncharged = months
    .filter(({ to }) => to > reached)
    .map(month => ({ id: month.to, date: month.to, month }));
  return orderBy<FeeHistoryItem>([...charges, ...uncharged], 'date', 'desc');
}

/** The totals between two dates, and each charge, refund and uncharged month, newest first. */
export function useFeeHistory(
  accountId: string,
  { from, to }: { from?: IsoDate; to?: IsoDate } = {},
) {
  const totals = useRead('getFeesPaid', { accountId, from, to });
  const { data: entries, ...charges } = usePagedRead('listCharges', { accountId, from, to });
  const paid = totals.data;
  const data = useMemo(
    () => entries && merged(entries, paid?.uncharged ?? [], charges.hasMore),
    [entries, paid, charges.hasMore],
  );
  // With no charges, only the totals can say whether the history is really empty.
  const isKnown = paid || entries?.length;
  return { paid, history: alongWith({ ...charges, data: isKnown ? data : undefined }, totals) };
}

export const useRefundOf = (transactionId: string) =>
  useRead('getRefund', { transactionId }).data?.refund;
