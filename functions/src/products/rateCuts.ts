// A cut in the savings rate gets its date when savers are told, so a late job can't shorten the notice.
import type { Input } from '../../../domain/contract';
import {
  RATE_CUT_NOTICE_DAYS,
  type RateNews,
  rateNotice,
  ratesOn,
  withRates,
} from '../../../domain/products/rates';
import { plusDays } from '../../../domain/time/calendar';
import { DAY, HOUR } from '../../../domain/time/clock';
import { ukDate } from '../../../domain/time/ukTime';
import { accounts } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { readAll, readOne } from '../core/documents';
import { hasPassedOver, sweep, type SweepReport, totalOf } from '../core/job';
import { transact } from '../core/transact';
import { raiseNotice } from '../notices/raise';
import type { TextChecks } from '../texts/queue';
import { accruals, productRatesDoc } from './records';

export const publishProductRates = (bank: Bank, rates: Input<'publishProductRates'>) =>
  transact(bank, async tx => {
    const { stored } = await readAll(tx, { stored: productRatesDoc(bank) });
    tx.set(productRatesDoc(bank), withRates(stored ?? { versions: [] }, rates, today(bank)));
    return {};
  });

/** The notice runs from the day on which the last saver may hear. A million take about two hours. */
const TIME_TO_TELL_ALL = 12 * HOUR;

/** Gives the news that savers have yet to hear, once any cut in it has a date. */
const dateTheCut = (bank: Bank) =>
  transact(bank, async tx => {
    const { stored } = await readAll(tx, { stored: productRatesDoc(bank) });
    if (!stored?.news || stored.news.effectiveFrom) return stored?.news;
    const effectiveFrom = plusDays(
      ukDate(bank.clock.now() + TIME_TO_TELL_ALL),
      RATE_CUT_NOTICE_DAYS,
    );
    const news = { ...stored.news, effectiveFrom };
    const cut = {
      ...ratesOn(stored.versions, effectiveFrom),
      savingsRateBps: news.toBps,
      effectiveFrom,
    };
    tx.set(productRatesDoc(bank), { versions: [...stored.versions, cut], news });
    return news;
  });

const tellSaver = (bank: Bank, accountId: string, news: RateNews) =>
  transact(bank, async tx => {
    const { account } = await readAll(tx, { account: accounts(bank).doc(accountId) });
    if (!account || account.status === 'closed') return;
    const notice = rateNotice(news);
    const staleAt = bank.clock.now() + RATE_CUT_NOTICE_DAYS * DAY;
    raiseNotice(tx, bank, account.ownerUserId, { ...notice, text: { body: notice.body, staleAt } });
  });

export async function announceRates(bank: Bank): Promise<SweepReport> {
  const isWaiting = (await readOne(productRatesDoc(bank)))?.news?.isTold === false;
  const news = isWaiting && (await dateTheCut(bank));
  if (!news) return totalOf([]);

  const report = await sweep(bank, {
    name: `announceRates${news.number}`,
    query: accruals(bank),
    work: doc => tellSaver(bank, doc.id, news),
  });
  if (report.unfinished || hasPassedOver(report)) return report;
  await transact(bank, async tx => {
    const { stored } = await readAll(tx, { stored: productRatesDoc(bank) });
    if (stored?.news?.number === news.number)
      tx.update(productRatesDoc(bank), { news: { ...news, isTold: true } });
  });
  return report;
}

export const productTextChecks: TextChecks = {
  async savingsRate(tx, bank, { cause, body }) {
    const { stored } = await readAll(tx, { stored: productRatesDoc(bank) });
    return stored?.news && rateNotice(stored.news).id === cause ? body : null;
  },
};
