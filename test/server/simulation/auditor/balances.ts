import sumBy from 'lodash-es/sumBy';
import { postedIn, signed } from './evidence';

/** Each figure that an account keeps, beside what its entries add up to. */
function figuresOf(account) {
  const posted = postedIn(account);
  const pending = account.entries.filter(({ status }) => status === 'pending');
  const held = pending.filter(({ direction }) => direction === 'out');
  const flows = posted.filter(({ cause }) => cause !== 'ownTransfer');
  const days = account.months.flatMap(month => Object.values(month.days));
  return {
    balance: [account.balancePence, sumBy(posted, signed)],
    available: [account.availablePence, sumBy([...posted, ...held], signed)],
    'posted count': [account.postedCount, posted.length],
    'pending count': [account.pendingCount, pending.length],
    'net flow': [
      sumBy(days, day => (day.inPence ?? 0) - (day.outPence ?? 0)),
      sumBy(flows, signed),
    ],
  };
}

export function* auditBalances({ books }) {
  for (const account of books) {
    for (const [name, [kept, added]] of Object.entries(figuresOf(account))) {
      if (kept !== added)
        yield `${account.id}: its ${name} is ${kept}, but its entries make ${added}`;
    }
    let running = 0;
    for (const entry of postedIn(account)) {
      running += signed(entry);
      if (entry.balanceAfterPence !== running)
        yield `${entry.id}: the running balance is ${running}`;
    }
    // A fee can fall between a payment's hold and its posting, so fees are left out of the sum.
    const ownMoney = postedIn(account).filter(
      entry => entry.cause !== 'monthlyFee' || entry.leg !== 'charge',
    );
    let unspent = 0;
    for (const entry of ownMoney) {
      unspent += signed(entry);
      if (unspent < 0) yield `${entry.id}: it spent money that was not there`;
    }
    if (account.status === 'closed' && running !== 0) yield `${account.id}: closed with ${running}`;
  }
}
