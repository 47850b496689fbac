import type { Loan } from '../../../domain/products/loan';
import type { Emblem, Status } from '../ui';

export const SAVINGS_EMBLEM: Emblem = { icon: 'savings', tone: 'green' };
export const LOAN_EMBLEM: Emblem = { icon: 'currency-pound', tone: 'violet' };

export const LOAN_STATUSES: Record<Loan['status'], Status & { meaning: string }> = {
  applied: { label: 'Applied', tone: 'blue', meaning: "We'll tell you when we've decided." },
  approved: {
    label: 'Approved',
    tone: 'green',
    meaning: 'Message us to arrange where the money goes and when repayments start.',
  },
  declined: { label: 'Declined', tone: 'red', meaning: "We weren't able to offer you this loan." },
  active: {
    label: 'Active',
    tone: 'blue',
    meaning: 'Message us for a settlement figure, or if repaying is hard.',
  },
  repaid: { label: 'Repaid', tone: 'grey', meaning: "There's nothing more to pay." },
};
