import * as v from 'valibot';
import { accountSchema } from '../accounts/model';
import { applicationSchema } from '../applications/model';
import { defineCalls } from '../core/define';
import {
  cursor,
  id,
  instant,
  nothing,
  pageOf,
  positivePence,
  reason,
  requiredMultilineText,
  requiredText,
  uuid,
} from '../core/fields';
import { kindSchema, payeeSchema } from '../payments/model';
import { deviceSchema, profileSchema } from '../settings/calls';
import { proofSchema } from '../signIn/calls';
import { filterSchema } from '../transactions/filter';
import { transactionSchema } from '../transactions/model';
import { amendmentSchema, ownChangeSchema } from './details';

const matchSchema = v.object({
  userId: id,
  ...v.pick(profileSchema, ['fullName', 'dob', 'email', 'mobile']).entries,
  businessName: v.nullable(v.string()),
});

const noteSchema = v.object({
  id,
  body: v.string(),
  agentId: id,
  agentName: v.string(),
  writtenAt: instant,
});

/** What an agent writes for other agents. No customer's call returns one. */
export type AgentNote = v.InferOutput<typeof noteSchema>;

export const creditKindSchema = v.picklist(['goodwill', 'redress']);

const agentRead = { access: 'agent', role: 'support', watches: [] } as const;

export const customerCalls = defineCalls({
  changeBusinessDetails: {
    access: 'customer',
    limit: 'detailChanges',
    input: v.strictObject({ ...ownChangeSchema.entries, proof: proofSchema }),
    output: nothing,
  },
  findCustomers: {
    ...agentRead,
    input: v.strictObject({ query: requiredText(254, 'Enter something to look for') }),
    /** `hasMore` means that the search is too broad for every match to be listed. */
    output: v.object({ matches: v.array(matchSchema), hasMore: v.boolean() }),
  },
  getCustomer: {
    ...agentRead,
    input: v.strictObject({ userId: id }),
    output: v.object({
      ...v.pick(profileSchema, ['fullName', 'dob', 'email', 'mobile', 'business']).entries,
      createdAt: instant,
      accounts: v.array(
        v.object({
          ...v.omit(accountSchema, ['monthlyFeePence', 'interestRateBps']).entries,
          nominatedPayeeId: v.nullable(id),
        }),
      ),
      applications: v.array(applicationSchema),
      devices: v.array(v.omit(deviceSchema, ['isThisDevice'])),
    }),
  },
  listCustomerTransactions: {
    ...agentRead,
    input: v.strictObject({ accountId: id, cursor, ...filterSchema.entries }),
    output: pageOf(transactionSchema),
  },
  listCustomerPayees: {
    ...agentRead,
    input: v.strictObject({ userId: id, kind: kindSchema, cursor }),
    output: pageOf(v.object({ ...payeeSchema.entries, addedAt: instant })),
  },
  listCustomerNotes: {
    ...agentRead,
    input: v.strictObject({ userId: id, cursor }),
    output: pageOf(noteSchema),
  },
  addCustomerNote: {
    access: 'agent',
    role: 'support',
    input: v.strictObject({
      userId: id,
      /** A repeat gives back the first note. */
      id: uuid,
      body: requiredMultilineText(2000, 'Write the note'),
    }),
    output: noteSchema,
  },
  amendCustomer: {
    access: 'agent',
    role: 'accounts',
    limit: 'agentUpdates',
    input: v.strictObject({ userId: id, ...amendmentSchema.entries, reason }),
    output: nothing,
  },
  removeCustomerPayee: {
    access: 'agent',
    role: 'accounts',
    input: v.strictObject({ userId: id, payeeId: id, reason }),
    output: payeeSchema,
  },
  creditCustomer: {
    access: 'agent',
    role: 'money',
    approval: 'byAmount',
    limit: 'agentUpdates',
    input: v.strictObject({
      /** A repeat gives back the first entry, and pays nothing more. */
      id: uuid,
      accountId: id,
      kind: creditKindSchema,
      amountPence: positivePence,
      /** The customer sees this, on their statement and in the thread. They don't see `reason`. */
      reference: requiredText(100, 'Say what it is for'),
      reason,
    }),
    output: transactionSchema,
  },
});
