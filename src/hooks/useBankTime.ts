import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { IsoDate } from '../../domain/time/calendar';
import { type Instant, MINUTE } from '../../domain/time/clock';
import { ukDate } from '../../domain/time/ukTime';
import { useAppSelector } from '../store';

function useEachMinute<Value>(valueAt: (now: Instant) => Value): Value {
  const offsetMs = useAppSelector(state => state.clock.offsetMs);
  const subscribe = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      const tick = () => {
        onTick();
        timer = setTimeout(tick, MINUTE - ((Date.now() + offsetMs) % MINUTE));
      };
      tick();
      const returning = AppState.addEventListener('change', onTick);
      return () => {
        clearTimeout(timer);
        returning.remove();
      };
    },
    [offsetMs],
  );
  return useSyncExternalStore(subscribe, () => valueAt(Date.now() + offsetMs));
}

/** The bank's time, to the minute, whatever the phone's clock says. */
export const useNow = (): Instant => useEachMinute(now => now - (now % MINUTE));

export const useToday = (): IsoDate => useEachMinute(ukDate);
