import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { DAY } from './clock';

/** A UK calendar date, `YYYY-MM-DD`. Dates in this form compare and sort as strings. */
export type IsoDate = string;

/** A UK calendar month, `YYYY-MM`. */
export type IsoMonth = string;

/**
 * Midnight in the host's zone. Dates are printed in that zone too, so it cancels out. `parseISO`
 * gives the same, but is many times slower, and Home works out hundreds of dates.
 */
export const toDate = (date: IsoDate): Date => new Date(`${date}T00:00:00`);

const print = (date: Date): IsoDate => formatISO(date, { representation: 'date' });

export const isIsoDate = (text: string): boolean =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));

export const plusDays = (date: IsoDate, days: number): IsoDate =>
  print(addDays(toDate(date), days));

/** A month that is too short gives its last day. */
export const plusMonths = (date: IsoDate, months: number): IsoDate =>
  print(addMonths(toDate(date), months));

/** A date with no time is parsed as midnight UTC, where every day is the same length. */
export const daysBetween = (from: IsoDate, to: IsoDate): number =>
  (Date.parse(to) - Date.parse(from)) / DAY;

/** 0 is Monday and 6 is Sunday. */
export const weekdayOf = (date: IsoDate): number => (new Date(date).getUTCDay() + 6) % 7;

export const monthOf = (date: IsoDate): IsoMonth => date.slice(0, 7);

export const firstDayOf = (month: IsoMonth): IsoDate => `${month}-01`;

export const lastDayOf = (month: IsoMonth): IsoDate =>
  plusDays(plusMonths(firstDayOf(month), 1), -1);

export const monthAfter = (month: IsoMonth, months = 1): IsoMonth =>
  monthOf(plusMonths(firstDayOf(month), months));
