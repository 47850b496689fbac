import * as v from 'valibot';
import { defineCalls } from '../core/define';
import { count, id, nothing, photoKey, uuid } from '../core/fields';
import { loanTermsSchema } from '../products/loan';
import { termsVersionsSchema } from '../terms/model';
import { reviewCalls } from './agentCalls';
import { eligibilitySchema } from './eligibility';
import { answerText, businessSchema, personSchema } from './fields';
import { applicationSchema, productSchema, summarySchema } from './model';
import { newcomerCalls } from './newcomerCalls';

const requestSchema = v.strictObject({
  /** Made when the draft is started, so that the server can recognise a repeated submission. */
  applicationId: uuid,
  product: productSchema,
  internalSwitch: v.optional(v.boolean(), false),
  /** Whether they were promised a fee-free period. If they can't have one, the call is refused. */
  shownFreePeriod: v.optional(v.boolean()),
  creditConsent: v.boolean(),
  loan: v.optional(loanTermsSchema),
  /** The versions that they accepted. The call is refused unless these are the latest. */
  terms: termsVersionsSchema,
});

const submissionSchema = v.strictObject({
  ...requestSchema.entries,
  /** Asked of everyone, but only a current account depends on the answers. */
  eligibility: eligibilitySchema,
  person: personSchema,
  business: businessSchema,
  idDocKey: photoKey,
  selfieKey: photoKey,
});

export type Submission = v.InferOutput<typeof submissionSchema>;

export type ProductRequest = v.InferOutput<typeof requestSchema>;

const onFileSchema = v.object({
  person: v.object({
    ...personSchema.entries,
    residenceCountry: eligibilitySchema.entries.residenceCountry,
  }),
  business: v.nullable(
    v.object({
      ...v.omit(eligibilitySchema, ['residenceCountry']).entries,
      name: v.string(),
      registryNumber: v.nullable(v.string()),
      industry: v.string(),
      address: v.string(),
    }),
  ),
  /** If so, a new current account has no fee-free period. */
  hadAccountBefore: v.boolean(),
});

export type DetailsOnFile = v.InferOutput<typeof onFileSchema>;

export const applicationCalls = defineCalls({
  ...newcomerCalls,
  ...reviewCalls,
  checkEligibility: {
    access: 'visitor',
    input: eligibilitySchema,
    output: v.object({ eligible: v.boolean(), reasons: v.array(v.string()) }),
  },
  /** What a new application starts from. */
  getDetailsOnFile: {
    access: 'customer',
    watches: ['applications', 'profile'],
    input: nothing,
    output: onFileSchema,
  },
  /** For details that the bank has not checked, and is not checking. */
  correctDetails: { access: 'customer', input: personSchema, output: nothing },
  submitApplication: {
    access: 'customer',
    limit: 'applications',
    input: submissionSchema,
    output: summarySchema,
  },
  /** For someone whose details the bank has checked, or is checking. */
  applyAsCustomer: {
    access: 'customer',
    limit: 'applications',
    input: requestSchema,
    output: summarySchema,
  },
  getApplicationStatus: {
    access: 'customer',
    watches: ['applications'],
    input: v.strictObject({ applicationId: id }),
    output: applicationSchema,
  },
  answerApplicationRequest: {
    access: 'customer',
    limit: 'answers',
    input: v.strictObject({
      applicationId: id,
      /** Its place in `requests`, so that a late repeat can't answer a newer question. */
      request: count,
      text: answerText,
      photoKey: v.nullable(photoKey),
    }),
    output: nothing,
  },
});
