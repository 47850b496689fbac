import * as v from 'valibot';
import { count, isoDate } from '../core/fields';
import { Refusal } from '../core/refusal';
import type { IsoDate } from '../time/calendar';

/** Hundredths of one per cent a year. */
export const bps = v.pipe(count, v.maxValue(10_000, 'A rate cannot be over 100%'));

export const ratesSchema = v.strictObject({
  savingsRateBps: bps,
  bankRateBps: bps,
  loanAprBps: v.pipe(bps, v.minValue(1, 'The APR must be above zero')),
});

export const datedRatesSchema = v.object({ ...ratesSchema.entries, effectiveFrom: isoDate });

export type DatedRates = v.InferOutput<typeof datedRatesSchema>;

/** The rates in force on `date`, from versions in date order. The first also covers earlier days. */
export function ratesOn(versions: DatedRates[], date: IsoDate): DatedRates {
  const rates = versions.filter(({ effectiveFrom }) => effectiveFrom <= date).at(-1) ?? versions[0];
  if (!rates)
    throw new Refusal('not_set_up', 'Our savings and loan rates have not been published yet.');
  return rates;
}

/** "3.25%" */
export const formatRate = (rateBps: number): string => `${(rateBps / 100).toFixed(2)}%`;
