import type { Auth } from 'firebase-admin/auth';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { IsoDate } from '../../../domain/time/calendar';
import type { Clock, Instant } from '../../../domain/time/clock';
import { ukDate } from '../../../domain/time/ukTime';
import type { Providers } from './providers';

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
  /** Extra writes for every commit. An agent's call leaves its audit record this way. */
  inEveryCommit?: (tx: Transaction) => void;
  /** Reads the tally that a transaction counts against if it writes. A call's limit sets this. */
  tallyOfChanges?: (tx: Transaction) => Promise<{ count(tx: Transaction): unknown }>;
}

export const today = (bank: Bank): IsoDate => ukDate(bank.clock.now());
