import { focusManager } from '@tanstack/react-query';
import noop from 'lodash-es/noop';
import { useEffect, useRef } from 'react';
import { countOf } from '../../domain/text/words';
import { navigationRef } from '../navigation/navigationRef';
import { runOutbox } from '../services/outboxService';
import type { Runtime } from '../services/runtime';
import { runReadMarks } from '../services/threadService';
import { useAppSelector } from '../store';
import { selectUserId } from '../store/sessionSlice';
import { useHome } from './useAccount';
import { useRuntime } from './useRuntime';

/** It can show on the phone's own lock screen, so it holds none of the reply. */
function notifyOfReplies({ device, store }: Runtime, unread: number) {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  const isReading = focusManager.isFocused() && route?.name === 'Messages';
  if (isReading || !store.getState().preferences.notifySupport) return;
  device.notifications
    .show({
      id: 'support',
      title: 'Support replied',
      body: `You have ${countOf(unread, 'new message')}.`,
      link: { to: 'messages' },
    })
    .catch(noop);
}

/** Sends messages and read marks, and notifies of replies, whichever screen is showing. */
export function useSupportInBackground(): void {
  const runtime = useRuntime();
  const userId = useAppSelector(selectUserId);
  const home = useHome().data;
  const unread = userId ? home?.unread.replies : undefined;
  const unreadBefore = useRef(unread);

  useEffect(() => (userId ? runOutbox(runtime) : undefined), [runtime, userId]);
  useEffect(() => (userId ? runReadMarks(runtime) : undefined), [runtime, userId]);

  useEffect(() => {
    if (unread && unread > (unreadBefore.current ?? unread)) notifyOfReplies(runtime, unread);
    unreadBefore.current = unread;
  }, [runtime, unread]);
}
