import * as v from 'valibot';
import {
  id,
  instant,
  isoDate,
  pence,
  positivePence,
  requiredName,
  typedCode,
} from '../core/fields';
import { formatPence, formatPrice } from '../money/format';
import type { IsoDate } from '../time/calendar';
import { formatDate, formatDayAndMonth, formatMoment, formatWeekday } from '../time/format';
import { ukDate } from '../time/ukTime';
import { UNNAMED } from '../transactions/model';

/** In business days, not counting the day that it is paid in. */
export const DAYS_TO_CLEAR = 2;

export const payerName = requiredName(70, "Enter who it's from");

const NOT_A_CODE_LINE = 'Enter the cheque number, sort code and account number: 20 digits';

/** The numbers printed along the foot of a cheque, which no other cheque has. */
export const codeLine = v.pipe(typedCode(NOT_A_CODE_LINE), v.regex(/^\d{20}$/, NOT_A_CODE_LINE));

/** How many earlier cheques an agent is shown beside one that is waiting. */
export const MOST_COMPARED = 3;

/** How many earlier cheques' code lines one clearing can give. */
export const MOST_EARLIER_LINES = 5000;

export const chequeSchema = v.object({
  id,
  accountId: id,
  amountPence: positivePence,
  /** Neither of these is on a cheque that 1.0.0 took. */
  payerName: v.optional(v.string()),
  clearsOn: v.optional(isoDate),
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

/** "Tue 12 Jan" */
export const formatClearingDay = (date: IsoDate): string =>
  `${formatWeekday(date)} ${formatDayAndMonth(date)}`;

export const chequeCard = ({ amountPence, createdAt, payerName }: ChequeDeposit) => ({
  title: payerName ? `Cheque from ${payerName}` : UNNAMED.cheque,
  subtitle: `${formatPence(amountPence)} · ${formatDate(ukDate(createdAt))}`,
});

export const chequeDetails = ({
  status,
  chargePence,
  createdAt,
  branchName,
  clearsOn,
}: ChequeDeposit) => ({
  'Paid in': formatMoment(createdAt),
  ...(branchName && { Branch: branchName }),
  ...(clearsOn && UNDECIDED.includes(status) && { 'Should clear by': formatClearingDay(clearsOn) }),
  [UNDECIDED.includes(status) ? 'Charge when it clears' : 'Charge']:
    status === 'rejected' ? 'None' : formatPrice(chargePence),
});
