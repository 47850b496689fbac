import sum from 'lodash-es/sum';
import * as v from 'valibot';
import { holidaysSchema } from '../calendar/holidays';
import { formatOpensAt, openingAt, type Span } from '../calendar/opening';
import { count } from '../core/fields';
import { countOf } from '../text/words';
import { type IsoDate, plusDays, weekdayOf } from '../time/calendar';
import { DAY, HOUR, type Instant, MINUTE } from '../time/clock';
import { formatTime } from '../time/format';
import { ukDate, ukInstant } from '../time/ukTime';

const minuteOfDay = v.pipe(count, v.maxValue(DAY / MINUTE));

/** Null on a day when the desk stays shut. */
const dayHours = v.nullable(
  v.pipe(
    v.strictTuple([minuteOfDay, minuteOfDay]),
    v.check(([opens, closes]) => opens < closes, 'Each day must open before it closes'),
  ),
);

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export const DAY_KINDS = [...WEEKDAYS, 'holiday'] as const;

export const hoursSchema = v.strictObject(v.entriesFromList(DAY_KINDS, dayHours));

export const ALL_HOURS = v.parse(
  hoursSchema,
  Object.fromEntries(DAY_KINDS.map(day => [day, [0, DAY / MINUTE]])),
);

export const deskSchema = v.object({
  hours: hoursSchema,
  holidays: holidaysSchema,
  phone: v.string(),
  fraudPhone: v.string(),
  /** Left out when the fraud line keeps the desk's hours. */
  fraudHours: v.optional(hoursSchema),
  typicalReplyMs: v.nullable(count),
});

export type Desk = v.InferOutput<typeof deskSchema>;
type Timetable = Pick<Desk, 'hours' | 'holidays'>;

function spansOn({ hours, holidays }: Timetable, date: IsoDate): Span[] {
  const kind = date in holidays ? 'holiday' : WEEKDAYS[weekdayOf(date)];
  const span = kind && hours[kind];
  return span ? [span] : [];
}

/** "Open until 8pm" or "Closed until Mon 8am" */
export function deskStatus(timetable: Timetable, now: Instant): { open: boolean; label: string } {
  const at = (instant: Instant) => openingAt(date => spansOn(timetable, date), instant);
  const opening = at(now);
  if (opening.open) {
    const runsOn = at(opening.closesAt).open;
    return {
      open: true,
      label: runsOn ? 'Open now' : `Open until ${formatTime(opening.closesAt)}`,
    };
  }
  const { opensAt } = opening;
  return { open: false, label: opensAt ? `Closed until ${formatOpensAt(opensAt, now)}` : 'Closed' };
}

/** "Open 24 hours", or else as `deskStatus` words it. */
export function fraudLineHours({ fraudHours, ...desk }: Desk, now: Instant): string {
  const hours = fraudHours ?? desk.hours;
  const isAlwaysOpen = DAY_KINDS.every(day => hours[day]?.join() === ALL_HOURS[day]?.join());
  return isAlwaysOpen ? 'Open 24 hours' : deskStatus({ ...desk, hours }, now).label;
}

/** From a customer's first unanswered message to an agent's reply. */
export interface Wait {
  from: Instant;
  to: Instant;
}

export const WAITS_KEPT = 50;
const FEWEST_WAITS = 5;
const RECENT = 7 * DAY;

function openTimeIn(timetable: Timetable, { from, to }: Wait): number {
  const overlaps = [];
  for (let date = ukDate(from); date <= ukDate(to); date = plusDays(date, 1)) {
    for (const [opens, closes] of spansOn(timetable, date)) {
      overlaps.push(Math.min(to, ukInstant(date, closes)) - Math.max(from, ukInstant(date, opens)));
    }
  }
  return sum(overlaps.filter(overlap => overlap > 0));
}

/** The median of recent waits, counting open hours only. Null when there are too few to tell. */
export function typicalReplyMs(timetable: Timetable, waits: Wait[], now: Instant): number | null {
  const lengths = waits
    .filter(({ to }) => now - to <= RECENT)
    .map(wait => openTimeIn(timetable, wait))
    .sort((a, b) => a - b);
  return lengths.length < FEWEST_WAITS ? null : (lengths[Math.floor(lengths.length / 2)] ?? null);
}

/** "about 6 minutes" or "about 2 hours" */
export const formatReplyTime = (ms: number): string =>
  ms < 1.5 * HOUR
    ? `about ${countOf(Math.max(1, Math.round(ms / MINUTE)), 'minute')}`
    : `about ${countOf(Math.round(ms / HOUR), 'hour')}`;
