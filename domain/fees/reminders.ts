import min from 'lodash-es/min';
import { formatPence } from '../money/format';
import type { ComingNotice } from '../notices/model';
import { daysBetween, type IsoDate, plusDays, plusMonths } from '../time/calendar';
import { formatDate, formatPeriod } from '../time/format';
import {
  type DatedFee,
  type Fee,
  type FeeAccount,
  isAfterClosing,
  isPayable,
  nextFeeOf,
  unsettledFees,
} from './billing';
import { closeByLine, leavingTerms } from './leaving';
import type { PriceVersion } from './prices';
import { priceSteps, quoteOf } from './quote';
import { payInAdvice, shortfallOf, warningDayFor } from './shortfall';

/** Each warning applies from `days` before the free period ends until the next warning starts. */
const FREE_PERIOD_WARNINGS = [
  { days: 60, untilDays: 31, isTexted: false },
  { days: 30, untilDays: 8, isTexted: true },
  { days: 7, untilDays: 0, isTexted: false },
];
const FIRST_FEE_WARNING_DAYS = 14;

/** A phone on which the app stays closed is still reminded of this many fees. */
const FEES_SCHEDULED = 12;

/** A warning that is true, as things stand, from `on` to `until`. */
export interface Reminder extends ComingNotice {
  until: IsoDate;
  /** The words of its text, if it has one. */
  text?: string;
}

const ABOUT_FEES = { topic: 'fees', link: { to: 'fees' } } as const;

const inDays = (days: number) => ['today', 'tomorrow'][days] ?? `in ${days} days`;

function freePeriodEnding(account: FeeAccount, prices: PriceVersion[], today: IsoDate): Reminder[] {
  const { feeFreeUntil: lastDay, waivedThrough } = account;
  if (!lastDay || lastDay < today) return [];
  const waiver = waivedThrough
    ? `, and we've waived the fee up to ${formatDate(waivedThrough)}`
    : '';
  const body = [
    `Your last fee-free day is ${formatDate(lastDay)}${waiver}.`,
    `After that, the account fee is ${quoteOf(priceSteps(account, prices, today))}`,
    `${closeByLine(leavingTerms(account, prices, today), today)}.`,
  ].join(' ');
  return FREE_PERIOD_WARNINGS.map(({ days, untilDays, isTexted }) => ({
    ...ABOUT_FEES,
    id: `freePeriod_${days}`,
    on: plusDays(lastDay, -days),
    until: plusDays(lastDay, -untilDays),
    title: `Your fee-free period ends ${inDays(Math.min(days, daysBetween(today, lastDay)))}`,
    body,
    offersClosing: true,
    ...(isTexted && { text: body }),
  }));
}

const willTake = (fee: Fee) =>
  `We'll take ${formatPence(fee.amountPence)} for ${formatPeriod(fee)}.`;

function firstFee(fee: Fee, today: IsoDate): Reminder {
  const eve = plusDays(fee.to, -1);
  return {
    ...ABOUT_FEES,
    id: `firstFee_${fee.to}`,
    on: plusDays(fee.to, -FIRST_FEE_WARNING_DAYS),
    until: eve,
    title: `Your first monthly fee is due on ${formatDate(fee.to)}`,
    body: `${willTake(fee)} ${closeByLine({ closeBy: eve, isPaying: false }, today)}.`,
    offersClosing: true,
  };
}

const feeDue = (fee: Fee): Reminder => ({
  ...ABOUT_FEES,
  id: `feeDue_${fee.to}`,
  on: warningDayFor(fee.to),
  until: plusDays(fee.to, -1),
  title: `Your monthly fee is due on ${formatDate(fee.to)}`,
  body: willTake(fee),
});

/** The warning that applies today, if the balance won't cover a fee that is nearly due. */
export function lowBalanceWarning(
  availablePence: number,
  nextFee: DatedFee | null | undefined,
  today: IsoDate,
): Reminder | null {
  const shortfall = shortfallOf(availablePence, nextFee, today);
  if (!shortfall?.fee || shortfall.fee.dueOn <= today) return null;
  const { amountPence, dueOn } = shortfall.fee;
  return {
    ...ABOUT_FEES,
    id: `lowBalance_${dueOn}`,
    on: today,
    until: plusDays(dueOn, -1),
    title: "Your balance won't cover your next fee",
    body: `Your monthly fee is ${formatPence(amountPence)}. ${payInAdvice(shortfall)}`,
    // A text can be read on a locked phone, so it gives no clue to the size of the balance.
    text: `Your ${formatPence(amountPence)} monthly fee is due on ${formatDate(dueOn)}. When we checked, your balance didn't cover it.`,
  };
}

const hasFeesAhead = (account: FeeAccount) =>
  account.nextFeeOn !== null && !isAfterClosing(account, account.nextFeeOn);

/** The warnings that depend only on dates, and so can be scheduled on a phone. */
export function datedReminders(
  account: FeeAccount,
  prices: PriceVersion[],
  today: IsoDate,
  feeCount = FEES_SCHEDULED,
): Reminder[] {
  if (!hasFeesAhead(account)) return [];
  const next = nextFeeOf(account, prices);
  const through = next && plusMonths(next.dueOn, feeCount);
  const fees = through ? unsettledFees(account, prices, through).filter(isPayable) : [];
  return [
    ...freePeriodEnding(account, prices, today),
    ...(fees[0] && !account.hasPaidFee ? [firstFee(fees[0], today)] : []),
    ...fees.slice(0, feeCount).map(feeDue),
  ].filter(({ until }) => until >= today);
}

/** The warnings that apply today, and the next day on which the fee job must review the account. */
export function reminderPlan(account: FeeAccount, prices: PriceVersion[], today: IsoDate) {
  const nextFee = nextFeeOf(account, prices);
  const dated = datedReminders(account, prices, today, 1);
  const low = lowBalanceWarning(account.availablePence, nextFee, today);
  const ahead = dated.map(({ on }) => on).filter(date => date > today);
  // A low balance warning gives the fee's amount and date, so it takes the plain reminder's place.
  const standing = dated.filter(({ id, on }) => on <= today && !(low && id.startsWith('feeDue')));
  return {
    standing: low ? [...standing, low] : standing,
    nextFee,
    reviewOn: (hasFeesAhead(account) && min([account.nextFeeOn, ...ahead])) || null,
  };
}
