import { usePagedRead, useRead } from './useRead';

export const useCharges = (accountId: string) => usePagedRead('listCharges', { accountId });

export const useRefundOf = (transactionId: string) =>
  useRead('getRefund', { transactionId }).data?.refund;
