import type { Job } from './core/job';
import { feeJobs } from './fees/jobs';
import { paymentJobs } from './payments/jobs';
import { productJobs } from './products/jobs';
import { textJobs } from './texts/jobs';

export const jobs = {
  ...feeJobs,
  ...paymentJobs,
  ...productJobs,
  ...textJobs,
} satisfies Record<string, Job>;
