import { onlineManager } from '@tanstack/react-query';
import type { AppStore, RootState } from '../store';
import { selectIsUnlocked } from '../store/sessionSlice';
import type { Unsubscribe } from '../types/device';

/**
 * Does the jobs that `nextJob` finds in the store, one at a time, while online and unlocked.
 * `attempt` must not throw. It gives how long to rest afterwards, if at all.
 */
export function drain<Job>(
  store: AppStore,
  nextJob: (state: RootState) => Job | undefined,
  attempt: (job: Job) => Promise<number>,
): Unsubscribe {
  let isBusy = false;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function carryOn() {
    isBusy = false;
    look();
  }

  async function look() {
    const state = store.getState();
    if (isBusy || !onlineManager.isOnline() || !selectIsUnlocked(state)) return;
    const job = nextJob(state);
    if (job === undefined) return;
    isBusy = true;
    const restMs = await attempt(job);
    if (isStopped) return;
    if (restMs > 0) timer = setTimeout(carryOn, restMs);
    else carryOn();
  }

  const subscriptions = [store.subscribe(look), onlineManager.subscribe(look)];
  look();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
