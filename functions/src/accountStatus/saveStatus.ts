import { type AccountStatus, STATUS_WORDS } from '../../../domain/accounts/status';
import { RIGHT_TO_COMPLAIN } from '../../../domain/closing/wording';
import { Refusal } from '../../../domain/core/refusal';
import type { PriceEdition } from '../../../domain/fees/publishing';
import type { Link } from '../../../domain/notices/link';
import { DAY } from '../../../domain/time/clock';
import type { AccountRecord } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import type { Tx } from '../core/documents';
import { saveAndRemind } from '../fees/remind';
import { raiseNotice } from '../notices/raise';

const TEXT_TRIED_FOR = 30 * DAY;

const LINKS: Partial<Record<AccountStatus, Link>> = {
  frozen: { to: 'messages' },
  closed: { to: 'statements' },
};

export function requireNotClosed({ status }: AccountRecord): void {
  if (status === 'closed') throw new Refusal('account_inactive', 'That account is closed.');
}

/** Takes a closed account out of every job's sweep and every agent's queue. */
const ENDED = {
  nextFeeOn: null,
  priceEdition: null,
  abandonedSince: null,
  closingSince: null,
  closingReviewAt: null,
};

function newsOf(
  { kind, accountNumber, closing, statusChanges }: AccountRecord,
  status: AccountStatus,
) {
  const { state, meaning } = STATUS_WORDS[status];
  const title = `Your ${kind} account is ${state}`;
  if (status !== 'closed') return { title, body: meaning };
  // They may have opened another since, and must not think that it has closed.
  if (statusChanges.some(earlier => earlier.status === 'closed')) {
    return {
      title: "We've paid you what we owed",
      body: `It came from your old ${kind} account ending ${accountNumber.slice(-4)}, which has a new closing statement.`,
    };
  }
  // With no closing under way, an agent has closed it on the customer's word.
  const onTheirWord = `We closed it at your request. If you didn't ask, tell us. ${RIGHT_TO_COMPLAIN}`;
  return { title, body: closing ? meaning : `${meaning} ${onTheirWord}` };
}

/** Changes an account's status as of today, and tells its holder. */
export function saveStatus(
  tx: Tx,
  bank: Bank,
  account: AccountRecord,
  prices: PriceEdition[],
  status: AccountStatus,
): void {
  const date = today(bank);
  const { closing = null } = account;
  const isClosed = status === 'closed';
  const change = {
    status,
    statusChanges: [...account.statusChanges, { status, on: date }],
    ...(isClosed && { ...ENDED, closing }),
  };
  const { title, body } = newsOf(account, status);
  raiseNotice(tx, bank, account.ownerUserId, {
    id: `status_${account.id}_${change.statusChanges.length}`,
    topic: 'account',
    title,
    body,
    link: LINKS[status],
    ...(isClosed && {
      text: { body: `${title}. ${body}`, staleAt: bank.clock.now() + TEXT_TRIED_FOR },
    }),
  });
  saveAndRemind(tx, bank, { account, prices, date, change });
}
