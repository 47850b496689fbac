import { type IsoDate, plusDays } from '../time/calendar';
import { type DatedRates, ratesOn } from './rates';

/** A day earns its balance times its rate in these parts of a penny. Leap years divide by 365 too. */
const PARTS_PER_PENNY = BigInt(10_000 * 365);

/** How far a savings account's interest has been paid. */
export interface Accrual {
  unpaidFrom: IsoDate;
  /** The balance as that day began. */
  openingPence: number;
  /** Parts of a penny earned before it, which the next payment picks up. */
  carriedParts: number;
}

/** The interest on each day's closing balance up to and including `to`, and the next `Accrual`. */
export function accrue(
  { unpaidFrom, openingPence, carriedParts }: Accrual,
  to: IsoDate,
  closingOn: (date: IsoDate) => number | undefined,
  rates: DatedRates[],
): { amountPence: number; next: Accrual } {
  let balance = openingPence;
  let parts = BigInt(carriedParts);
  for (let date = unpaidFrom; date <= to; date = plusDays(date, 1)) {
    balance = closingOn(date) ?? balance;
    parts += BigInt(balance) * BigInt(ratesOn(rates, date).savingsRateBps);
  }
  return {
    amountPence: Number(parts / PARTS_PER_PENNY),
    next: {
      unpaidFrom: plusDays(to, 1),
      openingPence: balance,
      carriedParts: Number(parts % PARTS_PER_PENNY),
    },
  };
}
