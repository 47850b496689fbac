import * as v from 'valibot';
import { id, instant, isoDate } from '../core/fields';
import type { Preferences } from '../people/preferences';
import { type IsoDate, plusDays } from '../time/calendar';
import type { Instant } from '../time/clock';
import { ukDate, ukInstant } from '../time/ukTime';
import { linkSchema } from './link';

const contentSchema = v.object({
  /** The same cause always gives the same id. It need only be unique for one customer. */
  id,
  topic: v.picklist(['account', 'applications', 'fees', 'payments', 'prices']),
  title: v.string(),
  body: v.string(),
  link: v.optional(linkSchema),
  /** It tells the customer that they can leave, so the inbox shows the way beneath it. */
  offersClosing: v.optional(v.boolean()),
});

export const noticeSchema = v.object({
  ...contentSchema.entries,
  raisedAt: instant,
  unread: v.boolean(),
});

/** A notice that is known ahead, so that a phone can show it while the app is closed. */
export const comingNoticeSchema = v.object({ ...contentSchema.entries, on: isoDate });

export type NoticeContent = v.InferOutput<typeof contentSchema>;
export type Notice = v.InferOutput<typeof noticeSchema>;
export type ComingNotice = v.InferOutput<typeof comingNoticeSchema>;
export type Topic = Notice['topic'];

const SWITCHES: Record<Topic, keyof Preferences | null> = {
  account: null,
  applications: 'notifyApplications',
  fees: 'notifyFees',
  payments: 'notifyPayments',
  prices: null,
};

/** Whether a notice should also be a notification. It reaches the inbox either way. */
export function isWanted({ topic }: NoticeContent, preferences: Preferences): boolean {
  const name = SWITCHES[topic];
  return name === null || preferences[name];
}

/** The time at which a day's texts and reminders start to go, so that midnight's jobs wake nobody. */
export const morningOf = (date: IsoDate): Instant => ukInstant(date, 8 * 60);

const eveningOf = (date: IsoDate): Instant => ukInstant(date, 21 * 60);

/** `now` between 8am and 9pm UK time, and otherwise the next 8am. */
export function nextWakingMoment(now: Instant): Instant {
  const date = ukDate(now);
  return now < eveningOf(date) ? Math.max(now, morningOf(date)) : morningOf(plusDays(date, 1));
}
