import type { Auth } from 'firebase-admin/auth';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { IsoDate } from '../../../domain/time/calendar';
import type { Clock, Instant } from '../../../domain/time/clock';
import { ukDate } from '../../../domain/time/ukTime';
import type { Providers } from './providers';

/** Money that a transaction moves into or out of a customer's account. */
export interface Movement {
  userId: string;
  direction: 'in' | 'out';
  amountPence: number;
}

/** What a transaction's work has done. */
interface Commit {
  moved: Movement[];
  /** Holds what the work returned. It is null if the work wrote nothing, or refused. */
  change: { result: unknown } | null;
}

interface HookSteps {
  /** Runs only if the work writes something. It can write too. */
  beforeFirstWrite?(): void;
  /** Runs once the work is done, in the order that the hooks were added. It can write, but not read. */
  beforeCommit?(commit: Commit): unknown;
  afterCommit?(): void;
}

/**
 * Applies a rule to every transaction of a call, such as its rate limit or its audit record. It runs
 * as each one starts, where it can read. If it or one of its steps throws, nothing is changed.
 */
export type TransactionHook = (tx: Transaction) => HookSteps | Promise<HookSteps>;

/** All that handlers and jobs can reach. An entry point hands it in. */
export interface Bank extends Providers {
  db: Firestore;
  auth: Auth;
  /** For business dates: postings, fees, limits and opening hours. */
  clock: Clock;
  /** For codes, lock-outs, sessions and rate limits. */
  securityClock: Clock;
  /** When a job must take no more work, on the security clock. */
  stopAt?: Instant;
  /** `withHook` adds one. */
  hooks?: TransactionHook[];
}

export const today = (bank: Bank): IsoDate => ukDate(bank.clock.now());
