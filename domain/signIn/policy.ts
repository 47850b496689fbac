import { HOUR, MINUTE, SECOND } from '../time/clock';

export const CODE_LENGTH = 6;
export const CODE_LIFE = 5 * MINUTE;
export const CODE_TRIES = 3;
export const LOCK_OUT = 30 * MINUTE;

export const RESEND_AFTER = 30 * SECOND;

/** How many unanswered codes one mobile number is sent in a window, whoever asks for them. */
export const CODES_PER_NUMBER = { limit: 5, window: HOUR };

export const IDLE_LOCK = 5 * MINUTE;
export const IDLE_WARNING = 30 * SECOND;
export const KEEP_ALIVE_EVERY = 20 * SECOND;
