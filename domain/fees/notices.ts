// What a customer is told after something happens to a fee or a price.
import { formatPence } from '../money/format';
import type { NoticeContent } from '../notices/model';
import { formatDate, formatPeriod } from '../time/format';
import type { Transaction } from '../transactions/model';
import type { FeePeriod } from './periods';
import { priceChanges, type Prices } from './prices';
import type { PriceEdition } from './publishing';

export const belowZeroAdvice = (availablePence: number): string =>
  `Pay in ${formatPence(-availablePence)} to get back to zero. There's no interest or penalty.`;

export function feeTaken(fee: Transaction, availablePence: number): NoticeContent {
  const taken = `We took ${formatPence(fee.amountPence)} for ${fee.reference}.`;
  return {
    id: `feeTaken_${fee.causeId}`,
    topic: 'fees',
    title: 'Monthly fee taken',
    body: availablePence < 0 ? `${taken} ${belowZeroAdvice(availablePence)}` : taken,
    link: { to: 'transaction', id: fee.id },
  };
}

export const feeRefunded = (charge: Transaction, refund: Transaction): NoticeContent => ({
  id: refund.id,
  topic: 'fees',
  title: `We've refunded ${formatPence(refund.amountPence)}`,
  body: `${[charge.counterparty, charge.reference].filter(Boolean).join(', ')}. The money is back in your account.`,
  link: { to: 'transaction', id: refund.id },
});

export const feesWaived = (span: FeePeriod, count: number): NoticeContent => ({
  id: `feesWaived_${span.to}`,
  topic: 'fees',
  title: `We've waived ${count === 1 ? 'a monthly fee' : `${count} monthly fees`}`,
  body: `There's no monthly fee to pay for ${formatPeriod(span)}.`,
  link: { to: 'fees' },
});

export const priceNoticeId = (edition: number): string => `prices_${edition}`;

export const pricesChanged = (before: Prices | undefined, after: PriceEdition): NoticeContent => ({
  id: priceNoticeId(after.edition),
  topic: 'prices',
  title: `Our prices from ${formatDate(after.effectiveFrom)}`,
  body: [
    ...(before ? priceChanges(before, after) : []),
    ...after.withdrew.map(
      date => `The prices that we announced earlier for ${formatDate(date)} no longer apply.`,
    ),
  ].join(' '),
  link: { to: 'prices' },
});
