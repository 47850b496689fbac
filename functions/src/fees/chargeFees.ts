import { accounts } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { readAll } from '../core/documents';
import { type Job, sweep, type SweepReport, totalOf, withShareOfTime } from '../core/job';
import { priceVersions } from '../prices/records';
import { announcePrices } from './announcePrices';
import { reviewAccounts } from './reviewAccount';

/** Sharing a commit saves round trips, but a payment from any of its accounts must wait for it. */
const ACCOUNTS_A_COMMIT = 10;

/** Takes the fees and sends the notices that are due. It reads no account that has neither. */
export async function chargeFees(bank: Bank, concurrency?: number): Promise<SweepReport> {
  const date = today(bank);
  const { prices } = await readAll(bank.db, { prices: priceVersions(bank) });
  const told = await announcePrices(withShareOfTime(bank, 1 / 2), prices, concurrency);
  const reviewed = await sweep(bank, {
    name: 'reviewAccounts',
    query: accounts(bank).where('reviewOn', '<=', date),
    by: 'reviewOn',
    work: (...docs) =>
      reviewAccounts(
        bank,
        docs.map(doc => doc.data()),
        prices,
        date,
      ),
    groupSize: ACCOUNTS_A_COMMIT,
    concurrency,
  });
  return totalOf([told, reviewed]);
}

export const feeJobs = {
  chargeFees: { schedule: 'hourly', run: chargeFees },
} satisfies Record<string, Job>;
