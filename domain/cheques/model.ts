import * as v from 'valibot';
import { id, instant, pence, positivePence } from '../core/fields';
import { formatPence, formatPrice } from '../money/format';
import { formatDate, formatMoment } from '../time/format';
import { ukDate } from '../time/ukTime';

export const chequeSchema = v.object({
  id,
  accountId: id,
  amountPence: positivePence,
  /** A cheque that was paid in at a counter has a `branchName`, and no photos. */
  frontKey: v.nullable(v.string()),
  backKey: v.nullable(v.string()),
  branchName: v.optional(v.string()),
  /** As shown at the deposit. It is taken only if the cheque clears. */
  chargePence: pence,
  status: v.picklist(['uploaded', 'in_review', 'cleared', 'rejected']),
  rejectReason: v.nullable(v.string()),
  createdAt: instant,
});

export type ChequeDeposit = v.InferOutput<typeof chequeSchema>;
export type ChequeStatus = ChequeDeposit['status'];

export const UNDECIDED: ChequeStatus[] = ['uploaded', 'in_review'];

export const CHEQUE_STATUS_LABELS: Record<ChequeStatus, string> = {
  uploaded: 'Uploaded',
  in_review: 'In review',
  cleared: 'Cleared',
  rejected: 'Rejected',
};

export const chequeCard = ({ amountPence, createdAt }: ChequeDeposit) => ({
  title: 'Cheque deposit',
  subtitle: `${formatPence(amountPence)} · ${formatDate(ukDate(createdAt))}`,
});

export const chequeDetails = ({ status, chargePence, createdAt, branchName }: ChequeDeposit) => ({
  'Paid in': formatMoment(createdAt),
  ...(branchName && { Branch: branchName }),
  [UNDECIDED.includes(status) ? 'Charge when it clears' : 'Charge']:
    status === 'rejected' ? 'None' : formatPrice(chargePence),
});
