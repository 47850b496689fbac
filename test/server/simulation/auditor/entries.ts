import sumBy from 'lodash-es/sumBy';
import { isUnwanted, signed } from './evidence';
import { mismatches } from './mismatches';

const STATUS_AFTER = { completed: 'posted', cleared: 'posted', rejected: 'failed' };

/** The id of an external entry, a write-off or a sweep is the bank's own, so those are known by their amounts. */
const entry = (accountId, cause, id, leg, pence, status = 'posted') =>
  pence === 0
    ? []
    : [
        accountId,
        cause,
        ['external', 'writeOff', 'ownTransfer'].includes(cause) ? '' : id,
        leg,
        pence,
        status,
      ].join(' ');

function* expectedEntries(diary) {
  const outcomes = new Map(
    diary.all(...Object.keys(STATUS_AFTER)).map(line => [line.id, line.type]),
  );
  const statusOf = id => STATUS_AFTER[outcomes.get(id)] ?? 'pending';

  const corrections = new Map(diary.all('corrected').map(({ id, to }) => [id, to]));
  const refunded = new Set(diary.all('refunded').map(({ causeId }) => causeId));
  const credits = diary.once('credited');

  for (const { id, accountId, toAccountId, amountPence, kind, createdAt } of diary.once('paid')) {
    const status = toAccountId ? 'posted' : statusOf(id);
    const fee = kind === 'international' ? diary.prices(createdAt).internationalFeePence : 0;
    yield entry(accountId, 'payment', id, 'amount', -amountPence, status);
    yield entry(accountId, 'payment', id, 'charge', -fee, status);
    if (toAccountId) yield entry(toAccountId, 'external', id, 'amount', amountPence);
    if (corrections.get(id) === 'completed')
      yield entry(accountId, 'latePayment', id, 'amount', -amountPence);
    if (corrections.get(id) === 'rejected') {
      const reimbursed = sumBy(credits, line => (line.paymentId === id ? line.amountPence : 0));
      yield entry(accountId, 'returnedPayment', id, 'amount', amountPence - reimbursed);
      if (!refunded.has(id)) yield entry(accountId, 'payment', id, 'reversal', fee);
    }
  }
  for (const { id, at, accountId, amountPence, kind } of diary
    .all('incoming')
    .filter(line => !isUnwanted(diary, line))) {
    const fee = kind === 'international' ? diary.prices(at).incomingInternationalFeePence : 0;
    yield entry(accountId, 'external', id, 'amount', amountPence);
    yield entry(accountId, 'external', id, 'charge', -Math.min(fee, amountPence));
  }
  for (const { id, at, accountId, amountPence } of diary.once('deposited')) {
    const charge = statusOf(id) === 'posted' ? diary.prices(at).chequeChargePence : 0;
    yield entry(accountId, 'cheque', id, 'amount', amountPence, statusOf(id));
    yield entry(accountId, 'cheque', id, 'charge', -charge);
  }
  for (const { id, at, accountId, kind, amountPence } of diary.once('paidIn')) {
    const status = kind === 'cash' ? 'posted' : statusOf(id);
    const charge =
      kind === 'cheque' && status === 'posted' ? diary.prices(at).chequeChargePence : 0;
    yield entry(accountId, kind, id, 'amount', amountPence, status);
    yield entry(accountId, kind, id, 'charge', -charge);
  }
  for (const { accountId, amountPence } of diary.all('writtenOff')) {
    yield entry(accountId, 'writeOff', '', 'amount', amountPence);
  }
  for (const { id, from, to, amountPence } of diary.once('moved')) {
    yield entry(from, 'ownTransfer', id, 'amount', -amountPence);
    yield entry(to, 'ownTransfer', id, 'amount', amountPence);
  }
  for (const { id, accountId, cause, amountPence } of credits) {
    yield entry(accountId, cause, id, 'amount', amountPence);
  }
  for (const { accountId, cause, causeId, amountPence } of diary.all('refunded')) {
    yield entry(accountId, cause, causeId, 'reversal', amountPence);
  }
}

const isScheduled = ({ cause, leg }) =>
  cause === 'interest' || (cause === 'monthlyFee' && leg === 'charge');

/** Monthly fees and interest aside, the ledger holds what the diary calls for, once, and no more. */
export function auditEntries({ books, diary }) {
  const found = books
    .flatMap(({ entries }) => entries.filter(each => !isScheduled(each)))
    .map(each =>
      entry(each.accountId, each.cause, each.causeId, each.leg, signed(each), each.status),
    );
  return mismatches([...expectedEntries(diary)].flat(), found);
}
