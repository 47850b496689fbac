import { matchQuery, useIsFetching } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Instant } from '../../domain/time/clock';
import { formatMoment, formatTime } from '../../domain/time/format';
import { ukDate } from '../../domain/time/ukTime';
import { SHOW_AGE_AFTER } from '../constants/timing';
import { useToday } from './useBankTime';
import { useOnline } from './useOnline';
import type { Reading } from './useRead';

/**
 * When the data was read ("today at 10am"), or null while it can be taken as current. It can't be
 * when the phone is offline, or an update has failed or is slow, and from then until one is answered.
 */
export function useLastUpdated({ updatedAt, error, queryKeys }: Reading<unknown>): string | null {
  const today = useToday();
  const cannotUpdate = !useOnline() || error !== null;
  const isUpdating =
    useIsFetching({
      predicate: query =>
        !query.state.fetchMeta?.fetchMore &&
        queryKeys.some(queryKey => matchQuery({ queryKey, exact: true }, query)),
    }) > 0;
  const [knownOld, setKnownOld] = useState<Instant>();

  useEffect(() => {
    if (!cannotUpdate && !isUpdating) return undefined;
    const timer = setTimeout(() => setKnownOld(updatedAt), cannotUpdate ? 0 : SHOW_AGE_AFTER);
    return () => clearTimeout(timer);
  }, [cannotUpdate, isUpdating, updatedAt]);

  const isOld = cannotUpdate || (isUpdating && knownOld === updatedAt);
  if (updatedAt === undefined || !isOld) return null;
  return ukDate(updatedAt) === today
    ? `today at ${formatTime(updatedAt)}`
    : formatMoment(updatedAt);
}
