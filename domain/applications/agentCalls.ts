import * as v from 'valibot';
import { accountSchema } from '../accounts/model';
import { defineCalls } from '../core/define';
import {
  cursor,
  id,
  nothing,
  pageOf,
  pence,
  photoKey,
  reason,
  requiredMultilineText,
} from '../core/fields';
import { BUSINESS_TYPES, RESIDENCES } from '../people/fields';
import { personSchema } from './fields';
import {
  applicationSchema,
  checkResultSchema,
  checkSchema,
  checksSchema,
  statusSchema,
} from './model';

/** Another user who may be the applicant. */
const nearMatchSchema = v.object({
  userId: id,
  fullName: v.string(),
  sameAs: v.array(v.picklist(['nameAndBirth', 'mobile', 'companyNumber'])),
  /** That of their current account, or null if they have never had one. */
  accountStatus: v.nullable(accountSchema.entries.status),
});

export type NearMatch = v.InferOutput<typeof nearMatchSchema>;

const caseSchema = v.object({
  ...applicationSchema.entries,
  idDocKey: v.nullable(photoKey),
  selfieKey: v.nullable(photoKey),
  checks: checksSchema,
  hadAccountBefore: v.optional(v.boolean(), false),
  nearMatches: v.array(nearMatchSchema),
  applicant: v.object({
    ...personSchema.entries,
    mobile: v.string(),
    residenceCountry: v.picklist(RESIDENCES),
  }),
  business: v.object({
    type: v.picklist(BUSINESS_TYPES),
    name: v.string(),
    registryNumber: v.nullable(v.string()),
    turnoverPence: pence,
    industry: v.string(),
    address: v.string(),
  }),
});

export type ApplicationCase = v.InferOutput<typeof caseSchema>;

const action = <Entries extends v.ObjectEntries>(entries: Entries) =>
  ({
    access: 'agent',
    role: 'applications',
    input: v.strictObject({ applicationId: id, ...entries }),
    output: nothing,
  }) as const;

export const reviewCalls = defineCalls({
  listApplications: {
    access: 'agent',
    role: 'applications',
    watches: [],
    input: v.strictObject({ status: statusSchema, cursor }),
    output: pageOf(v.object({ ...applicationSchema.entries, businessName: v.string() })),
  },
  getApplicationCase: { ...action({}), watches: [], output: caseSchema },
  startApplicationReview: action({}),
  recordApplicationCheck: action({ check: checkSchema, result: checkResultSchema }),
  askApplicant: {
    ...action({ question: requiredMultilineText(1000, 'Write the question') }),
    limit: 'agentUpdates',
  },
  declineApplication: {
    /** With `hadAccountBefore`, their next application says that it has no fee-free period. */
    ...action({ reason, hadAccountBefore: v.optional(v.boolean(), false) }),
    limit: 'agentUpdates',
  },
  approveApplication: { ...action({}), limit: 'agentUpdates' },
});
