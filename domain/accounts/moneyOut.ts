import { Refusal } from '../core/refusal';
import { formatPence, formatPrice } from '../money/format';
import type { Account } from './model';
import { requireActive } from './status';
import { requireNotStopped, type Stoppable } from './stop';

export interface DailyAllowance {
  limitPence: number;
  paidTodayPence: number;
}

interface Outgoing {
  /** These two are known once it is being posted. */
  cause?: string;
  causeId?: string;
  amountPence: number;
  /** Counts against the balance, but not against the daily limit. */
  feePence?: number;
  /** Left out for money that the daily limit does not cover, such as a move to savings. */
  allowance?: DailyAllowance;
}

export const allowanceLeft = ({ limitPence, paidTodayPence }: DailyAllowance): number =>
  Math.max(0, limitPence - paidTodayPence);

function requireWithin(allowance: DailyAllowance, amountPence: number): void {
  const { limitPence } = allowance;
  const remainingPence = allowanceLeft(allowance);
  if (amountPence <= remainingPence) return;
  throw new Refusal(
    'over_limit',
    `That's over your ${formatPrice(limitPence)} daily limit. You have ${formatPence(remainingPence)} remaining today, and it starts again at midnight, UK time.`,
    { remainingPence, limitPence },
  );
}

/**
 * Decides whether money may leave an account. The ledger asks it of every debit but the bank's own
 * charges, so no caller can get round it. A payment also asks early, to refuse before a code is sent.
 */
export function requireMayLeave(
  account: Pick<Account, 'status' | 'closing' | 'availablePence'> & Stoppable,
  { cause, causeId, amountPence, feePence = 0, allowance }: Outgoing,
): void {
  // A rejected payment that was paid after all has already left the bank, so a freeze or a stop can't
  // hold it back.
  if (cause !== 'latePayment') {
    // A closing account starts nothing new, but it pays out.
    const isPayOut = !!causeId && causeId === account.closing?.paymentId;
    requireActive(isPayOut ? { status: account.status } : account);
    requireNotStopped(account);
  }
  if (allowance) requireWithin(allowance, amountPence);
  const { availablePence } = account;
  if (amountPence + feePence <= availablePence) return;
  const what =
    feePence > 0 ? `for this payment and its ${formatPrice(feePence)} fee` : 'in the account';
  throw new Refusal(
    'insufficient_funds',
    `There isn't enough ${what}. You have ${formatPence(availablePence)} available.`,
    { availablePence, feePence },
  );
}
