/** Milliseconds since 1970 UTC: the one form that a moment takes, stored or sent. */
export type Instant = number;

export interface Clock {
  now(): Instant;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const systemClock: Clock = { now: () => Date.now() };
