import type { ChequeDeposit } from '../../domain/cheques/model';
import { findPhotoFault } from '../services/chequeService';
import { useAppSelector } from '../store';
import { useAction } from './useAction';
import { type Reading, usePagedRead, useRead } from './useRead';

export const useCheques = () => usePagedRead('listCheques', {});
export const useChequeUsage = (accountId: string) =>
  useRead('getChequeUsage', { accountId }, { transient: true });
export const useChequeDraft = () => useAppSelector(state => state.cheque);
export const useFindPhotoFault = () => useAction(findPhotoFault);

/** Falls back on the list's copy of the cheque, so that it opens offline too. */
export function useCheque(chequeId: string): Reading<ChequeDeposit> {
  const reading = useRead('getCheque', { chequeId });
  const { data, updatedAt } = usePagedRead('listCheques', {}, { enabled: false });
  return reading.data
    ? reading
    : { ...reading, data: data?.find(({ id }) => id === chequeId), updatedAt };
}
