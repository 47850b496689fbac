import * as v from 'valibot';
import { id, instant, photoKey } from '../core/fields';
import { loanSchema } from '../products/loan';
import { termsVersionsSchema } from '../terms/model';

export const productSchema = v.picklist(['current', 'savings', 'loan']);
export type Product = v.InferOutput<typeof productSchema>;

export const PRODUCT_NAMES: Record<Product, string> = {
  current: 'current account',
  savings: 'savings account',
  loan: 'loan',
};

/** A draft has no status here: it stays on the phone until it is submitted. */
export const statusSchema = v.picklist([
  'submitted',
  'in_review',
  'info_needed',
  'approved',
  'declined',
]);
export type ApplicationStatus = v.InferOutput<typeof statusSchema>;

export const isDecided = (status: ApplicationStatus): boolean =>
  status === 'approved' || status === 'declined';

export const STATUS_LABELS: Record<ApplicationStatus, string> = {
  submitted: 'Submitted',
  in_review: 'In review',
  info_needed: 'More info needed',
  approved: 'Approved',
  declined: 'Declined',
};

/**
 * Used on the status screen and in notices. A locked phone may show those, so they give no details.
 */
export const STATUS_NEWS: Record<ApplicationStatus, { title: string; body: string }> = {
  submitted: {
    title: "We've got your application",
    body: "There's nothing more to do for now. We'll tell you when that changes.",
  },
  in_review: {
    title: "We're reviewing your application",
    body: "We'll text you when we've decided, or if we need anything else.",
  },
  info_needed: {
    title: 'We need a little more from you',
    body: "Answer our question, and we'll carry on with your application.",
  },
  approved: { title: 'Your application is approved', body: 'Thank you for choosing Coppice.' },
  declined: {
    title: "We can't approve your application",
    body: "We're sorry. Read our reason, and message us if you think we've got something wrong.",
  },
};

export const summarySchema = v.object({
  id,
  product: productSchema,
  status: statusSchema,
  loan: v.nullable(loanSchema),
});
export type ApplicationSummary = v.InferOutput<typeof summarySchema>;

/** Whether `application` leaves no room for this one: it is the same, or another that still stands. */
export const supersedes = (
  application: ApplicationSummary,
  draft: Pick<ApplicationSummary, 'id' | 'product'>,
): boolean =>
  application.id === draft.id ||
  (application.product === draft.product &&
    application.status !== 'declined' &&
    application.loan?.status !== 'repaid');

const requestSchema = v.object({
  question: v.string(),
  askedAt: instant,
  answer: v.nullable(v.object({ text: v.string(), photoKey: v.nullable(photoKey), at: instant })),
});

/** What the applicant may see. */
export const applicationSchema = v.object({
  ...summarySchema.entries,
  internalSwitch: v.boolean(),
  creditConsentAt: v.nullable(instant),
  /** The versions accepted at submission. Missing on an application that 1.0.0 took. */
  terms: v.optional(termsVersionsSchema),
  /** Oldest first. */
  requests: v.array(requestSchema),
  declineReason: v.nullable(v.string()),
  submittedAt: instant,
  updatedAt: instant,
});
export type Application = v.InferOutput<typeof applicationSchema>;

export const checkSchema = v.picklist(['identity', 'credit', 'registry']);
export const checkResultSchema = v.picklist(['passed', 'failed']);
export const checksSchema = v.record(checkSchema, checkResultSchema);
export type Check = v.InferOutput<typeof checkSchema>;
export type Checks = v.InferOutput<typeof checksSchema>;
