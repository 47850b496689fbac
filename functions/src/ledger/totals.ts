import { FieldValue } from 'firebase-admin/firestore';
import { monthOf } from '../../../domain/time/calendar';
import { ukDate } from '../../../domain/time/ukTime';
import type { Transaction } from '../../../domain/transactions/model';
import type { Bank } from '../core/bank';
import type { Tx } from '../core/documents';
import { monthsOf } from './records';

const { increment } = FieldValue;

const counts = (entry: Transaction) => entry.cause !== 'ownTransfer';

const isSpending = (entry: Transaction) =>
  counts(entry) && entry.direction === 'out' && entry.status === 'posted';

const spendingOf = ({ category, amountPence, carbonKg }: Transaction, sign: 1 | -1) => ({
  [category]: {
    pence: increment(sign * amountPence),
    // Adding 0 turns −0, which Firestore would store as a float, into 0.
    carbonGrams: increment(sign * Math.round((carbonKg ?? 0) * 1000) + 0),
  },
});

/** Counts a newly posted entry in its month. Increments need no read, so they add no contention. */
export function addToTotals(tx: Tx, bank: Bank, entry: Transaction, closingPence: number): void {
  const date = ukDate(entry.postedAt);
  const month = monthOf(date);
  const amount = increment(entry.amountPence);
  const flow = entry.direction === 'out' ? { outPence: amount } : { inPence: amount };

  tx.set(
    monthsOf(bank, entry.accountId).doc(month),
    {
      month,
      days: { [date]: { closingPence, ...(counts(entry) && flow) } },
      ...(isSpending(entry) && { spending: spendingOf(entry, 1) }),
    },
    { merge: true },
  );
}

/** Moves an entry's money and carbon between categories, in the month in which it posted. */
export function moveInTotals(tx: Tx, bank: Bank, before: Transaction, after: Transaction): void {
  if (!isSpending(before) || before.category === after.category) return;
  tx.set(
    monthsOf(bank, before.accountId).doc(monthOf(ukDate(before.postedAt))),
    { spending: { ...spendingOf(before, -1), ...spendingOf(after, 1) } },
    { merge: true },
  );
}
