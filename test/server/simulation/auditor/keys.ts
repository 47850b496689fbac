import groupBy from 'lodash-es/groupBy';
import uniq from 'lodash-es/uniq';
import { isUnwanted } from './evidence';
import { mismatches } from './mismatches';

/** Each key was only ever given one outcome, and the network was handed just what was paid. */
export function* auditKeys({ diary }) {
  const answers = groupBy(diary.all('paid', 'notPaid', 'deposited'), 'key');
  for (const [key, lines] of Object.entries(answers)) {
    const outcomes = uniq(lines.map(({ type, id }) => `${type} ${id}`));
    if (outcomes.length > 1) yield `key ${key}: ${outcomes.join(' and ')}`;
  }

  const sending = ({ id, amountPence }) => `${id} sent for ${amountPence}`;
  const leaving = diary.once('paid').filter(({ toAccountId }) => !toAccountId);
  yield* mismatches(leaving.map(sending), uniq(diary.all('sent').map(sending)));

  const returning = ({ id }) => `${id} sent back`;
  const unwanted = diary.all('incoming').filter(line => isUnwanted(diary, line));
  yield* mismatches(unwanted.map(returning), diary.once('sentBack').map(returning));
}
