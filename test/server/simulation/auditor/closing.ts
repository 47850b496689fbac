import sumBy from 'lodash-es/sumBy';
import { dayOf } from './calendar';
import { postedIn } from './evidence';

const NINETY_DAYS = 90 * 86_400_000;

/** The customer's request to close, if one stood when the diary reached line `number`. */
export function requestStanding(diary, { accountId, number = Infinity }) {
  const latest = type => diary.about(accountId, type).findLast(line => line.number < number);
  const asked = latest('closingAsked');
  return asked && asked.number > (latest('closingCancelled')?.number ?? -1) ? asked : undefined;
}

function* auditWriteOff({ accountId, at, amountPence, closesOn }, { books, diary }) {
  const posted = postedIn(books.find(({ id }) => id === accountId));
  const [entry, ...others] = posted.filter(({ cause }) => cause === 'writeOff');
  if (others.length > 0 || entry?.amountPence !== amountPence || entry.balanceAfterPence !== 0)
    yield `${accountId}: ${amountPence} was not written off once, to zero`;

  const fees = posted.filter(each => each.cause === 'monthlyFee' && each.leg === 'charge');
  if (amountPence <= sumBy(fees.slice(-2), 'amountPence'))
    yield `${accountId}: written off before three fees were unpaid`;

  const closed = diary.about(accountId, 'status').find(({ status }) => status === 'closed');
  for (const day of [closesOn, ...(closed ? [dayOf(closed.at)] : [])]) {
    if (Date.parse(day) - Date.parse(dayOf(at)) < NINETY_DAYS)
      yield `${accountId}: under 90 days' notice`;
  }
}

/** Only the balance leaves a closing account, and a debt is written off in full and with notice. */
export function* auditClosing(evidence) {
  const { diary } = evidence;
  for (const line of [...diary.once('paid'), ...diary.once('deposited')]) {
    if (!requestStanding(diary, line) !== !line.isPayOut)
      yield `${line.id}: ${line.isPayOut ? 'paid out unasked' : 'started while closing'}`;
  }
  for (const line of diary.all('writtenOff')) yield* auditWriteOff(line, evidence);
}
