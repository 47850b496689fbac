// An account that is closing keeps its status until the end, since it can be frozen meanwhile.
import * as v from 'valibot';
import { id, isoDate, pence } from '../core/fields';

/** What a closing can be held up by. */
export const waitSchema = v.picklist([
  'freeze',
  'payOut',
  'pending',
  'debt',
  'stop',
  'destination',
  'release',
  'allowance',
  'dispute',
]);

export const closingSchema = v.object({
  /** The day that the customer asked, or that the bank's notice ran out. */
  startedOn: isoDate,
  /** Whether it began because the bank's notice ran out. */
  byBank: v.boolean(),
  /** The customer's latest request, which says where the balance goes. */
  requestId: v.nullable(id),
  /** The pay-out that is under way. */
  paymentId: v.nullable(id),
  hasPaidOut: v.boolean(),
  /** Why the last pay-out failed, until the customer gives another account. */
  rejection: v.nullable(v.string()),
  /** What agents have allowed to leave outside the daily limit. */
  releasedPence: pence,
  /** As of the closing job's last look. */
  waitingFor: v.nullable(waitSchema),
});

/** The bank's notice that it will close an account. */
export const closingNoticeSchema = v.object({
  closesOn: isoDate,
  /** Null if the law lets the bank give no reason. */
  explanation: v.nullable(v.string()),
});

export type Wait = v.InferOutput<typeof waitSchema>;
export type Closing = v.InferOutput<typeof closingSchema>;
export type ClosingNotice = v.InferOutput<typeof closingNoticeSchema>;
