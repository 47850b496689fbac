import sum from 'lodash-es/sum';
import * as v from 'valibot';
import type { Account } from '../accounts/model';
import { statusAtStartOf, type StatusChange } from '../accounts/status';
import { isoDate, pence } from '../core/fields';
import { type IsoDate, plusDays } from '../time/calendar';
import { type FeePeriod, feePeriodAfter, feePeriods, feePeriodsFrom } from './periods';
import { pricesOn, type PriceVersion } from './prices';
import { feeFreeUntil, type FeeTerms } from './schedule';

export const MOST_FEES_WAIVED = 12;

/** What the fee rules need to know of an account. */
export interface FeeAccount
  extends FeeTerms, Pick<Account, 'status' | 'availablePence' | 'closing' | 'closingNotice'> {
  statusChanges: StatusChange[];
  /** When the earliest unsettled period falls due, or null if no fee ever will. */
  nextFeeOn: IsoDate | null;
  /** The due date of the last waived period. Every unsettled one up to it is waived. */
  waivedThrough: IsoDate | null;
  hasPaidFee: boolean;
}

/** A current account on the day that it opens. */
export function newFeeAccount(openedAt: IsoDate, internalSwitch: boolean): FeeAccount {
  const terms = { openedAt, feeFreeUntil: feeFreeUntil(openedAt, internalSwitch) };
  return {
    ...terms,
    status: 'active',
    statusChanges: [],
    availablePence: 0,
    nextFeeOn: feePeriodAfter(terms, openedAt).to,
    waivedThrough: null,
    hasPaidFee: false,
  };
}

export const datedFeeSchema = v.object({ dueOn: isoDate, amountPence: pence });

export type DatedFee = v.InferOutput<typeof datedFeeSchema>;

export interface Fee extends FeePeriod {
  amountPence: number;
  /** Why it is not charged, if it isn't. */
  exemption: 'waived' | 'frozen' | null;
}

/**
 * No fee falls due after the day that closing begins. Such periods stay unsettled, so that they
 * become due if the closing is called off.
 */
export const isAfterClosing = ({ closing, closingNotice }: FeeAccount, dueOn: IsoDate): boolean =>
  dueOn > (closing?.startedOn ?? closingNotice?.closesOn ?? dueOn);

function exemptionFor(
  { waivedThrough, statusChanges }: FeeAccount,
  dueOn: IsoDate,
): Fee['exemption'] {
  if (waivedThrough && dueOn <= waivedThrough) return 'waived';
  return statusAtStartOf(statusChanges, dueOn) === 'frozen' ? 'frozen' : null;
}

/** A period costs the price in force on its first day. */
const feeFor = (account: FeeAccount, prices: PriceVersion[], period: FeePeriod): Fee => ({
  ...period,
  amountPence: pricesOn(prices, period.from).monthlyFeePence,
  exemption: exemptionFor(account, period.to),
});

/** The periods due by `through`, less those already settled. */
export const unsettledFees = (
  account: FeeAccount,
  prices: PriceVersion[],
  through: IsoDate,
): Fee[] =>
  account.nextFeeOn
    ? feePeriods(account, through, account.nextFeeOn)
        .filter(({ to }) => !isAfterClosing(account, to))
        .map(period => feeFor(account, prices, period))
    : [];

export const isPayable = (fee: Fee): boolean => fee.exemption === null && fee.amountPence > 0;

export const feesOwedBy = (account: FeeAccount, prices: PriceVersion[], date: IsoDate): number =>
  totalOfFees(unsettledFees(account, prices, date).filter(isPayable));

export const totalOfFees = (fees: Fee[]): number => sum(fees.map(fee => fee.amountPence));

const UNPAID_FEES_TO_ABANDON = 3;

/** Whether the debt is more than the last two fees, so that at least three have gone unpaid. */
export function isAbandoned(account: FeeAccount, prices: PriceVersion[]): boolean {
  const { availablePence, nextFeeOn } = account;
  if (availablePence >= 0 || !nextFeeOn) return false;
  const latest = feePeriods(account, plusDays(nextFeeOn, -1)).slice(1 - UNPAID_FEES_TO_ABANDON);
  return -availablePence > totalOfFees(latest.map(period => feeFor(account, prices, period)));
}

/** Every unsettled period, with no end while the account stays open. */
export function* feesAhead(account: FeeAccount, prices: PriceVersion[]): Generator<Fee, void> {
  if (!account.nextFeeOn) return;
  for (const period of feePeriodsFrom(account, account.nextFeeOn)) {
    if (isAfterClosing(account, period.to)) return;
    yield feeFor(account, prices, period);
  }
}

/** The next `count` unsettled periods, or fewer if one of them `isLast`. */
export function comingFees(
  account: FeeAccount,
  prices: PriceVersion[],
  count: number,
  isLast?: (fee: Fee) => boolean,
): Fee[] {
  const fees: Fee[] = [];
  for (const fee of feesAhead(account, prices)) {
    fees.push(fee);
    if (fees.length >= count || isLast?.(fee)) break;
  }
  return fees;
}

/** The next fee that will really be taken, as things stand. */
export function nextFeeOf(account: FeeAccount, prices: PriceVersion[]): DatedFee | null {
  const fee = comingFees(account, prices, MOST_FEES_WAIVED + 1, isPayable).find(isPayable);
  return fee ? { dueOn: fee.to, amountPence: fee.amountPence } : null;
}
