// The one rule for the monthly fee that a person will pay, and from when.
import { formatPence } from '../money/format';
import type { IsoDate } from '../time/calendar';
import { formatDate } from '../time/format';
import {
  comingFees,
  type DatedFee,
  type FeeAccount,
  feesAhead,
  newFeeAccount,
  totalOfFees,
} from './billing';
import type { PriceVersion } from './prices';

/**
 * The next fee, then the first one at each announced price. A price that applies only to free or
 * waived months is never paid, and is left out. A freeze may end, so it hides no future price.
 */
export function priceSteps(
  account: FeeAccount,
  prices: PriceVersion[],
  today: IsoDate,
): DatedFee[] {
  const lastChange = prices.at(-1)?.effectiveFrom ?? today;
  const steps: DatedFee[] = [];
  for (const { from, to, amountPence, exemption } of feesAhead(account, prices)) {
    if (exemption === 'waived' || (exemption && to <= today)) continue;
    if (amountPence !== steps.at(-1)?.amountPence) steps.push({ dueOn: to, amountPence });
    if (from >= lastChange) break;
  }
  return steps;
}

/** For someone whose account opens today. */
export const newcomerSteps = (prices: PriceVersion[], today: IsoDate, internalSwitch: boolean) =>
  priceSteps(newFeeAccount(today, internalSwitch), prices, today);

/** What the first twelve months cost an account that opens today with no free period. */
export const firstYearPence = (prices: PriceVersion[], today: IsoDate): number =>
  totalOfFees(comingFees(newFeeAccount(today, true), prices, 12));

/** "Your first £7.50 fee is on 9 Sep 2026" */
export const firstFeeAt = ({ amountPence, dueOn }: DatedFee): string =>
  amountPence > 0
    ? `Your first ${formatPence(amountPence)} fee is on ${formatDate(dueOn)}`
    : `From ${formatDate(dueOn)}, there is no fee to pay`;

/** "£6.50 a month." and a sentence for each change after that. */
export const quoteOf = ([first, ...later]: DatedFee[]): string =>
  `${[`${formatPence(first?.amountPence ?? 0)} a month`, ...later.map(firstFeeAt)].join('. ')}.`;
