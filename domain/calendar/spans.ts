import sortBy from 'lodash-es/sortBy';
import { formatTimeOfDay } from '../time/format';
import type { Span } from './opening';

export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** In order, with those that touch or overlap made one. */
export function mergeSpans(spans: Span[]): Span[] {
  const merged: Span[] = [];
  for (const [opens, closes] of sortBy(spans, ([start]) => start)) {
    const last = merged.at(-1);
    if (last && opens <= last[1]) last[1] = Math.max(last[1], closes);
    else merged.push([opens, closes]);
  }
  return merged;
}

export const withoutBreaks = (spans: Span[], breaks: Span[]): Span[] =>
  breaks.reduce(
    (left, [starts, ends]) =>
      left
        .flatMap(([opens, closes]): Span[] => [
          [opens, Math.min(closes, starts)],
          [Math.max(opens, ends), closes],
        ])
        .filter(([opens, closes]) => opens < closes),
    spans,
  );

/** "9am to 12pm, 1pm to 5pm", "Closed" or "Not known" */
export function formatSpans(spans: Span[] | null): string {
  if (!spans) return 'Not known';
  return spans.map(span => span.map(formatTimeOfDay).join(' to ')).join(', ') || 'Closed';
}

/** "Mon to Fri: 9am to 5pm; Sat to Sun: Closed" */
export function formatWeek(week: (Span[] | null)[]): string {
  const runs: { first: string; last?: string; hours: string }[] = [];
  WEEKDAYS.forEach((day, weekday) => {
    const hours = formatSpans(week[weekday] ?? null);
    const run = runs.at(-1);
    if (run?.hours === hours) run.last = day;
    else runs.push({ first: day, hours });
  });
  return runs
    .map(({ first, last, hours }) => `${last ? `${first} to ${last}` : first}: ${hours}`)
    .join('; ');
}
