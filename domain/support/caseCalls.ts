import * as v from 'valibot';
import {
  caseSchema,
  complaintSchema,
  disputeSchema,
  outcomeSchema,
  problemSchema,
  topicSchema,
} from '../cases/model';
import { defineCalls } from '../core/define';
import { cursor, id, pageOf, pence, uuid } from '../core/fields';
import { messageBody, requiredBody } from './messages';

export const complaintFields = {
  topic: topicSchema,
  body: requiredBody('Tell us what went wrong'),
};

export const disputeFields = { problem: problemSchema, body: messageBody };

const oneCase = { userId: id, caseId: id };
const oneComplaint = { userId: id, complaintId: id };

export const caseCalls = defineCalls({
  makeComplaint: {
    access: 'customer',
    limit: 'complaints',
    input: v.strictObject({ id: uuid, ...complaintFields }),
    output: complaintSchema,
  },
  reportProblem: {
    access: 'customer',
    limit: 'reports',
    input: v.strictObject({ id: uuid, transactionId: id, ...disputeFields }),
    output: disputeSchema,
  },
  listCases: {
    access: 'customer',
    watches: ['support'],
    input: v.strictObject({ cursor }),
    output: pageOf(caseSchema),
  },
  getCase: {
    access: 'customer',
    watches: ['support'],
    input: v.strictObject({ caseId: id }),
    output: caseSchema,
  },
  /** `listCases` without the disputes, so a page may be short and still have a `next`. */
  listComplaints: {
    access: 'customer',
    watches: ['support'],
    input: v.strictObject({ cursor }),
    output: pageOf(complaintSchema),
  },
  getComplaint: {
    access: 'customer',
    watches: ['support'],
    input: v.strictObject({ complaintId: id }),
    output: complaintSchema,
  },
  withdrawCase: { access: 'customer', input: v.strictObject({ caseId: id }), output: caseSchema },

  listCustomerCases: {
    access: 'agent',
    role: 'support',
    watches: [],
    input: v.strictObject({ userId: id, cursor }),
    output: pageOf(caseSchema),
  },
  /** For a customer who phones. */
  recordComplaint: {
    access: 'agent',
    role: 'support',
    limit: 'agentUpdates',
    input: v.strictObject({ userId: id, id: uuid, ...complaintFields }),
    output: complaintSchema,
  },
  /**
   * For a customer who phones or, if `id` is that of one of their messages, who reported it there.
   * The case then dates from that message.
   */
  recordProblem: {
    access: 'agent',
    role: 'support',
    limit: 'agentUpdates',
    input: v.strictObject({ userId: id, id: uuid, transactionId: id, ...disputeFields }),
    output: disputeSchema,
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
  correctComplaintTopic: {
    access: 'agent',
    role: 'support',
    limit: 'agentUpdates',
    input: v.strictObject({ ...oneComplaint, topic: topicSchema }),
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
      waivesTimeLimits: v.optional(v.boolean(), false),
    }),
    output: complaintSchema,
  },
  extendCase: {
    access: 'agent',
    role: 'support',
    limit: 'agentUpdates',
    input: v.strictObject({ ...oneCase, reason: requiredBody('Say why we need more time') }),
    output: caseSchema,
  },
  investigateDispute: {
    access: 'agent',
    role: 'support',
    input: v.strictObject(oneCase),
    output: disputeSchema,
  },
  decideDispute: {
    access: 'agent',
    role: 'money',
    approval: 'byAmount',
    limit: 'agentUpdates',
    input: v.strictObject({
      ...oneCase,
      reimbursePence: pence,
      reason: requiredBody('Explain the decision'),
    }),
    output: disputeSchema,
  },
});
