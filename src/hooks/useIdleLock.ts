import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { IDLE_LOCK, IDLE_WARNING } from '../../domain/signIn/policy';
import { reportActivity } from '../services/idleService';
import { useAppSelector } from '../store';
import { sessionChanged } from '../store/sessionSlice';
import { useLockedBackButton } from './useLockedBackButton';
import { useRuntime } from './useRuntime';

/** When the app will lock, on the phone's clock, or null if it is not open. */
const useLocksAt = () =>
  useAppSelector(({ session: { current } }) =>
    current && !current.locked ? current.activeAt + IDLE_LOCK : null,
  );

export function useIdleLock(): void {
  const runtime = useRuntime();
  const locksAt = useLocksAt();
  useLockedBackButton();

  useEffect(() => {
    if (locksAt === null) return undefined;
    const left = locksAt - Date.now();
    const report = setTimeout(() => reportActivity(runtime), left - IDLE_WARNING);
    const lock = setTimeout(() => runtime.store.dispatch(sessionChanged({ locked: true })), left);
    // Timers stop in the background. So the last touch is reported on leaving, and idleness is
    // checked on return.
    const switching = AppState.addEventListener('change', () => reportActivity(runtime));
    return () => {
      clearTimeout(report);
      clearTimeout(lock);
      switching.remove();
    };
  }, [runtime, locksAt]);
}

export function useIsAboutToLock(): boolean {
  const locksAt = useLocksAt();
  const [warnedOf, setWarnedOf] = useState<number>();

  useEffect(() => {
    if (locksAt === null) return undefined;
    const timer = setTimeout(() => setWarnedOf(locksAt), locksAt - IDLE_WARNING - Date.now());
    return () => clearTimeout(timer);
  }, [locksAt]);

  return warnedOf === locksAt;
}
