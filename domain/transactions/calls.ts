import * as v from 'valibot';
import { defineCalls } from '../contract/define';
import { cursor, id, pageOf } from '../contract/fields';
import { transactionSchema } from './model';

export const transactionCalls = defineCalls({
  listTransactions: {
    access: 'customer',
    watches: ['account'],
    input: v.strictObject({ accountId: id, cursor }),
    output: pageOf(transactionSchema),
  },
  getTransaction: {
    access: 'customer',
    watches: ['account'],
    input: v.strictObject({ transactionId: id }),
    output: transactionSchema,
  },
});
