import { latestEdition } from '../../../domain/fees/publishing';
import { accounts } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { readAll } from '../core/documents';
import { type Job, sweep, type SweepReport } from '../core/job';
import { priceVersions } from '../prices/records';
import { announcePrices } from './announcePrices';
import { reviewAccount } from './reviewAccount';

/** Takes the fees and sends the notices that are due. It reads no account that has neither. */
export async function chargeFees(bank: Bank, concurrency?: number): Promise<SweepReport> {
  const date = today(bank);
  const { prices } = await readAll(bank.db, { prices: priceVersions(bank) });
  const due = accounts(bank).where('reviewOn', '<=', date).orderBy('reviewOn');
  const untold = accounts(bank)
    .where('priceEdition', '<', latestEdition(prices))
    .orderBy('priceEdition');

  const reviewed = await sweep(
    due,
    doc => reviewAccount(bank, doc.data(), prices, date),
    concurrency,
  );
  const told = await sweep(untold, doc => announcePrices(bank, doc.id), concurrency);
  return { done: reviewed.done + told.done, failed: reviewed.failed + told.failed };
}

export const feeJobs = {
  chargeFees: { schedule: '5 * * * *', run: chargeFees },
} satisfies Record<string, Job>;
