import sum from 'lodash-es/sum';
import * as v from 'valibot';
import { isoDate, pence } from '../core/fields';
import { type IsoDate, plusMonths } from '../time/calendar';
import {
  comingFees,
  datedFeeSchema,
  type FeeAccount,
  feesOwedBy,
  nextFeeOf,
  unsettledFees,
} from './billing';
import { leavingSchema, leavingTerms } from './leaving';
import { feePeriods } from './periods';
import { pricesOn, type PriceVersion } from './prices';
import { priceSteps } from './quote';
import { freeUntilOn } from './schedule';

const FEES_SHOWN = 3;

/** What a customer is told of the fees ahead. It travels with Home, so Fees opens offline too. */
export const feeOutlookSchema = v.object({
  nextFee: v.nullable(datedFeeSchema),
  priceSteps: v.array(datedFeeSchema),
  leaving: leavingSchema,
  comingFees: v.array(
    v.object({
      from: isoDate,
      to: isoDate,
      amountPence: pence,
      /**
       * The fee's `exemption`. It keeps this name here because `getHome` has returned it since
       * 1.0.0.
       */
      excuse: v.nullable(v.picklist(['waived', 'frozen'])),
    }),
  ),
  nextYearPence: pence,
  savedPence: pence,
});

export type FeeOutlook = v.InferOutput<typeof feeOutlookSchema>;

/** What the free months that have finished would have cost. */
function savedBy(account: FeeAccount, prices: PriceVersion[], today: IsoDate): number {
  const through = freeUntilOn(account, today) ? today : account.feeFreeUntil;
  const months = through ? feePeriods({ ...account, feeFreeUntil: null }, through) : [];
  return sum(months.map(({ from }) => pricesOn(prices, from).monthlyFeePence));
}

export function feeOutlook(
  account: FeeAccount,
  prices: PriceVersion[],
  today: IsoDate,
): FeeOutlook {
  const nextFee = nextFeeOf(account, prices);
  // However many are waived, the list goes on to a fee that will be taken.
  const shown = Math.max(
    FEES_SHOWN,
    unsettledFees(account, prices, nextFee?.dueOn ?? today).length,
  );
  return {
    nextFee,
    priceSteps: priceSteps(account, prices, today),
    leaving: leavingTerms(account, prices, today),
    comingFees: comingFees(account, prices, shown).map(({ exemption, ...fee }) => ({
      ...fee,
      excuse: exemption,
    })),
    nextYearPence: feesOwedBy(account, prices, plusMonths(today, 12)),
    savedPence: savedBy(account, prices, today),
  };
}
