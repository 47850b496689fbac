import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import type { Directory } from '../../domain/branches/model';
import { type Place, spotAt } from '../../domain/branches/places/names';
import { pointOfAddress } from '../../domain/branches/places/postcodes';
import { type HeldDirectory, updateDirectory } from '../services/branchService';
import { useAppSelector } from '../store';
import { selectMyBranchId } from '../store/branchSlice';
import { selectIsUnlocked } from '../store/sessionSlice';
import { useHome } from './useHome';
import { type Reading, useReadSetUp } from './useRead';

/** The directory. Each screen that opens draws what is held, and then asks whether it has changed. */
export function useDirectory(): Reading<Directory> {
  const isDrawn = useDeferredValue(true, false);
  const { call, options, stateOf } = useReadSetUp('listBranches', {}, { enabled: isDrawn });
  const query = useQuery({
    ...options,
    queryFn: ({ client, queryKey }) =>
      updateDirectory(call, client.getQueryData<HeldDirectory>(queryKey)),
    staleTime: 0,
  });
  return { ...stateOf(query), data: query.data, updatedAt: query.data?.serverTime };
}

/** The branch that the customer has starred. It `hasLeft` if the directory no longer lists it. */
export function useMyBranch(directory: Directory | undefined) {
  const id = useAppSelector(selectMyBranchId);
  const mine = directory?.branches.find(branch => branch.id === id);
  return { mine, hasLeft: !!directory && !!id && !mine };
}

/** Where the business trades. While the app is locked that is hidden, like the rest of the account. */
export function useTradingPlace(): Place | null {
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const address = useHome().data?.tradingAddress ?? null;
  return useMemo(() => {
    const point = isUnlocked ? pointOfAddress(address) : null;
    return point && spotAt(point, 'your trading address');
  }, [address, isUnlocked]);
}
