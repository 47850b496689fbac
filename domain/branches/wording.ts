import { formatOpensAt } from '../calendar/opening';
import { countOf } from '../text/words';
import { type Instant, MINUTE } from '../time/clock';
import { formatDate, formatDayAndMonth, formatPeriod, formatTime } from '../time/format';
import { ukDate } from '../time/ukTime';
import type { BranchState } from './hours';
import type { Branch, Closure, Variation } from './model';

const CLOSING_SOON = 30 * MINUTE;

export const isClosingSoon = (state: BranchState, now: Instant): boolean =>
  state.is === 'open' && state.closesAt - now <= CLOSING_SOON;

/** "Closed for Good Friday", "Closed for the Spring bank holiday" */
export const closedFor = (holiday: string): string =>
  `Closed for ${/ holiday$/.test(holiday) ? 'the ' : ''}${holiday}`;

export function formatState(state: BranchState, now: Instant): string {
  switch (state.is) {
    case 'open':
      return isClosingSoon(state, now)
        ? `Closes in ${countOf(Math.ceil((state.closesAt - now) / MINUTE), 'minute')}`
        : `Open until ${formatTime(state.closesAt)}`;
    case 'shut':
      if (state.opensAt === null) return 'Closed';
      if (state.inClosure) return `Closed until ${formatDayAndMonth(ukDate(state.opensAt))}`;
      if (state.holiday) return closedFor(state.holiday);
      return `Opens ${formatOpensAt(state.opensAt, now)}`;
    case 'gone':
      return 'Closed for good';
    case 'unknown':
      return state.holiday ? closedFor(state.holiday) : 'Hours not known';
  }
}

/** The whole address on one line, or nothing when no part of it is known. */
export const formatAddress = ({ address, town, postcode }: Branch): string =>
  [address, town, postcode].filter(Boolean).join(', ');

export function formatDates({ from, to }: Pick<Variation, 'from' | 'to'>): string {
  if (from && to) return from === to ? formatDate(from) : formatPeriod({ from, to });
  if (from) return `From ${formatDate(from)}`;
  return to ? `Until ${formatDate(to)}` : '';
}

export const formatClosure = (closure: Closure): string =>
  closure.to
    ? `Closed ${formatDates(closure)}`
    : `Closed for good from ${formatDate(closure.from)}`;
