import { DAY, HOUR, MINUTE } from '../time/clock';

/** At most `most` in any `windowMs`. */
export interface RateLimit {
  most: number;
  windowMs: number;
  /** Ends the refusal's "That's too many …". */
  what: string;
  /**
   * Set this for a count that unrelated callers share, such as one for the whole bank. It is split
   * over this many documents, each with an equal part of `most`, so that callers rarely lock the
   * same one. `most` is never passed, but refusals begin a little before it.
   */
  shards?: number;
}

export interface CallLimit extends RateLimit {
  /**
   * - calls: every call counts, before its handler runs. Use it where asking is what costs.
   * - changes: a call counts in the commit that it writes. A repeat writes nothing, so it gets its
   *   first answer even at the limit. Use it for every instruction that the app may send again.
   */
  counts: 'calls' | 'changes';
}

/** What a call can name as its `limit`. Each caller has a count of their own for each call. */
export const CALL_LIMITS = {
  // The window is short because failed texts count too, and an SMS outage must not lock anyone out
  // for long.
  codes: { most: 30, windowMs: 10 * MINUTE, what: 'codes', counts: 'calls' },
  passwordChanges: { most: 10, windowMs: HOUR, what: 'password changes', counts: 'calls' },
  nameChecks: { most: 60, windowMs: HOUR, what: 'name checks', counts: 'calls' },
  payments: { most: 200, windowMs: HOUR, what: 'payments', counts: 'calls' },
  messages: { most: 30, windowMs: MINUTE, what: 'messages', counts: 'changes' },
  complaints: { most: 30, windowMs: HOUR, what: 'complaints', counts: 'changes' },
  reports: { most: 200, windowMs: HOUR, what: 'reports', counts: 'changes' },
  lostPhones: { most: 10, windowMs: HOUR, what: 'reports', counts: 'changes' },
  closings: { most: 20, windowMs: DAY, what: 'requests to close', counts: 'changes' },
  cheques: { most: 60, windowMs: HOUR, what: 'cheques', counts: 'changes' },
  applications: { most: 20, windowMs: DAY, what: 'applications', counts: 'changes' },
  answers: { most: 30, windowMs: HOUR, what: 'answers', counts: 'changes' },
  detailChanges: { most: 10, windowMs: DAY, what: 'changes to your details', counts: 'changes' },
  agentUpdates: { most: 600, windowMs: HOUR, what: 'updates to customers', counts: 'changes' },
  // Firebase Auth is changed outside any commit, so these must be counted first.
  loginChanges: { most: 600, windowMs: HOUR, what: 'changes to sign-ins', counts: 'calls' },
} as const satisfies Record<string, CallLimit>;
