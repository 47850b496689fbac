// A change for the worse needs two months' notice, counted from when each customer is told of it.
import * as v from 'valibot';
import { isoDate } from '../core/fields';
import type { IsoDate } from '../time/calendar';
import { pricesOn, type PriceVersion, priceVersionSchema } from './prices';
import {
  earliestRise,
  isWorse,
  latestEdition,
  type PriceEdition,
  versionsAtEdition,
  worsened,
} from './publishing';

/** Before `until`, no charge is higher and no limit is lower than in `versions`. */
export const priceHoldSchema = v.object({ until: isoDate, versions: v.array(priceVersionSchema) });

export type PriceHold = v.InferOutput<typeof priceHoldSchema>;

/** What an account records of the price changes that its holder knows about. */
export interface PriceKnowledge {
  /** The last edition of the price list that they had a notice of, or null if none applies. */
  priceEdition: number | null;
  /** The latest edition when the account opened, which they saw as they applied. */
  openingEdition?: number;
  /** Set when a notice reached them less than two months before its change. */
  priceHold?: PriceHold | null;
}

export function withHold(versions: PriceVersion[], hold?: PriceHold | null): PriceVersion[] {
  const start = versions[0]?.effectiveFrom;
  if (!hold || !start) return versions;
  const dates = [...versions, ...hold.versions].map(({ effectiveFrom }) => effectiveFrom);
  return [...new Set([...dates, hold.until])]
    .filter(date => date >= start)
    .sort()
    .map(effectiveFrom => {
      const listed = { ...pricesOn(versions, effectiveFrom), effectiveFrom };
      if (effectiveFrom >= hold.until) return listed;
      const held = pricesOn(hold.versions, effectiveFrom);
      return worsened(held, listed).reduce((own, name) => ({ ...own, [name]: held[name] }), listed);
    });
}

/** The hold that the account needs if its holder is told today of every edition so far. */
export function holdIfToldOn(
  { priceEdition, openingEdition = 0, priceHold = null }: PriceKnowledge,
  versions: PriceEdition[],
  today: IsoDate,
): PriceHold | null {
  const known = Math.max(priceEdition ?? Infinity, openingEdition);
  if (known >= latestEdition(versions)) return priceHold;

  const until = earliestRise(today);
  let promised = withHold(versionsAtEdition(versions, known), priceHold);
  // The app shows an edition before its notice comes, so a cut in any of them is a promise too.
  for (let edition = known + 1; edition < latestEdition(versions); edition += 1) {
    promised = withHold(versionsAtEdition(versions, edition), { until, versions: promised });
  }
  const isNeeded = [...versions, ...promised].some(
    ({ effectiveFrom: date }) =>
      date < until && isWorse(pricesOn(promised, date), pricesOn(versions, date)),
  );
  return isNeeded ? v.parse(priceHoldSchema, { until, versions: promised }) : null;
}

/** The price list as it applies to one account. Every charge and limit comes from this. */
export const accountPrices = (
  account: PriceKnowledge,
  versions: PriceEdition[],
  today: IsoDate,
): PriceVersion[] => withHold(versions, holdIfToldOn(account, versions, today));

export const accountPricesOn = (
  account: PriceKnowledge,
  versions: PriceEdition[],
  today: IsoDate,
): PriceVersion => pricesOn(accountPrices(account, versions, today), today);
