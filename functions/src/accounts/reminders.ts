import { lowBalanceWarning, type Reminder } from '../../../domain/fees/reminders';
import { plusDays } from '../../../domain/time/calendar';
import { ukInstant } from '../../../domain/time/ukTime';
import { type Bank, today } from '../core/bank';
import type { Tx } from '../core/documents';
import { raiseNotice } from '../notices/raise';
import type { AccountRecord } from './records';

/** At most three reminders concern one fee, so an older one can be forgotten. */
const REMINDERS_REMEMBERED = 3;

/** Gives the account's `reminded`, for the caller to save. */
export const remembering = ({ reminded }: AccountRecord, sent: Reminder[]): string[] =>
  [...new Set([...reminded, ...sent.map(({ id }) => id)])].slice(-REMINDERS_REMEMBERED);

export function sendReminder(
  tx: Tx,
  bank: Bank,
  account: AccountRecord,
  { text, until, ...content }: Reminder,
): void {
  const staleAt = ukInstant(plusDays(until, 1));
  raiseNotice(tx, bank, account.ownerUserId, {
    ...content,
    text: text ? { body: text, staleAt } : undefined,
  });
}

/**
 * Warns at once when a posting leaves too little for a fee that is nearly due. A balance that was
 * made up and has fallen again is warned of again, once a day at most.
 */
export function warnIfNewlyShort(
  tx: Tx,
  bank: Bank,
  before: AccountRecord,
  availablePence: number,
): Pick<AccountRecord, 'reminded'> | null {
  const { nextFee } = before;
  if (!nextFee || before.availablePence < nextFee.amountPence) return null;
  const warning = lowBalanceWarning(availablePence, nextFee, today(bank));
  if (!warning) return null;
  sendReminder(tx, bank, before, { ...warning, id: `${warning.id}_${warning.on}` });
  return { reminded: remembering(before, [warning]) };
}
