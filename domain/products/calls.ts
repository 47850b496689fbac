import * as v from 'valibot';
import { defineCalls } from '../core/define';
import { cursor, id, nothing, pageOf, positivePence, reason, uuid } from '../core/fields';
import { loanSchema } from './loan';
import { datedRatesSchema, ratesSchema } from './rates';

export const productCalls = defineCalls({
  getProductRates: {
    access: 'visitor',
    watches: [],
    input: nothing,
    output: v.object({ ...datedRatesSchema.entries, comingCut: v.optional(datedRatesSchema) }),
  },
  moveSavings: {
    access: 'customer',
    input: v.strictObject({
      /** Made on the phone, so that the server can recognise a repeated move. */
      moveId: uuid,
      /** As the savings account sees it. */
      direction: v.picklist(['in', 'out']),
      amountPence: positivePence,
    }),
    output: nothing,
  },
  publishProductRates: { access: 'agent', role: 'publishing', input: ratesSchema, output: nothing },
  clearNominatedAccount: {
    access: 'agent',
    role: 'accounts',
    input: v.strictObject({ accountId: id, reason }),
    output: nothing,
  },
});

export const loanCalls = defineCalls({
  listOpenLoans: {
    access: 'agent',
    role: 'applications',
    watches: [],
    input: v.strictObject({ cursor }),
    output: pageOf(v.object({ businessName: v.string(), loan: v.nullable(loanSchema) })),
  },
  setLoanStatus: {
    access: 'agent',
    role: 'applications',
    input: v.strictObject({ loanId: id, status: v.picklist(['active', 'repaid']) }),
    output: nothing,
  },
});
