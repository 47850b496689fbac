import min from 'lodash-es/min';
import { dayAfter, dayOf, monthsAfter } from './calendar';
import { requestStanding } from './closing';
import { mismatches } from './mismatches';

function* periodsOf({ openedAt, internalSwitch }, through) {
  const opened = dayOf(openedAt);
  for (let month = internalSwitch ? 1 : 13; monthsAfter(opened, month) <= through; month += 1) {
    yield { from: dayAfter(monthsAfter(opened, month - 1)), to: monthsAfter(opened, month) };
  }
}

/** Each period until closing began was waived, fell due while frozen, or was charged once at its first day's price. */
export function* auditFees({ books, diary, now }) {
  for (const opening of diary.all('opened')) {
    const { accountId } = opening;
    const changes = diary.about(accountId, 'status');
    const waivers = diary.about(accountId, 'waived');
    const fees = books
      .find(({ id }) => id === accountId)
      .entries.filter(({ cause, leg }) => cause === 'monthlyFee' && leg === 'charge');

    const wasFrozen = ({ to }) => changes.findLast(({ at }) => dayOf(at) < to)?.status === 'frozen';
    const takenBy = (at, to) => fees.some(fee => fee.period.to === to && fee.postedAt < at);
    const wasWaived = ({ to }) =>
      waivers.some(({ at, waivedThrough }) => to <= waivedThrough && !takenBy(at, to));
    const ends = [
      requestStanding(diary, { accountId }),
      changes.find(({ status }) => status === 'closed'),
    ];
    const lastDay = min([
      ...ends.map(line => dayOf(line?.at ?? now)),
      ...diary.about(accountId, 'notice').map(({ closesOn }) => closesOn),
    ]);
    const wasForgiven = ({ to }) =>
      diary.about(accountId, 'writtenOff').some(({ at }) => to > dayOf(at));
    const owed = [...periodsOf(opening, lastDay)].filter(
      each => !wasFrozen(each) && !wasWaived(each) && !wasForgiven(each),
    );

    const fee = ({ from, to }, pence) => `${accountId} fee of ${pence} for ${from} to ${to}`;
    yield* mismatches(
      owed.map(period => fee(period, diary.prices(now, period.from).monthlyFeePence)),
      fees.map(({ period, amountPence }) => fee(period, amountPence)),
    );
    for (const { id, postedAt, period } of fees) {
      if (dayOf(postedAt) < period.to) yield `${id}: taken early`;
    }
    for (const { at, count, waivedThrough } of waivers) {
      const ahead = [...periodsOf(opening, waivedThrough)].filter(({ to }) => to > dayOf(at));
      if (ahead.length > count) yield `${accountId}: ${ahead.length} fees waived, not ${count}`;
    }
  }
}
