import { formatPence } from '../../../domain/money/format';
import { Loaded, Receipt, Screen } from '../../components/common';
import { LoanCost } from '../../components/products/LoanCost';
import { LOAN_EMBLEM, LOAN_STATUSES } from '../../components/products/productLook';
import { Button, Callout } from '../../components/ui';
import { useApplication } from '../../hooks/useApplications';
import type { ScreenProps } from '../../types/navigation';

export function LoanScreen({ navigation, route }: ScreenProps<'Loan'>) {
  const reading = useApplication(route.params.loanId);
  return (
    <Screen
      title="Loan"
      onRefresh={reading.retry}
      footer={
        <Button label="Message us" kind="outline" onPress={() => navigation.navigate('Messages')} />
      }
    >
      <Loaded reading={reading} what="your loan">
        {({ loan }) =>
          loan && (
            <>
              <Receipt
                emblem={LOAN_EMBLEM}
                status={LOAN_STATUSES[loan.status]}
                amount={formatPence(loan.principalPence)}
                title="Small business loan"
              />
              <LoanCost terms={loan} />
              <Callout text={LOAN_STATUSES[loan.status].meaning} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
