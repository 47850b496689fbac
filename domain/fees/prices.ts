import * as v from 'valibot';
import { isoDate, pence, positivePence } from '../contract/fields';
import { Refusal } from '../contract/refusal';
import type { IsoDate } from '../time/calendar';

export const priceVersionSchema = v.object({
  effectiveFrom: isoDate,
  announcedOn: isoDate,
  monthlyFeePence: pence,
  chequeChargePence: pence,
  internationalFeePence: pence,
  incomingInternationalFeePence: pence,
  dailyPaymentLimitPence: positivePence,
  chequeLimitPence: positivePence,
  dailyChequeLimitPence: positivePence,
});

/** Every charge and limit, as they stand from one date. */
export type PriceVersion = v.InferOutput<typeof priceVersionSchema>;

/** The version in force on `date`, from versions in date order. */
export function pricesOn(versions: PriceVersion[], date: IsoDate): PriceVersion {
  const inForce = versions.filter(version => version.effectiveFrom <= date).at(-1);
  if (!inForce) throw new Refusal('not_set_up', 'Our price list has not been published yet.');
  return inForce;
}
