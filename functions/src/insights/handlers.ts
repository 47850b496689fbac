import range from 'lodash-es/range';
import type { insightCalls } from '../../../domain/insights/calls';
import { totalFlow } from '../../../domain/insights/model';
import { type MonthInsight, MONTHS_SHOWN, TREND_DAYS } from '../../../domain/insights/model';
import { type IsoMonth, monthAfter, monthOf, plusDays } from '../../../domain/time/calendar';
import { CATEGORIES } from '../../../domain/transactions/categories';
import type { Handlers } from '../access/handler';
import { accounts } from '../accounts/records';
import { today } from '../core/bank';
import { readMany, readOne } from '../core/documents';
import { monthsOf, type MonthTotals } from '../ledger/records';

const monthInsight = (month: IsoMonth, totals: MonthTotals | undefined): MonthInsight => ({
  month,
  ...totalFlow(Object.values(totals?.days ?? {})),
  spending: CATEGORIES.flatMap(category => {
    const spent = totals?.spending?.[category];
    return spent?.pence ? { category, ...spent } : [];
  }),
});

export const insightHandlers: Handlers<typeof insightCalls> = {
  async getInsights(bank, { user }) {
    const accountId = user.accountIds.current;
    const lastDay = today(bank);
    const firstMonth = monthAfter(monthOf(lastDay), 1 - MONTHS_SHOWN);
    const [account, stored] = accountId
      ? await Promise.all([
          readOne(accounts(bank).doc(accountId)),
          readMany(monthsOf(bank, accountId).where('month', '>=', firstMonth)),
        ])
      : [];
    if (!account) return { transactionCount: 0, months: [], days: [] };

    const totalsIn = (month: IsoMonth) => stored?.find(totals => totals.month === month);
    return {
      transactionCount: account.postedCount + account.pendingCount,
      months: range(MONTHS_SHOWN)
        .map(n => monthAfter(firstMonth, n))
        .filter(month => month >= monthOf(account.openedAt))
        .map(month => monthInsight(month, totalsIn(month))),
      days: range(1 - TREND_DAYS, 1)
        .map(n => plusDays(lastDay, n))
        .map(date => ({ date, inPence: 0, outPence: 0, ...totalsIn(monthOf(date))?.days[date] })),
    };
  },
};
