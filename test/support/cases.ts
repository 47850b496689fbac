import { randomUUID } from 'node:crypto';
import { report } from '../../dev/functions/pretendNetwork';
import { postingId } from '../../domain/transactions/model';

export const entryIdOf = ({ accountId, id }, leg = 'amount') =>
  postingId(accountId, { cause: 'payment', causeId: id, leg });

/** Makes a payment that reaches its payee, and gives the id of its entry. */
export async function paidEntry(bank, payer, amountPence) {
  const payment = await payer.pay(amountPence);
  await report(bank, { type: 'completed', paymentId: payment.id });
  return entryIdOf(payment);
}

export const reportProblem = ({ call }, transactionId, problem, more = {}) =>
  call('reportProblem', { id: randomUUID(), transactionId, problem, body: '', ...more });

export async function liftAsAgent({ call }, { userId }) {
  const { paymentStop } = await call('getCustomerStops', { userId });
  return call('liftCustomerStop', { userId, since: paymentStop.since, reason: 'Rang them' });
}
