import type { RateLimit } from '../core/limits';
import { HOUR, MINUTE, SECOND } from '../time/clock';

export const CODE_LENGTH = 6;
export const CODE_LIFE = 5 * MINUTE;
export const CODE_TRIES = 3;
export const LOCK_OUT = 30 * MINUTE;

export const RESEND_AFTER = 30 * SECOND;

/** Codes sent to one mobile number that nobody has answered. */
export const CODES_PER_NUMBER: RateLimit = { most: 5, windowMs: HOUR, what: 'codes' };

/** Codes that someone with no session has had sent, to whichever numbers. */
export const CODES_PER_STRANGER: RateLimit = { most: 5, windowMs: HOUR, what: 'codes' };

export const IDLE_LOCK = 5 * MINUTE;
export const IDLE_WARNING = 30 * SECOND;
export const KEEP_ALIVE_EVERY = 20 * SECOND;

/** How many devices one customer can be signed in on. */
export const MOST_DEVICES = 10;
