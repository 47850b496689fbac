// The money has already moved, so only what decides where it goes can make an event unreadable.
import * as v from 'valibot';
import { accountInIban } from '../../../domain/accounts/bankDetails';
import { id, LONGEST_CODE, positivePence } from '../../../domain/core/fields';
import {
  accountType,
  currencyCode,
  foreignAmount,
  LONGEST_NAME,
} from '../../../domain/payments/fields';
import { kindSchema } from '../../../domain/payments/model';
import { cleanCode, fitLine } from '../../../domain/text/clean';
import { UNNAMED } from '../../../domain/transactions/model';

/** The longest that ISO 20022 carries. A reference from abroad can be longer than one of ours. */
const LONGEST_INCOMING_REFERENCE = 140;
const LONGEST_REASON = 500;

/** JSON often carries a reference or a rate as a number. */
const written = v.pipe(v.union([v.string(), v.number()]), v.transform(String));

const orNothing = <Schema extends v.GenericSchema>(schema: Schema) =>
  v.fallback(v.optional(schema), undefined);

const wording = (max: number, whenMissing = '') =>
  v.fallback(
    v.pipe(
      written,
      v.transform(text => fitLine(text, max) || whenMissing),
    ),
    whenMissing,
  );

const code = v.pipe(
  v.string(),
  v.transform(text => cleanCode(fitLine(text, LONGEST_CODE))),
  v.nonEmpty(),
);

const ukAccount = { sortCode: code, accountNumber: code };

/** An incoming payment without its account and amount, which an agent can supply. */
export const paymentInSchema = v.object({
  type: v.literal('incoming'),
  id: v.pipe(written, v.nonEmpty()),
  kind: orNothing(kindSchema),
  payerName: wording(LONGEST_NAME, UNNAMED.transfer),
  reference: wording(LONGEST_INCOMING_REFERENCE),
  original: orNothing(
    v.object({
      amount: v.pipe(written, foreignAmount),
      currency: v.pipe(code, currencyCode),
      rate: v.pipe(written, v.regex(/^\d{1,12}(\.\d{1,20})?$/)),
    }),
  ),
});

const incoming = { ...paymentInSchema.entries, amountPence: positivePence };

export const eventSchema = v.union([
  v.object({ type: v.literal('completed'), paymentId: id }),
  v.object({
    type: v.literal('rejected'),
    paymentId: id,
    reason: wording(LONGEST_REASON, 'The other bank gave no reason.'),
  }),
  v.pipe(
    v.object({ ...incoming, iban: code }),
    v.transform(({ iban, ...rest }) => ({ ...rest, to: accountInIban(iban) })),
  ),
  v.pipe(
    v.object({ ...incoming, ...ukAccount }),
    v.transform(({ sortCode, accountNumber, ...rest }) => ({
      ...rest,
      to: { sortCode, accountNumber },
    })),
  ),
  v.object({
    type: v.literal('nameCheck'),
    name: wording(LONGEST_NAME),
    ...ukAccount,
    accountType: orNothing(accountType),
  }),
]);

export type PaymentIn = v.InferOutput<typeof paymentInSchema>;
export type Incoming = Extract<v.InferOutput<typeof eventSchema>, { type: 'incoming' }>;
