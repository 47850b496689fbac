import { accountPrices } from '../../../domain/fees/accountPrices';
import {
  type DatedFee,
  type Fee,
  isAbandoned,
  isPayable,
  nextFeeOf,
  unsettledFees,
} from '../../../domain/fees/billing';
import { belowZeroText, feeTaken } from '../../../domain/fees/notices';
import { feePeriodAfter } from '../../../domain/fees/periods';
import type { PriceVersion } from '../../../domain/fees/prices';
import type { PriceEdition } from '../../../domain/fees/publishing';
import { shortfallOf } from '../../../domain/fees/shortfall';
import type { IsoDate } from '../../../domain/time/calendar';
import { DAY } from '../../../domain/time/clock';
import { formatPeriod } from '../../../domain/time/format';
import type { Transaction } from '../../../domain/transactions/model';
import { type AccountRecord, accounts } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { transact } from '../core/transact';
import { type Book, bookOf } from '../ledger/book';
import { post, type Posting } from '../ledger/post';
import { raiseNotice } from '../notices/raise';
import { priceVersions } from '../prices/records';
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

/** What the account records once every period up to `last` is settled. */
function settled({ bank, account }: Book, prices: PriceVersion[], last: Fee, taken: Transaction[]) {
  const nextFeeOn = feePeriodAfter(account, last.to).to;
  return {
    nextFeeOn,
    hasPaidFee: account.hasPaidFee || taken.length > 0,
    abandonedSince: isAbandoned({ ...account, nextFeeOn }, prices)
      ? (account.abandonedSince ?? bank.clock.now())
      : null,
  };
}

/** A notice for each fee, and one text if they leave an account that isn't abandoned below zero. */
function tellOfFees(
  tx: Tx,
  { bank, account }: Book,
  taken: Transaction[],
  nextFee: DatedFee | null,
  date: IsoDate,
) {
  const shortfall = shortfallOf(account.availablePence, nextFee, date);
  for (const fee of taken) {
    const isTexted = shortfall?.isBelowZero && !account.abandonedSince && fee === taken.at(-1);
    const text = { body: belowZeroText(fee), staleAt: bank.clock.now() + TEXT_TRIED_FOR };
    raiseNotice(tx, bank, account.ownerUserId, {
      ...feeTaken(fee, shortfall),
      ...(isTexted && { text }),
    });
  }
}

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
    const { reviewOn } = book.account;
    if (!reviewOn || reviewOn > date) return;

    const own = accountPrices(book.account, prices, date);
    const due = unsettledFees(book.account, own, date);
    const taken = due.filter(isPayable).map(fee => post(tx, book, postingOf(fee)));
    const last = due.at(-1);
    const change = last && settled(book, own, last, taken);
    tellOfFees(tx, book, taken, nextFeeOf({ ...book.account, ...change }, own), date);
    saveAndRemind(tx, bank, { account: book.account, prices, date, change });
  });
}

/** Does for one account, now, whatever the fee job's next run would. */
export async function takeDueFees(bank: Bank, accountId: string): Promise<void> {
  const date = today(bank);
  const { account, prices } = await readAll(bank.db, {
    account: accounts(bank).doc(accountId),
    prices: priceVersions(bank),
  });
  if (account?.reviewOn && account.reviewOn <= date)
    await reviewAccount(bank, account, prices, date);
}
