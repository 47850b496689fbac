import { focusManager, onlineManager } from '@tanstack/react-query';
import noop from 'lodash-es/noop';
import { countOf } from '../../domain/text/words';
import { selectIsLocked } from '../store/sessionSlice';
import { selectUnsentCount } from '../store/supportSlice';
import type { Unsubscribe } from '../types/device';
import type { Runtime } from './runtime';

const ID = 'support.waiting';

export const waitingTitle = (unsent: number): string =>
  `${countOf(unsent, 'message')} waiting to be sent`;

/** What the customer has to do before their waiting messages can go. */
export function howToSend(
  unsent: number,
  { isLocked, isOnline }: Record<'isLocked' | 'isOnline', boolean>,
) {
  const them = unsent === 1 ? 'it' : 'them';
  if (isLocked) return `${isOnline ? 'Unlock' : 'Connect, then unlock'} Coppice to send ${them}.`;
  return isOnline
    ? `Keep Coppice open while we send ${them}.`
    : `We'll send ${them} when you're connected and Coppice is open.`;
}

/**
 * Messages go only while the app is open and unlocked. Whenever it is not and some are waiting, this
 * says so in a notification, whatever the customer's settings. It quotes none of them.
 */
export function alertWhileUnsent({ device, store }: Runtime): Unsubscribe {
  // One may be left from before the app was last closed.
  let shown = selectUnsentCount(store.getState()) > 0 ? '' : null;

  function look() {
    const state = store.getState();
    const unsent = selectUnsentCount(state);
    const isLocked = selectIsLocked(state);
    if (unsent === 0) {
      if (shown !== null) device.notifications.dismiss(ID).catch(noop);
      shown = null;
    } else if (isLocked || !focusManager.isFocused()) {
      const title = waitingTitle(unsent);
      const body = howToSend(unsent, { isLocked, isOnline: onlineManager.isOnline() });
      if (shown === title + body) return;
      shown = title + body;
      device.notifications.show({ id: ID, title, body, link: { to: 'messages' } }).catch(noop);
    }
  }

  const stops = [
    store.subscribe(look),
    onlineManager.subscribe(look),
    focusManager.subscribe(look),
  ];
  look();
  return () => stops.forEach(stop => stop());
}
