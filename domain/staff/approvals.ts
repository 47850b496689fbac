import * as v from 'valibot';
import { count, id, instant } from '../core/fields';
import { DAY } from '../time/clock';

/** The most that one agent can move for one customer within `UNAPPROVED_WINDOW`, unapproved. */
export const MOST_UNAPPROVED_PENCE = 25_000;
export const UNAPPROVED_WINDOW = 7 * DAY;

/** How long a request waits. After that, the first agent's checks are too old to act on. */
export const APPROVAL_LIFE = DAY;

/**
 * `approved` lasts only while the call runs. It then becomes `done`, or `failed` if the call was
 * refused or broke.
 */
const STATUSES = ['waiting', 'approved', 'done', 'failed', 'declined', 'expired'] as const;

const agentSchema = v.object({ id, name: v.string() });

/** A call that one agent has made, and that runs only if another approves it. */
export const approvalSchema = v.object({
  number: count,
  call: v.string(),
  /** The call's checked input, as JSON. Exactly this is what runs. */
  input: v.string(),
  /** What it would move, for a call that is approved by amount. */
  amountPence: v.nullable(count),
  customers: v.array(v.object({ id, name: v.string() })),
  requestedBy: agentSchema,
  requestedAt: instant,
  status: v.picklist(STATUSES),
  decidedBy: v.nullable(agentSchema),
  /** Why it was declined, or why it failed. */
  reason: v.nullable(v.string()),
});

export type Approval = v.InferOutput<typeof approvalSchema>;
