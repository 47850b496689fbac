import * as v from 'valibot';
import { count } from './fields';

/** The parts of a customer's data that change apart from each other. */
export const AREAS = [
  'account',
  'applications',
  /** Changes only along with `account`, and far less often. */
  'charges',
  'cheques',
  'notices',
  'payments',
  'profile',
  'support',
  /** The support thread has been read. Unlike a new message, that raises no notification. */
  'threadStatus',
] as const;

export type Area = (typeof AREAS)[number];

/** One counter an area, raised in the same commit as each change to it. Any other is dropped. */
export const changeCountsSchema = v.object(v.entriesFromList(AREAS, v.optional(count)));

export type ChangeCounts = v.InferOutput<typeof changeCountsSchema>;

export const changedAreas = (before: ChangeCounts, after: ChangeCounts): Area[] =>
  AREAS.filter(area => before[area] !== after[area]);
