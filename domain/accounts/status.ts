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
    meaning: "There's nothing more to pay, and you can still see its statements and message us.",
  },
};

export const CLOSING_MEANS = "You can't make payments or pay in cheques.";

type AccountState = Pick<Account, 'status' | 'closing'>;

export const isStayingOpen = ({ status, closing }: AccountState): boolean =>
  status !== 'closed' && !closing;

/** Whether a payment or a deposit can start. */
export const isActive = ({ status, closing }: AccountState): boolean =>
  status === 'active' && !closing;

export function requireActive(account: AccountState): void {
  if (isActive(account)) return;
  const { state, meaning } =
    account.status === 'active'
      ? { state: 'closing', meaning: CLOSING_MEANS }
      : STATUS_WORDS[account.status];
  throw new Refusal('account_inactive', `Your account is ${state}. ${meaning}`);
}
