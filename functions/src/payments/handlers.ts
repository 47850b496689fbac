import { Refusal } from '../../../domain/core/refusal';
import type { paymentCalls } from '../../../domain/payments/calls';
import { destinationsFor } from '../../../domain/payments/destinations';
import { CURRENCIES } from '../../../domain/payments/rates';
import type { Handlers } from '../access/handler';
import { readPage } from '../core/paging';
import { transact } from '../core/transact';
import { settlePayment } from './attempts';
import { authoriseHandlers } from './authorise';
import { confirmPayment } from './confirm';
import { networkExceptions } from './exceptions';
import { payeeHandlers } from './payees';
import { payments, ratesDoc, readPayment, readRates } from './records';
import { review } from './review';
import { settleException } from './settleException';

export const paymentHandlers: Handlers<typeof paymentCalls> = {
  ...payeeHandlers,
  ...authoriseHandlers,
  confirmPayment,
  settlePayment,

  listDestinations: async bank => ({
    destinations: destinationsFor(await readRates(bank)),
    currencyNames: Object.fromEntries([...CURRENCIES].map(([code, { name }]) => [code, name])),
  }),

  reviewPayment: (bank, { user }, input) =>
    review(bank, user, { ...input, kind: 'domestic', purpose: null }),

  quoteInternational: (bank, { user }, input) =>
    review(bank, user, { ...input, kind: 'international' }),

  getPayment: (bank, { uid }, { paymentId }) => readPayment(bank, uid, paymentId),

  listSubmittedPayments: (bank, _agent, { cursor }) =>
    readPage(payments(bank).where('status', '==', 'submitted'), {
      by: 'confirmedAt',
      order: 'asc',
      cursor,
    }),

  listNetworkExceptions: (bank, _agent, { cursor }) =>
    readPage(networkExceptions(bank).where('settlement', '==', null), {
      by: 'raisedAt',
      order: 'asc',
      cursor,
    }),

  settleNetworkException: (bank, _agent, decision) => settleException(bank, decision),

  publishModulusTable: async (bank, _agent, files) =>
    (await import('../accounts/modulusTable')).publishModulusTable(bank, files),

  getRates: readRates,

  publishRates: (bank, _agent, { rates }) =>
    transact(bank, async tx => {
      const unknown = rates.find(({ currency }) => !CURRENCIES.has(currency));
      if (unknown) throw new Refusal('invalid_input', `${unknown.currency} is not a currency.`);
      tx.set(ratesDoc(bank), { rates, publishedAt: bank.clock.now() });
      return {};
    }),
};
