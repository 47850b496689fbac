import { openingAt, type Span } from '../calendar/opening';
import { withoutBreaks } from '../calendar/spans';
import { type IsoDate, weekdayOf } from '../time/calendar';
import type { Instant } from '../time/clock';
import { ukDate } from '../time/ukTime';
import type { Branch, BranchCalendar, Closure, Variation } from './model';
import { nationOf } from './nations';

export interface BranchDay {
  /** Null when the hours are not known. */
  spans: Span[] | null;
  /** Set when something other than the usual week shuts the branch. */
  shutBy?: 'closure' | 'holiday';
  reason?: string | null;
}

/** `holiday` names the bank holiday that keeps the branch shut today. */
export type BranchState =
  | { is: 'open'; closesAt: Instant }
  /** `inClosure` tells a closure from an ordinary evening, weekend or holiday. */
  | { is: 'shut'; opensAt: Instant | null; inClosure: boolean; holiday?: string }
  | { is: 'gone' }
  | { is: 'unknown'; holiday?: string };

const covers = ({ from, to }: Closure | Variation, date: IsoDate) =>
  (from ?? date) <= date && date <= (to ?? date);

export const notEnded = <Dated extends Closure | Variation>(all: Dated[], date: IsoDate) =>
  all.filter(({ to }) => date <= (to ?? date));

export const isOutOfAction = (state: BranchState): boolean =>
  state.is === 'gone' || (state.is === 'shut' && (state.inClosure || state.opensAt === null));

export const closuresOf = (branch: Branch, { closures }: BranchCalendar): Closure[] =>
  closures.filter(({ branchId }) => branchId === branch.id);

export const hasClosedForGood = (branch: Branch, calendar: BranchCalendar, date: IsoDate) =>
  closuresOf(branch, calendar).some(({ from, to }) => to === null && from <= date);

export function holidayOn(branch: Branch, calendar: BranchCalendar, date: IsoDate) {
  const nation = nationOf(branch);
  return ((nation && calendar.nationalHolidays?.[nation]) ?? calendar.holidays)[date];
}

/** One date as it really is: the usual week, less closures, holidays and breaks. */
export function branchDay(branch: Branch, calendar: BranchCalendar, date: IsoDate): BranchDay {
  const closure = closuresOf(branch, calendar).find(each => covers(each, date));
  if (closure) return { spans: [], shutBy: 'closure', reason: closure.reason };

  const weekday = weekdayOf(date);
  const usual = branch.week[weekday] ?? null;
  const inForce = branch.variations.filter(each => covers(each, date));
  const special = inForce.find(({ hours }) => hours[weekday]);
  const spans = special?.hours[weekday] ?? usual;
  if (special && spans?.length === 0 && usual?.length !== 0) {
    return { spans, shutBy: 'closure', reason: special.note };
  }

  const holiday = holidayOn(branch, calendar, date);
  if (holiday) return { spans: [], shutBy: 'holiday', reason: holiday };
  const breaks = inForce.flatMap(each => each.breaks[weekday] ?? []);
  return { spans: spans && withoutBreaks(spans, breaks) };
}

export function branchState(branch: Branch, calendar: BranchCalendar, now: Instant): BranchState {
  const today = ukDate(now);
  if (hasClosedForGood(branch, calendar, today)) return { is: 'gone' };
  const { spans, shutBy } = branchDay(branch, calendar, today);
  const holiday = shutBy === 'holiday' ? holidayOn(branch, calendar, today) : undefined;
  if (!spans || (holiday && !branch.week.some(Boolean))) return { is: 'unknown', holiday };

  let inClosure = false;
  const opening = openingAt(date => {
    const day = branchDay(branch, calendar, date);
    inClosure ||= day.shutBy === 'closure';
    return day.spans ?? [];
  }, now);
  return opening.open
    ? { is: 'open', closesAt: opening.closesAt }
    : { is: 'shut', opensAt: opening.opensAt, inClosure, holiday };
}
