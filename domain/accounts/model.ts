import * as v from 'valibot';
import { count, id, isoDate, pence, signedPence } from '../core/fields';
import { closingNoticeSchema, closingSchema } from './closing';

export const accountSchema = v.object({
  id,
  businessId: id,
  kind: v.picklist(['current', 'savings']),
  sortCode: v.string(),
  accountNumber: v.string(),
  balancePence: signedPence,
  availablePence: signedPence,
  openedAt: isoDate,
  feeFreeUntil: v.nullable(isoDate),
  monthlyFeePence: pence,
  interestRateBps: v.nullable(count),
  status: v.picklist(['active', 'frozen', 'closed']),
  /** Set from when closing begins, and kept on the closed account. */
  closing: v.nullish(closingSchema),
  closingNotice: v.nullish(closingNoticeSchema),
});

export type Account = v.InferOutput<typeof accountSchema>;

/** "99-04-12" */
export const formatSortCode = (sortCode: string): string =>
  sortCode.replace(/(\d\d)(?=\d)/g, '$1-');
