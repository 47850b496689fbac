import sortBy from 'lodash-es/sortBy';
import { useEffect, useMemo, useState } from 'react';
import { type Filter, matchesFilters } from '../../domain/branches/filters';
import type { Branch, Directory } from '../../domain/branches/model';
import type { Place } from '../../domain/branches/places/names';
import type { Found, Search } from '../../domain/branches/search';
import { searchOf } from '../services/branchService';
import { useAppSelector } from '../store';
import { selectMyBranchId } from '../store/branchSlice';
import { useNow } from './useBankTime';

function useSearchOf(branches: Branch[]): Search | undefined {
  const [ready, setReady] = useState<{ branches: Branch[]; search: Search }>();
  useEffect(() => {
    let isWanted = true;
    void searchOf(branches).then(search => isWanted && setReady({ branches, search }));
    return () => {
      isWanted = false;
    };
  }, [branches]);
  return ready?.branches === branches ? ready.search : undefined;
}

/**
 * What a search finds, once the directory is indexed. With nothing typed that is every branch, the
 * customer's own first.
 */
export function useBranchSearch(
  { branches, calendar }: Directory,
  query: string,
  filters: Filter[],
) {
  const now = useNow();
  const myBranchId = useAppSelector(selectMyBranchId);
  const [choice, setChoice] = useState<{ query: string; place: Place }>();
  const chosen = choice?.query === query ? choice.place : null;
  const search = useSearchOf(branches);

  const found = useMemo((): Found | undefined => {
    const keep = matchesFilters(filters, calendar, now);
    if (query.trim()) return search?.(query, { keep, chosen });
    const all = sortBy(branches.filter(keep), ({ id }) => id !== myBranchId);
    return { by: 'words', hits: all.map(branch => ({ branch })) };
  }, [branches, calendar, chosen, filters, myBranchId, now, query, search]);

  return { found, choose: (place: Place) => setChoice({ query, place }) };
}
