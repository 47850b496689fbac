import sumBy from 'lodash-es/sumBy';
import * as v from 'valibot';
import { isoDate, pence } from '../core/fields';
import { type IsoDate, plusMonths } from '../time/calendar';
import { comingFees, type FeeAccount, isPayable, nextPayableFee, unsettledFees } from './billing';
import { feePeriods } from './periods';
import { pricesOn, type PriceVersion } from './prices';
import { freeUntilOn } from './schedule';

const FEES_SHOWN = 3;

/** What a customer is told of the fees ahead. It travels with Home, so Fees opens offline too. */
export const feeOutlookSchema = v.object({
  nextFee: v.nullable(v.object({ dueOn: isoDate, amountPence: pence })),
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
  return sumBy(months, ({ from }) => pricesOn(prices, from).monthlyFeePence);
}

export function feeOutlook(
  account: FeeAccount,
  prices: PriceVersion[],
  today: IsoDate,
): FeeOutlook {
  const next = nextPayableFee(account, prices);
  const nextYear = unsettledFees(account, prices, plusMonths(today, 12)).filter(isPayable);
  return {
    nextFee: next ? { dueOn: next.to, amountPence: next.amountPence } : null,
    comingFees: comingFees(account, prices, FEES_SHOWN).map(({ exemption, ...fee }) => ({
      ...fee,
      excuse: exemption,
    })),
    nextYearPence: sumBy(nextYear, fee => fee.amountPence),
    savedPence: savedBy(account, prices, today),
  };
}
