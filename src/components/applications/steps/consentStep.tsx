import { consentForm } from '../../../../domain/applications/answers';
import { Choice, Field, Text } from '../../ui';
import { LoanOffer } from '../LoanOffer';
import type { Step, StepProps } from './step';

function Fields({ field, draft }: StepProps) {
  const { value, onChange, error } = field('creditConsent');
  return (
    <>
      {draft.product === 'loan' && <LoanOffer field={field} draft={draft} />}
      <Text>
        Before we decide, we check your credit history and your business's with a credit reference
        agency. The check may show on your credit file.
      </Text>
      <Text>Nothing is checked until you agree and submit your application.</Text>
      <Field error={error}>
        <Choice
          role="checkbox"
          label="I agree to a credit check"
          checked={value}
          onPress={() => onChange(!value)}
        />
      </Field>
    </>
  );
}

export const consentStep: Step = { title: 'Credit check', schema: () => consentForm, Fields };
