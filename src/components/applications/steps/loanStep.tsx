import { loanForm } from '../../../../domain/applications/answers';
import { LOAN_RANGE, TERMS_IN_MONTHS } from '../../../../domain/products/loan';
import { useProductRates } from '../../../hooks/useProducts';
import { Loaded } from '../../common';
import { AmountField, RadioCards } from '../../ui';
import { LoanOffer } from '../LoanOffer';
import type { Step, StepProps } from './step';

const TERMS = TERMS_IN_MONTHS.map(value => ({ value, label: `${value} months` }));

function Fields({ field, draft }: StepProps) {
  const rates = useProductRates();
  return (
    <Loaded reading={rates} what="our rates">
      {() => (
        <>
          <AmountField
            {...field('principalPence')}
            label="Amount"
            hint={`From ${LOAN_RANGE}.`}
            placeholder="0"
          />
          <RadioCards<number> {...field('termMonths')} label="Repay over" options={TERMS} />
          <LoanOffer field={field} draft={draft} />
        </>
      )}
    </Loaded>
  );
}

export const loanStep: Step = { title: 'Your loan', schema: () => loanForm, Fields };
