import { focusManager, onlineManager, type QueryKey } from '@tanstack/react-query';
import noop from 'lodash-es/noop';
import { type ChangeCounts, changedAreas } from '../../domain/core/changes';
import { IDLE_LOCK } from '../../domain/signIn/policy';
import { LISTEN_AGAIN_AFTER } from '../constants/timing';
import { sessionChanged } from '../store/sessionSlice';
import type { Unsubscribe } from '../types/device';
import { refreshAreas } from './queries';
import type { Runtime } from './runtime';

/** The app's one live mechanism: when an area's counter moves, its reads are made again. */
export function followChanges(
  { backend, call, queries, store }: Runtime,
  userId: string,
  mostUrgentRead: () => QueryKey | undefined,
): Unsubscribe {
  let stop: Unsubscribe;

  function onChange(changes: ChangeCounts) {
    const areas = changedAreas(store.getState().session.current?.changes ?? {}, changes);
    if (areas.length === 0) return;
    store.dispatch(sessionChanged({ changes }));
    refreshAreas(queries, areas, mostUrgentRead());
  }

  // The session has probably ended. Any call would find out, and sign out if so. `keepAlive` is
  // used because reads don't run while locked. It reports no recent touch, so it extends nothing.
  function onDenied() {
    call('keepAlive', { idleMs: IDLE_LOCK }).catch(noop);
    const timer = setTimeout(listen, LISTEN_AGAIN_AFTER);
    stop = () => clearTimeout(timer);
  }

  function listen() {
    stop = backend.watchChanges(userId, onChange, onDenied);
  }

  // On a phone, Firestore hears of neither the network nor the app coming back, and after an outage
  // it would wait up to 90 seconds before trying again.
  function reconnectIf(isBack: boolean) {
    if (isBack) backend.reconnect().catch(noop);
  }

  listen();
  const subscriptions = [onlineManager.subscribe(reconnectIf), focusManager.subscribe(reconnectIf)];
  return () => [stop, ...subscriptions].forEach(unsubscribe => unsubscribe());
}
