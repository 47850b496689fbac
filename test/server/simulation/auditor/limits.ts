import { dayOf } from './calendar';
import { statusAt } from './evidence';

const isOver = {
  payments: (pence, used, prices) => used + pence > prices.dailyPaymentLimitPence,
  cheques: (pence, used, prices) =>
    pence > prices.chequeLimitPence || used + pence > prices.dailyChequeLimitPence,
};

/** Nothing taken passed a limit for its UK day, and nothing refused would have fitted. */
export function* auditLimits({ diary }) {
  const used = {};
  const taken = new Map();
  const dayKey = ({ limit, accountId, at }) => `${accountId} ${limit} on ${dayOf(at)}`;

  for (const line of diary.lines) {
    const { type, id, at, limit, amountPence } = line;
    // A cheque that was taken at a counter used none of the limit.
    if (type === 'rejected' && taken.has(id))
      used[dayKey(taken.get(id))] -= taken.get(id).amountPence;
    if (type === 'corrected')
      used[dayKey(taken.get(id))] += taken.get(id).amountPence * (line.to === 'completed' ? 1 : -1);
    const isNew = (type === 'paid' || type === 'deposited') && !taken.has(id);
    if (!isNew && type !== 'overLimit') continue;

    const day = dayKey(line);
    used[day] ??= 0;
    const isReleased =
      line.isPayOut &&
      diary.about(line.accountId, 'released').some(each => each.amountPence === amountPence);
    if (!isReleased && isOver[limit](amountPence, used[day], diary.prices(at)) === isNew) {
      yield `${day}: ${amountPence} after ${used[day]} was wrongly ${isNew ? 'taken' : 'refused'}`;
    }
    if (!isNew) continue;
    if (statusAt(diary, line) !== 'active') yield `${day}: ${id} was taken while not active`;
    taken.set(id, line);
    used[day] += amountPence;
  }
}
