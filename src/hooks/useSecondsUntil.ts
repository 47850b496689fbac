import { useEffect, useState } from 'react';
import { type Instant, SECOND } from '../../domain/time/clock';

/** Counts down to a moment on the phone's clock, and stops at zero. */
export function useSecondsUntil(moment: Instant): number {
  const [, setTickedAt] = useState(0);
  const seconds = Math.max(0, Math.ceil((moment - Date.now()) / SECOND));
  const isCounting = seconds > 0;

  useEffect(() => {
    if (!isCounting) return undefined;
    const timer = setInterval(() => setTickedAt(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, [isCounting]);

  return seconds;
}
