import * as v from 'valibot';
import { waitSchema } from '../accounts/closing';
import { accountSchema } from '../accounts/model';
import { defineCalls } from '../core/define';
import {
  count,
  cursor,
  id,
  isoDate,
  nothing,
  pageOf,
  pence,
  reason,
  signedPence,
  text,
  uuid,
} from '../core/fields';
import { ukPayeeFields } from '../payments/fields';
import { payeeSchema } from '../payments/model';
import { proofSchema } from '../signIn/calls';
import { NOTICE_EXCEPTIONS, type NoticeException } from './rules';

const account = v.omit(accountSchema, ['monthlyFeePence', 'interestRateBps']);

const closingPlanSchema = v.object({
  account,
  /** The balance goes only to an account in one of these names. */
  ownNames: v.array(v.string()),
  /** The balance, with `interestPence` added and `feeDuePence` taken off. */
  payOutPence: signedPence,
  interestPence: pence,
  feeDuePence: pence,
  /** What would be taken if the customer changed their mind today. */
  skippedFeesPence: pence,
  limitPence: pence,
  pending: v.object({
    payments: count,
    cheques: count,
    netPence: signedPence,
    /** When the last of the cheques should clear. */
    clearsOn: v.nullable(isoDate),
  }),
  hasOpenDispute: v.boolean(),
  goesToCurrentAccount: v.boolean(),
  payee: v.nullable(payeeSchema),
  waitingFor: v.nullable(waitSchema),
});

export type ClosingPlan = v.InferOutput<typeof closingPlanSchema>;

const oneAccount = v.strictObject({ accountId: id });
const accountAndReason = v.strictObject({ accountId: id, reason });

export const closingCalls = defineCalls({
  /** What closing would involve or, once it has been asked for, how far it has got. */
  getClosing: {
    access: 'customer',
    watches: ['account'],
    input: oneAccount,
    output: closingPlanSchema,
  },
  /** On an account that is already closing, it changes where the balance goes. */
  requestClosing: {
    access: 'customer',
    limit: 'closings',
    input: v.strictObject({
      accountId: id,
      payeeId: v.nullable(id),
      idempotencyKey: uuid,
      proof: proofSchema,
    }),
    output: nothing,
  },
  cancelClosing: { access: 'customer', input: oneAccount, output: nothing },

  listAccountQueue: {
    access: 'agent',
    role: 'support',
    watches: ['account'],
    input: v.strictObject({ queue: v.picklist(['closing', 'abandoned']), cursor }),
    output: pageOf(v.object({ ...account.entries, ownerUserId: id, businessName: v.string() })),
  },
  /** `requestClosing`, for a customer who can't use the app. `to` is their own account elsewhere. */
  recordClosingRequest: {
    access: 'agent',
    role: 'money',
    approval: 'always',
    limit: 'nameChecks',
    input: v.strictObject({
      ...accountAndReason.entries,
      to: v.optional(v.strictObject(ukPayeeFields)),
    }),
    output: nothing,
  },
  releaseClosingBalance: {
    access: 'agent',
    role: 'money',
    approval: 'byAmount',
    input: accountAndReason,
    output: v.object({ releasedPence: pence }),
  },
  giveClosingNotice: {
    access: 'agent',
    role: 'accounts',
    limit: 'agentUpdates',
    input: v.strictObject({
      ...accountAndReason.entries,
      /** The reason that the customer is given. Some exceptions can do without it. */
      explanation: v.optional(text(300)),
      /** Starts the closing today, with no notice period. */
      exception: v.optional(v.picklist(Object.keys(NOTICE_EXCEPTIONS) as NoticeException[])),
    }),
    output: v.object({ closesOn: isoDate }),
  },
  withdrawClosingNotice: {
    access: 'agent',
    role: 'accounts',
    limit: 'agentUpdates',
    input: accountAndReason,
    output: nothing,
  },
  /** Clears the debt of an abandoned or closing account, waives its last fees, and gives notice. */
  writeOffAccount: {
    access: 'agent',
    role: 'money',
    approval: 'byAmount',
    limit: 'agentUpdates',
    input: accountAndReason,
    output: v.object({ writtenOffPence: pence, closesOn: isoDate }),
  },
});
