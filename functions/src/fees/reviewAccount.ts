import { type Fee, isPayable, unsettledFees } from '../../../domain/fees/billing';
import { feeTaken } from '../../../domain/fees/notices';
import { feePeriodAfter } from '../../../domain/fees/periods';
import type { PriceVersion } from '../../../domain/fees/prices';
import type { IsoDate } from '../../../domain/time/calendar';
import { formatPeriod } from '../../../domain/time/format';
import type { AccountRecord } from '../accounts/records';
import type { Bank } from '../core/bank';
import { readAll } from '../core/documents';
import { transact } from '../core/transact';
import { bookOf } from '../ledger/book';
import { post, type Posting } from '../ledger/post';
import { raiseNotice } from '../notices/raise';
import { saveAndRemind } from './remind';

const postingOf = ({ from, to, amountPence }: Fee): Posting => ({
  cause: 'monthlyFee',
  causeId: to,
  leg: 'charge',
  direction: 'out',
  amountPence,
  counterparty: 'Monthly account fee',
  reference: formatPeriod({ from, to }),
  period: { from, to },
});

/** Settles one account's due periods and sends its due reminders, all in one commit. */
export function reviewAccount(
  bank: Bank,
  listed: AccountRecord,
  prices: PriceVersion[],
  date: IsoDate,
) {
  // The job's copy of the account may be stale. Settled periods stay settled, so its unsettled ones
  // include every fee that could post.
  const possible = unsettledFees(listed, prices, date).map(postingOf);

  return transact(bank, async tx => {
    const { book } = await readAll(tx, { book: bookOf(bank, listed.id, possible) });
    const { reviewOn, ownerUserId, hasPaidFee } = book.account;
    if (!reviewOn || reviewOn > date) return;

    const due = unsettledFees(book.account, prices, date);
    const taken = due.filter(isPayable).map(fee => post(tx, book, postingOf(fee)));
    for (const entry of taken) {
      raiseNotice(tx, bank, ownerUserId, feeTaken(entry, book.account.availablePence));
    }
    const change =
      due.length > 0
        ? {
            nextFeeOn: feePeriodAfter(book.account, date).to,
            hasPaidFee: hasPaidFee || taken.length > 0,
          }
        : undefined;
    saveAndRemind(tx, bank, { account: book.account, prices, date, change });
  });
}
