import { accountPrices } from '../../../domain/fees/accountPrices';
import {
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
import { type Shortfall, shortfallOf } from '../../../domain/fees/shortfall';
import type { IsoDate } from '../../../domain/time/calendar';
import { DAY, type Instant } from '../../../domain/time/clock';
import { formatPeriod } from '../../../domain/time/format';
import type { Transaction } from '../../../domain/transactions/model';
import { type AccountRecord, accounts } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { type CombinedRead, eachOf, readAll, type Tx } from '../core/documents';
import { transact } from '../core/transact';
import { type Book, bookOf, entryIn } from '../ledger/book';
import { post, type Posting } from '../ledger/post';
import { raiseNewNotice } from '../notices/raise';
import { unreadOf } from '../people/records';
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
function settled({ bank, account }: Book, prices: PriceVersion[], last: Fee, paid: Fee[]) {
  const nextFeeOn = feePeriodAfter(account, last.to).to;
  return {
    nextFeeOn,
    hasPaidFee: account.hasPaidFee || paid.length > 0,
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
  shortfall: Shortfall | null,
  readThrough: Instant | undefined,
) {
  for (const fee of taken) {
    const isTexted = shortfall?.isBelowZero && !account.abandonedSince && fee === taken.at(-1);
    const text = { body: belowZeroText(fee), staleAt: bank.clock.now() + TEXT_TRIED_FOR };
    const notice = { ...feeTaken(fee, shortfall), ...(isTexted && { text }) };
    raiseNewNotice(tx, bank, account.ownerUserId, notice, readThrough);
  }
}

interface Review {
  book: Book;
  noticesReadThrough: Instant | undefined;
}

function reviewOf(
  bank: Bank,
  listed: AccountRecord,
  prices: PriceEdition[],
  date: IsoDate,
): CombinedRead<Review> {
  // The job's copy of the account may be stale. Settled periods stay settled, so its unsettled ones
  // include every fee that could post.
  const possible = unsettledFees(listed, prices, date).map(postingOf);
  const book = bookOf(bank, listed.id, possible);
  const unread = unreadOf(bank, listed.ownerUserId);
  return {
    refs: possible.length > 0 ? [...book.refs, unread] : book.refs,
    build: dataAt => ({
      book: book.build(dataAt),
      noticesReadThrough: dataAt(unread)?.noticesReadThrough,
    }),
  };
}

function settleAndRemind(tx: Tx, review: Review, prices: PriceEdition[], date: IsoDate) {
  const { book, noticesReadThrough } = review;
  const { reviewOn } = book.account;
  if (!reviewOn || reviewOn > date) return;

  const own = accountPrices(book.account, prices, date);
  const due = unsettledFees(book.account, own, date);
  const payable = due.filter(isPayable);
  const taken = payable
    .filter(fee => !entryIn(book, feeKeyOf(fee.to)))
    .map(fee => post(tx, book, postingOf(fee)));
  const last = due.at(-1);
  const change = last && settled(book, own, last, payable);
  const nextFee = nextFeeOf({ ...book.account, ...change }, own);
  const shortfall = shortfallOf(book.account.availablePence, nextFee, date);
  tellOfFees(tx, book, taken, shortfall, noticesReadThrough);
  saveAndRemind(tx, book.bank, { account: book.account, prices, date, change });
}

/** Settles these accounts' due periods and sends their due reminders, all in one commit. */
export function reviewAccounts(
  bank: Bank,
  listed: AccountRecord[],
  prices: PriceEdition[],
  date: IsoDate,
) {
  const reads = eachOf(listed.map(account => reviewOf(bank, account, prices, date)));
  return transact(bank, async tx => {
    const { reviews } = await readAll(tx, { reviews: reads });
    for (const review of reviews) settleAndRemind(tx, review, prices, date);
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
    await reviewAccounts(bank, [account], prices, date);
}
