import { onlineManager } from '@tanstack/react-query';
import type { AppStore, RootState } from '../store';
import { selectIsUnlocked } from '../store/sessionSlice';
import type { Unsubscribe } from '../types/device';

export const sleep = (ms: number) => new Promise<void>(resolve => setTimeout(resolve, ms));

/**
 * Does the jobs that `nextJob` finds in the store, one at a time, while online and unlocked.
 * `attempt` must not throw, and must sleep if it leaves its job to be tried again.
 */
export function drain<Job>(
  store: AppStore,
  nextJob: (state: RootState) => Job | undefined,
  attempt: (job: Job) => Promise<void>,
  { needsUnlocking = true } = {},
): Unsubscribe {
  let isBusy = false;
  let isStopped = false;

  async function look() {
    const state = store.getState();
    if (isBusy || isStopped || !onlineManager.isOnline()) return;
    if (needsUnlocking && !selectIsUnlocked(state)) return;
    const job = nextJob(state);
    if (job === undefined) return;
    isBusy = true;
    await attempt(job);
    isBusy = false;
    look();
  }

  const subscriptions = [store.subscribe(look), onlineManager.subscribe(look)];
  look();
  return () => {
    isStopped = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
