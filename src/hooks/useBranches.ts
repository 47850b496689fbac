import { useQuery } from '@tanstack/react-query';
import type { Directory } from '../../domain/branches/model';
import { type HeldDirectory, updateDirectory } from '../services/branchService';
import { type Reading, useReadSetUp } from './useRead';

/** The directory. Each screen that opens asks whether it has changed, which costs very little. */
export function useDirectory(): Reading<Directory> {
  const { call, options, stateOf } = useReadSetUp('listBranches', {}, {});
  const query = useQuery({
    ...options,
    queryFn: ({ client, queryKey }) =>
      updateDirectory(call, client.getQueryData<HeldDirectory>(queryKey)),
    staleTime: 0,
  });
  return { ...stateOf(query), data: query.data, updatedAt: query.data?.serverTime };
}
