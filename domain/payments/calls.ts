import * as v from 'valibot';
import { defineCalls } from '../core/define';
import {
  count,
  cursor,
  id,
  instant,
  nothing,
  pageOf,
  positivePence,
  reason,
  text,
  uuid,
} from '../core/fields';
import { codeSentSchema, passwordToken, proofSchema } from '../signIn/calls';
import { networkExceptionSchema, settlementSchema } from './exceptions';
import {
  accountType,
  actualName,
  currencyCode,
  foreignAmount,
  internationalPayeeFields,
  LONGEST_SEARCH,
  nickname,
  purpose,
  rate,
  referenceFor,
  ukPayeeFields,
} from './fields';
import {
  destinationSchema,
  kindSchema,
  nameCheckSchema,
  nameOutcomeSchema,
  payeeSchema,
  paymentSchema,
} from './model';

const onePayee = v.strictObject({ payeeId: id });
const onePayment = v.strictObject({ paymentId: id });

const rates = v.pipe(
  v.array(v.strictObject({ currency: currencyCode, rate })),
  v.maxLength(300, 'That is too many rates'),
  v.check(
    list => new Set(list.map(({ currency }) => currency)).size === list.length,
    'Give each currency only once',
  ),
);

/** Version 9.00's weights take about 110,000 characters. */
const vocalinkFile = v.pipe(v.string(), v.maxLength(400_000, 'That file is too large'));

export const paymentCalls = defineCalls({
  /** A page of a search can be short or empty. It has looked everywhere only once `next` is null. */
  listPayees: {
    access: 'customer',
    watches: ['payments'],
    input: v.strictObject({
      kind: v.optional(kindSchema),
      search: v.optional(text(LONGEST_SEARCH)),
      cursor,
    }),
    output: pageOf(payeeSchema),
  },
  getPayee: {
    access: 'customer',
    watches: ['payments'],
    input: onePayee,
    output: v.object({ payee: payeeSchema, lastPayment: v.nullable(paymentSchema) }),
  },
  /** An empty nickname removes it. The name that was checked can't be changed. */
  renamePayee: {
    access: 'customer',
    input: v.strictObject({ payeeId: id, nickname }),
    output: payeeSchema,
  },
  removePayee: { access: 'customer', input: onePayee, output: payeeSchema },
  /**
   * Checks the name. Unless it matches, the payee is saved only if `despite` names the check's
   * outcome. Without `accountType`, an account of either type matches.
   */
  addPayee: {
    access: 'customer',
    limit: 'nameChecks',
    input: v.strictObject({
      ...ukPayeeFields,
      accountType: v.optional(accountType),
      despite: v.optional(nameCheckSchema),
    }),
    output: v.object({
      nameCheck: nameOutcomeSchema,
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
    input: v.strictObject({
      accountId: id,
      payeeId: id,
      amountPence: positivePence,
      reference: referenceFor('domestic'),
    }),
    output: paymentSchema,
  },
  /** Takes either `amountPence`, which is sent, or `amountReceived`, which the payee gets. */
  quoteInternational: {
    access: 'customer',
    limit: 'payments',
    input: v.strictObject({
      accountId: id,
      payeeId: id,
      amountPence: v.optional(positivePence),
      amountReceived: v.optional(foreignAmount),
      reference: referenceFor('international'),
      purpose,
    }),
    output: paymentSchema,
  },
  requestPaymentCode: {
    access: 'customer',
    limit: 'codes',
    input: v.strictObject({ ...onePayment.entries, passwordToken: v.optional(passwordToken) }),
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
  listNetworkExceptions: {
    access: 'agent',
    role: 'money',
    watches: ['payments'],
    input: v.strictObject({ cursor }),
    output: pageOf(networkExceptionSchema),
  },
  /** `accountNumber` and `amountPence` are for a `credit`. */
  settleNetworkException: {
    access: 'agent',
    role: 'money',
    approval: 'byAmount',
    limit: 'agentUpdates',
    input: v.strictObject({
      exceptionId: id,
      settlement: settlementSchema,
      accountNumber: v.optional(ukPayeeFields.accountNumber),
      amountPence: v.optional(positivePence),
      reason,
    }),
    output: nothing,
  },
  /** Takes the text of Vocalink's valacdos.txt and scsubtab.txt. */
  publishModulusTable: {
    access: 'agent',
    role: 'publishing',
    input: v.strictObject({
      version: v.pipe(v.string(), v.regex(/^\d{1,3}\.\d\d?$/, 'Give a version like 9.10')),
      weights: vocalinkFile,
      substitutions: vocalinkFile,
    }),
    output: v.object({ rows: count }),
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
