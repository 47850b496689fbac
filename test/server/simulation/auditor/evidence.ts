import groupBy from 'lodash-es/groupBy';
import uniqBy from 'lodash-es/uniqBy';
import { dayOf } from './calendar';

const dataOf = async query => (await query.get()).docs.map(doc => doc.data());

/** Each account as it is stored, with its entries in ledger order and its monthly totals. */
export async function readBooks(db) {
  const read = async account => ({
    ...account,
    entries: await dataOf(db.collection(`accounts/${account.id}/transactions`).orderBy('postedAt')),
    months: await dataOf(db.collection(`accounts/${account.id}/months`)),
  });
  return Promise.all((await dataOf(db.collection('accounts'))).map(read));
}

export const signed = ({ direction, amountPence }) =>
  direction === 'in' ? amountPence : -amountPence;

export const postedIn = ({ entries }) => entries.filter(({ status }) => status === 'posted');

export function indexDiary(lines) {
  const byType = groupBy(lines, 'type');
  const all = (...types) => types.flatMap(type => byType[type] ?? []);
  return {
    lines,
    all,
    /** Without the repeats. */
    once: type => uniqBy(all(type), 'id'),
    about: (accountId, type) => all(type).filter(line => line.accountId === accountId),
    /** The prices that had been published by `at`, for that day or another. */
    prices: (at, date = dayOf(at)) =>
      all('prices').findLast(version => version.at <= at && version.effectiveFrom <= date),
  };
}

/** The status of a line's account when the line was written. */
export const statusAt = (diary, { accountId, number }) =>
  diary.about(accountId, 'status').findLast(change => change.number < number)?.status ?? 'active';

/** Whether an incoming payment had no open account to go to. */
export const isUnwanted = (diary, line) => !line.accountId || statusAt(diary, line) === 'closed';
