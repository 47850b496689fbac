import * as v from 'valibot';
import { count, isoDate } from '../core/fields';
import { Refusal } from '../core/refusal';
import type { NoticeContent } from '../notices/model';
import type { IsoDate } from '../time/calendar';
import { formatDate } from '../time/format';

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

export const RATE_CUT_NOTICE_DAYS = 14;

/** The latest thing that savers must be told: a cut in their rate, or that one is called off. */
export interface RateNews {
  number: number;
  fromBps: number;
  toBps: number;
  /** Null for a cut until the job starts to tell savers of it. */
  effectiveFrom: IsoDate | null;
  isTold: boolean;
}

export interface PublishedRates {
  versions: DatedRates[];
  news?: RateNews;
}

/**
 * New rates apply from today, except for a cut in the savings rate. One that goes no lower than a
 * cut already announced takes that one's date. Any other waits to be announced.
 */
export function withRates(
  { versions, news }: PublishedRates,
  rates: Omit<DatedRates, 'effectiveFrom'>,
  today: IsoDate,
): PublishedRates {
  const toBps = rates.savingsRateBps;
  const fromBps = versions.length > 0 ? ratesOn(versions, today).savingsRateBps : toBps;
  const coming = versions.find(({ effectiveFrom }) => effectiveFrom > today);
  const isCut = toBps < fromBps;
  const cutOn = isCut && coming && toBps >= coming.savingsRateBps ? coming.effectiveFrom : null;
  const next = [
    ...versions.filter(({ effectiveFrom }) => effectiveFrom < today),
    { ...rates, savingsRateBps: Math.max(fromBps, toBps), effectiveFrom: today },
    ...(cutOn ? [{ ...rates, effectiveFrom: cutOn }] : []),
  ];

  const isNews = coming ? toBps !== coming.savingsRateBps : isCut;
  // A cut that has no date yet was never announced, so calling it off needs no notice.
  if (!isNews && news?.effectiveFrom !== null) return { versions: next, ...(news && { news }) };
  const number = (news?.number ?? 0) + 1;
  const effectiveFrom = isCut ? cutOn : today;
  return { versions: next, news: { number, fromBps, toBps, effectiveFrom, isTold: !isNews } };
}

export function rateNotice({ number, fromBps, toBps, effectiveFrom }: RateNews): NoticeContent {
  const about = { id: `savingsRate_${number}`, topic: 'prices', link: { to: 'savings' } } as const;
  return toBps < fromBps && effectiveFrom
    ? {
        ...about,
        title: `Your savings rate falls on ${formatDate(effectiveFrom)}`,
        body: `Our savings rate goes from ${formatRate(fromBps)} to ${formatRate(toBps)} on ${formatDate(effectiveFrom)}. You can take your money out or close the account at any time, for free.`,
      }
    : {
        ...about,
        title: "Your savings rate isn't falling",
        body: `We've called off the cut that we announced. Our savings rate is ${formatRate(toBps)}.`,
      };
}
