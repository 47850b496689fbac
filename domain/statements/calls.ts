import * as v from 'valibot';
import { accountSchema } from '../accounts/model';
import { defineCalls } from '../core/define';
import { count, id, isoDate, isoMonth, nothing, signedPence } from '../core/fields';
import { accountAndDates } from '../fees/calls';

const accountMonthsSchema = v.object({
  account: v.pick(accountSchema, ['id', 'kind', 'accountNumber', 'openedAt']),
  /** Newest first. It is empty until the account's first month ends. */
  months: v.array(isoMonth),
  closingBalances: v.record(isoMonth, signedPence),
  /** Its month's statement is the closing statement. */
  closedOn: v.nullish(isoDate),
});

export type ListedAccount = v.InferOutput<typeof accountMonthsSchema>;

const formatSchema = v.picklist(['csv', 'ofx']);

export type ExportFormat = v.InferOutput<typeof formatSchema>;

const fileSchema = v.object({ fileName: v.string(), base64: v.string() });

export const statementCalls = defineCalls({
  /** Every account that the customer has had, open ones first. */
  listStatements: {
    access: 'customer',
    watches: ['account'],
    input: nothing,
    output: v.object({ accounts: v.array(accountMonthsSchema) }),
  },
  getStatement: {
    access: 'customer',
    watches: [],
    makesFile: true,
    input: v.strictObject({ accountId: id, month: isoMonth }),
    output: fileSchema,
  },
  exportTransactions: {
    access: 'customer',
    watches: [],
    makesFile: true,
    input: v.strictObject({ ...accountAndDates.entries, format: formatSchema }),
    output: v.object({ ...fileSchema.entries, count }),
  },
  getFeeStatement: {
    access: 'customer',
    watches: ['charges'],
    makesFile: true,
    input: accountAndDates,
    output: fileSchema,
  },
});
