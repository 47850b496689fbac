import { type IsoDate, plusMonths } from '../time/calendar';
import { feePeriods } from './periods';

export const FEE_FREE_MONTHS = 12;

export interface FeeTerms {
  openedAt: IsoDate;
  /** The last free day, or null when the account has no free period. */
  feeFreeUntil: IsoDate | null;
}

export const feeFreeUntil = (openedAt: IsoDate, internalSwitch: boolean): IsoDate | null =>
  internalSwitch ? null : plusMonths(openedAt, FEE_FREE_MONTHS);

export const feeDueDates = (terms: FeeTerms, through: IsoDate): IsoDate[] =>
  feePeriods(terms, through).map(({ to }) => to);

/** The last free day, while `date` is in the free period. */
export const freeUntilOn = (terms: FeeTerms, date: IsoDate): IsoDate | null =>
  terms.feeFreeUntil !== null && date <= terms.feeFreeUntil ? terms.feeFreeUntil : null;
