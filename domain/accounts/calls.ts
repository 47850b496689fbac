import * as v from 'valibot';
import { defineCalls } from '../core/define';
import { id, nothing, reason } from '../core/fields';

const statusChange = {
  access: 'agent',
  role: 'accounts',
  input: v.strictObject({ accountId: id, reason }),
  output: nothing,
} as const;

export const accountStatusCalls = defineCalls({
  freezeAccount: statusChange,
  unfreezeAccount: statusChange,
  closeAccount: statusChange,
});
