import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { requestOf, submissionOf, termsForm } from '../../../../domain/applications/answers';
import { addressOf } from '../../../../domain/applications/fields';
import { formatPrice } from '../../../../domain/money/format';
import { formatDate } from '../../../../domain/time/format';
import { SavingsTerms } from '../../products/SavingsTerms';
import { AcceptTerms } from '../../terms/AcceptTerms';
import { Button, DetailCard, Section, Text } from '../../ui';
import { RESIDENCE_LABELS, TYPE_LABELS } from '../applicationWords';
import { FeeTerms } from '../FeeTerms';
import { LoanOffer } from '../LoanOffer';
import { backgroundStep } from './backgroundStep';
import { businessStep } from './businessStep';
import { identityStep } from './identityStep';
import { loanStep } from './loanStep';
import { personalStep } from './personalStep';
import type { Step, StepProps } from './step';
import { ReturningTerms, switchStep } from './switchStep';

type PartProps = ComponentProps<typeof DetailCard> & { title: string; onChange(): void };

const Part = ({ title, details, onChange }: PartProps) => (
  <Section title={title}>
    <DetailCard details={details} />
    <Button kind="link" label={`Change ${title.toLowerCase()}`} onPress={onChange} />
  </Section>
);

function Details({ draft, today, goTo }: StepProps) {
  const navigation = useNavigation();
  const { eligibility, person, business } = submissionOf(draft, today);
  const isCurrent = draft.product === 'current';
  return (
    <>
      <Part
        title="Your details"
        details={{
          Name: person.fullName,
          'Date of birth': formatDate(person.dob),
          'E-mail address': person.email,
        }}
        onChange={() => goTo(personalStep)}
      />
      <Part
        title="Business details"
        details={{
          Name: business.name,
          'Company number': business.registryNumber,
          Industry: business.industry,
          'Trading address': addressOf(business),
        }}
        onChange={() => goTo(businessStep)}
      />
      <Part
        title={isCurrent ? 'Eligibility answers' : backgroundStep.title}
        details={{
          'Type of business': TYPE_LABELS[eligibility.type],
          'Yearly turnover': formatPrice(eligibility.turnoverPence),
          'You live in': RESIDENCE_LABELS[eligibility.residenceCountry],
        }}
        onChange={() => (isCurrent ? navigation.navigate('Eligibility') : goTo(backgroundStep))}
      />
      <Part
        title="Photos"
        details={{ 'ID photo and selfie': 'Uploaded' }}
        onChange={() => goTo(identityStep)}
      />
    </>
  );
}

function Fields(props: StepProps) {
  const { draft, field, goTo, hadAccountBefore } = props;
  const { loan, internalSwitch, creditConsent } = requestOf(draft);
  return (
    <>
      {draft.product === 'current' && hadAccountBefore && <ReturningTerms />}
      {draft.product === 'current' && !hadAccountBefore && (
        <>
          <FeeTerms internalSwitch={internalSwitch} />
          <Part
            title="Switch-in answer"
            details={{ 'Moving an account that you have with us': internalSwitch ? 'Yes' : 'No' }}
            onChange={() => goTo(switchStep)}
          />
        </>
      )}
      {loan && (
        <>
          <LoanOffer field={field} draft={draft} />
          <Button kind="link" label="Change your loan" onPress={() => goTo(loanStep)} />
        </>
      )}
      {draft.product === 'savings' && <SavingsTerms />}
      {draft.isEstablished ? (
        <Text>We'll use the details that we already hold for you and your business.</Text>
      ) : (
        <Details {...props} />
      )}
      {creditConsent && <Text color="secondary">You've agreed to a credit check.</Text>}
      <AcceptTerms {...field('terms')} />
    </>
  );
}

export const reviewStep: Step = { title: 'Check and submit', schema: () => termsForm, Fields };
