import groupBy from 'lodash-es/groupBy';
import sumBy from 'lodash-es/sumBy';

/** Nothing left while stopped, no more came back than was lost, and none of it counts as a sale. */
export function* auditCases({ books, diary }) {
  const wasStopped = (accountId, { number }) =>
    diary.about(accountId, 'stop').findLast(line => line.number < number)?.isStopped;
  for (const line of [...diary.once('paid'), ...diary.once('moved')]) {
    const { id, accountId, from, to } = line;
    if ([accountId, from, to].some(each => wasStopped(each, line)))
      yield `${id} left while payments were stopped`;
  }

  const reimbursed = diary.once('credited').filter(({ paymentId }) => paymentId);
  for (const [paymentId, credits] of Object.entries(groupBy(reimbursed, 'paymentId'))) {
    const lineOf = type => diary.all(type).find(({ id }) => id === paymentId);
    const lost = lineOf('completed') ? lineOf('paid').amountPence : 0;
    const back = sumBy(credits, 'amountPence');
    if (back > lost) yield `${paymentId}: ${back} was paid back, but only ${lost} was lost`;
  }

  const causes = new Set(diary.all('credited').map(({ cause }) => cause));
  for (const { id, cause, category } of books.flatMap(({ entries }) => entries)) {
    if (causes.has(cause) && category === 'sales') yield `${id} is counted as a sale`;
  }
}
