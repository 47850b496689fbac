import type { Account } from '../accounts/model';
import { statusAtStartOf, type StatusChange } from '../accounts/status';
import { type IsoDate, plusMonths } from '../time/calendar';
import { type FeePeriod, feePeriods } from './periods';
import { pricesOn, type PriceVersion } from './prices';
import type { FeeTerms } from './schedule';

export const MOST_FEES_WAIVED = 12;

/** What the fee rules need to know of an account. */
export interface FeeAccount extends FeeTerms, Pick<Account, 'status' | 'availablePence'> {
  statusChanges: StatusChange[];
  /** When the earliest unsettled period falls due, or null if no fee ever will. */
  nextFeeOn: IsoDate | null;
  /** The due date of the last waived period. Every unsettled one up to it is waived. */
  waivedThrough: IsoDate | null;
  hasPaidFee: boolean;
}

export interface Fee extends FeePeriod {
  amountPence: number;
  /** Why it is not charged, if it isn't. */
  excuse: 'waived' | 'frozen' | null;
}

function excuseFor({ waivedThrough, statusChanges }: FeeAccount, dueOn: IsoDate): Fee['excuse'] {
  if (waivedThrough && dueOn <= waivedThrough) return 'waived';
  return statusAtStartOf(statusChanges, dueOn) === 'frozen' ? 'frozen' : null;
}

/** The periods due by `through`, less those already settled, each at its first day's price. */
export function unsettledFees(
  account: FeeAccount,
  prices: PriceVersion[],
  through: IsoDate,
): Fee[] {
  const { nextFeeOn } = account;
  if (!nextFeeOn) return [];
  return feePeriods(account, through)
    .filter(period => period.to >= nextFeeOn)
    .map(period => ({
      ...period,
      amountPence: pricesOn(prices, period.from).monthlyFeePence,
      excuse: excuseFor(account, period.to),
    }));
}

/** The next `count` unsettled periods. */
export const comingFees = (account: FeeAccount, prices: PriceVersion[], count: number): Fee[] =>
  account.nextFeeOn
    ? unsettledFees(account, prices, plusMonths(account.nextFeeOn, count)).slice(0, count)
    : [];

export const isPayable = (fee: Fee): boolean => fee.excuse === null && fee.amountPence > 0;

/** The next fee that will really be taken, as things stand. */
export const nextPayableFee = (account: FeeAccount, prices: PriceVersion[]): Fee | undefined =>
  comingFees(account, prices, MOST_FEES_WAIVED + 1).find(isPayable);
