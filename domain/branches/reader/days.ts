import groupBy from 'lodash-es/groupBy';
import type { Span } from '../../calendar/opening';
import { WEEKDAYS } from '../../calendar/spans';
import { textAt, textsAt, valuesAt } from './loose';

const MIDNIGHT = 24 * 60;

// Banks give local time, whatever zone they write after it, so the zone is ignored.
const TIME =
  /^(\d\d?)(?:[:.]?([0-5]\d))?(?::\d\d(?:[.:]\d+)?)? ?([ap]m)? ?(?:z|[+-]\d\d(?::?\d\d)?)?$/;

interface ListedDay {
  open: Span[];
  /** Written as closing first and opening later. */
  breaks: Span[];
  isUnreadable: boolean;
}

function minutesOf(text: string): number | null {
  const [, hours, minutes = 0, half] = TIME.exec(text.toLowerCase()) ?? [];
  const hour = half ? (Number(hours) % 12) + (half === 'pm' ? 12 : 0) : Number(hours);
  const time = hour * 60 + Number(minutes);
  return time <= MIDNIGHT ? time : null;
}

function readDay(listed: unknown[]): ListedDay {
  const day: ListedDay = { open: [], breaks: [], isUnreadable: false };
  for (const hours of valuesAt(listed, 'OpeningHours')) {
    const times = [textAt(hours, 'OpeningTime'), textAt(hours, 'ClosingTime')];
    if (times.every(time => /^(closed)?$/i.test(time))) continue;
    const [opens = null, closes = null] = times.map(minutesOf);
    if (opens === null || closes === null) day.isUnreadable = true;
    else if (opens === closes || opens === MIDNIGHT) continue;
    else if (opens < closes || closes === 0) day.open.push([opens, closes || MIDNIGHT]);
    else day.breaks.push([closes, opens]);
  }
  return day;
}

/** What a list of days says about each weekday, Monday first. One that it leaves out is null. */
export function readDays(availability: unknown): (ListedDay | null)[] {
  const days = valuesAt(availability, 'Day').map(day => ({
    day,
    name: textAt(day, 'Name').toLowerCase(),
  }));
  return WEEKDAYS.map(weekday => {
    const listed = days.filter(({ name }) => name.startsWith(weekday.toLowerCase()));
    return listed.length > 0 ? readDay(listed.map(({ day }) => day)) : null;
  });
}

/** "Monday, Friday: Counter closes at 3pm" */
export function readDayNotes(availability: unknown): string[] {
  const noted = valuesAt(availability, 'Day').filter(
    day => !/^(open|closed)?$/i.test(textAt(day, 'Notes')),
  );
  return Object.entries(groupBy(noted, day => textAt(day, 'Notes'))).map(
    ([note, days]) => `${textsAt(days, 'Name').join(', ')}: ${note}`,
  );
}
