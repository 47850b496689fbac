import type { Instant } from '../time/clock';
import { matchesFilters } from './filters';
import { branchState, isOutOfAction } from './hours';
import type { Branch, Directory } from './model';
import { type Hit, nearestTo, pointOf } from './search/nearest';

const CANDIDATES = 20;

/** How much further someone would go for a branch that is open now, rather than wait. */
const DETOUR_MILES = 15;

/** Where to go while a closure keeps `branch` shut. Null at any other time. */
export function alternativeTo(
  branch: Branch,
  { branches, calendar }: Directory,
  now: Instant,
): Hit | null {
  const point = isOutOfAction(branchState(branch, calendar, now)) && pointOf(branch);
  if (!point) return null;

  const trading = nearestTo(point, branches, matchesFilters([], calendar, now), CANDIDATES)
    .map(hit => ({ hit, other: branchState(hit.branch, calendar, now) }))
    .filter(({ other }) => other.is !== 'unknown' && !isOutOfAction(other));
  const furthest = (trading[0]?.hit.miles ?? 0) + DETOUR_MILES;
  const openNow = trading.find(
    ({ hit, other }) => other.is === 'open' && (hit.miles ?? 0) <= furthest,
  );
  return (openNow ?? trading[0])?.hit ?? null;
}
