import * as v from 'valibot';
import { defineCalls } from '../core/define';
import { count, isoDate, nothing, requiredText, text } from '../core/fields';
import { branchSchema, calendarSchema } from './model';

const MAX_FILE_MB = 20;

export const directoryFile = v.pipe(
  v.string(),
  v.maxBytes(MAX_FILE_MB * 2 ** 20, `That file is over ${MAX_FILE_MB} MB.`),
);

/** `to` is null for a branch that closes for good. `from` is always the first day that it is shut. */
const closedDays = {
  branchId: requiredText(400, 'Choose a branch'),
  from: isoDate,
  to: v.nullable(isoDate),
};

export const branchCalls = defineCalls({
  /** Given the `version` that the app holds, each part that has not changed comes back null. */
  listBranches: {
    access: 'visitor',
    watches: [],
    input: v.strictObject({ version: v.optional(text(100)) }),
    output: v.object({
      version: v.string(),
      branches: v.nullable(
        v.array(v.object({ ...branchSchema.entries, openingHours: v.string() })),
      ),
      calendar: v.nullable(calendarSchema),
    }),
  },
  publishBranches: {
    access: 'agent',
    role: 'publishing',
    input: v.strictObject({ file: directoryFile }),
    output: v.object({
      published: count,
      skipped: v.array(v.object({ id: v.string(), reason: v.string() })),
    }),
  },
  closeBranch: {
    access: 'agent',
    role: 'publishing',
    input: v.strictObject({
      ...closedDays,
      reason: requiredText(80, 'Give a reason that customers can read'),
    }),
    output: nothing,
  },
  cancelBranchClosure: {
    access: 'agent',
    role: 'publishing',
    input: v.strictObject(closedDays),
    output: nothing,
  },
  addHoliday: {
    access: 'agent',
    role: 'publishing',
    input: v.strictObject({ date: isoDate, name: requiredText(60, 'Name the holiday') }),
    output: nothing,
  },
  removeHoliday: {
    access: 'agent',
    role: 'publishing',
    input: v.strictObject({ date: isoDate }),
    output: nothing,
  },
});
