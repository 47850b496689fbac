import { accountPrices } from '../../../domain/fees/accountPrices';
import type { PriceEdition } from '../../../domain/fees/publishing';
import { reminderPlan } from '../../../domain/fees/reminders';
import type { IsoDate } from '../../../domain/time/calendar';
import { type AccountRecord, accounts } from '../accounts/records';
import { remembering, sendReminder } from '../accounts/reminders';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import type { Tx } from '../core/documents';

interface FeeChange {
  account: AccountRecord;
  prices: PriceEdition[];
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
  const changed = { ...account, ...change };
  const { standing, ...plan } = reminderPlan(changed, accountPrices(changed, prices, date), date);
  const fresh = standing.filter(({ id }) => !account.reminded.includes(id));

  for (const reminder of fresh) sendReminder(tx, bank, changed, reminder);
  tx.update(accounts(bank).doc(account.id), {
    ...change,
    ...plan,
    reminded: remembering(account, fresh),
  });
  if (change) markChanged(tx, bank, account.ownerUserId, 'account');
}
