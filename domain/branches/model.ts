import * as v from 'valibot';
import { holidaysSchema, nationalHolidaysSchema } from '../calendar/holidays';
import { count, isoDate } from '../core/fields';

export const SERVICES = [
  'counter',
  'businessCounter',
  'cashMachine',
  'depositMachine',
  'nightSafe',
  'travelMoney',
  'meetingRooms',
  'wifi',
  'parking',
] as const;

export const ACCESS = [
  'stepFree',
  'hearingLoop',
  'automaticDoors',
  'lowCounter',
  'talkingCashMachine',
] as const;

export const FEATURES = [...SERVICES, ...ACCESS];

export type Feature = (typeof FEATURES)[number];

const knownText = v.nullable(v.string());

/** Each day's spans, Monday first. A day that the file does not settle is null. */
const weekSchema = v.array(v.nullable(v.array(v.tuple([count, count]))));

export type Week = v.InferOutput<typeof weekSchema>;

/** A departure from the usual week that the file itself announces. Both dates are included. */
const variationSchema = v.object({
  from: v.nullable(isoDate),
  to: v.nullable(isoDate),
  note: knownText,
  hours: weekSchema,
  breaks: weekSchema,
});

export type Variation = v.InferOutput<typeof variationSchema>;

export const branchSchema = v.object({
  id: v.string(),
  name: v.string(),
  /** The lines before the town, joined by commas. */
  address: knownText,
  town: knownText,
  county: knownText,
  postcode: knownText,
  point: v.nullable(v.tuple([v.number(), v.number()])),
  phone: knownText,
  week: weekSchema,
  variations: v.array(variationSchema),
  features: v.array(v.picklist(FEATURES)),
});

export type Branch = v.InferOutput<typeof branchSchema>;

/** An agent's closure. Both dates are included, and one with no last day is for good. */
const closureSchema = v.object({
  branchId: v.string(),
  from: isoDate,
  to: v.nullable(isoDate),
  reason: v.string(),
});

export type Closure = v.InferOutput<typeof closureSchema>;

/**
 * Closures and bank holidays. They are stored apart from the branch file, so a new file keeps them.
 */
export const calendarSchema = v.object({
  closures: v.array(closureSchema),
  holidays: holidaysSchema,
  /** Missing from a copy that release 1.0.0 saved, until the phone is next online. */
  nationalHolidays: v.optional(nationalHolidaysSchema),
});

export type BranchCalendar = v.InferOutput<typeof calendarSchema>;

export interface Directory {
  branches: Branch[];
  calendar: BranchCalendar;
}
