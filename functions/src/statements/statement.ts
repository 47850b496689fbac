import { notFound, Refusal } from '../../../domain/core/refusal';
import { withCommas } from '../../../domain/money/format';
import { statementMonths } from '../../../domain/statements/model';
import { firstDayOf, type IsoMonth, lastDayOf } from '../../../domain/time/calendar';
import { type AccountRecord, accounts } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { allOf, readAll, readOne } from '../core/documents';
import { monthsOf } from '../ledger/records';
import { businesses, type BusinessRecord } from '../people/records';
import { type PeriodLines, readLines } from './lines';

export const MOST_STATEMENT_LINES = 25_000;

export interface Statement extends PeriodLines {
  account: AccountRecord;
  business: BusinessRecord;
  month: IsoMonth;
}

export async function readStatement(
  bank: Bank,
  accountId: string,
  month: IsoMonth,
): Promise<Statement> {
  const account = await readOne(accounts(bank).doc(accountId));
  if (!account || !statementMonths(account, today(bank)).includes(month))
    throw notFound('statement');

  const period = { from: firstDayOf(month), to: lastDayOf(month) };
  const [business, lines] = await Promise.all([
    readOne(businesses(bank).doc(account.businessId)),
    readLines(bank, accountId, period, MOST_STATEMENT_LINES),
  ]);
  if (!business) throw notFound('business');
  if (!lines) {
    throw new Refusal(
      'over_limit',
      `A statement holds up to ${withCommas(MOST_STATEMENT_LINES)} transactions, and this month has more. Export it instead.`,
    );
  }
  return { account, business, month, ...lines };
}

/** From the ledger's monthly totals. `months` run back to the account's first, newest first. */
export async function readClosingBalances(bank: Bank, accountId: string, months: IsoMonth[]) {
  const { totals } = await readAll(bank.db, {
    totals: allOf(months.map(month => monthsOf(bank, accountId).doc(month))),
  });
  function closingOf(month: IsoMonth) {
    // A month in which nothing posted has no totals, and closes where an earlier one did.
    const days = totals.find(each => each.month <= month)?.days ?? {};
    return days[Object.keys(days).sort().at(-1) ?? '']?.closingPence ?? 0;
  }
  return Object.fromEntries(months.map(month => [month, closingOf(month)]));
}
