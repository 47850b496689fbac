import * as v from 'valibot';
import { accountSchema } from '../accounts/model';
import { defineCalls } from '../core/define';
import { id, isoDate, isoMonth, nothing } from '../core/fields';
import { accountAndDates } from '../fees/calls';

const accountMonthsSchema = v.object({
  account: v.pick(accountSchema, ['id', 'kind', 'accountNumber']),
  months: v.array(isoMonth),
  /** Its month's statement is the closing statement. */
  closedOn: v.nullish(isoDate),
});

const fileSchema = v.object({ fileName: v.string(), base64: v.string() });

export const statementCalls = defineCalls({
  /** Accounts with no finished month are left out. */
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
  getFeeStatement: {
    access: 'customer',
    watches: ['charges'],
    makesFile: true,
    input: accountAndDates,
    output: fileSchema,
  },
});
