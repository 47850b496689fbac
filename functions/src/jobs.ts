import type { Job } from './core/job';
import { feeJobs } from './fees/jobs';

export const jobs = {
  ...feeJobs,
} satisfies Record<string, Job>;
