import * as v from 'valibot';
import { id, instant, pence, positivePence } from '../core/fields';
import { HOUR, MINUTE } from '../time/clock';
import { type accountType, actualName, purpose } from './fields';

const optionalText = v.nullable(v.string());

export const kindSchema = v.picklist(['domestic', 'international']);
export const nameCheckSchema = v.picklist(['match', 'close', 'no_match', 'unavailable']);

/** A payee is never saved with one of the last three, so those don't appear on a `Payee`. */
export const nameOutcomeSchema = v.picklist([
  ...nameCheckSchema.options,
  'wrong_type',
  'no_account',
  'switched',
]);

/** The account's real name is revealed only for a close match. */
export const nameVerdictSchema = v.variant('nameCheck', [
  v.object({ nameCheck: v.literal('close'), actualName }),
  v.object({ nameCheck: v.picklist(nameOutcomeSchema.options.filter(each => each !== 'close')) }),
]);

export const payeeSchema = v.object({
  id,
  businessId: v.nullable(id),
  kind: kindSchema,
  /** The name that was checked, and that payments carry. */
  name: v.string(),
  nickname: v.nullish(v.string()),
  sortCode: optionalText,
  accountNumber: optionalText,
  iban: optionalText,
  bic: optionalText,
  country: v.string(),
  countryName: v.string(),
  currency: v.string(),
  nameCheck: nameCheckSchema,
});

export const paymentSchema = v.object({
  id,
  accountId: id,
  kind: kindSchema,
  status: v.picklist(['awaiting_confirmation', 'submitted', 'completed', 'rejected']),
  payeeId: id,
  /** As they were at the review. A later change to the payee can't redirect the payment. */
  payee: payeeSchema,
  /** Always in sterling. `currency` is what the payee gets. */
  amountPence: positivePence,
  feePence: pence,
  currency: v.string(),
  fxRate: optionalText,
  /** Decimal text, with as many places as the currency has. */
  amountReceived: optionalText,
  /** The customer entered `amountReceived`, and the pounds were worked out from it. */
  isReceivedFixed: v.optional(v.boolean()),
  reference: v.string(),
  purpose: v.nullable(purpose),
  isFirstToPayee: v.optional(v.boolean()),
  idempotencyKey: optionalText,
  rejectReason: optionalText,
  createdAt: instant,
  expiresAt: instant,
  confirmedAt: v.nullable(instant),
});

export const destinationSchema = v.object({
  country: v.string(),
  name: v.string(),
  otherNames: v.array(v.string()),
  usesIban: v.boolean(),
  currencies: v.array(v.string()),
});

export type Payee = v.InferOutput<typeof payeeSchema>;
export type Payment = v.InferOutput<typeof paymentSchema>;
export type PaymentKind = Payment['kind'];
export type NameCheck = Payee['nameCheck'];
export type NameOutcome = v.InferOutput<typeof nameOutcomeSchema>;
export type NameVerdict = v.InferOutput<typeof nameVerdictSchema>;
export type AccountType = v.InferOutput<typeof accountType>;
export type Destination = v.InferOutput<typeof destinationSchema>;

/** How long a reviewed payment, with its rate and fee, can be confirmed for. */
export const HELD_FOR: Record<PaymentKind, number> = { domestic: HOUR, international: 10 * MINUTE };
