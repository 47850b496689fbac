import type { Account } from '../accounts/model';
import { STATUS_WORDS } from '../accounts/status';
import { Refusal } from '../contract/refusal';
import { formatPence, formatPrice } from '../money/format';
import type { Payment } from './model';

export function requireActive({ status }: Pick<Account, 'status'>): void {
  if (status === 'active') return;
  const { state, meaning } = STATUS_WORDS[status];
  throw new Refusal('account_inactive', `Your account is ${state}. ${meaning}`);
}

interface Means {
  account: Pick<Account, 'status' | 'availablePence'>;
  limitPence: number;
  paidTodayPence: number;
}

/** The fee counts against the balance, but not against the daily limit. */
export function requirePayable(
  { amountPence, feePence }: Pick<Payment, 'amountPence' | 'feePence'>,
  { account, limitPence, paidTodayPence }: Means,
): void {
  requireActive(account);
  const remainingPence = Math.max(0, limitPence - paidTodayPence);
  if (amountPence > remainingPence) {
    throw new Refusal(
      'over_limit',
      `That's over your ${formatPrice(limitPence)} daily limit. You have ${formatPence(remainingPence)} remaining today, and it starts again at midnight, UK time.`,
      { remainingPence, limitPence },
    );
  }
  const { availablePence } = account;
  if (amountPence + feePence > availablePence) {
    const withFee = feePence > 0 ? ` and its ${formatPrice(feePence)} fee` : '';
    throw new Refusal(
      'insufficient_funds',
      `There isn't enough for this payment${withFee}. You have ${formatPence(availablePence)} available.`,
      { availablePence, feePence },
    );
  }
}
