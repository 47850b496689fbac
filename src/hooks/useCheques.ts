import { useMutation, useMutationState } from '@tanstack/react-query';
import type { ChequeDeposit } from '../../domain/cheques/model';
import { FRESH_FOR } from '../constants/timing';
import {
  depositCheque,
  type DraftDeposit,
  findPhotoFault,
  sendDeposit,
} from '../services/chequeService';
import { useAppSelector } from '../store';
import { useAction } from './useAction';
import { type Reading, usePagedRead, useRead } from './useRead';
import { useRuntime } from './useRuntime';

export const useCheques = () => usePagedRead('listCheques', {});
export const useChequeUsage = (accountId: string) =>
  useRead('getChequeUsage', { accountId }, { transient: true });
export const useChequeDraft = () => useAppSelector(state => state.cheque);
export const useFindPhotoFault = () => useAction(findPhotoFault);
export const useResendDeposit = () => useAction(sendDeposit);

/** A deposit carries on when its form closes, so its state is read by key: the next form sees it too. */
export function useDepositCheque() {
  const runtime = useRuntime();
  const mutationKey = ['depositCheque'];
  const { mutateAsync, isSuccess } = useMutation({
    mutationKey,
    mutationFn: (draft: DraftDeposit) => depositCheque(runtime, draft),
    gcTime: FRESH_FOR,
  });
  const latest = useMutationState({ filters: { mutationKey } }).at(-1);
  return { mutateAsync, isSuccess, isPending: latest?.status === 'pending', error: latest?.error };
}

/** One that has been listed opens offline too. */
export function useCheque(chequeId: string): Reading<ChequeDeposit> {
  const reading = useRead('getCheque', { chequeId });
  const { data, updatedAt } = usePagedRead('listCheques', {}, { enabled: false });
  return reading.data
    ? reading
    : { ...reading, data: data?.find(({ id }) => id === chequeId), updatedAt };
}
