import memoize from 'lodash-es/memoize';
import { daysBetween, type IsoDate, plusDays, plusMonths } from '../time/calendar';
import type { FeeTerms } from './schedule';

const LONGEST_MONTH_DAYS = 31;

/** The days that one fee covers. It falls due on the last of them. */
export interface FeePeriod {
  from: IsoDate;
  to: IsoDate;
}

/**
 * An account's periods, by how many months after its opening day each ends. Counting from that day
 * means that a short month never drags later ones forward. Home asks for each period several times
 * over, so the latest account's are kept.
 */
const periodsOf = memoize((openedAt: IsoDate): ((month: number) => FeePeriod) => {
  periodsOf.cache.clear?.();
  return memoize((month: number) => ({
    from: plusDays(plusMonths(openedAt, month - 1), 1),
    to: plusMonths(openedAt, month),
  }));
});

/** The periods that fall due on or after `since`, without end. */
export function* feePeriodsFrom(
  { openedAt, feeFreeUntil }: FeeTerms,
  since: IsoDate,
): Generator<FeePeriod, never> {
  // Starting near `since` keeps an old account as quick to bill as a new one.
  const monthsGone = Math.floor(daysBetween(openedAt, since) / LONGEST_MONTH_DAYS);
  const periodAt = periodsOf(openedAt);
  for (let month = monthsGone; ; month += 1) {
    const { from, to } = periodAt(month);
    if (to >= since && to > (feeFreeUntil ?? openedAt)) yield { from, to };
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
