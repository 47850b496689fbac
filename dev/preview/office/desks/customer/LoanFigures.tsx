import clamp from 'lodash-es/clamp';
import { useState } from 'react';
import { formatPence } from '../../../../../domain/money/format';
import { type Loan, loanLine, repaymentsOf, stillOwed } from '../../../../../domain/products/loan';
import { Input } from '../../inputs';

/** The bank collects repayments by its own means, so the agent says how many it has had. */
export function LoanFigures({ loan }: { loan: Loan }) {
  const [made, setMade] = useState(0);
  return (
    <section aria-label="Loan">
      <p>
        {loanLine(loan)}, at {formatPence(repaymentsOf(loan).monthlyPence)} a month. It is{' '}
        {loan.status}.
      </p>
      <Input
        label="Repayments made"
        type="number"
        value={made}
        onChange={event =>
          setMade(clamp(Math.trunc(Number(event.target.value)), 0, loan.termMonths))
        }
      />
      <p>Settlement figure, on the day of the last one: {formatPence(stillOwed(loan, made))}</p>
    </section>
  );
}
