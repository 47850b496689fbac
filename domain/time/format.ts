import type { Day, Month } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { countOf } from '../text/words';
import { daysBetween, firstDayOf, type IsoDate, type IsoMonth, toDate } from './calendar';
import { HOUR, type Instant, MINUTE } from './clock';
import { ukDate, ukMinutes } from './ukTime';

const yearOf = (date: IsoDate) => date.slice(0, 4);

const sameYear = (a: IsoDate, b: IsoDate) => yearOf(a) === yearOf(b);

/** Names come straight from the locale, because `format` is slow to load and to run. */
const monthName = (date: IsoDate, width: 'abbreviated' | 'wide') =>
  enGB.localize.month((Number(date.slice(5, 7)) - 1) as Month, { width });

/** "1 Mar" */
export const formatDayAndMonth = (date: IsoDate): string =>
  `${Number(date.slice(8))} ${monthName(date, 'abbreviated')}`;

/** "1 Mar 2026" */
export const formatDate = (date: IsoDate): string => `${formatDayAndMonth(date)} ${yearOf(date)}`;

/** "Sun" */
export const formatWeekday = (date: IsoDate): string =>
  enGB.localize.day(toDate(date).getDay() as Day, { width: 'abbreviated' });

/** "March 2026" */
export const formatMonth = (month: IsoMonth): string =>
  `${monthName(firstDayOf(month), 'wide')} ${yearOf(month)}`;

/** "2 Mar to 1 Apr 2026" */
export const formatPeriod = ({ from, to }: { from: IsoDate; to: IsoDate }): string =>
  `${sameYear(from, to) ? formatDayAndMonth(from) : formatDate(from)} to ${formatDate(to)}`;

/** "Today", "Yesterday", "6 Jan" or, in another year, "14 Dec 2026" */
export function formatRecentDate(date: IsoDate, today: IsoDate): string {
  const age = daysBetween(date, today);
  if (age === 0) return 'Today';
  if (age === 1) return 'Yesterday';
  return sameYear(date, today) ? formatDayAndMonth(date) : formatDate(date);
}

/** Heads a day in a list: "Today", "Yesterday" or "Wed 6 Jan". */
export function formatDayHeading(date: IsoDate, today: IsoDate): string {
  const day = formatRecentDate(date, today);
  return daysBetween(date, today) > 1 ? `${formatWeekday(date)} ${day}` : day;
}

/** "9:30am" or "5pm", from minutes after midnight */
export function formatTimeOfDay(minutes: number): string {
  const hour = Math.floor(minutes / 60) % 24;
  const past = minutes % 60 ? `:${String(minutes % 60).padStart(2, '0')}` : '';
  return `${hour % 12 || 12}${past}${hour < 12 ? 'am' : 'pm'}`;
}

/** "9:30am", in UK time */
export const formatTime = (instant: Instant): string => formatTimeOfDay(ukMinutes(instant));

/** "1 Mar 2026 at 9:30am", in UK time */
export const formatMoment = (instant: Instant): string =>
  `${formatDate(ukDate(instant))} at ${formatTime(instant)}`;

/** "1 minute" or "3 hours", rounded up so that waiting that long is always enough */
export const formatWait = (ms: number): string =>
  ms > HOUR ? countOf(Math.ceil(ms / HOUR), 'hour') : countOf(Math.ceil(ms / MINUTE), 'minute');
