import type { Job } from './core/job';
import { feeJobs } from './fees/jobs';
import { textJobs } from './texts/jobs';

export const jobs = {
  ...feeJobs,
  ...textJobs,
} satisfies Record<string, Job>;
