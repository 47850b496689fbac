import * as v from 'valibot';
import { accountSchema } from '../accounts/model';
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
import { complaintSchema, outcomeSchema, topicSchema } from './complaints';
import { hoursSchema } from './desk';
import { messageSchema, requiredBody, subjectSchema, threadSchema } from './messages';

/** Threads that need a reply, that are not yet resolved, or that have a complaint open. */
export const queueSchema = v.picklist(['waiting', 'open', 'complaints']);

export type Queue = v.InferOutput<typeof queueSchema>;

const caseSchema = v.object({
  userId: id,
  customerName: v.string(),
  lastSeq: count,
  waitingSince: v.nullable(instant),
  openSince: v.nullable(instant),
  openComplaints: v.array(v.pick(complaintSchema, ['id', 'reference', 'dueOn', 'status'])),
});

/** A thread as the queue lists it. */
export type SupportCase = v.InferOutput<typeof caseSchema>;

/** `seenSeq` is the last message on the agent's screen. Later ones stay unread and unanswered. */
const seen = { userId: id, seenSeq: count };
const oneComplaint = { userId: id, complaintId: id };
const phoneNumber = requiredText(30, 'Enter a phone number');

export const supportAgentCalls = defineCalls({
  listSupportQueue: {
    access: 'agent',
    role: 'support',
    watches: [],
    input: v.strictObject({ queue: v.optional(queueSchema, 'waiting'), cursor }),
    output: pageOf(caseSchema),
  },
  getSupportCase: {
    access: 'agent',
    role: 'support',
    watches: [],
    input: v.strictObject({ userId: id, beforeSeq: v.optional(count) }),
    output: v.object({
      ...caseSchema.entries,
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
  raiseComplaint: {
    access: 'agent',
    role: 'support',
    limit: 'agentUpdates',
    input: v.strictObject({ userId: id, messageId: id, topic: topicSchema }),
    output: complaintSchema,
  },
  investigateComplaint: {
    access: 'agent',
    role: 'support',
    input: v.strictObject(oneComplaint),
    output: complaintSchema,
  },
  answerComplaint: {
    access: 'agent',
    role: 'support',
    limit: 'agentUpdates',
    input: v.strictObject({
      ...oneComplaint,
      outcome: outcomeSchema,
      body: requiredBody('Explain the decision'),
    }),
    output: complaintSchema,
  },
  publishSupportDesk: {
    access: 'agent',
    role: 'publishing',
    input: v.strictObject({
      hours: hoursSchema,
      phone: phoneNumber,
      fraudPhone: phoneNumber,
      reason,
    }),
    output: nothing,
  },
});
