import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import * as v from 'valibot';
import { submissionOf } from '../../../../domain/applications/answers';
import { addressOf } from '../../../../domain/applications/fields';
import { formatPrice } from '../../../../domain/money/format';
import { formatDate } from '../../../../domain/time/format';
import { Button, DetailCard, Section } from '../../ui';
import { RESIDENCE_LABELS, TYPE_LABELS } from '../applicationWords';
import { FeeTerms } from '../FeeTerms';
import { businessStep } from './businessStep';
import { identityStep } from './identityStep';
import { personalStep } from './personalStep';
import type { Step, StepProps } from './step';

type PartProps = ComponentProps<typeof DetailCard> & { title: string; onChange(): void };

const Part = ({ title, details, onChange }: PartProps) => (
  <Section title={title}>
    <DetailCard details={details} />
    <Button kind="link" label={`Change ${title.toLowerCase()}`} onPress={onChange} />
  </Section>
);

function Fields({ draft, today, goTo }: StepProps) {
  const navigation = useNavigation();
  const { eligibility, person, business, internalSwitch, creditConsent } = submissionOf(
    draft,
    today,
  );
  const wasAskedToSwitch = draft.answers.internalSwitch !== null;
  return (
    <>
      {wasAskedToSwitch && <FeeTerms internalSwitch={internalSwitch} />}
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
        title="Eligibility answers"
        details={{
          'Type of business': TYPE_LABELS[eligibility.type],
          'Yearly turnover': formatPrice(eligibility.turnoverPence),
          'You live in': RESIDENCE_LABELS[eligibility.residenceCountry],
        }}
        onChange={() => navigation.navigate('Eligibility')}
      />
      <Part
        title="Photos and choices"
        details={{
          'ID photo and selfie': 'Uploaded',
          'Switching in': wasAskedToSwitch && (internalSwitch ? 'Yes' : 'No'),
          'Credit check': creditConsent && 'You agree',
        }}
        onChange={() => goTo(identityStep)}
      />
    </>
  );
}

export const reviewStep: Step = { title: 'Check and submit', schema: () => v.unknown(), Fields };
