import * as v from 'valibot';
import { accountSchema } from '../accounts/model';
import { complaintSchema, problemSchema } from '../cases/model';
import { defineCalls } from '../core/define';
import {
  count,
  cursor,
  id,
  instant,
  nothing,
  pageOf,
  reason,
  requiredText,
  uuid,
} from '../core/fields';
import { hoursSchema } from './desk';
import { messageSchema, requiredBody, subjectSchema, threadSchema } from './messages';

/** Threads that need a reply, that are not yet resolved, or that have a case of either kind open. */
export const queueSchema = v.picklist(['waiting', 'open', 'complaints']);

export type Queue = v.InferOutput<typeof queueSchema>;

const openCaseSchema = v.pick(complaintSchema, ['id', 'reference', 'dueOn', 'status']);

const queuedThreadSchema = v.object({
  userId: id,
  customerName: v.string(),
  lastSeq: count,
  waitingSince: v.nullable(instant),
  openSince: v.nullable(instant),
  openComplaints: v.array(openCaseSchema),
  // A thread that was last saved by release 1.0.0 has neither of these.
  openDisputes: v.optional(
    v.array(v.object({ ...openCaseSchema.entries, problem: problemSchema })),
    [],
  ),
  /** A fraud case is open, or payments are stopped until an agent lifts the stop. */
  hasFraud: v.optional(v.boolean(), false),
});

/** A thread as the queue lists it. */
export type QueuedThread = v.InferOutput<typeof queuedThreadSchema>;

export const openCasesIn = (thread: QueuedThread) => [
  ...thread.openDisputes,
  ...thread.openComplaints,
];

/** `seenSeq` is the last message on the agent's screen. Later ones stay unread and unanswered. */
const seen = { userId: id, seenSeq: count };
const phoneNumber = requiredText(30, 'Enter a phone number');

export const supportAgentCalls = defineCalls({
  listSupportQueue: {
    access: 'agent',
    role: 'support',
    watches: [],
    input: v.strictObject({ queue: v.optional(queueSchema, 'waiting'), cursor }),
    output: pageOf(queuedThreadSchema),
  },
  getSupportCase: {
    access: 'agent',
    role: 'support',
    watches: [],
    input: v.strictObject({ userId: id, beforeSeq: v.optional(count) }),
    output: v.object({
      ...queuedThreadSchema.entries,
      ...threadSchema.entries,
      businessName: v.nullable(v.string()),
      accounts: v.array(v.omit(accountSchema, ['monthlyFeePence', 'interestRateBps'])),
    }),
  },
  getSupportSubject: {
    access: 'agent',
    role: 'support',
    watches: [],
    input: v.strictObject({ userId: id, about: subjectSchema }),
    output: v.object({ details: v.record(v.string(), v.string()) }),
  },
  markSupportCaseRead: {
    access: 'agent',
    role: 'support',
    input: v.strictObject(seen),
    output: nothing,
  },
  replyToSupportCase: {
    access: 'agent',
    role: 'support',
    limit: 'agentUpdates',
    input: v.strictObject({ ...seen, id: uuid, body: requiredBody() }),
    output: messageSchema,
  },
  resolveSupportCase: {
    access: 'agent',
    role: 'support',
    input: v.strictObject(seen),
    output: nothing,
  },
  publishSupportDesk: {
    access: 'agent',
    role: 'publishing',
    input: v.strictObject({
      hours: hoursSchema,
      phone: phoneNumber,
      fraudPhone: phoneNumber,
      fraudHours: v.optional(hoursSchema),
      reason,
    }),
    output: nothing,
  },
});
