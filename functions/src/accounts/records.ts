import type { Account } from '../../../domain/accounts/model';
import { notFound } from '../../../domain/contract/refusal';
import type { FeeState } from '../../../domain/fees/nextFee';
import type { IsoDate } from '../../../domain/time/calendar';
import type { Instant } from '../../../domain/time/clock';
import type { Bank } from '../core/bank';
import { collectionAt, documentAt } from '../core/documents';
import type { UserRecord } from '../people/records';

export interface AccountRecord extends Account, FeeState {
  ownerUserId: string;
  /** The ledger keeps these three, as it does the balances. */
  lastPostedAt: Instant;
  postedCount: number;
  pendingCount: number;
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

export function requireOwnAccount(user: UserRecord, accountId: string, what = 'account'): void {
  if (!Object.values(user.accountIds).includes(accountId)) throw notFound(what);
}
