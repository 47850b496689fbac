import sortBy from 'lodash-es/sortBy';
import { useEffect, useMemo, useState } from 'react';
import { type Filter, passing } from '../../domain/branches/filters';
import type { Directory } from '../../domain/branches/model';
import type { Place } from '../../domain/branches/places/names';
import type { Found } from '../../domain/branches/search';
import { searchOf } from '../services/branchService';
import { useAppSelector } from '../store';
import { selectMyBranchId } from '../store/branchSlice';
import { useNow } from './useBankTime';

/** After the screen has slid in, and before most people have typed. */
const INDEX_AFTER_MS = 400;

/** What a search finds. With nothing typed that is every branch, the customer's own first. */
export function useBranchSearch(
  { branches, calendar }: Directory,
  query: string,
  filters: Filter[],
) {
  const now = useNow();
  const myBranchId = useAppSelector(selectMyBranchId);
  const [choice, setChoice] = useState<{ query: string; place: Place }>();
  const chosen = choice?.query === query ? choice.place : null;

  useEffect(() => {
    const timer = setTimeout(() => searchOf(branches), INDEX_AFTER_MS);
    return () => clearTimeout(timer);
  }, [branches]);

  const found = useMemo((): Found => {
    const keep = passing(filters, calendar, now);
    if (query.trim()) return searchOf(branches)(query, { keep, chosen });
    const all = sortBy(branches.filter(keep), ({ id }) => id !== myBranchId);
    return { by: 'words', hits: all.map(branch => ({ branch })) };
  }, [branches, calendar, chosen, filters, myBranchId, now, query]);

  return { found, choose: (place: Place) => setChoice({ query, place }) };
}
