import isEqual from 'lodash-es/isEqual';
import { useEffect } from 'react';
import { NO_TERMS, type TermsVersions, versionsOf } from '../../../domain/terms/model';
import type { FieldProps } from '../../hooks/useForm';
import { useTerms } from '../../hooks/useTerms';
import { NotLoaded } from '../common';
import { Callout, Choice, Field, Rows, Section } from '../ui';
import { TermsRow } from './TermsRow';

/** The documents to read before submitting, and the box that accepts those versions. */
export function AcceptTerms({ value, onChange, error }: FieldProps<TermsVersions | null>) {
  const reading = useTerms();
  const editions = reading.data?.editions;
  const latest = editions && versionsOf(editions);
  const isOutdated = !!value && !!editions && !isEqual(value, latest);

  useEffect(() => {
    if (isOutdated) onChange(null);
  }, [isOutdated, onChange]);

  if (!editions) return <NotLoaded reading={reading} what="our terms" />;
  if (!latest) return <Callout tone="amber" text={NO_TERMS} />;
  return (
    <Section title="Read before you submit">
      <Field error={error}>
        <Rows>
          {editions.map(edition => (
            <TermsRow key={edition.kind} terms={edition} />
          ))}
          <Choice
            role="checkbox"
            label="I've read these, and accept the terms"
            checked={!!value}
            onPress={() => onChange(value ? null : latest)}
          />
        </Rows>
      </Field>
    </Section>
  );
}
