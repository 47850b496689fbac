// The one rule for a balance that is too low, shared by the ledger, the fee job and the screens.
import { formatPence } from '../money/format';
import { type IsoDate, plusDays } from '../time/calendar';
import { formatDate } from '../time/format';
import type { DatedFee } from './billing';

const WARNING_DAYS = 3;

export const warningDayFor = (dueOn: IsoDate): IsoDate => plusDays(dueOn, -WARNING_DAYS);

export interface Shortfall {
  /** One amount that clears any debt and covers the fee too. */
  payInPence: number;
  isBelowZero: boolean;
  /** The fee that is nearly due and not covered, if there is one. */
  fee: DatedFee | null;
}

export function shortfallOf(
  availablePence: number,
  nextFee: DatedFee | null | undefined,
  today: IsoDate,
): Shortfall | null {
  const isUncovered =
    nextFee && availablePence < nextFee.amountPence && today >= warningDayFor(nextFee.dueOn);
  const fee = isUncovered ? nextFee : null;
  const payInPence = (fee?.amountPence ?? 0) - availablePence;
  return payInPence > 0 ? { payInPence, isBelowZero: availablePence < 0, fee } : null;
}

export function payInAdvice({ payInPence, isBelowZero, fee }: Shortfall): string {
  const aims = [
    isBelowZero && 'get back to zero',
    fee && `cover the fee due on ${formatDate(fee.dueOn)}`,
  ];
  const advice = `Pay in ${formatPence(payInPence)} to ${aims.filter(Boolean).join(' and ')}.`;
  return isBelowZero ? `${advice} There's no interest or penalty.` : advice;
}
