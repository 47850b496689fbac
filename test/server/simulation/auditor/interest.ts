import groupBy from 'lodash-es/groupBy';
import sumBy from 'lodash-es/sumBy';
import { dayAfter, dayOf } from './calendar';
import { postedIn, signed } from './evidence';

/**
 * Each saver has been paid, to the penny, for every day's last balance up to the end of last month,
 * or for all of them if the account has closed.
 */
export function* auditInterest({ books, diary, now }) {
  const thisMonth = `${dayOf(now).slice(0, 7)}-01`;
  for (const { accountId, at, interestRateBps } of diary.all('savingsOpened')) {
    const account = books.find(({ id }) => id === accountId);
    const until = account.status === 'closed' ? dayOf(now) : thisMonth;
    const posted = postedIn(account);
    const byDay = groupBy(posted, ({ postedAt }) => dayOf(postedAt));
    let balance = 0;
    let pennyDays = 0;
    for (let day = dayOf(at); day < until; day = dayAfter(day)) {
      balance += sumBy(byDay[day], signed);
      pennyDays += balance;
    }
    const earned = Math.floor((pennyDays * interestRateBps) / (365 * 10_000));
    const paid = sumBy(
      posted.filter(({ cause }) => cause === 'interest'),
      signed,
    );
    if (paid !== earned) yield `${accountId}: earned ${earned} in interest, and was paid ${paid}`;
  }
}
