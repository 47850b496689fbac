import type { PriceVersion } from '../../../domain/fees/prices';
import { reminderPlan } from '../../../domain/fees/reminders';
import { type IsoDate, plusDays } from '../../../domain/time/calendar';
import { ukInstant } from '../../../domain/time/ukTime';
import { type AccountRecord, accounts } from '../accounts/records';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import type { Tx } from '../core/documents';
import { raiseNotice } from '../notices/raise';

/** At most two reminders apply at once, so an older one can be forgotten without being sent again. */
const REMINDERS_REMEMBERED = 2;

interface FeeChange {
  account: AccountRecord;
  prices: PriceVersion[];
  date: IsoDate;
  change?: Partial<AccountRecord>;
}

/**
 * Saves a change that bears on an account's fees, raises the reminders that are now true, and
 * books the next day on which the fee job looks at it.
 */
export function saveAndRemind(
  tx: Tx,
  bank: Bank,
  { account, prices, date, change }: FeeChange,
): void {
  const { ownerUserId: userId, reminded } = account;
  const { standing, reviewOn } = reminderPlan({ ...account, ...change }, prices, date);
  const fresh = standing.filter(({ id }) => !reminded.includes(id));

  for (const { text, until, ...content } of fresh) {
    const staleAt = ukInstant(plusDays(until, 1));
    raiseNotice(tx, bank, userId, { ...content, text: text ? { body: text, staleAt } : undefined });
  }
  tx.update(accounts(bank).doc(account.id), {
    ...change,
    reviewOn,
    reminded: [...reminded, ...fresh.map(({ id }) => id)].slice(-REMINDERS_REMEMBERED),
  });
  if (change) markChanged(tx, bank, userId, 'account');
}
