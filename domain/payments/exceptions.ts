// What the payment network reported but the bank could not act on by itself.
import * as v from 'valibot';
import { id, instant, positivePence } from '../core/fields';

const PROBLEMS = [
  'unreadable',
  'conflicting_repeat',
  'unknown_payment',
  'paid_after_rejection',
  'rejected_after_payment',
] as const;

export const settlementSchema = v.picklist(
  ['apply', 'cover', 'credit', 'send_back', 'dismiss'],
  'Choose how to settle it',
);

export const networkExceptionSchema = v.object({
  id,
  problem: v.picklist(PROBLEMS),
  /** As the network sent it, in JSON. */
  event: v.string(),
  /** The customer who made the payment, or who was first credited. */
  userId: v.nullable(id),
  paymentId: v.nullable(id),
  amountPence: v.nullable(positivePence),
  raisedAt: instant,
});

export type NetworkException = v.InferOutput<typeof networkExceptionSchema>;
export type Settlement = v.InferOutput<typeof settlementSchema>;

export const NETWORK_PROBLEMS: Record<
  NetworkException['problem'],
  { label: string; settlements: Settlement[] }
> = {
  unreadable: {
    label: "An event that we can't read",
    settlements: ['credit', 'send_back', 'dismiss'],
  },
  conflicting_repeat: {
    label: 'An id repeated with another account or amount',
    settlements: ['credit', 'dismiss'],
  },
  unknown_payment: {
    label: 'An outcome for a payment that we never sent',
    settlements: ['dismiss'],
  },
  paid_after_rejection: {
    label: 'Completed after we gave the money back',
    settlements: ['apply', 'cover', 'dismiss'],
  },
  rejected_after_payment: {
    label: 'Rejected after we took the money',
    settlements: ['apply', 'dismiss'],
  },
};
