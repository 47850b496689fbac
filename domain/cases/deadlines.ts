import { type Holidays, plusBusinessDays } from '../calendar/holidays';
import { type IsoDate, plusDays } from '../time/calendar';
import type { Complaint, Dispute, Problem } from './model';

// FCA DISP 1.6.2A and 1.6.2.
export const PAYMENT_COMPLAINT_DAYS = 15;
export const OTHER_COMPLAINT_WEEKS = 8;

/** The furthest that a payment complaint or a scam claim can be put back, in business days. */
export const EXTENDED_DAYS = 35;

/** In business days. */
const DISPUTE_DAYS: Record<Problem, number> = {
  // Payment Services Regulations 2017, regulation 76.
  notMade: 1,
  // The Payment Systems Regulator's rules for reimbursing authorised push payment scams.
  tricked: 5,
  // The rest are the bank's own promises. Asking for money back takes longest, because the payee
  // must be given time to answer.
  notArrived: 3,
  wrongFee: 5,
  mistake: 20,
};

type Matter = Pick<Complaint, 'kind' | 'topic'> | Pick<Dispute, 'kind' | 'problem'>;

const isAboutPayments = ({ topic }: Pick<Complaint, 'topic'>) =>
  topic === 'payments' || topic === 'fees';

export const mayBeExtended = (matter: Matter): boolean =>
  matter.kind === 'complaint' ? isAboutPayments(matter) : matter.problem === 'tricked';

/** The last day for our answer. The day of receipt is not counted. */
export function dueOnFor(
  matter: Matter & { extendedBecause?: string | null },
  receivedOn: IsoDate,
  holidays: Holidays,
): IsoDate {
  const after = (days: number) => plusBusinessDays(receivedOn, days, holidays);
  if (matter.extendedBecause) return after(EXTENDED_DAYS);
  if (matter.kind === 'dispute') return after(DISPUTE_DAYS[matter.problem]);
  return isAboutPayments(matter)
    ? after(PAYMENT_COMPLAINT_DAYS)
    : plusDays(receivedOn, OTHER_COMPLAINT_WEEKS * 7);
}
