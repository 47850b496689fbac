import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import type { Thread } from '../../domain/support/messages';
import { useAppDispatch } from '../store';
import { repliesSeen } from '../store/supportSlice';
import { useAnnouncement } from './useAnnouncement';
import { useIsCovered } from './useIsCovered';

/**
 * A message counts as seen once it is wholly in view, or fills much of the list, for longer than
 * scrolling past takes.
 */
const viewabilityConfig = { viewAreaCoveragePercentThreshold: 30, minimumViewTime: 300 };

function useIsOnShow(): boolean {
  const isAppInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isCovered = useIsCovered();
  return useIsFocused() && isAppInFront && !isCovered;
}

/** Announces a new reply, and marks those on screen as read. Gives props for the thread's list. */
export function useReadMarks(thread: Thread | undefined) {
  const dispatch = useAppDispatch();
  const isOnShow = useIsOnShow();
  const [idsInView, setIdsInView] = useState<string[]>([]);

  const last = thread?.messages.filter(({ fromAgent }) => fromAgent).at(-1);
  const isNew = last && thread?.unreadSeqs.includes(last.seq);
  useAnnouncement(isOnShow && isNew ? `${last.agentName ?? 'Coppice'} says: ${last.body}` : null);

  useEffect(() => {
    if (!thread || !isOnShow) return;
    const seen = thread.messages
      .filter(({ id, seq }) => thread.unreadSeqs.includes(seq) && idsInView.includes(id))
      .map(({ seq }) => seq);
    if (seen.length > 0) dispatch(repliesSeen(seen));
  }, [dispatch, thread, isOnShow, idsInView]);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: { key: string }[] }) =>
      setIdsInView(viewableItems.map(({ key }) => key)),
    [],
  );
  return { viewabilityConfig, onViewableItemsChanged };
}
