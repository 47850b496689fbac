import { type Accrual, accrue } from '../../../domain/products/interest';
import {
  firstDayOf,
  type IsoDate,
  lastDayOf,
  monthAfter,
  monthOf,
} from '../../../domain/time/calendar';
import { formatPeriod } from '../../../domain/time/format';
import type { PostingKey } from '../../../domain/transactions/model';
import { type Bank, today } from '../core/bank';
import { readAll, type Tx } from '../core/documents';
import { type Job, sweep } from '../core/job';
import { transact } from '../core/transact';
import { type Book, bookOf } from '../ledger/book';
import { post } from '../ledger/post';
import { monthsOf } from '../ledger/records';
import { announceRates } from './rateCuts';
import { accruals, rateVersions } from './records';

/** What an account has earned up to `to` and not been paid, or null if it earns no interest. */
export async function interestOwed(tx: Tx, bank: Bank, accountId: string, to: IsoDate) {
  const { accrual, rates } = await readAll(tx, {
    accrual: accruals(bank).doc(accountId),
    rates: rateVersions(bank),
  });
  if (!accrual || accrual.unpaidFrom > to) return null;
  // By id, because a query locks a range, and savers who are paid together would block each other.
  const months = [];
  for (let month = monthOf(accrual.unpaidFrom); month <= monthOf(to); month = monthAfter(month)) {
    months.push(monthsOf(bank, accountId).doc(month));
  }
  const docs = await tx.getAll(...months);
  const days = new Map(docs.flatMap(doc => Object.entries(doc.data()?.days ?? {})));
  return {
    period: { from: accrual.unpaidFrom, to },
    ...accrue(accrual, to, date => days.get(date)?.closingPence, rates),
  };
}

/** Only a closing account is paid for part of a month. */
export const interestKeyOf = (to: IsoDate): PostingKey => ({
  cause: 'interest',
  causeId: to === lastDayOf(monthOf(to)) ? monthOf(to) : to,
  leg: 'amount',
});

type Owed = NonNullable<Awaited<ReturnType<typeof interestOwed>>>;

export function postInterest(tx: Tx, book: Book, { amountPence, period, next }: Owed): void {
  if (amountPence > 0) {
    post(tx, book, {
      ...interestKeyOf(period.to),
      direction: 'in',
      amountPence,
      period,
      counterparty: 'Interest',
      reference: formatPeriod(period),
    });
  }
  tx.set(accruals(book.bank).doc(book.account.id), next);
}

/** Pays the month that ends on `to`, unless another run has, and gives what is then unpaid. */
const payMonth = (bank: Bank, accountId: string, to: IsoDate) =>
  transact(bank, async tx => {
    const ref = accruals(bank).doc(accountId);
    const { book } = await readAll(tx, { book: bookOf(bank, accountId, [interestKeyOf(to)]) });
    const owed = await interestOwed(tx, bank, accountId, to);
    if (!owed) return null;
    if (book.account.status === 'closed') {
      tx.delete(ref);
      return null;
    }
    postInterest(tx, book, owed);
    return owed.next;
  });

/** Pays each finished month's interest, a commit for each month. */
export function payInterest(bank: Bank) {
  const thisMonth = firstDayOf(monthOf(today(bank)));
  return sweep(bank, {
    name: 'payInterest',
    query: accruals(bank).where('unpaidFrom', '<', thisMonth),
    by: 'unpaidFrom',
    async work(doc) {
      let unpaid: Accrual | null = doc.data();
      while (unpaid && unpaid.unpaidFrom < thisMonth) {
        unpaid = await payMonth(bank, doc.id, lastDayOf(monthOf(unpaid.unpaidFrom)));
      }
    },
  });
}

export const productJobs = {
  announceRates: { schedule: 'everyMinute', run: announceRates },
  payInterest: { schedule: 'hourly', run: payInterest },
} satisfies Record<string, Job>;
