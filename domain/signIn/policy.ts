import type { RateLimit } from '../core/limits';
import { DAY, HOUR, MINUTE, SECOND } from '../time/clock';

export const CODE_LENGTH = 6;
export const CODE_LIFE = 5 * MINUTE;
export const CODE_TRIES = 3;
export const LOCK_OUT = 30 * MINUTE;

export const RESEND_AFTER = 30 * SECOND;

const codesAnHour = (most: number): RateLimit => ({ most, windowMs: HOUR, what: 'codes' });

/**
 * Unanswered codes sent to one mobile number. Each kind is counted apart, so that using up one never
 * blocks another.
 */
export const CODES_PER_NUMBER = {
  signIn: codesAnHour(5),
  unlock: codesAnHour(5),
  /** For payments and other changes in an open session, where people often think again. */
  confirm: codesAnHour(20),
  /** For someone with no session, who can type any number. */
  stranger: codesAnHour(5),
};

export type CodeKind = keyof typeof CODES_PER_NUMBER;

/** Codes that people with no session have had sent, to whichever numbers. */
export const CODES_FOR_STRANGERS = {
  perCaller: codesAnHour(5),
  /** Several applicants can share a mobile network's address. */
  perAddress: codesAnHour(20),
  wholeBank: { ...codesAnHour(500), what: 'people applying', shards: 5 },
};

export const IDLE_LOCK = 5 * MINUTE;
export const IDLE_WARNING = 30 * SECOND;
export const KEEP_ALIVE_EVERY = 20 * SECOND;

/** However busy a session is, it locks this long after it was opened. */
export const LONGEST_UNLOCKED = HOUR;

/** A session ends once it has gone unused for this long. */
export const UNUSED_SESSION_LIFE = 90 * DAY;

/** How many devices one customer can be signed in on. */
export const MOST_DEVICES = 10;

/** How long a typed password stands, which is long enough to ask for a second code. */
export const PASSWORD_PROOF_LIFE = 10 * MINUTE;

/** For this long from the alert of a password reset, a payee who is newer than this can't be paid. */
export const WAIT_AFTER_RESET = DAY;

/** Biometrics open the offline cache for this long after the bank last answered the session. */
export const OFFLINE_UNLOCK_FOR = 7 * DAY;
