import * as v from 'valibot';
import { isoDate, pence, positivePence } from '../core/fields';
import { Refusal } from '../core/refusal';
import { formatPrice } from '../money/format';
import type { IsoDate } from '../time/calendar';

export const pricesSchema = v.object({
  monthlyFeePence: pence,
  chequeChargePence: pence,
  internationalFeePence: pence,
  incomingInternationalFeePence: pence,
  dailyPaymentLimitPence: positivePence,
  chequeLimitPence: positivePence,
  dailyChequeLimitPence: positivePence,
});

export const priceVersionSchema = v.object({
  effectiveFrom: isoDate,
  announcedOn: isoDate,
  ...pricesSchema.entries,
});

export type Prices = v.InferOutput<typeof pricesSchema>;
export type PriceName = keyof Prices;

/** Every charge and limit, as they stand from one date. */
export type PriceVersion = v.InferOutput<typeof priceVersionSchema>;

export const PRICE_NAMES: PriceName[] = v.keyof(pricesSchema).options;

export const PRICE_ITEMS: Record<PriceName, { label: string; kind: 'charge' | 'limit' }> = {
  monthlyFeePence: { label: 'Monthly account fee', kind: 'charge' },
  chequeChargePence: { label: 'Paying in a cheque', kind: 'charge' },
  internationalFeePence: { label: 'Sending money abroad', kind: 'charge' },
  incomingInternationalFeePence: { label: 'Receiving money from abroad', kind: 'charge' },
  dailyPaymentLimitPence: { label: 'Daily payment limit', kind: 'limit' },
  chequeLimitPence: { label: 'Largest cheque', kind: 'limit' },
  dailyChequeLimitPence: { label: 'Daily cheque limit', kind: 'limit' },
};

/** The version in force on `date`, from versions in date order. */
export function pricesOn<Version extends PriceVersion>(
  versions: Version[],
  date: IsoDate,
): Version {
  const inForce = versions.filter(version => version.effectiveFrom <= date).at(-1);
  if (!inForce) throw new Refusal('not_set_up', 'Our price list has not been published yet.');
  return inForce;
}

/** The version in force on `date`, and those that follow it. */
export const pricesFrom = (versions: PriceVersion[], date: IsoDate): PriceVersion[] =>
  versions.slice(versions.indexOf(pricesOn(versions, date)));

/** A line for each difference: "Paying in a cheque goes from 50p to 60p." */
export const priceChanges = (before: Prices, after: Prices): string[] =>
  PRICE_NAMES.filter(name => before[name] !== after[name]).map(name => {
    const change = `${PRICE_ITEMS[name].label} goes from ${formatPrice(before[name])} to ${formatPrice(after[name])}.`;
    return name === 'monthlyFeePence'
      ? `${change} The new fee applies to months that start on or after that day.`
      : change;
  });
