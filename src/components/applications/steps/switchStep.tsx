import * as v from 'valibot';
import { switchForm } from '../../../../domain/applications/answers';
import { firstYearPence } from '../../../../domain/fees/quote';
import { formatPrice } from '../../../../domain/money/format';
import { usePriceList } from '../../../hooks/usePrices';
import { Loaded } from '../../common';
import { RadioCards, Text } from '../../ui';
import { FeeTerms, feeTermsOf } from '../FeeTerms';
import type { Step, StepProps } from './step';

export const ReturningTerms = () => (
  <>
    <Text>
      You've had a current account with us before, and the fee-free period is only for new
      customers.
    </Text>
    <FeeTerms internalSwitch />
  </>
);

function SwitchQuestion({ field }: StepProps) {
  return (
    <Loaded reading={usePriceList()} what="our fees">
      {prices => (
        <RadioCards<boolean>
          {...field('internalSwitch')}
          label="Are you moving an account that you already have with us?"
          hint="An account with another bank doesn't count."
          options={[
            {
              value: true,
              label: 'Yes',
              description: `${feeTermsOf(true, prices)} That's ${formatPrice(firstYearPence(prices.versions, prices.today))} over the year.`,
            },
            { value: false, label: 'No', description: feeTermsOf(false, prices) },
          ]}
        />
      )}
    </Loaded>
  );
}

export const switchStep: Step = {
  title: 'Switching in',
  schema: ({ hadAccountBefore }) => (hadAccountBefore ? v.unknown() : switchForm),
  Fields: props => (props.hadAccountBefore ? <ReturningTerms /> : <SwitchQuestion {...props} />),
};
