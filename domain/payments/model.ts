import * as v from 'valibot';
import { id, instant, pence, positivePence } from '../core/fields';
import { HOUR, MINUTE } from '../time/clock';
import { purpose } from './fields';

const optionalText = v.nullable(v.string());

export const kindSchema = v.picklist(['domestic', 'international']);
export const nameCheckSchema = v.picklist(['match', 'close', 'no_match', 'unavailable']);

export const payeeSchema = v.object({
  id,
  businessId: v.nullable(id),
  kind: kindSchema,
  name: v.string(),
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
  reference: v.string(),
  purpose: v.nullable(purpose),
  idempotencyKey: optionalText,
  rejectReason: optionalText,
  createdAt: instant,
  expiresAt: instant,
  confirmedAt: v.nullable(instant),
});

export const destinationSchema = v.object({
  country: v.string(),
  name: v.string(),
  usesIban: v.boolean(),
  currencies: v.array(v.string()),
});

export type Payee = v.InferOutput<typeof payeeSchema>;
export type Payment = v.InferOutput<typeof paymentSchema>;
export type PaymentKind = Payment['kind'];
export type NameCheck = Payee['nameCheck'];
export type Destination = v.InferOutput<typeof destinationSchema>;

/** How long a reviewed payment, with its rate and fee, can be confirmed for. */
export const HELD_FOR: Record<PaymentKind, number> = { domestic: HOUR, international: 10 * MINUTE };
