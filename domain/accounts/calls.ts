import * as v from 'valibot';
import { defineCalls } from '../contract/define';
import { count, nothing, pence } from '../contract/fields';
import { nextFeeSchema } from '../fees/nextFee';
import { transactionSchema } from '../transactions/model';
import { accountSchema } from './model';

const homeSchema = v.object({
  firstName: v.string(),
  businessName: v.nullable(v.string()),
  unread: v.object({ notices: count, replies: count }),
  current: v.nullable(
    v.object({
      account: accountSchema,
      allowanceLeftPence: pence,
      nextFee: v.nullable(nextFeeSchema),
      recent: v.array(transactionSchema),
    }),
  ),
});

export type Home = v.InferOutput<typeof homeSchema>;
export type CurrentAccount = NonNullable<Home['current']>;

export const accountCalls = defineCalls({
  getHome: {
    access: 'customer',
    watches: ['account', 'notices', 'profile', 'support'],
    input: nothing,
    output: homeSchema,
  },
});
