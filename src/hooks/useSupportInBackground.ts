import { focusManager } from '@tanstack/react-query';
import noop from 'lodash-es/noop';
import { useEffect, useRef } from 'react';
import { countOf } from '../../domain/text/words';
import { navigationRef } from '../navigation/navigationRef';
import { runOutbox } from '../services/outboxService';
import type { Runtime } from '../services/runtime';
import { runReadMarks } from '../services/threadService';
import { alertWhileUnsent } from '../services/unsentAlertService';
import { useAppSelector } from '../store';
import { selectUserId } from '../store/sessionSlice';
import { draftLeft, selectHasFailed } from '../store/supportSlice';
import type { LocalNotification } from '../types/device';
import { useHome } from './useHome';
import { useRuntime } from './useRuntime';

/** It can show on the phone's own lock screen, so it must quote no message. */
function notifyOutsideThread(
  { device, store }: Runtime,
  notification: Omit<LocalNotification, 'link'>,
) {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  const isReading = focusManager.isFocused() && route?.name === 'Messages';
  if (isReading || !store.getState().preferences.notifySupport) return;
  device.notifications.show({ ...notification, link: { to: 'messages' } }).catch(noop);
}

const replied = (unread: number) => ({
  id: 'support.replied',
  title: 'Support replied',
  body: `You have ${countOf(unread, 'new message')}.`,
});

const NOT_SENT = {
  id: 'support.notSent',
  title: "Your message wasn't sent",
  body: 'Open it to try again.',
};

/** Sends messages and read marks, and raises notifications, whichever screen is showing. */
export function useSupportInBackground(): void {
  const runtime = useRuntime();
  const userId = useAppSelector(selectUserId);
  const hasFailed = useAppSelector(selectHasFailed);
  const home = useHome().data;
  const unread = userId ? home?.unread.replies : undefined;
  const unreadBefore = useRef(unread);

  useEffect(() => {
    if (!userId) return undefined;
    // The app may have been closed with the thread open.
    runtime.store.dispatch(draftLeft());
    const stops = [runOutbox, runReadMarks, alertWhileUnsent].map(start => start(runtime));
    return () => stops.forEach(stop => stop());
  }, [runtime, userId]);

  useEffect(() => {
    if (unread && unread > (unreadBefore.current ?? unread))
      notifyOutsideThread(runtime, replied(unread));
    unreadBefore.current = unread;
  }, [runtime, unread]);

  useEffect(() => {
    if (hasFailed) notifyOutsideThread(runtime, NOT_SENT);
  }, [runtime, hasFailed]);
}
