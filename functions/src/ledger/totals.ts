import { FieldValue } from 'firebase-admin/firestore';
import { monthOf } from '../../../domain/time/calendar';
import { ukDate } from '../../../domain/time/ukTime';
import { signedAmount, type Transaction } from '../../../domain/transactions/model';
import type { Bank } from '../core/bank';
import type { Tx } from '../core/documents';
import { monthsOf } from './records';

const { increment } = FieldValue;

/** Counts a newly posted entry in its month. Increments need no read, so they add no contention. */
export function addToTotals(tx: Tx, bank: Bank, entry: Transaction, closingPence: number): void {
  const date = ukDate(entry.postedAt);
  const month = monthOf(date);
  const amount = increment(entry.amountPence);
  const counts = entry.cause !== 'ownTransfer';
  const isSpending = counts && entry.direction === 'out';
  const flow = isSpending ? { outPence: amount } : { inPence: amount };
  const carbonGrams = increment(Math.round((entry.carbonKg ?? 0) * 1000));

  tx.set(
    monthsOf(bank, entry.accountId).doc(month),
    {
      month,
      days: { [date]: { closingPence, ...(counts && flow) } },
      ...(isSpending && { spending: { [entry.category]: { pence: amount, carbonGrams } } }),
      ...(entry.leg !== 'amount' && { chargesPence: increment(-signedAmount(entry)) }),
    },
    { merge: true },
  );
}
