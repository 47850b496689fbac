import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import noop from 'lodash-es/noop';
import { Platform } from 'react-native';
import * as v from 'valibot';
import { type Link, linkSchema } from '../../domain/notices/link';
import type { Notifications } from '../types/device';

const storedLink = v.pipe(v.string(), v.parseJson(), linkSchema);

/** Listens from launch, and keeps a press that comes before the app is ready for it. */
export function watchPresses(): Notifications['onOpen'] {
  const listeners = new Set<(link: Link) => void>();
  let waiting: Link | null = null;

  function open(notification: Notification | undefined) {
    const link = v.safeParse(storedLink, notification?.data?.link);
    if (!link.success) return;
    if (listeners.size === 0) waiting = link.output;
    listeners.forEach(listener => listener(link.output));
  }

  async function onEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) open(detail.notification);
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  // iOS reports the press that launched the app as an ordinary event.
  if (Platform.OS === 'android')
    notifee.getInitialNotification().then(initial => open(initial?.notification), noop);

  return listener => {
    listeners.add(listener);
    if (waiting) listener(waiting);
    waiting = null;
    return () => listeners.delete(listener);
  };
}
