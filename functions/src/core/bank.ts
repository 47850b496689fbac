import type { Auth } from 'firebase-admin/auth';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { IsoDate } from '../../../domain/time/calendar';
import type { Clock, Instant } from '../../../domain/time/clock';
import { ukDate } from '../../../domain/time/ukTime';
import type { CombinedRead } from './documents';
import type { Providers } from './providers';

/** Money that a transaction moves into or out of a customer's account. */
export interface Movement {
  userId: string;
  direction: 'in' | 'out';
  amountPence: number;
}

/** `change` holds what the work returned. It is null if the work wrote nothing, or refused. */
type LastCheck = (moved: Movement[], change: { result: unknown } | null) => void;

/**
 * Runs as a transaction starts, where it can read. It may give a second check, which runs just before
 * the commit and can add to it. Either can throw, and then nothing is changed.
 */
export type CommitGuard = (tx: Transaction) => Promise<void> | Promise<LastCheck>;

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
  /** Checks that every transaction must pass. `withCommitGuard` adds one. */
  guards?: CommitGuard[];
  /** Throws if the caller is no longer admitted. It joins the first read of every transaction. */
  recheck?: CombinedRead<void>;
  /** Extra writes for every commit. An agent's call leaves its audit record this way. */
  inEveryCommit?: (tx: Transaction) => void;
  /** Reads the tally that a transaction counts against if it writes. A call's limit sets this. */
  tallyOfChanges?: (tx: Transaction) => Promise<{ count(tx: Transaction): unknown }>;
}

export const today = (bank: Bank): IsoDate => ukDate(bank.clock.now());
