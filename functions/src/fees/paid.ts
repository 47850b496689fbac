import sumBy from 'lodash-es/sumBy';
import type { Input } from '../../../domain/contract';
import { notFound, Refusal } from '../../../domain/core/refusal';
import {
  CHARGE_KINDS,
  type FeesPaid,
  KIND_NAMES,
  possiblyUncharged,
  type UnchargedMonth,
} from '../../../domain/fees/paid';
import type { IsoDate } from '../../../domain/time/calendar';
import { postingId } from '../../../domain/transactions/model';
import { accounts } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { allOf, readAll, type Tx } from '../core/documents';
import { transactionsOf } from '../ledger/records';
import { postedBetween, sumPosted } from '../ledger/sums';
import { priceVersions } from '../prices/records';
import { feeKeyOf } from './reviewAccount';

type Dates = Input<'getFeesPaid'>;

/** Every charge and refund, those that are pending or failed included. */
export const chargesOf = (bank: Bank, { accountId, ...dates }: Dates) =>
  postedBetween(transactionsOf(bank, accountId).where('leg', 'in', ['charge', 'reversal']), dates);

async function withoutCharged(tx: Tx, bank: Bank, accountId: string, months: UnchargedMonth[]) {
  const entryOf = ({ to }: UnchargedMonth) =>
    transactionsOf(bank, accountId).doc(postingId(accountId, feeKeyOf(to)));
  const { charged } = await readAll(tx, {
    charged: allOf(months.filter(({ cause }) => cause === 'waived').map(entryOf)),
  });
  return months.filter(({ to }) => !charged.some(({ causeId }) => causeId === to));
}

/** Dates that miss the account's life altogether are left as they were asked for. */
function withinLife({ from, to }: Dates, openedAt: IsoDate, date: IsoDate) {
  if (from && to && from > to) {
    throw new Refusal('invalid_input', "The first date can't be after the last.");
  }
  const cut = { from: from && from > openedAt ? from : openedAt, to: to && to < date ? to : date };
  return cut.from <= cut.to ? cut : { from: from ?? cut.to, to: to ?? cut.from };
}

/** `tx` should be read-only: it then sees the ledger as of one moment, and locks nothing. */
export async function readFeesPaid(tx: Tx, bank: Bank, input: Dates): Promise<FeesPaid> {
  const { account, prices } = await readAll(tx, {
    account: accounts(bank).doc(input.accountId),
    prices: priceVersions(bank),
  });
  if (!account) throw notFound('account');
  const dates = withinLife(input, account.openedAt, today(bank));
  const entries = postedBetween(transactionsOf(bank, account.id), dates);
  const months = account.kind === 'current' ? possiblyUncharged(account, prices, dates) : [];

  async function lineOf(kind: (typeof KIND_NAMES)[number]) {
    const { count, amountPence } = await sumPosted(tx, entries, CHARGE_KINDS[kind]);
    const isCost = CHARGE_KINDS[kind].direction === 'out';
    return { kind, count, amountPence: isCost ? amountPence : -amountPence };
  }

  const [uncharged, sums] = await Promise.all([
    withoutCharged(tx, bank, account.id, months),
    Promise.all(KIND_NAMES.map(lineOf)),
  ]);
  const lines = sums.filter(({ count }) => count > 0);
  return { ...dates, totalPence: sumBy(lines, 'amountPence'), lines, uncharged };
}
