import { Refusal } from '../core/refusal';
import type { IsoDate } from '../time/calendar';
import type { Account } from './model';

export type AccountStatus = Account['status'];

export interface StatusChange {
  status: AccountStatus;
  on: IsoDate;
}

/** The status as `date` began, so the answer is the same however late in the day it is asked. */
export const statusAtStartOf = (changes: StatusChange[], date: IsoDate): AccountStatus =>
  changes.filter(({ on }) => on < date).at(-1)?.status ?? 'active';

export const STATUS_WORDS: Record<AccountStatus, { state: string; meaning: string }> = {
  active: {
    state: 'no longer frozen',
    meaning: 'You can use it as usual, on the same terms as before.',
  },
  frozen: {
    state: 'frozen',
    meaning: "You can't move money for now. Message us and we'll tell you what happens next.",
  },
  closed: {
    state: 'closed',
    meaning: "There's nothing more to pay, and you can still see its transactions.",
  },
};

export function requireActive({ status }: Pick<Account, 'status'>): void {
  if (status === 'active') return;
  const { state, meaning } = STATUS_WORDS[status];
  throw new Refusal('account_inactive', `Your account is ${state}. ${meaning}`);
}
