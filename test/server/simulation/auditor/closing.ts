import sumBy from 'lodash-es/sumBy';
import { dayOf } from './calendar';
import { postedIn } from './evidence';

const NINETY_DAYS = 90 * 86_400_000;

const before = (diary, type, { accountId, number = Infinity }) =>
  diary.about(accountId, type).filter(line => line.number < number);

/** The request that began an account's closing, if one stood when the diary reached this line. */
export function requestStanding(diary, line) {
  const cancelled = before(diary, 'closingCancelled', line).at(-1);
  return before(diary, 'closingAsked', line).find(
    ({ number }) => number > (cancelled?.number ?? -1),
  );
}

function* auditWriteOff(line, { books, diary }) {
  const { accountId, amountPence } = line;
  const posted = postedIn(books.find(({ id }) => id === accountId));
  const [entry, ...others] = posted.filter(({ cause }) => cause === 'writeOff');
  if (others.length > 0 || entry?.amountPence !== amountPence || entry.balanceAfterPence !== 0)
    yield `${accountId}: ${amountPence} was not written off once, to zero`;

  const fees = posted.filter(each => each.cause === 'monthlyFee' && each.leg === 'charge');
  const wasLeaving = requestStanding(diary, line) ?? before(diary, 'notice', line).at(0);
  if (!wasLeaving && amountPence <= sumBy(fees.slice(-2), 'amountPence'))
    yield `${accountId}: written off before three fees were unpaid`;
}

function* auditNotice({ accountId, at }, { books, diary }) {
  const closed = diary.about(accountId, 'status').find(({ status }) => status === 'closed');
  const { closesOn } = books.find(({ id }) => id === accountId).closingNotice;
  for (const day of [closesOn, dayOf(closed.at)]) {
    if (Date.parse(day) - Date.parse(dayOf(at)) < NINETY_DAYS)
      yield `${accountId}: under 90 days' notice`;
  }
}

/**
 * Only the balance leaves a closing account, and only for where its holder said. A debt is written
 * off in full, and the bank closes nothing without notice.
 */
export function* auditClosing(evidence) {
  const { diary } = evidence;
  const counterCheques = diary.once('paidIn').filter(({ kind }) => kind === 'cheque');
  for (const line of [...diary.once('paid'), ...diary.once('deposited'), ...counterCheques]) {
    if (!requestStanding(diary, line) !== !line.isPayOut)
      yield `${line.id}: ${line.isPayOut ? 'paid out unasked' : 'started while closing'}`;
    if (line.isPayOut && line.destination !== before(diary, 'closingAsked', line).at(-1)?.to)
      yield `${line.id}: paid out to another account`;
  }
  for (const line of diary.all('writtenOff')) yield* auditWriteOff(line, evidence);
  for (const line of diary.all('notice')) yield* auditNotice(line, evidence);
}
