import * as v from 'valibot';
import { defineCalls } from '../core/define';
import { id, nothing, reason } from '../core/fields';
import { emailAddress } from '../people/fields';

const forCustomer = {
  access: 'agent',
  role: 'accounts',
  limit: 'agentUpdates',
  input: v.strictObject({ userId: id, reason }),
  output: nothing,
} as const;

const changingLogin = { ...forCustomer, approval: 'always', limit: 'loginChanges' } as const;

/** How agents get a customer back in, and anyone else out. */
export const recoveryCalls = defineCalls({
  restoreSignIn: changingLogin,
  changeEmail: {
    ...changingLogin,
    input: v.strictObject({ userId: id, email: emailAddress, reason }),
  },
  endSessions: forCustomer,
  liftLockOut: forCustomer,
});
