import { useIsFocused } from '@react-navigation/native';
import noop from 'lodash-es/noop';
import union from 'lodash-es/union';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Notice } from '../../domain/notices/model';
import { turnOnNotifications } from '../services/reminderService';
import { useAction, useCall } from './useAction';
import { useIsCovered } from './useIsCovered';
import { useOnline } from './useOnline';
import { usePagedRead } from './useRead';
import { useDevice } from './useRuntime';

/**
 * Opening the inbox marks it as read. What was unread still shows as new until the screen is left.
 */
export function useInbox() {
  const reading = usePagedRead('listNotices', {});
  const { mutate: markRead } = useCall('markNoticesRead', ['notices']);
  const [newIds, setNewIds] = useState<string[]>([]);
  const isFocused = useIsFocused();
  const isCovered = useIsCovered();
  const canMark = useOnline() && isFocused && !isCovered;
  const notices = reading.data;

  useEffect(() => {
    const unread = notices?.filter(notice => notice.unread) ?? [];
    if (!canMark || !unread[0]) return;
    const unreadIds = unread.map(({ id }) => id);
    setNewIds(ids => union(ids, unreadIds));
    markRead({ through: unread[0].raisedAt });
  }, [notices, canMark, markRead]);

  return { reading, isNew: ({ id, unread }: Notice) => unread || newIds.includes(id) };
}

export function useNotificationPermission() {
  const { notifications } = useDevice();
  const { mutate, status } = useAction(turnOnNotifications);
  const [isAllowed, setIsAllowed] = useState(true);

  useEffect(() => {
    const check = () => notifications.isAllowed().then(setIsAllowed, noop);
    check();
    const returning = AppState.addEventListener('change', check);
    return () => returning.remove();
  }, [notifications, status]);

  return { isAllowed, turnOn: () => mutate() };
}
