// What a customer is told after something happens to a fee.
import { formatPence } from '../money/format';
import type { NoticeContent } from '../notices/model';
import { formatPeriod } from '../time/format';
import type { Transaction } from '../transactions/model';
import type { FeePeriod } from './periods';
import { payInAdvice, type Shortfall } from './shortfall';

export function feeTaken(fee: Transaction, shortfall: Shortfall | null): NoticeContent {
  const taken = `We took ${formatPence(fee.amountPence)} for ${fee.reference}.`;
  return {
    id: `feeTaken_${fee.causeId}`,
    topic: 'fees',
    title: 'Monthly fee taken',
    body: shortfall ? `${taken} ${payInAdvice(shortfall)}` : taken,
    link: { to: 'transaction', id: fee.id },
  };
}

export const belowZeroText = (fee: Transaction): string =>
  `We took your ${formatPence(fee.amountPence)} monthly fee, and your balance is below zero. There's no interest or penalty. The app says how much to pay in.`;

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
