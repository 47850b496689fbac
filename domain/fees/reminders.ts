import min from 'lodash-es/min';
import { formatPence } from '../money/format';
import type { ComingNotice } from '../notices/model';
import { daysBetween, type IsoDate, plusDays } from '../time/calendar';
import { formatDate, formatPeriod } from '../time/format';
import { type Fee, type FeeAccount, nextPayableFee } from './billing';
import { pricesOn, type PriceVersion } from './prices';

/** Each warning applies from `days` before the free period ends until the next warning starts. */
const FREE_PERIOD_WARNINGS = [
  { days: 60, untilDays: 31, isTexted: false },
  { days: 30, untilDays: 8, isTexted: true },
  { days: 7, untilDays: 0, isTexted: false },
];
const FIRST_FEE_WARNING_DAYS = 14;
const LOW_BALANCE_WARNING_DAYS = 3;

/** A warning that is true, as things stand, from `on` to `until`. */
export interface Reminder extends ComingNotice {
  until: IsoDate;
  /** The words of its text, if it has one. */
  text?: string;
}

const ABOUT_FEES = { topic: 'fees', link: { to: 'fees' } } as const;

const inDays = (days: number) => ['today', 'tomorrow'][days] ?? `in ${days} days`;

export const lowBalanceWarningOn = (dueOn: IsoDate): IsoDate =>
  plusDays(dueOn, -LOW_BALANCE_WARNING_DAYS);

function freePeriodEnding(account: FeeAccount, prices: PriceVersion[], today: IsoDate): Reminder[] {
  const { feeFreeUntil: lastDay, waivedThrough } = account;
  if (!lastDay) return [];
  const payingFrom = plusDays(waivedThrough ?? lastDay, 1);
  const price = formatPence(pricesOn(prices, payingFrom).monthlyFeePence);
  const waiver = waivedThrough
    ? `, and we've waived the fee up to ${formatDate(waivedThrough)}`
    : '';
  const body = `Your last fee-free day is ${formatDate(lastDay)}${waiver}. After that, the account fee is ${price} a month.`;
  return FREE_PERIOD_WARNINGS.map(({ days, untilDays, isTexted }) => ({
    ...ABOUT_FEES,
    id: `freePeriod_${days}`,
    on: plusDays(lastDay, -days),
    until: plusDays(lastDay, -untilDays),
    title: `Your fee-free period ends ${inDays(Math.min(days, daysBetween(today, lastDay)))}`,
    body,
    ...(isTexted && { text: body }),
  }));
}

const firstFee = (fee: Fee): Reminder => ({
  ...ABOUT_FEES,
  id: `firstFee_${fee.to}`,
  on: plusDays(fee.to, -FIRST_FEE_WARNING_DAYS),
  until: plusDays(fee.to, -1),
  title: `Your first monthly fee is due on ${formatDate(fee.to)}`,
  body: `We'll take ${formatPence(fee.amountPence)} for ${formatPeriod(fee)}.`,
});

function lowBalance(fee: Fee, availablePence: number): Reminder {
  const due = `Your ${formatPence(fee.amountPence)} monthly fee is due on ${formatDate(fee.to)}.`;
  return {
    ...ABOUT_FEES,
    id: `lowBalance_${fee.to}`,
    on: lowBalanceWarningOn(fee.to),
    until: plusDays(fee.to, -1),
    title: "Your balance won't cover your next fee",
    body: `${due} Pay in ${formatPence(fee.amountPence - availablePence)} to cover it.`,
    // A text can be read on a locked phone, so it gives no clue to the size of the balance.
    text: `${due} When we checked, your balance didn't cover it.`,
  };
}

/** The warnings that depend only on dates, and so can be scheduled on a phone. */
export function datedReminders(
  account: FeeAccount,
  prices: PriceVersion[],
  today: IsoDate,
): Reminder[] {
  if (!account.nextFeeOn || account.hasPaidFee) return [];
  const fee = nextPayableFee(account, prices);
  return [...freePeriodEnding(account, prices, today), ...(fee ? [firstFee(fee)] : [])].filter(
    ({ until }) => until >= today,
  );
}

/** The warnings that apply today, and the next day on which the fee job must review the account. */
export function reminderPlan(account: FeeAccount, prices: PriceVersion[], today: IsoDate) {
  const fee = nextPayableFee(account, prices);
  const isShort = fee && account.availablePence < fee.amountPence;
  const reminders = [
    ...datedReminders(account, prices, today),
    ...(isShort ? [lowBalance(fee, account.availablePence)] : []),
  ];
  // The balance can fall after the first check, so it is checked on each day before the fee.
  const balanceChecks = fee
    ? Array.from({ length: LOW_BALANCE_WARNING_DAYS }, (_, n) => plusDays(fee.to, -n - 1))
    : [];
  const ahead = [...reminders.map(({ on }) => on), ...balanceChecks].filter(date => date > today);
  return {
    standing: reminders.filter(({ on, until }) => on <= today && today <= until),
    reviewOn: account.nextFeeOn && (min([account.nextFeeOn, ...ahead]) ?? null),
  };
}
