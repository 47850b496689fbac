import type { Account } from '../accounts/model';
import type { StatusChange } from '../accounts/status';
import { type IsoDate, type IsoMonth, monthAfter, monthOf } from '../time/calendar';

export const ACCOUNT_NAMES: Record<Account['kind'], string> = {
  current: 'Current account',
  savings: 'Savings account',
};

export const accountTitle = (listed: {
  account: Pick<Account, 'kind' | 'accountNumber'>;
  closedOn?: IsoDate | null;
}): string =>
  `${ACCOUNT_NAMES[listed.account.kind]} ${listed.account.accountNumber}${listed.closedOn ? ' (closed)' : ''}`;

export function closedOn(statusChanges: StatusChange[]): IsoDate | null {
  const latest = statusChanges.at(-1);
  return latest?.status === 'closed' ? latest.on : null;
}

/** Every finished month of the account's life, newest first. Closing finishes its month at once. */
export function statementMonths(
  { openedAt, statusChanges }: { openedAt: IsoDate; statusChanges: StatusChange[] },
  today: IsoDate,
): IsoMonth[] {
  const months: IsoMonth[] = [];
  const lastDay = closedOn(statusChanges);
  const end = lastDay ? monthAfter(monthOf(lastDay)) : monthOf(today);
  for (let month = monthOf(openedAt); month < end; month = monthAfter(month)) months.unshift(month);
  return months;
}
