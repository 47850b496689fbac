import { applicationTextChecks } from './applications/review';
import { caseJobs } from './cases/lateCases';
import { closingJobs } from './closing/job';
import { closingTextChecks } from './closing/notices';
import type { Job } from './core/job';
import { feeJobs } from './fees/chargeFees';
import { feeTextChecks } from './fees/textChecks';
import { migrationJobs } from './migrations';
import { paymentJobs } from './payments/jobs';
import { productJobs } from './products/interest';
import { productTextChecks } from './products/rateCuts';
import { sessionJobs } from './signIn/signOut';
import { supportTextChecks } from './support/reminders';
import { supportJobs } from './support/waits';
import { textJobs } from './texts/jobs';

export const jobs = {
  ...caseJobs,
  ...feeJobs,
  ...closingJobs,
  ...migrationJobs,
  ...paymentJobs,
  ...productJobs,
  ...sessionJobs,
  ...supportJobs,
  ...textJobs({
    ...applicationTextChecks,
    ...closingTextChecks,
    ...feeTextChecks,
    ...productTextChecks,
    ...supportTextChecks,
  }),
} satisfies Record<string, Job>;
