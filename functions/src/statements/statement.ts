import sumBy from 'lodash-es/sumBy';
import { notFound } from '../../../domain/core/refusal';
import { statementMonths } from '../../../domain/statements/model';
import { firstDayOf, type IsoMonth, monthAfter } from '../../../domain/time/calendar';
import { ukInstant } from '../../../domain/time/ukTime';
import type { Transaction } from '../../../domain/transactions/model';
import { type AccountRecord, accounts } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { readMany, readOne } from '../core/documents';
import { transactionsOf } from '../ledger/records';
import { businesses, type BusinessRecord } from '../people/records';

export interface Statement {
  account: AccountRecord;
  business: BusinessRecord;
  month: IsoMonth;
  /** What posted in the month, oldest first. */
  entries: Transaction[];
  openingPence: number;
  inPence: number;
  outPence: number;
  closingPence: number;
}

const startOf = (month: IsoMonth) => ukInstant(firstDayOf(month));

export async function readStatement(
  bank: Bank,
  accountId: string,
  month: IsoMonth,
): Promise<Statement> {
  const account = await readOne(accounts(bank).doc(accountId));
  if (!account || !statementMonths(account, today(bank)).includes(month))
    throw notFound('statement');

  const posted = transactionsOf(bank, accountId)
    .where('status', '==', 'posted')
    .orderBy('postedAt', 'desc');
  const [business, [lastBefore], newestFirst] = await Promise.all([
    readOne(businesses(bank).doc(account.businessId)),
    readMany(posted.startAfter(startOf(month)).limit(1)),
    readMany(posted.startAfter(startOf(monthAfter(month))).endAt(startOf(month))),
  ]);
  if (!business) throw notFound('business');

  const entries = newestFirst.toReversed();
  const total = (direction: Transaction['direction']) =>
    sumBy(entries, entry => (entry.direction === direction ? entry.amountPence : 0));
  const [inPence, outPence] = [total('in'), total('out')];
  const openingPence = lastBefore?.balanceAfterPence ?? 0;
  const closingPence = entries.at(-1)?.balanceAfterPence ?? openingPence;
  if (openingPence + inPence - outPence !== closingPence)
    throw new Error(`The ledger of ${accountId} does not reconcile in ${month}`);
  return { account, business, month, entries, openingPence, inPence, outPence, closingPence };
}
