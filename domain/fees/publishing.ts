import { Refusal } from '../core/refusal';
import { type IsoDate, plusMonths } from '../time/calendar';
import { formatDate } from '../time/format';
import {
  PRICE_ITEMS,
  PRICE_NAMES,
  priceChanges,
  type PriceName,
  type Prices,
  pricesFrom,
  type PriceVersion,
} from './prices';

export const RISE_NOTICE_MONTHS = 2;

interface Numbered extends PriceVersion {
  /** Goes up with each publication. An account records the last that its holder was told of. */
  edition: number;
}

/** A version as the bank keeps it. */
export interface PriceEdition extends Numbered {
  /** The start dates of the announced versions that this one withdrew. */
  withdrew: IsoDate[];
  /** Those versions in full. Missing on what 1.0.0 published. */
  withdrawn?: Numbered[];
}

export const latestEdition = (versions: PriceEdition[]): number => versions.at(-1)?.edition ?? 0;

export const earliestRise = (announcedOn: IsoDate): IsoDate =>
  plusMonths(announcedOn, RISE_NOTICE_MONTHS);

/** The charges that have gone up and the limits that have come down. */
export const worsened = (before: Prices, after: Prices): PriceName[] =>
  PRICE_NAMES.filter(name =>
    PRICE_ITEMS[name].kind === 'charge' ? after[name] > before[name] : after[name] < before[name],
  );

export const isWorse = (before: Prices, after: Prices): boolean =>
  worsened(before, after).length > 0;

const startingBefore = <Version extends PriceVersion>(versions: Version[], next: PriceVersion) =>
  versions.filter(({ effectiveFrom }) => effectiveFrom < next.effectiveFrom);

/** The price list as it stood when `edition` was the latest. */
export const versionsAtEdition = (versions: PriceEdition[], edition: number): PriceVersion[] =>
  versions
    .flatMap(version => [...(version.withdrawn ?? []), version])
    .filter(version => version.edition <= edition)
    .reduce<PriceVersion[]>((list, next) => [...startingBefore(list, next), next], []);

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
    promised.some(version => version.effectiveFrom < earliest && isWorse(version, next))
  ) {
    throw new Refusal(
      'against_rules',
      `A rise in a charge or a cut in a limit needs ${RISE_NOTICE_MONTHS} months' notice. The earliest it can start is ${formatDate(earliest)}.`,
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
  const kept = startingBefore(versions, next);
  const replaced = versions.slice(kept.length);
  // Includes what the withdrawn versions had withdrawn, in case customers have not been told of
  // that yet.
  const withdrew = [...new Set(replaced.flatMap(old => [...old.withdrew, old.effectiveFrom]))];
  const withdrawn = replaced.flatMap(({ withdrew: _dates, withdrawn: earlier = [], ...old }) => [
    ...earlier,
    old,
  ]);
  return [...kept, { ...next, withdrew, withdrawn, edition: latestEdition(versions) + 1 }];
}
