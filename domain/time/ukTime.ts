// The summer-time rule is written out because Hermes's Intl cannot be relied on for time zones.
import type { IsoDate } from './calendar';
import { DAY, HOUR, type Instant, MINUTE } from './clock';

const MARCH = 2;
const OCTOBER = 9;

/** The clocks change at 01:00 UTC on the last Sundays of March and October. */
function clockChange(year: number, month: typeof MARCH | typeof OCTOBER): Instant {
  const lastDay = Date.UTC(year, month, 31, 1);
  return lastDay - new Date(lastDay).getUTCDay() * DAY;
}

function offsetAt(instant: Instant): number {
  const year = new Date(instant).getUTCFullYear();
  return instant >= clockChange(year, MARCH) && instant < clockChange(year, OCTOBER) ? HOUR : 0;
}

export const ukDate = (instant: Instant): IsoDate =>
  new Date(instant + offsetAt(instant)).toISOString().slice(0, 10);

/** What a UK wall clock shows, in whole minutes after midnight. */
export const ukMinutes = (instant: Instant): number =>
  Math.floor(((instant + offsetAt(instant)) % DAY) / MINUTE);

/**
 * When a UK wall clock shows `minutes` after midnight on `date`. In the hour that October
 * repeats, it is the first time; in the hour that March skips, it is an hour later.
 */
export function ukInstant(date: IsoDate, minutes = 0): Instant {
  const asIfUtc = Date.parse(date) + minutes * MINUTE;
  return asIfUtc - offsetAt(asIfUtc - HOUR);
}
