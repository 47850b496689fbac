import { useNavigation } from '@react-navigation/native';
import type { Home } from '../../../domain/home/calls';
import { formatPence } from '../../../domain/money/format';
import { loanLine } from '../../../domain/products/loan';
import { Row, Rows, Section } from '../ui';
import { LOAN_EMBLEM, LOAN_STATUSES, SAVINGS_EMBLEM } from './productLook';
import { SavingsActions } from './SavingsActions';
import { SavingsCard } from './SavingsCard';

/** Savings and a loan, on Home. With no current account, the savings lead the screen. */
export function Holdings({ home }: { home: Home }) {
  const navigation = useNavigation();
  const { current, savings, applications } = home;
  const loan = applications.find(each => each.loan && each.status === 'approved')?.loan;
  const savingsRow = savings && current && (
    <Row
      emblem={SAVINGS_EMBLEM}
      title="Savings"
      status={savings.account.status === 'closed' ? { label: 'Closed', tone: 'grey' } : undefined}
      figure={formatPence(savings.account.balancePence)}
      onPress={() => navigation.navigate('Savings')}
    />
  );
  const loanRow = loan && (
    <Row
      crowded
      emblem={LOAN_EMBLEM}
      title="Small business loan"
      subtitle={loanLine(loan)}
      status={LOAN_STATUSES[loan.status]}
      onPress={() => navigation.navigate('Loan', { loanId: loan.id })}
    />
  );
  return (
    <>
      {savings && !current && (
        <>
          <SavingsCard savings={savings} />
          <SavingsActions home={home} savings={savings} />
        </>
      )}
      {(savingsRow || loanRow) && (
        <Section title="Your products">
          <Rows>
            {savingsRow}
            {loanRow}
          </Rows>
        </Section>
      )}
    </>
  );
}
