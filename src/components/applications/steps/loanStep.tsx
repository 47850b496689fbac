import { useEffect } from 'react';
import * as v from 'valibot';
import { loanForm } from '../../../../domain/applications/answers';
import { LOAN_RANGE, TERMS_IN_MONTHS } from '../../../../domain/products/loan';
import { useProductRates } from '../../../hooks/useProducts';
import { Loaded } from '../../common';
import { LoanCost } from '../../products/LoanCost';
import { AmountField, RadioCards } from '../../ui';
import type { Step, StepProps } from './step';

const TERMS = TERMS_IN_MONTHS.map(value => ({ value, label: `${value} months` }));

function Fields({ field, draft }: StepProps) {
  const rates = useProductRates();
  const published = rates.data?.loanAprBps;
  const apr = field('aprBps');
  const terms = v.safeParse(loanForm, draft.answers);

  useEffect(() => {
    if (published !== undefined && apr.value !== published) apr.onChange(published);
  }, [apr, published]);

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
          {terms.success && <LoanCost terms={terms.output} />}
        </>
      )}
    </Loaded>
  );
}

export const loanStep: Step = { title: 'Your loan', schema: () => loanForm, Fields };
