import type { Account } from '../accounts/model';
import { statusAtStartOf, type StatusChange } from '../accounts/status';
import { firstDayOf, type IsoDate, type IsoMonth, monthAfter, monthOf } from '../time/calendar';

export const ACCOUNT_NAMES: Record<Account['kind'], string> = {
  current: 'Current account',
  savings: 'Savings account',
};

/** Every finished month in which the account was open for a day or more, newest first. */
export function statementMonths(
  { openedAt, statusChanges }: { openedAt: IsoDate; statusChanges: StatusChange[] },
  today: IsoDate,
): IsoMonth[] {
  const months: IsoMonth[] = [];
  for (let month = monthOf(openedAt); month < monthOf(today); month = monthAfter(month))
    if (statusAtStartOf(statusChanges, firstDayOf(month)) !== 'closed') months.unshift(month);
  return months;
}
