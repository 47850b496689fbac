import * as v from 'valibot';
import { isoDate, pence } from '../contract/fields';
import { type IsoDate, plusDays } from '../time/calendar';
import { feePeriodAfter } from './periods';
import { pricesOn, type PriceVersion } from './prices';
import type { FeeTerms } from './schedule';

export const nextFeeSchema = v.object({ dueOn: isoDate, amountPence: pence });

export type NextFee = v.InferOutput<typeof nextFeeSchema>;

/** What an account keeps about its fees, beside its terms. */
export interface FeeState {
  /** When the earliest unsettled period falls due, or null if no fee ever will. */
  nextFeeOn: IsoDate | null;
}

export const openingFeeState = (terms: FeeTerms, paysFee: boolean): FeeState => ({
  nextFeeOn: paysFee ? feePeriodAfter(terms, terms.openedAt).to : null,
});

export function nextFee(account: FeeTerms & FeeState, prices: PriceVersion[]): NextFee | null {
  if (!account.nextFeeOn) return null;
  const { from, to } = feePeriodAfter(account, plusDays(account.nextFeeOn, -1));
  return { dueOn: to, amountPence: pricesOn(prices, from).monthlyFeePence };
}
