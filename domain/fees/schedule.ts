import { type IsoDate, plusMonths } from '../time/calendar';

export const FEE_FREE_MONTHS = 12;

export interface FeeTerms {
  openedAt: IsoDate;
  /** The last free day, or null when the account has no free period. */
  feeFreeUntil: IsoDate | null;
}

export const feeFreeUntil = (openedAt: IsoDate, internalSwitch: boolean): IsoDate | null =>
  internalSwitch ? null : plusMonths(openedAt, FEE_FREE_MONTHS);

/** Each date is counted from the opening day, so a short month never drags later ones forward. */
export function feeDueDates(terms: FeeTerms, through: IsoDate): IsoDate[] {
  const dates: IsoDate[] = [];
  for (let month = 1; ; month += 1) {
    const due = plusMonths(terms.openedAt, month);
    if (due > through) return dates;
    if (terms.feeFreeUntil === null || due > terms.feeFreeUntil) dates.push(due);
  }
}

/** The last free day, while `date` is in the free period. */
export const freeUntilOn = (terms: FeeTerms, date: IsoDate): IsoDate | null =>
  terms.feeFreeUntil !== null && date <= terms.feeFreeUntil ? terms.feeFreeUntil : null;
