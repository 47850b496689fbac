import { daysBetween, type IsoDate, plusDays, plusMonths } from '../time/calendar';
import type { FeeTerms } from './schedule';

const LONGEST_MONTH_DAYS = 31;

/** The days that one fee covers. It falls due on the last of them. */
export interface FeePeriod {
  from: IsoDate;
  to: IsoDate;
}

/**
 * The periods that fall due on or after `since`, without end. Each is counted from the opening day,
 * so that a short month never drags later ones forward.
 */
export function* feePeriodsFrom(
  { openedAt, feeFreeUntil }: FeeTerms,
  since: IsoDate,
): Generator<FeePeriod, never> {
  // Starting near `since` keeps an old account as quick to bill as a new one.
  const monthsGone = Math.floor(daysBetween(openedAt, since) / LONGEST_MONTH_DAYS);
  let previousEnd = plusMonths(openedAt, monthsGone - 1);
  for (let month = monthsGone; ; month += 1) {
    const to = plusMonths(openedAt, month);
    if (to >= since && to > (feeFreeUntil ?? openedAt))
      yield { from: plusDays(previousEnd, 1), to };
    previousEnd = to;
  }
}

export function feePeriods(terms: FeeTerms, through: IsoDate, since = terms.openedAt): FeePeriod[] {
  const periods: FeePeriod[] = [];
  for (const period of feePeriodsFrom(terms, since)) {
    if (period.to > through) break;
    periods.push(period);
  }
  return periods;
}

/** The first period that falls due after `date`. */
export const feePeriodAfter = (terms: FeeTerms, date: IsoDate): FeePeriod =>
  feePeriodsFrom(terms, plusDays(date, 1)).next().value;
