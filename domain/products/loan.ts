import * as v from 'valibot';
import { id, pence } from '../core/fields';
import { formatPrice } from '../money/format';
import { bps } from './rates';

const SMALLEST_LOAN_PENCE = 100_000;
const LARGEST_LOAN_PENCE = 5_000_000;

export const LOAN_RANGE = `${formatPrice(SMALLEST_LOAN_PENCE)} to ${formatPrice(LARGEST_LOAN_PENCE)}`;

export const TERMS_IN_MONTHS = [12, 24, 36, 48, 60] as const;

export const loanTermsSchema = v.strictObject({
  principalPence: v.pipe(
    pence,
    v.minValue(SMALLEST_LOAN_PENCE, `Enter an amount from ${LOAN_RANGE}`),
    v.maxValue(LARGEST_LOAN_PENCE, `Enter an amount from ${LOAN_RANGE}`),
  ),
  termMonths: v.picklist(TERMS_IN_MONTHS, 'Choose how long to repay over'),
  /** The APR that the customer was shown. The server refuses any but the published one. */
  aprBps: bps,
});

export type LoanTerms = v.InferOutput<typeof loanTermsSchema>;

export const loanSchema = v.object({
  ...loanTermsSchema.entries,
  /** The same as its application's. */
  id,
  businessId: id,
  status: v.picklist(['applied', 'approved', 'declined', 'active', 'repaid']),
});

export type Loan = v.InferOutput<typeof loanSchema>;

/** An APR compounds over the year, so a month's rate is its twelfth root. */
const monthlyRate = (aprBps: number) => (1 + aprBps / 10_000) ** (1 / 12) - 1;

/** Equal monthly repayments. */
export function repaymentsOf({ principalPence, termMonths, aprBps }: LoanTerms) {
  const monthly = monthlyRate(aprBps);
  const monthlyPence = Math.round((principalPence * monthly) / (1 - (1 + monthly) ** -termMonths));
  return { monthlyPence, totalPence: monthlyPence * termMonths };
}

/** What settles the loan on the day that `repaymentsMade` have been paid, with no interest to come. */
export function stillOwed(terms: LoanTerms, repaymentsMade: number): number {
  const growth = 1 + monthlyRate(terms.aprBps);
  const overTerm = growth ** terms.termMonths;
  return Math.round(
    (terms.principalPence * (overTerm - growth ** repaymentsMade)) / (overTerm - 1),
  );
}

/** "£10,000 over 36 months" */
export const loanLine = ({ principalPence, termMonths }: LoanTerms): string =>
  `${formatPrice(principalPence)} over ${termMonths} months`;
