import { accountPrices } from '../../../domain/fees/accountPrices';
import { type Fee, isPayable, nextFeeOf, unsettledFees } from '../../../domain/fees/billing';
import { belowZeroText, feeTaken } from '../../../domain/fees/notices';
import { feePeriodAfter } from '../../../domain/fees/periods';
import type { PriceEdition } from '../../../domain/fees/publishing';
import { shortfallOf } from '../../../domain/fees/shortfall';
import type { IsoDate } from '../../../domain/time/calendar';
import { DAY } from '../../../domain/time/clock';
import { formatPeriod } from '../../../domain/time/format';
import type { AccountRecord } from '../accounts/records';
import type { Bank } from '../core/bank';
import { readAll } from '../core/documents';
import { transact } from '../core/transact';
import { bookOf } from '../ledger/book';
import { post, type Posting } from '../ledger/post';
import { raiseNotice } from '../notices/raise';
import { saveAndRemind } from './remind';

const TEXT_TRIED_FOR = 7 * DAY;

export const feeKeyOf = (dueOn: IsoDate) =>
  ({ cause: 'monthlyFee', causeId: dueOn, leg: 'charge' }) as const;

const postingOf = ({ from, to, amountPence }: Fee): Posting => ({
  ...feeKeyOf(to),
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
  prices: PriceEdition[],
  date: IsoDate,
) {
  // The job's copy of the account may be stale. Settled periods stay settled, so its unsettled ones
  // include every fee that could post.
  const possible = unsettledFees(listed, prices, date).map(postingOf);

  return transact(bank, async tx => {
    const { book } = await readAll(tx, { book: bookOf(bank, listed.id, possible) });
    const { reviewOn, ownerUserId, hasPaidFee } = book.account;
    if (!reviewOn || reviewOn > date) return;

    const own = accountPrices(book.account, prices, date);
    const due = unsettledFees(book.account, own, date);
    const taken = due.filter(isPayable).map(fee => post(tx, book, postingOf(fee)));
    const change =
      due.length > 0
        ? {
            nextFeeOn: feePeriodAfter(book.account, date).to,
            hasPaidFee: hasPaidFee || taken.length > 0,
          }
        : undefined;
    const nextFee = nextFeeOf({ ...book.account, ...change }, own);
    const shortfall = shortfallOf(book.account.availablePence, nextFee, date);
    for (const fee of taken) {
      const isTexted = shortfall?.isBelowZero && fee === taken.at(-1);
      const text = { body: belowZeroText(fee), staleAt: bank.clock.now() + TEXT_TRIED_FOR };
      raiseNotice(tx, bank, ownerUserId, {
        ...feeTaken(fee, shortfall),
        ...(isTexted && { text }),
      });
    }
    saveAndRemind(tx, bank, { account: book.account, prices, date, change });
  });
}
