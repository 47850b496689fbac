import groupBy from 'lodash-es/groupBy';
import sumBy from 'lodash-es/sumBy';
import { dayAfter, dayOf } from './calendar';
import { postedIn, signed } from './evidence';

const FOURTEEN_DAYS = 14 * 86_400_000;

/**
 * A rise applies from the day that it is published, and a cut from the day given for it, unless
 * another rate is published before then.
 */
function ratesIn(diary) {
  const published = diary.all('savingsRate');
  return published
    .map(({ at, rateBps, cutOn }) => ({ rateBps, from: cutOn ?? dayOf(at) }))
    .filter(({ from }, n) => n === published.length - 1 || from <= dayOf(published[n + 1].at));
}

const rateOn = (rates, day) => rates.findLast(({ from }) => from <= day).rateBps;

/** The rate never fell unless it, or a lower one, had been published at least 14 days earlier. */
function* auditRateCuts(diary, rates) {
  const cuts = rates.filter(({ rateBps }, n) => rateBps < rates[n - 1]?.rateBps);
  for (const { from, rateBps } of cuts) {
    const gaveNotice = line =>
      line.cutOn === from &&
      line.rateBps <= rateBps &&
      Date.parse(from) - Date.parse(dayOf(line.at)) >= FOURTEEN_DAYS;
    if (!diary.all('savingsRate').some(gaveNotice))
      yield `the savings rate fell on ${from} with under 14 days' notice`;
  }
}

/**
 * Each saver has been paid, to the penny and at each day's rate, for every day's last balance up to
 * the end of last month, or for all of them if the account has closed.
 */
export function* auditInterest({ books, diary, now }) {
  const rates = ratesIn(diary);
  yield* auditRateCuts(diary, rates);
  const thisMonth = `${dayOf(now).slice(0, 7)}-01`;
  for (const { accountId, at } of diary.all('savingsOpened')) {
    const account = books.find(({ id }) => id === accountId);
    const until = account.status === 'closed' ? dayOf(now) : thisMonth;
    const posted = postedIn(account);
    const byDay = groupBy(posted, ({ postedAt }) => dayOf(postedAt));
    let balance = 0;
    let parts = 0;
    for (let day = dayOf(at); day < until; day = dayAfter(day)) {
      balance += sumBy(byDay[day], signed);
      parts += balance * rateOn(rates, day);
    }
    const earned = Math.floor(parts / (365 * 10_000));
    const paid = sumBy(
      posted.filter(({ cause }) => cause === 'interest'),
      signed,
    );
    if (paid !== earned) yield `${accountId}: earned ${earned} in interest, and was paid ${paid}`;
  }
}
