import { firstFeeAt } from '../../../domain/fees/quote';
import { FEE_FREE_MONTHS, type FeeTerms } from '../../../domain/fees/schedule';
import type { CurrentAccount } from '../../../domain/home/calls';
import { formatPence } from '../../../domain/money/format';
import { formatDate } from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import type { Transaction } from '../../../domain/transactions/model';

export function nextFeeLine({ account, nextFee, leaving }: CurrentAccount): string {
  const which = account.feeFreeUntil && !leaving.isPaying ? 'First' : 'Next';
  if (nextFee)
    return `${which} ${formatPence(nextFee.amountPence)} fee on ${formatDate(nextFee.dueOn)}`;
  return account.status === 'frozen' ? 'No fee while the account is frozen' : 'No fee is due';
}

/** The next fee, and on a line of its own each announced change to its price. */
export const feeLines = (current: CurrentAccount): string =>
  [nextFeeLine(current), ...current.priceSteps.slice(1).map(firstFeeAt)].join('\n');

/** Why an account that is past its free period, or never had one, pays the fee. */
export const whyFeeApplies = ({ feeFreeUntil }: FeeTerms): string =>
  feeFreeUntil
    ? `Your ${FEE_FREE_MONTHS} fee-free months ended on ${formatDate(feeFreeUntil)}.`
    : "You've had another account with us, and the fee-free period is only for new customers.";

export function whyCharged(
  { period, postedAt }: Transaction,
  current: CurrentAccount | null | undefined,
): string {
  if (!period)
    return 'This charge was on our price list that day. Charges like it apply in the fee-free period too.';
  return [
    current && whyFeeApplies(current.account),
    'We take the fee after each month, at the price on the day that the month began.',
    ukDate(postedAt) > period.to &&
      `This one was due on ${formatDate(period.to)}. We took it late, at no extra cost.`,
    current?.nextFee && `The next is due on ${formatDate(current.nextFee.dueOn)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
