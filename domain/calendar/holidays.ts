import * as v from 'valibot';
import { isoDate } from '../core/fields';
import { type IsoDate, plusDays, weekdayOf } from '../time/calendar';

/** Bank holidays: each one's name, by its date. With no nation named, England and Wales's. */
export const holidaysSchema = v.record(isoDate, v.string());

export type Holidays = v.InferOutput<typeof holidaysSchema>;

/** The nations and islands whose holidays are not those of England and Wales. */
export const nationalHolidaysSchema = v.object({
  scotland: holidaysSchema,
  northernIreland: holidaysSchema,
  isleOfMan: holidaysSchema,
  jersey: holidaysSchema,
  guernsey: holidaysSchema,
});

export const nationSchema = v.keyof(nationalHolidaysSchema);

export type NationalHolidays = v.InferOutput<typeof nationalHolidaysSchema>;
export type Nation = keyof NationalHolidays;

const SATURDAY = 5;

export function plusBusinessDays(from: IsoDate, days: number, holidays: Holidays): IsoDate {
  let date = from;
  let left = days;
  while (left > 0) {
    date = plusDays(date, 1);
    if (weekdayOf(date) < SATURDAY && !(date in holidays)) left -= 1;
  }
  return date;
}
