import uniq from 'lodash-es/uniq';
import { Refusal } from '../core/refusal';
import { type IsoDate, plusMonths } from '../time/calendar';
import { formatDate } from '../time/format';
import {
  PRICE_ITEMS,
  PRICE_NAMES,
  priceChanges,
  type Prices,
  pricesFrom,
  type PriceVersion,
} from './prices';

export const RISE_NOTICE_MONTHS = 2;

/** A version as the bank keeps it. */
export interface PriceEdition extends PriceVersion {
  /** Goes up with each publication. An account records the last that its holder was told of. */
  edition: number;
  /** The start dates of the announced versions that this one withdrew. */
  withdrew: IsoDate[];
}

export const latestEdition = (versions: PriceEdition[]): number => versions.at(-1)?.edition ?? 0;

export const earliestRise = (announcedOn: IsoDate): IsoDate =>
  plusMonths(announcedOn, RISE_NOTICE_MONTHS);

const isRise = (before: Prices, after: Prices) =>
  PRICE_NAMES.some(name => PRICE_ITEMS[name].kind === 'charge' && after[name] > before[name]);

function checkChange(versions: PriceVersion[], next: PriceVersion): void {
  const { announcedOn, effectiveFrom } = next;
  if (effectiveFrom < announcedOn) {
    throw new Refusal('against_rules', "New prices can't start in the past.");
  }
  // Going back on an announced cut is a rise too, so every promised price is compared.
  const promised = pricesFrom(versions, effectiveFrom);
  if (promised.every(version => priceChanges(version, next).length === 0)) {
    throw new Refusal('conflict', 'Those are already the prices from that date.');
  }
  const earliest = earliestRise(announcedOn);
  if (
    effectiveFrom < earliest &&
    promised.some(version => version.effectiveFrom < earliest && isRise(version, next))
  ) {
    throw new Refusal(
      'against_rules',
      `A rise needs ${RISE_NOTICE_MONTHS} months' notice. The earliest it can start is ${formatDate(earliest)}.`,
    );
  }
}

/**
 * The price list with `next` in place of any version that starts on or after its date. Until a
 * version is in force nobody holds an account, so the opening prices may have any date.
 */
export function withVersion(versions: PriceEdition[], next: PriceVersion): PriceEdition[] {
  if (versions.some(({ effectiveFrom }) => effectiveFrom <= next.announcedOn)) {
    checkChange(versions, next);
  }
  const kept = versions.filter(({ effectiveFrom }) => effectiveFrom < next.effectiveFrom);
  // Includes what the withdrawn versions had withdrawn, in case customers have not been told of
  // that yet.
  const withdrew = uniq(
    versions.slice(kept.length).flatMap(old => [...old.withdrew, old.effectiveFrom]),
  );
  return [...kept, { ...next, withdrew, edition: latestEdition(versions) + 1 }];
}
