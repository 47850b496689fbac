import { daysBetween, type IsoDate, plusDays } from '../time/calendar';
import type { Instant } from '../time/clock';
import { formatDayAndMonth, formatTime, formatWeekday } from '../time/format';
import { ukDate, ukInstant } from '../time/ukTime';

/** A stretch of one day, in minutes after UK midnight. */
export type Span = [opens: number, closes: number];

export type Opening = { open: true; closesAt: Instant } | { open: false; opensAt: Instant | null };

const LOOK_AHEAD_DAYS = 400;

/** Whether a branch or the support desk is open. `spansOn` gives a day's spans, in order. */
export function openingAt(spansOn: (date: IsoDate) => Span[], now: Instant): Opening {
  const today = ukDate(now);
  for (let ahead = 0; ahead <= LOOK_AHEAD_DAYS; ahead += 1) {
    const date = ahead === 0 ? today : plusDays(today, ahead);
    for (const [opens, closes] of spansOn(date)) {
      const [opensAt, closesAt] = [ukInstant(date, opens), ukInstant(date, closes)];
      if (now < opensAt) return { open: false, opensAt };
      if (now < closesAt) return { open: true, closesAt };
    }
  }
  return { open: false, opensAt: null };
}

/** "9:30am" today, "Mon 9:30am" within the week, and "Mon 18 Jan 9:30am" after that */
export function formatOpensAt(opensAt: Instant, now: Instant): string {
  const date = ukDate(opensAt);
  const ahead = daysBetween(ukDate(now), date);
  return [
    ahead > 0 && formatWeekday(date),
    ahead > 6 && formatDayAndMonth(date),
    formatTime(opensAt),
  ]
    .filter(Boolean)
    .join(' ');
}
