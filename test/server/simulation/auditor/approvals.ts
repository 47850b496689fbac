import groupBy from 'lodash-es/groupBy';
import sumBy from 'lodash-es/sumBy';
import uniqBy from 'lodash-es/uniqBy';

const MOST_ALONE_PENCE = 25_000;
const WEEK = 7 * 86_400_000;

/** In no seven days did one agent alone move more than £250 for an account. */
export function* auditApprovals({ diary }) {
  const byAgents = diary.lines.filter(line => 'isApproved' in line);
  const alone = uniqBy(byAgents, ({ type, id }) => `${type} ${id}`).filter(
    line => !line.isApproved,
  );
  for (const [accountId, lines] of Object.entries(groupBy(alone, 'accountId'))) {
    for (const { at } of lines) {
      const pence = sumBy(
        lines.filter(each => each.at <= at && at - each.at < WEEK),
        'amountPence',
      );
      if (pence > MOST_ALONE_PENCE) yield `${accountId}: one agent moved ${pence} in a week`;
    }
  }
}
