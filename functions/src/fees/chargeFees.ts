import { type FeePeriod, feePeriodAfter, feePeriods } from '../../../domain/fees/periods';
import { pricesOn, type PriceVersion } from '../../../domain/fees/prices';
import type { IsoDate } from '../../../domain/time/calendar';
import { formatPeriod } from '../../../domain/time/format';
import { type AccountRecord, accounts } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { readAll } from '../core/documents';
import { sweep } from '../core/job';
import { transact } from '../core/transact';
import { bookOf } from '../ledger/book';
import { post, type Posting } from '../ledger/post';
import { priceVersions } from './priceList';

const feeFor = (period: FeePeriod, prices: PriceVersion[]): Posting => ({
  cause: 'monthlyFee',
  causeId: period.to,
  leg: 'charge',
  direction: 'out',
  amountPence: pricesOn(prices, period.from).monthlyFeePence,
  counterparty: 'Monthly account fee',
  reference: formatPeriod(period),
  period,
});

function chargeAccount(bank: Bank, account: AccountRecord, prices: PriceVersion[], date: IsoDate) {
  const { nextFeeOn } = account;
  const fees = feePeriods(account, date)
    .filter(period => nextFeeOn !== null && period.to >= nextFeeOn)
    .map(period => feeFor(period, prices));

  return transact(bank, async tx => {
    const { book } = await readAll(tx, { book: bookOf(bank, account.id, fees) });
    if (book.account.nextFeeOn !== nextFeeOn) return;
    for (const fee of fees) post(tx, book, fee);
    tx.update(accounts(bank).doc(account.id), { nextFeeOn: feePeriodAfter(account, date).to });
  });
}

/** Posts every monthly fee that is due and unsettled. */
export async function chargeFees(bank: Bank) {
  const date = today(bank);
  const { prices } = await readAll(bank.db, { prices: priceVersions(bank) });
  const due = accounts(bank).where('nextFeeOn', '<=', date).orderBy('nextFeeOn');
  return sweep(due, doc => chargeAccount(bank, doc.data(), prices, date));
}
