import * as v from 'valibot';
import { nationSchema } from '../calendar/holidays';
import { payerName } from '../cheques/model';
import { defineCalls } from '../core/define';
import {
  count,
  id,
  isoDate,
  nothing,
  positivePence,
  requiredText,
  text,
  uuid,
} from '../core/fields';
import { transactionSchema } from '../transactions/model';
import { branchSchema, calendarSchema } from './model';

const MAX_FILE_MB = 20;

export const directoryFile = v.pipe(
  v.string(),
  v.maxBytes(MAX_FILE_MB * 2 ** 20, `That file is over ${MAX_FILE_MB} MB.`),
);

const branchId = requiredText(400, 'Choose a branch');

/** `to` is null for a branch that closes for good. `from` is always the first day that it is shut. */
const closedDays = {
  branchId,
  from: isoDate,
  to: v.nullable(isoDate),
};

/** With no `nation`, a holiday is kept everywhere. */
const holiday = { date: isoDate, nation: v.optional(nationSchema) };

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
    input: v.strictObject({ ...holiday, name: requiredText(60, 'Name the holiday') }),
    output: nothing,
  },
  removeHoliday: {
    access: 'agent',
    role: 'publishing',
    input: v.strictObject(holiday),
    output: nothing,
  },
  /** Cash posts at once. A cheque is pending until `clearCheque`. A repeat gives the same entry. */
  creditCounterDeposit: {
    access: 'agent',
    role: 'money',
    approval: 'byAmount',
    input: v.strictObject({
      accountId: id,
      branchId,
      idempotencyKey: uuid,
      kind: v.picklist(['cash', 'cheque']),
      amountPence: positivePence,
      /** Who a cheque is from. */
      payerName: v.optional(payerName),
    }),
    output: transactionSchema,
  },
});
