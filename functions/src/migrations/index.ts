import type { Job } from '../core/job';
import { expiryMigrations } from './expiry';
import { feeMigrations } from './feeRecords';
import type { Migration } from './migration';
import { addBusinessNameKeys, addUserNameKeys } from './nameKeys';
import { refoldCategoryKeys, refoldSearchWords } from './refoldNames';
import { runMigrations } from './run';
import { limitSessions } from './sessions';

/** In the order that they apply. A new one goes at the end: see docs/stored-data.md. */
export const MIGRATIONS: Migration[] = [
  ...expiryMigrations,
  refoldCategoryKeys,
  ...feeMigrations,
  addUserNameKeys,
  addBusinessNameKeys,
  limitSessions,
  // It reads every transaction, which can take days, so the others go before it.
  refoldSearchWords,
];

export const migrationJobs = {
  migrate: { schedule: 'everyMinute', run: bank => runMigrations(bank, MIGRATIONS) },
} satisfies Record<string, Job>;
