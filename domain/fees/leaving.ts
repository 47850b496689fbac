import * as v from 'valibot';
import { isoDate } from '../core/fields';
import { type IsoDate, plusDays } from '../time/calendar';
import { formatDate } from '../time/format';
import { type FeeAccount, isPayable, nextFeeOf, unsettledFees } from './billing';
import { feePeriodAfter } from './periods';
import type { PriceVersion } from './prices';

export const leavingSchema = v.object({
  /** The last day on which asking to close avoids the next fee, or null if no fee is coming. */
  closeBy: v.nullable(isoDate),
  /** Whether a fee has fallen due already. */
  isPaying: v.boolean(),
});

export type Leaving = v.InferOutput<typeof leavingSchema>;

export function leavingTerms(account: FeeAccount, prices: PriceVersion[], today: IsoDate): Leaving {
  const nextFeeOn = account.nextFeeOn && feePeriodAfter(account, today).to;
  const avoidable = nextFeeOf({ ...account, nextFeeOn }, prices);
  return {
    closeBy: avoidable ? plusDays(avoidable.dueOn, -1) : null,
    isPaying: account.hasPaidFee || unsettledFees(account, prices, today).some(isPayable),
  };
}

/** "Close by 31 Mar 2027 and you pay no monthly fee". An offline phone may be past that day. */
export const closeByLine = ({ closeBy, isPaying }: Leaving, today: IsoDate): string =>
  closeBy && closeBy >= today
    ? `Close by ${formatDate(closeBy)} and you pay no ${isPaying ? 'more monthly fees' : 'monthly fee'}`
    : 'It costs nothing to close your account';
