import type { Instant } from '../time/clock';
import { ukDate, ukMinutes } from '../time/ukTime';
import { branchDay, hasClosedForGood } from './hours';
import type { Branch, BranchCalendar } from './model';

export const FILTERS = ['openNow', 'saturdays', 'counter', 'stepFree', 'hearingLoop'] as const;

export type Filter = (typeof FILTERS)[number];

const SATURDAY = 5;

/** Tests a branch against every filter. One that has closed for good never passes. */
export function matchesFilters(filters: Filter[], calendar: BranchCalendar, now: Instant) {
  const [today, minutes] = [ukDate(now), ukMinutes(now)];

  function passes(branch: Branch, filter: Filter) {
    if (filter === 'saturdays') return !!branch.week[SATURDAY]?.length;
    if (filter !== 'openNow') return branch.features.includes(filter);
    const { spans } = branchDay(branch, calendar, today);
    return !!spans?.some(([opens, closes]) => opens <= minutes && minutes < closes);
  }

  return (branch: Branch): boolean =>
    filters.every(filter => passes(branch, filter)) && !hasClosedForGood(branch, calendar, today);
}
