import type { Input } from '../../../domain/contract';
import { notFound, Refusal } from '../../../domain/core/refusal';
import { withCommas } from '../../../domain/money/format';
import { formatPeriod } from '../../../domain/time/format';
import { accounts } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { readOne } from '../core/documents';
import { csvOf, ofxOf } from './exportFormats';
import { readLines } from './lines';

export const MOST_EXPORT_LINES = 50_000;

/** Base64 adds a third, and a function can answer with at most 32 MB. */
const MOST_MEGABYTES = 22;

const tooLarge = (most: string) =>
  new Refusal('over_limit', `An export holds up to ${most}. Choose fewer dates.`);

export async function exportTransactions(bank: Bank, input: Input<'exportTransactions'>) {
  const account = await readOne(accounts(bank).doc(input.accountId));
  if (!account) throw notFound('account');
  const whole = { from: account.openedAt, to: today(bank) };
  const from = input.from && input.from > whole.from ? input.from : whole.from;
  const to = input.to && input.to < whole.to ? input.to : whole.to;
  if (from > to) {
    throw new Refusal(
      'invalid_input',
      `Choose dates from ${formatPeriod(whole)}, with the earlier one first.`,
    );
  }

  const lines = await readLines(bank, account.id, { from, to }, MOST_EXPORT_LINES);
  if (!lines) throw tooLarge(`${withCommas(MOST_EXPORT_LINES)} transactions`);
  const file = Buffer.from(
    input.format === 'csv'
      ? csvOf(lines.entries)
      : ofxOf(account, { ...lines, from, to }, bank.clock.now()),
  );
  if (file.length > MOST_MEGABYTES * 1e6) throw tooLarge(`${MOST_MEGABYTES} MB`);
  return {
    fileName: `Coppice-${account.kind}-account-${from}-to-${to}.${input.format}`,
    base64: file.toString('base64'),
    count: lines.entries.length,
  };
}
