import type { Input } from '../../../domain/contract';
import type { feeCalls } from '../../../domain/fees/calls';
import { pricesFrom } from '../../../domain/fees/prices';
import { withVersion } from '../../../domain/fees/publishing';
import { accountIdOf, postingId } from '../../../domain/transactions/model';
import type { Handlers } from '../access/handler';
import { requireOwnAccount } from '../accounts/records';
import { type Bank, today } from '../core/bank';
import { readAll, readOne } from '../core/documents';
import { readPage } from '../core/paging';
import { transact } from '../core/transact';
import { transactionsOf } from '../ledger/records';
import { priceListDoc, priceVersions } from '../prices/records';
import { chargesOf, readFeesPaid } from './paid';
import { readCharge, refundFee, refundKeyOf } from './refund';
import { waiveFees } from './waive';

const readCharges = (bank: Bank, { cursor, ...dates }: Input<'listCharges'>) =>
  readPage(chargesOf(bank, dates), { by: 'postedAt', cursor });

export const feeHandlers: Handlers<typeof feeCalls> = {
  async getPriceList(bank) {
    const { versions } = await readAll(bank.db, { versions: priceVersions(bank) });
    return { versions: pricesFrom(versions, today(bank)) };
  },

  async listCharges(bank, { user }, input) {
    requireOwnAccount(user, input.accountId);
    return readCharges(bank, input);
  },

  async getFeesPaid(bank, { user }, input) {
    requireOwnAccount(user, input.accountId);
    return bank.db.runTransaction(tx => readFeesPaid(tx, bank, input), { readOnly: true });
  },

  async getRefund(bank, { user }, { transactionId }) {
    const accountId = accountIdOf(transactionId);
    requireOwnAccount(user, accountId, 'fee');
    const refundId = postingId(accountId, refundKeyOf(await readCharge(bank, transactionId)));
    return { refund: (await readOne(transactionsOf(bank, accountId).doc(refundId))) ?? null };
  },

  listCustomerCharges: (bank, _agent, input) => readCharges(bank, input),

  publishPrices: (bank, _agent, { reason, ...prices }) =>
    transact(bank, async tx => {
      const { versions } = await readAll(tx, { versions: priceVersions(bank) });
      const version = { ...prices, announcedOn: today(bank) };
      tx.set(priceListDoc(bank), { versions: withVersion(versions, version) });
      return version;
    }),

  refundFee: (bank, _agent, { transactionId }) => refundFee(bank, transactionId),

  waiveFees: (bank, _agent, input) => waiveFees(bank, input),
};
