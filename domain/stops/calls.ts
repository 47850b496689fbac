import * as v from 'valibot';
import { paymentStopSchema } from '../accounts/stop';
import { defineCalls } from '../core/define';
import { id, instant, nothing, reason } from '../core/fields';
import { proofSchema } from '../signIn/calls';

/** An account that the customer was tricked into paying. `account` is its bank details, in a line. */
const blockedPayeeSchema = v.object({ id, name: v.string(), account: v.string() });

export type BlockedPayee = v.InferOutput<typeof blockedPayeeSchema>;

export const stopCalls = defineCalls({
  /** It has no limit and needs no proof, so nothing can refuse it. A repeat changes nothing. */
  stopPayments: {
    access: 'locked',
    input: nothing,
    output: v.object({ paymentStop: paymentStopSchema }),
  },
  reportLostPhone: { access: 'password', limit: 'lostPhones', input: nothing, output: nothing },
  liftStop: { access: 'customer', input: v.strictObject({ proof: proofSchema }), output: nothing },

  getCustomerStops: {
    access: 'agent',
    role: 'support',
    watches: [],
    input: v.strictObject({ userId: id }),
    output: v.object({
      paymentStop: v.nullable(paymentStopSchema),
      blockedPayees: v.array(blockedPayeeSchema),
    }),
  },
  /** For a customer who phones the fraud line. */
  stopCustomerPayments: {
    access: 'agent',
    role: 'support',
    limit: 'agentUpdates',
    input: v.strictObject({ userId: id, reason }),
    output: nothing,
  },
  /** `since` names the stop that the agent has looked into, so that a newer one is not lifted. */
  liftCustomerStop: {
    access: 'agent',
    role: 'accounts',
    limit: 'agentUpdates',
    input: v.strictObject({ userId: id, since: instant, reason }),
    output: nothing,
  },
  unblockPayee: {
    access: 'agent',
    role: 'accounts',
    limit: 'agentUpdates',
    input: v.strictObject({ userId: id, blockId: id, reason }),
    output: nothing,
  },
});
