// Adapters for the example vendor, shaped as a bank's own would be.
import { readSigned } from '../../../dev/functions/signedEvents';
import type { NameVerdict } from '../../../domain/payments/model';
import type { PaymentNetwork } from '../../../functions/src/core/paymentNetwork';
import type { SmsSender } from '../../../functions/src/core/providers';

interface Account {
  url: string;
  key: string;
}

async function post<Answer = void>({ url, key }: Account, path: string, data: object) {
  const response = await fetch(`${url}/${path}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${key}` },
    body: JSON.stringify(data),
  });
  if (!response.ok) throw new Error(await response.text());
  return (await response.json()) as Answer;
}

export const exampleSms = (account: Account): SmsSender => ({
  send: text => post(account, 'texts', text),
});

export const exampleNetwork = (account: Account): PaymentNetwork => ({
  checkName: question => post<NameVerdict>(account, 'names', question),
  send: payment => post(account, 'payments', payment),
  sendBack: returned => post(account, 'returns', returned),
  readEvent: async request => readSigned(request, account.key),
});
