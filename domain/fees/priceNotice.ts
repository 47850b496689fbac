// What one customer is told of a change to the price list.
import { formatPence, formatPrice } from '../money/format';
import type { NoticeContent } from '../notices/model';
import { type IsoDate, plusDays } from '../time/calendar';
import { formatDate } from '../time/format';
import { accountPrices, type PriceKnowledge } from './accountPrices';
import type { DatedFee, FeeAccount } from './billing';
import { closeByLine, type Leaving, leavingTerms } from './leaving';
import { PRICE_ITEMS, PRICE_NAMES, priceChanges, type PriceVersion } from './prices';
import { isWorse, type PriceEdition } from './publishing';
import { firstFeeAt, priceSteps } from './quote';

export const priceNoticeId = (edition: number): string => `prices_${edition}`;

interface Payer {
  priceSteps: DatedFee[];
  leaving: Leaving;
}

const STAYING_ACCEPTS = 'If you stay, you accept this change. Leaving is free.';

function wayOut(after: PriceVersion, rise: DatedFee | undefined, payer: Payer, today: IsoDate) {
  if (!rise) {
    const eve = formatDate(plusDays(after.effectiveFrom, -1));
    return `Close by ${eve} and it never applies to you.`;
  }
  const eve = plusDays(rise.dueOn, -1);
  return eve === payer.leaving.closeBy
    ? `${closeByLine(payer.leaving, today)}.`
    : `Close by ${formatDate(eve)} and you never pay ${formatPence(rise.amountPence)}.`;
}

/** When a change reaches this customer and, if it is for the worse, how they can refuse it. */
export function effectOnPayer(
  before: PriceVersion,
  after: PriceVersion,
  payer: Payer,
  today: IsoDate,
): string[] {
  const change = after.monthlyFeePence - before.monthlyFeePence;
  const step = payer.priceSteps.find(
    ({ amountPence, dueOn }) =>
      change !== 0 && amountPence === after.monthlyFeePence && dueOn > after.effectiveFrom,
  );
  return [
    ...(step ? [`${firstFeeAt(step)}.`] : []),
    ...(isWorse(before, after)
      ? [STAYING_ACCEPTS, wayOut(after, change > 0 ? step : undefined, payer, today)]
      : []),
  ];
}

function withdrawals(before: PriceVersion, after: PriceEdition): string[] {
  const { withdrew, withdrawn = [] } = after;
  const staying = PRICE_NAMES.filter(
    name => before[name] === after[name] && withdrawn.some(old => old[name] !== after[name]),
  );
  const takesBackCut = !isWorse(before, after) && withdrawn.some(old => isWorse(old, after));
  return [
    ...withdrew.map(
      date => `The prices that we announced earlier for ${formatDate(date)} no longer apply.`,
    ),
    ...staying.map(name => `${PRICE_ITEMS[name].label} stays at ${formatPrice(after[name])}.`),
    ...(takesBackCut ? [STAYING_ACCEPTS] : []),
  ];
}

/** The notice of one edition, or null if a later one has withdrawn it. */
export function priceNotice(
  account: FeeAccount & PriceKnowledge,
  versions: PriceEdition[],
  edition: number,
  today: IsoDate,
): NoticeContent | null {
  const place = versions.findIndex(version => version.edition === edition);
  const [before, after] = [versions[place - 1], versions[place]];
  if (!before || !after) return null;

  const prices = accountPrices(account, versions, today);
  const payer = {
    priceSteps: priceSteps(account, prices, today),
    leaving: leavingTerms(account, prices, today),
  };
  const inFull = prices.find(
    own => own.effectiveFrom >= after.effectiveFrom && !isWorse(own, after),
  );
  const effectiveFrom = inFull?.effectiveFrom ?? after.effectiveFrom;
  const changes = priceChanges(before, after);
  const sentences = [
    ...changes,
    ...withdrawals(before, after),
    ...(effectiveFrom > after.effectiveFrom
      ? [`To give you full notice, nothing gets worse for you until ${formatDate(effectiveFrom)}.`]
      : []),
    ...effectOnPayer(before, { ...after, effectiveFrom }, payer, today),
  ];
  return {
    id: priceNoticeId(edition),
    topic: 'prices',
    title:
      changes.length > 0
        ? `Our prices from ${formatDate(after.effectiveFrom)}`
        : 'Our prices stay as they are',
    body: sentences.join(' '),
    link: { to: 'prices' },
    offersClosing: sentences.includes(STAYING_ACCEPTS),
  };
}
