import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { loanForm } from '../../../domain/applications/answers';
import { formatRate } from '../../../domain/products/rates';
import { useProductRates } from '../../hooks/useProducts';
import { LoanCost } from '../products/LoanCost';
import { Callout } from '../ui';
import type { StepProps } from './steps/step';

/** What the drafted loan costs. It keeps the draft at the published APR, and says if that moves. */
export function LoanOffer({ field, draft }: Pick<StepProps, 'field' | 'draft'>) {
  const published = useProductRates().data?.loanAprBps;
  const apr = field('aprBps');
  const [firstShown] = useState(apr.value);
  const terms = v.safeParse(loanForm, draft.answers);

  useEffect(() => {
    if (published !== undefined && apr.value !== published) apr.onChange(published);
  }, [apr, published]);

  if (!terms.success) return null;
  return (
    <>
      {firstShown !== null && firstShown !== terms.output.aprBps && (
        <Callout
          alert
          tone="amber"
          title={`The APR has changed from ${formatRate(firstShown)}`}
          text="These are your new figures."
        />
      )}
      <LoanCost terms={terms.output} />
    </>
  );
}
