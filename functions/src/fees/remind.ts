import type { PriceVersion } from '../../../domain/fees/prices';
import { reminderPlan } from '../../../domain/fees/reminders';
import { type IsoDate, plusDays } from '../../../domain/time/calendar';
import { ukInstant } from '../../../domain/time/ukTime';
import { type AccountRecord, accounts } from '../accounts/records';
import type { Bank } from '../core/bank';
import { markChanged } from '../core/changes';
import type { Tx } from '../core/documents';
import { raiseNotice, withdrawNoticeText } from '../notices/raise';

/** No more than two are ever true at once, so older ones can't come round again. */
const REMINDERS_REMEMBERED = 2;

interface FeeChange {
  account: AccountRecord;
  prices: PriceVersion[];
  date: IsoDate;
  change?: Partial<AccountRecord>;
}

/**
 * Saves a change that bears on an account's fees, and brings its reminders into line: those now
 * true are sent, the texts of those no longer true are withdrawn, and the next look is booked.
 */
export function saveAndRemind(
  tx: Tx,
  bank: Bank,
  { account, prices, date, change }: FeeChange,
): void {
  const { ownerUserId: userId, reminded } = account;
  const { standing, reviewOn } = reminderPlan({ ...account, ...change }, prices, date);
  const fresh = standing.filter(({ id }) => !reminded.includes(id));
  const lapsed = reminded.filter(id => !standing.some(reminder => reminder.id === id));

  for (const { text, until, ...content } of fresh) {
    const staleAt = ukInstant(plusDays(until, 1));
    raiseNotice(tx, bank, userId, { ...content, text: text ? { body: text, staleAt } : undefined });
  }
  for (const id of lapsed) withdrawNoticeText(tx, bank, userId, id);
  tx.update(accounts(bank).doc(account.id), {
    ...change,
    reviewOn,
    reminded: [...reminded, ...fresh.map(({ id }) => id)].slice(-REMINDERS_REMEMBERED),
  });
  if (change) markChanged(tx, bank, userId, 'account');
}
