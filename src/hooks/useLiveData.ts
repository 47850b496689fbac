import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { ukDate } from '../../domain/time/ukTime';
import { navigationRef } from '../navigation/navigationRef';
import { followChanges } from '../services/changeService';
import { THREAD_KEY } from '../services/threadService';
import { useAppSelector } from '../store';
import { preferencesSeen } from '../store/preferencesSlice';
import { selectUserId } from '../store/sessionSlice';
import { useToday } from './useBankTime';
import { useRuntime } from './useRuntime';

const dateAnswered = (data: unknown) =>
  data instanceof Object && 'serverTime' in data ? ukDate(Number(data.serverTime)) : null;

/** Someone with the thread open is waiting for a reply, and can see nothing else. */
const mostUrgentRead = () =>
  navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Messages'
    ? THREAD_KEY
    : undefined;

/**
 * Refetches what is on screen when the bank changes it, when the app comes forward, and at
 * midnight.
 */
export function useLiveData(): void {
  const runtime = useRuntime();
  const { backend, queries, store } = runtime;
  const userId = useAppSelector(selectUserId);
  const today = useToday();

  useEffect(
    () => (userId ? followChanges(runtime, userId, mostUrgentRead) : undefined),
    [runtime, userId],
  );

  useEffect(() => {
    if (!userId) return undefined;
    return backend.watchPreferences(userId, seen => store.dispatch(preferencesSeen(seen)));
  }, [backend, store, userId]);

  useEffect(() => {
    const listener = AppState.addEventListener('change', state =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => listener.remove();
  }, []);

  useEffect(() => {
    queries.invalidateQueries({
      predicate: ({ state }) => (dateAnswered(state.data) ?? today) !== today,
    });
  }, [queries, today]);
}
