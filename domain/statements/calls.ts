import * as v from 'valibot';
import { accountSchema } from '../accounts/model';
import { defineCalls } from '../core/define';
import { id, isoMonth, nothing } from '../core/fields';

const accountMonthsSchema = v.object({
  account: v.pick(accountSchema, ['id', 'kind', 'accountNumber']),
  months: v.array(isoMonth),
});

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
    output: v.object({ fileName: v.string(), base64: v.string() }),
  },
});
