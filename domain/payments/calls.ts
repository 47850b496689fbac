import * as v from 'valibot';
import { defineCalls } from '../core/define';
import { cursor, id, instant, nothing, pageOf, positivePence, uuid } from '../core/fields';
import { codeSentSchema, proofSchema } from '../signIn/calls';
import {
  actualName,
  currencyCode,
  internationalPayeeFields,
  purpose,
  rate,
  reference,
  ukPayeeFields,
} from './fields';
import {
  destinationSchema,
  kindSchema,
  nameCheckSchema,
  payeeSchema,
  paymentSchema,
} from './model';

const instruction = { accountId: id, payeeId: id, amountPence: positivePence, reference };
const onePayment = v.strictObject({ paymentId: id });

const rates = v.pipe(
  v.array(v.strictObject({ currency: currencyCode, rate })),
  v.maxLength(300, 'That is too many rates'),
  v.check(
    list => new Set(list.map(({ currency }) => currency)).size === list.length,
    'Give each currency only once',
  ),
);

export const paymentCalls = defineCalls({
  listPayees: {
    access: 'customer',
    watches: ['payments'],
    input: v.strictObject({ kind: kindSchema, cursor }),
    output: pageOf(payeeSchema),
  },
  /**
   * Checks the name. Unless it matches, the payee is saved only if `despite` names the check's
   * outcome.
   */
  addPayee: {
    access: 'customer',
    limit: 'nameChecks',
    input: v.strictObject({ ...ukPayeeFields, despite: v.optional(nameCheckSchema) }),
    output: v.object({
      nameCheck: nameCheckSchema,
      actualName: v.nullable(actualName),
      payee: v.nullable(payeeSchema),
    }),
  },
  listDestinations: {
    access: 'customer',
    watches: [],
    input: nothing,
    output: v.object({
      destinations: v.array(destinationSchema),
      currencyNames: v.record(v.string(), v.string()),
    }),
  },
  addInternationalPayee: {
    access: 'customer',
    input: v.strictObject(internationalPayeeFields),
    output: payeeSchema,
  },

  reviewPayment: {
    access: 'customer',
    limit: 'payments',
    input: v.strictObject(instruction),
    output: paymentSchema,
  },
  quoteInternational: {
    access: 'customer',
    limit: 'payments',
    input: v.strictObject({ ...instruction, purpose }),
    output: paymentSchema,
  },
  requestPaymentCode: {
    access: 'customer',
    limit: 'codes',
    input: onePayment,
    output: codeSentSchema,
  },
  requestPaymentChallenge: {
    access: 'customer',
    input: onePayment,
    output: v.object({ challenge: v.string() }),
  },
  /** It needs no limit of its own: it reaches the network once for each review, and those have one. */
  confirmPayment: {
    access: 'customer',
    input: v.strictObject({
      accountId: id,
      paymentId: id,
      idempotencyKey: uuid,
      proof: proofSchema,
    }),
    output: paymentSchema,
  },
  /**
   * Ends doubt over a confirmation. One that has not arrived by now will be refused if it does.
   * `not_found` means that nothing was paid, since only an unconfirmed payment is ever deleted.
   */
  settlePayment: {
    access: 'customer',
    input: v.strictObject({ paymentId: id, idempotencyKey: uuid }),
    output: paymentSchema,
  },
  getPayment: {
    access: 'customer',
    watches: ['payments'],
    input: onePayment,
    output: paymentSchema,
  },

  listSubmittedPayments: {
    access: 'agent',
    role: 'money',
    watches: ['payments'],
    input: v.strictObject({ cursor }),
    output: pageOf(paymentSchema),
  },
  getRates: {
    access: 'agent',
    role: 'publishing',
    watches: [],
    input: nothing,
    output: v.object({ rates, publishedAt: instant }),
  },
  publishRates: {
    access: 'agent',
    role: 'publishing',
    input: v.strictObject({ rates }),
    output: nothing,
  },
});
