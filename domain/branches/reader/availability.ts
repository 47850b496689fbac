import sortBy from 'lodash-es/sortBy';
import uniq from 'lodash-es/uniq';
import type { Span } from '../../calendar/opening';
import { mergeSpans, WEEKDAYS, withoutBreaks } from '../../calendar/spans';
import { daysBetween, isIsoDate } from '../../time/calendar';
import type { Branch, Variation, Week } from '../model';
import { readDayNotes, readDays } from './days';
import { textAt, textsAt, valuesAt } from './loose';
import { saysClosed } from './notes';

const LONGEST_LUNCH = 120;

const LUNCH = /lunch/i;
const ONE_DAY = /christmas|boxing|new year|easter|good friday|bank holiday/i;

function readWeek(standard: unknown): Week {
  const days = readDays(standard);
  if (!days.some(Boolean)) return [];
  return days.map(day => {
    if (!day) return [];
    // Times that run backwards are a break only when there are hours for them to break.
    if (day.isUnreadable || (day.open.length === 0 && day.breaks.length > 0)) return null;
    return withoutBreaks(mergeSpans(day.open), day.breaks);
  });
}

/** An ISO date, with or without a time, or a British one. */
function dateAt(entry: unknown, name: string) {
  const date = textAt(entry, name)
    .replace(/^(\d\d)[/-](\d\d)[/-](\d{4})/, '$3-$2-$1')
    .slice(0, 10);
  return isIsoDate(date) && date >= '1900' && date < '2200' ? date : null;
}

const isLunchHour = ([span, ...others]: Span[]) =>
  !!span && others.length === 0 && span[1] - span[0] <= LONGEST_LUNCH;

function readVariation(entry: unknown): Variation {
  const note = uniq([
    ...textsAt(entry, 'Name'),
    ...textsAt(entry, 'Notes'),
    ...textsAt(entry),
  ]).join(': ');
  const from = dateAt(entry, 'StartDate');
  const to = dateAt(entry, 'EndDate') ?? (ONE_DAY.test(note) ? from : null);
  const isDated = !!(from ?? to);
  const isLunch = LUNCH.test(note);
  const days = readDays(entry).map(day =>
    day && isLunch && isLunchHour(day.open) ? { ...day, open: [], breaks: day.open } : day,
  );
  const common = { from, to, note: note || null };

  if (!days.some(Boolean)) {
    return {
      ...common,
      hours: saysClosed(note, isDated) ? WEEKDAYS.map(() => []) : [],
      breaks: [],
    };
  }
  return {
    ...common,
    // Seasonal hours with no dates can't be placed, so only their note is shown.
    hours: days.map(day => {
      if (!day || day.isUnreadable || !(isDated || isLunch)) return null;
      if (day.open.length > 0) return mergeSpans(day.open);
      return day.breaks.length > 0 || isLunch ? null : [];
    }),
    breaks: days.map(day => day?.breaks ?? null),
  };
}

export function readAvailability(entry: unknown): Pick<Branch, 'week' | 'variations'> {
  const standard = valuesAt(entry, 'Availability', 'StandardAvailability');
  const variations = [
    ...valuesAt(entry, 'Availability', 'NonStandardAvailability'),
    ...textsAt(entry, 'Note'),
    ...readDayNotes(standard),
  ]
    .map(readVariation)
    .filter(({ note, breaks }) => note ?? breaks.length > 0);
  return {
    week: readWeek(standard),
    // Where two overlap the first counts, so Christmas Eve goes before winter hours.
    variations: sortBy(variations, ({ from, to }) =>
      from && to ? daysBetween(from, to) : Infinity,
    ),
  };
}
