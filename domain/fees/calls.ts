import * as v from 'valibot';
import { defineCalls } from '../core/define';
import { cursor, id, isoDate, nothing, pageOf, reason, text } from '../core/fields';
import { transactionSchema } from '../transactions/model';
import { MOST_FEES_WAIVED } from './billing';
import { feesPaidSchema } from './paid';
import { pricesSchema, priceVersionSchema } from './prices';

const feeCount = v.pipe(
  v.number(),
  v.check(
    count => Number.isInteger(count) && count >= 1 && count <= MOST_FEES_WAIVED,
    `Waive from 1 to ${MOST_FEES_WAIVED} fees`,
  ),
);

/** Both dates are included. Without them, it is the account's whole life. */
export const accountAndDates = v.strictObject({
  accountId: id,
  from: v.optional(isoDate),
  to: v.optional(isoDate),
});

const chargeList = {
  watches: ['charges'],
  input: v.strictObject({ ...accountAndDates.entries, cursor }),
  output: pageOf(transactionSchema),
} as const;

export const feeCalls = defineCalls({
  getPriceList: {
    access: 'visitor',
    // Each customer gets a notice of a new price list, so a change in notices may mean new prices.
    watches: ['notices'],
    input: nothing,
    output: v.object({ versions: v.array(priceVersionSchema) }),
  },
  listCharges: { access: 'customer', ...chargeList },
  getFeesPaid: {
    access: 'customer',
    watches: ['charges'],
    input: accountAndDates,
    output: feesPaidSchema,
  },
  getRefund: {
    access: 'customer',
    watches: ['account'],
    input: v.strictObject({ transactionId: id }),
    output: v.object({ refund: v.nullable(transactionSchema) }),
  },

  listCustomerCharges: { access: 'agent', role: 'support', ...chargeList },
  publishPrices: {
    access: 'agent',
    role: 'publishing',
    limit: 'agentUpdates',
    input: v.strictObject({ ...pricesSchema.entries, effectiveFrom: isoDate, reason }),
    output: priceVersionSchema,
  },
  refundFee: {
    access: 'agent',
    role: 'money',
    approval: 'byAmount',
    input: v.strictObject({ transactionId: id, reason }),
    output: transactionSchema,
  },
  waiveFees: {
    access: 'agent',
    role: 'money',
    /** `count` starts at the next unsettled fee, waived or not, so a repeat waives no more. */
    input: v.strictObject({
      accountId: id,
      count: feeCount,
      reason,
      /** Shown to the customer, which `reason` never is. */
      explanation: v.optional(text(100)),
    }),
    output: v.object({ waivedThrough: isoDate }),
  },
});
