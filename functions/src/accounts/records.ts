import type { Account } from '../../../domain/accounts/model';
import type { Stoppable } from '../../../domain/accounts/stop';
import { notFound } from '../../../domain/core/refusal';
import type { PriceKnowledge } from '../../../domain/fees/accountPrices';
import type { DatedFee, FeeAccount } from '../../../domain/fees/billing';
import type { ExplainedWaivers } from '../../../domain/fees/paid';
import type { IsoDate } from '../../../domain/time/calendar';
import type { Instant } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { collectionAt, documentAt } from '../core/documents';
import type { UserRecord } from '../people/records';

/** The fee and the interest rate are read from what is published, so they are never stale. */
export interface AccountRecord
  extends
    Omit<Account, 'monthlyFeePence' | 'interestRateBps'>,
    FeeAccount,
    PriceKnowledge,
    Stoppable,
    ExplainedWaivers {
  ownerUserId: string;
  /** The ledger keeps these three, as it does the balances. */
  lastPostedAt: Instant;
  postedCount: number;
  pendingCount: number;
  /** A copy of the latest entries, which only ledger/recent.ts reads and makes. */
  recentJson?: string;
  /** The next day on which the fee job has anything to do here, or null if it never will. */
  reviewOn: IsoDate | null;
  /** The ids of the latest reminders sent. */
  reminded: string[];
  /** As of the last review, so that the ledger can warn without reading the price list. */
  nextFee?: DatedFee | null;
  /** When its third unpaid fee posted. Cleared once it is back to zero. */
  abandonedSince?: Instant | null;
  /** Orders the agents' list of accounts that are closing. */
  closingSince?: Instant | null;
  /** When the closing job next looks at it, or null if it has no reason to. */
  closingReviewAt?: Instant | null;
  /** How many times the closing job has begun to pay out its balance. */
  payOutCount?: number;
  /** The one payee that a savings account may pay. */
  nominatedPayeeId: string | null;
  /** The withdrawals to that payee that have not been rejected. Without it, the nomination stands. */
  nominatedBy?: string[] | null;
  /** The format of search words when it was opened. Missing on an account that 1.0.0 opened. */
  searchFormat?: 2;
}

/** How much of its daily limits an account has used on one UK day. */
export interface DayUsage {
  paidPence?: number;
  chequesPence?: number;
}

export const accounts = (bank: Bank) => collectionAt<AccountRecord>(bank, 'accounts');

/** One document for each number ever issued, which is what keeps them unique. */
export const accountNumbers = (bank: Bank) =>
  collectionAt<{ accountId: string }>(bank, 'accountNumbers');

export const usageOn = (bank: Bank, accountId: string, date: IsoDate) =>
  documentAt<DayUsage>(bank, `accounts/${accountId}/usage/${date}`);

/** Every account that the customer has had. */
export const allAccountIds = ({ accountIds, formerAccountIds = [] }: UserRecord): string[] => [
  ...Object.values(accountIds),
  ...formerAccountIds,
];

export function requireOwnAccount(user: UserRecord, accountId: string, what = 'account'): void {
  if (!allAccountIds(user).includes(accountId)) throw notFound(what);
}
