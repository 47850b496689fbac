import { type IsoDate, plusDays, plusMonths } from '../time/calendar';
import { FEE_FREE_MONTHS, feeDueDates, type FeeTerms } from './schedule';

/** The days that one fee covers. It falls due on the last of them. */
export interface FeePeriod {
  from: IsoDate;
  to: IsoDate;
}

export function feePeriods(terms: FeeTerms, through: IsoDate): FeePeriod[] {
  const dueDates = feeDueDates(terms, through);
  return dueDates.map((to, n) => ({
    from: plusDays(dueDates[n - 1] ?? terms.feeFreeUntil ?? terms.openedAt, 1),
    to,
  }));
}

/** The first period that falls due after `date`. */
export function feePeriodAfter(terms: FeeTerms, date: IsoDate): FeePeriod {
  const farEnough = plusMonths(date > terms.openedAt ? date : terms.openedAt, FEE_FREE_MONTHS + 2);
  const period = feePeriods(terms, farEnough).find(({ to }) => to > date);
  if (!period) throw new Error(`No fee period follows ${date}`);
  return period;
}
