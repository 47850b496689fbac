import * as v from 'valibot';
import { defineCalls } from '../core/define';
import { cursor, id, pageOf } from '../core/fields';
import { filterSchema } from './filter';
import { categorySchema, noteSchema, transactionSchema } from './model';

export const transactionCalls = defineCalls({
  /** A page of a search can be short or empty. It has looked everywhere only once `next` is null. */
  listTransactions: {
    access: 'customer',
    watches: ['account'],
    input: v.pipe(
      v.strictObject({ accountId: id, cursor, ...filterSchema.entries }),
      v.check(({ from, to }) => !from || !to || from <= to, 'The first date is after the last'),
    ),
    output: pageOf(transactionSchema),
  },
  getTransaction: {
    access: 'customer',
    watches: ['account'],
    input: v.strictObject({ transactionId: id }),
    output: transactionSchema,
  },
  /** Later transactions with the same counterparty take this category too. */
  setCategory: {
    access: 'customer',
    input: v.strictObject({ transactionId: id, category: categorySchema }),
    output: transactionSchema,
  },
  /** An empty note removes it. */
  setNote: {
    access: 'customer',
    input: v.strictObject({ transactionId: id, note: noteSchema }),
    output: transactionSchema,
  },
});
