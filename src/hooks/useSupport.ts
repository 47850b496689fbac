import { useQuery } from '@tanstack/react-query';
import type { Input } from '../../domain/contract';
import type { Thread } from '../../domain/support/messages';
import { readLatest, THREAD_KEY } from '../services/threadService';
import { useLastHome } from './useHome';
import { type Reading, useRead, useReadSetUp } from './useRead';
import { useRuntime } from './useRuntime';
import { usePdf } from './useStatements';

/** Support's hours, phone numbers and recent reply time. */
export const useDesk = () => useRead('getSupportDesk', {});

/** Help's badge, from what Home has already read. */
export const useUnreadReplies = (): number => useLastHome()?.unread.replies ?? 0;

/** As much of the thread as has been loaded. */
export function useThread(): Reading<Thread> & { isUpdating: boolean } {
  const runtime = useRuntime();
  const { options, stateOf } = useReadSetUp(...THREAD_KEY, {});
  const query = useQuery({ ...options, queryFn: () => readLatest(runtime) });
  return {
    ...stateOf(query),
    data: query.data,
    updatedAt: query.data?.serverTime,
    isUpdating: query.isFetching,
  };
}

/** The thread as a PDF. It is made afresh each time that it is opened. */
export const useConversation = (input: Input<'getConversation'>) =>
  usePdf('getConversation', input, { gcTime: 0 });
