import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** A UK calendar date, `YYYY-MM-DD`. Dates in this form compare and sort as strings. */
export type IsoDate = string;

/** A UK calendar month, `YYYY-MM`. */
export type IsoMonth = string;

// Dates are parsed and printed in the same zone, so the host's zone cancels out.
const print = (date: Date): IsoDate => formatISO(date, { representation: 'date' });

export const isIsoDate = (text: string): boolean =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));

export const plusDays = (date: IsoDate, days: number): IsoDate =>
  print(addDays(parseISO(date), days));

/** A month that is too short gives its last day. */
export const plusMonths = (date: IsoDate, months: number): IsoDate =>
  print(addMonths(parseISO(date), months));

export const daysBetween = (from: IsoDate, to: IsoDate): number =>
  differenceInCalendarDays(parseISO(to), parseISO(from));

/** 0 is Monday and 6 is Sunday. */
export const weekdayOf = (date: IsoDate): number => (new Date(date).getUTCDay() + 6) % 7;

export const monthOf = (date: IsoDate): IsoMonth => date.slice(0, 7);

export const firstDayOf = (month: IsoMonth): IsoDate => `${month}-01`;

export const lastDayOf = (month: IsoMonth): IsoDate =>
  plusDays(plusMonths(firstDayOf(month), 1), -1);

export const monthAfter = (month: IsoMonth, months = 1): IsoMonth =>
  monthOf(plusMonths(firstDayOf(month), months));
