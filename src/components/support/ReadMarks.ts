import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import type { Thread } from '../../../domain/support/messages';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCovered } from '../../hooks/useIsCovered';
import { useAppDispatch } from '../../store';
import { repliesSeen } from '../../store/supportSlice';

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

/** The ids of the rows that the customer can see, and the props through which a list reports them. */
export function useIdsInView() {
  const [idsInView, setIdsInView] = useState<string[]>([]);
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: { key: string }[] }) =>
      setIdsInView(viewableItems.map(({ key }) => key)),
    [],
  );
  return { idsInView, viewProps: { viewabilityConfig, onViewableItemsChanged } };
}

interface ReadMarksProps {
  thread: Thread | undefined;
  idsInView: string[];
}

/**
 * Announces a new reply, and marks those on screen as read. It is a component, so that opening a
 * screen over the thread doesn't draw the list again.
 */
export function ReadMarks({ thread, idsInView }: ReadMarksProps) {
  const dispatch = useAppDispatch();
  const isOnShow = useIsOnShow();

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
  return null;
}
