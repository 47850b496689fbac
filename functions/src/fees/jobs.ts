import type { Job } from '../core/job';
import { chargeFees } from './chargeFees';

export const feeJobs = {
  chargeFees: { schedule: '5 * * * *', run: chargeFees },
} satisfies Record<string, Job>;
