import type { Closing, Wait } from '../../../domain/accounts/closing';
import { WAIT_WORDS } from '../../../domain/closing/wording';
import { DAY } from '../../../domain/time/clock';
import { type AccountRecord, accounts } from '../accounts/records';
import type { Bank } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { raiseNotice } from '../notices/raise';
import type { TextCheck, TextChecks } from '../texts/queue';

const TEXT_TRIED_FOR = 30 * DAY;

interface News {
  /** Its text is checked under this name as it goes. */
  kind: 'closingWait' | 'closingNotice' | 'closingWithdrawn';
  /** What tells it apart from other news of its kind. */
  detail: string;
  title: string;
  body: string;
}

/** A notice and a text, which lead to the account's closing screen. */
export function tellOfClosing(
  tx: Tx,
  bank: Bank,
  account: AccountRecord,
  { kind, detail, title, body }: News,
): void {
  const now = bank.clock.now();
  raiseNotice(tx, bank, account.ownerUserId, {
    id: [kind, account.id, detail, now].join('_'),
    topic: 'account',
    title,
    body,
    link: kind === 'closingWithdrawn' ? undefined : { to: 'closing', id: account.id },
    text: { body: `${title}. ${body}`, staleAt: now + TEXT_TRIED_FOR },
  });
}

const NEED_THE_CUSTOMER: (Wait | null)[] = ['destination', 'debt'];

function titleOf({ kind }: AccountRecord, { rejection, hasPaidOut, waitingFor }: Closing): string {
  if (rejection) return "We couldn't send your closing balance";
  if (hasPaidOut && waitingFor === 'destination') return 'We have more money to send you';
  return `Your ${kind} account can't close yet`;
}

/** Tells the customer when a closing comes to wait for something that only they can do. */
export function tellOfWait(tx: Tx, bank: Bank, before: AccountRecord, closing: Closing): void {
  const { waitingFor, rejection } = closing;
  const isNew = waitingFor !== before.closing?.waitingFor;
  if (!waitingFor || !isNew || !NEED_THE_CUSTOMER.includes(waitingFor)) return;
  tellOfClosing(tx, bank, before, {
    kind: 'closingWait',
    detail: waitingFor,
    title: titleOf(before, closing),
    body: `${rejection ? 'It is still in your account. ' : ''}${WAIT_WORDS[waitingFor]} The app shows how.`,
  });
}

const whileAccount =
  (holds: (account: AccountRecord, detail?: string) => boolean): TextCheck =>
  async (tx, bank, { cause, body }) => {
    const [, accountId, detail] = cause.split('_');
    const { account } = await readAll(tx, {
      account: accountId ? accounts(bank).doc(accountId) : null,
    });
    return account && holds(account, detail) ? body : null;
  };

export const closingTextChecks: TextChecks = {
  closingWait: whileAccount(({ closing }, wait) => closing?.waitingFor === wait),
  closingNotice: whileAccount(({ closingNotice }, date) => closingNotice?.closesOn === date),
};
