import once from 'lodash-es/once';
import { useMemo, useState } from 'react';
import { type Filter, matchesFilters } from '../../domain/branches/filters';
import type { Directory } from '../../domain/branches/model';
import type { Point } from '../../domain/branches/places/distance';
import { type Place, spotAt } from '../../domain/branches/places/names';
import { createSearch, type Found } from '../../domain/branches/search';
import { nearestTo } from '../../domain/branches/search/nearest';
import { LOCATION_WAIT } from '../constants/timing';
import { useAction } from './useAction';
import { useNow } from './useBankTime';
import { useTradingPlace } from './useBranches';

/** The phone's position is held only here, so it is gone once the finder closes. */
export function useNearMe() {
  const { data, isPending, mutate, reset } = useAction(({ device }) =>
    device.locate(LOCATION_WAIT),
  );
  return {
    position: data && 'point' in data ? data.point : null,
    failure: data && 'failure' in data ? data.failure : null,
    isLocating: isPending,
    locate: () => mutate(),
    forget: reset,
  };
}

interface Wanted {
  query: string;
  position: Point | null;
  filters: Filter[];
}

/**
 * The branches nearest to what is typed, or else to the phone, or else to the trading address. With
 * none of those it is every branch, by name.
 */
export function useBranchSearch(
  { branches, calendar }: Directory,
  { query, position, filters }: Wanted,
) {
  const now = useNow();
  const tradingPlace = useTradingPlace();
  const [choice, setChoice] = useState<{ query: string; place: Place }>();
  const chosen = choice?.query === query ? choice.place : null;
  // Nothing is indexed, and no place name is unpacked, until something is typed.
  const openSearch = useMemo(() => once(() => createSearch(branches)), [branches]);

  const found = useMemo((): Found => {
    const keep = matchesFilters(filters, calendar, now);
    if (query.trim()) return openSearch()(query, { keep, chosen });
    const place = position ? spotAt(position, 'you') : tradingPlace;
    const hits = place?.point
      ? nearestTo(place.point, branches, keep)
      : branches.filter(keep).map(branch => ({ branch }));
    return { place, choices: [], hits };
  }, [branches, calendar, chosen, filters, now, openSearch, position, query, tradingPlace]);

  return { found, choose: (place: Place) => setChoice({ query, place }) };
}
