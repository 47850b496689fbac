import type { Job } from './core/job';
import { feeJobs } from './fees/chargeFees';
import { migrationJobs } from './migrations';
import { paymentJobs } from './payments/jobs';
import { productJobs } from './products/interest';
import { textJobs } from './texts/jobs';

export const jobs = {
  ...feeJobs,
  ...migrationJobs,
  ...paymentJobs,
  ...productJobs,
  ...textJobs,
} satisfies Record<string, Job>;
