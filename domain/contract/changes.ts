import * as v from 'valibot';
import { count } from './fields';

/** The parts of a customer's data that change apart from each other. */
export const AREAS = [
  'account',
  'applications',
  'cheques',
  'notices',
  'payments',
  'profile',
  /** The thread has been read or resolved, which is not news worth a notification. */
  'receipts',
  'support',
] as const;

export type Area = (typeof AREAS)[number];

/** One counter an area, raised in the same commit as each change to it. */
export const changeCountsSchema = v.record(v.picklist(AREAS), count);

export type ChangeCounts = v.InferOutput<typeof changeCountsSchema>;

export const changedAreas = (before: ChangeCounts, after: ChangeCounts): Area[] =>
  AREAS.filter(area => before[area] !== after[area]);
