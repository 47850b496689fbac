import type { Job } from '../core/job';
import { payInterest } from './interest';

export const productJobs = {
  payInterest: { schedule: '15 * * * *', run: payInterest },
} satisfies Record<string, Job>;
