import { switchForm } from '../../../../domain/applications/answers';
import { FEE_FREE_MONTHS } from '../../../../domain/fees/schedule';
import { formatPrice } from '../../../../domain/money/format';
import { usePrices } from '../../../hooks/usePrices';
import { Loaded } from '../../common';
import { RadioCards } from '../../ui';
import { feeTermsOf } from '../FeeTerms';
import type { Step, StepProps } from './step';

function Fields({ field }: StepProps) {
  return (
    <Loaded reading={usePrices()} what="our fees">
      {({ monthlyFeePence }) => (
        <RadioCards<boolean>
          {...field('internalSwitch')}
          label="Are you moving an account that you already have with us?"
          hint="An account with another bank doesn't count."
          options={[
            {
              value: true,
              label: 'Yes',
              description: `${feeTermsOf(true, monthlyFeePence)} That's ${formatPrice(monthlyFeePence * FEE_FREE_MONTHS)} over the year.`,
            },
            { value: false, label: 'No', description: feeTermsOf(false, monthlyFeePence) },
          ]}
        />
      )}
    </Loaded>
  );
}

export const switchStep: Step = { title: 'Switching in', schema: () => switchForm, Fields };
