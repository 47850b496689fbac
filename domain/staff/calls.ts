import * as v from 'valibot';
import { defineCalls } from '../core/define';
import { count, cursor, nothing, pageOf, reason } from '../core/fields';
import { approvalSchema } from './approvals';

/** Deciding a request also takes the role of the call that it holds. */
export const approvalCalls = defineCalls({
  listApprovals: {
    access: 'agent',
    role: 'support',
    watches: [],
    input: v.strictObject({ show: v.optional(v.picklist(['waiting', 'all']), 'waiting'), cursor }),
    output: pageOf(approvalSchema),
  },
  approveCall: {
    access: 'agent',
    role: 'support',
    input: v.strictObject({ approvalNumber: count }),
    /** The answer of the call that was approved. */
    output: v.object({ answer: v.record(v.string(), v.unknown()) }),
  },
  /** The agent who asked can withdraw their own request this way. */
  declineCall: {
    access: 'agent',
    role: 'support',
    input: v.strictObject({ approvalNumber: count, reason }),
    output: nothing,
  },
});
