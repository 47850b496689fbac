import * as v from 'valibot';
import { accountSchema } from '../accounts/model';
import { paymentStopSchema } from '../accounts/stop';
import { summarySchema } from '../applications/model';
import { defineCalls } from '../core/define';
import { count, nothing, pence } from '../core/fields';
import { priceHoldSchema } from '../fees/accountPrices';
import { feeOutlookSchema } from '../fees/outlook';
import { comingNoticeSchema } from '../notices/model';
import { payeeSchema } from '../payments/model';
import { transactionSchema } from '../transactions/model';

const homeSchema = v.object({
  firstName: v.string(),
  businessName: v.nullable(v.string()),
  /** The branch finder opens on the branches nearest to it, offline too. */
  tradingAddress: v.nullable(v.string()),
  unread: v.object({ notices: count, replies: count }),
  paymentStop: v.nullable(paymentStopSchema),
  /** So that a phone which has never opened Help has it offline. */
  fraudPhone: v.nullable(v.string()),
  /** The latest for each product. */
  applications: v.array(summarySchema),
  /** Set from approval until the sign-in is created. */
  signInToCreate: v.nullable(v.object({ email: v.string() })),
  /** Whether another product can be had without giving their details and ID again. */
  isEstablished: v.boolean(),
  savings: v.nullable(
    v.object({
      account: accountSchema,
      bankRateBps: count,
      nominated: v.nullable(payeeSchema),
      /** Missing from an answer that 1.0.0 cached. */
      allowanceLeftPence: v.optional(pence),
    }),
  ),
  current: v.nullable(
    v.object({
      account: accountSchema,
      allowanceLeftPence: pence,
      ...feeOutlookSchema.entries,
      priceHold: v.nullable(priceHoldSchema),
      reminders: v.array(comingNoticeSchema),
      recent: v.array(transactionSchema),
    }),
  ),
});

export type Home = v.InferOutput<typeof homeSchema>;
export type Savings = NonNullable<Home['savings']>;
export type CurrentAccount = NonNullable<Home['current']>;

export const hasOpenAccount = ({ current }: Home): boolean =>
  current !== null && current.account.status !== 'closed';

/** The current account while that is open, and otherwise savings if they are. */
export const mainOpenAccount = ({ current, savings }: Home): CurrentAccount | Savings | null =>
  [current, savings].find(each => each && each.account.status !== 'closed') ?? null;

export const homeCalls = defineCalls({
  getHome: {
    access: 'customer',
    watches: ['account', 'applications', 'notices', 'profile', 'threadStatus', 'support'],
    input: nothing,
    output: homeSchema,
  },
});
