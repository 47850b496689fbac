import { formatPence } from '../../../domain/money/format';
import { loanLine, type LoanTerms, repaymentsOf } from '../../../domain/products/loan';
import { formatRate } from '../../../domain/products/rates';
import { DetailCard } from '../ui';

export function LoanCost({ terms }: { terms: LoanTerms }) {
  const { monthlyPence, totalPence } = repaymentsOf(terms);
  return (
    <DetailCard
      details={{
        Loan: loanLine(terms),
        APR: `${formatRate(terms.aprBps)}, fixed`,
        'Monthly repayment': formatPence(monthlyPence),
        'Cost of borrowing': formatPence(totalPence - terms.principalPence),
        'Total to repay': formatPence(totalPence),
      }}
    />
  );
}
