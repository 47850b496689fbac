import * as v from 'valibot';
import { defineCalls } from '../core/define';
import { cursor, id, pageOf, pence, photoKey, positivePence, reason, uuid } from '../core/fields';
import { chequeSchema, codeLine, MOST_EARLIER_LINES, payerName } from './model';

const oneCheque = v.strictObject({ chequeId: id });

export const chequeCalls = defineCalls({
  depositCheque: {
    access: 'customer',
    limit: 'cheques',
    input: v.strictObject({
      accountId: id,
      idempotencyKey: uuid,
      amountPence: positivePence,
      payerName: v.optional(payerName),
      frontKey: photoKey,
      backKey: photoKey,
      /**
       * The charge that the customer saw. The deposit is refused if the price list has a different
       * one.
       */
      shownChargePence: pence,
    }),
    output: chequeSchema,
  },
  getChequeUsage: {
    access: 'customer',
    watches: ['cheques'],
    input: v.strictObject({ accountId: id }),
    output: v.object({ depositedTodayPence: pence }),
  },
  listCheques: {
    access: 'customer',
    watches: ['cheques'],
    input: v.strictObject({ cursor }),
    output: pageOf(chequeSchema),
  },
  getCheque: { access: 'customer', watches: ['cheques'], input: oneCheque, output: chequeSchema },

  listChequeQueue: {
    access: 'agent',
    role: 'money',
    watches: ['cheques'],
    input: v.strictObject({ cursor }),
    output: pageOf(
      v.object({
        ...chequeSchema.entries,
        businessName: v.string(),
        /** The customer's recent cheques from the same payer and for the same amount. */
        similar: v.array(chequeSchema),
        /** Those for the same amount, from any payer, that cleared with no code line on record. */
        clearedAlike: v.array(chequeSchema),
      }),
    ),
  },
  reviewCheque: { access: 'agent', role: 'money', input: oneCheque, output: chequeSchema },
  /** `earlier` must give the code line of each of its `clearedAlike`. */
  clearCheque: {
    access: 'agent',
    role: 'money',
    input: v.strictObject({
      chequeId: id,
      codeLine,
      earlier: v.optional(
        v.pipe(
          v.array(v.strictObject({ chequeId: id, codeLine })),
          v.maxLength(MOST_EARLIER_LINES),
        ),
      ),
    }),
    output: chequeSchema,
  },
  /** The customer is shown the reason. */
  rejectCheque: {
    access: 'agent',
    role: 'money',
    input: v.strictObject({ chequeId: id, reason }),
    output: chequeSchema,
  },
});
