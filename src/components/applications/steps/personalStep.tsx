import { newcomerForm, personForm } from '../../../../domain/applications/answers';
import { Callout, EmailField, TextField } from '../../ui';
import { BirthDateField, MobileField } from '../personFields';
import type { Step } from './step';

export const personalStep: Step = {
  title: 'About you',
  schema: ({ today, hasSession }) => (hasSession ? personForm(today) : newcomerForm(today)),
  Fields: ({ field, hasSession }) => (
    <>
      <TextField
        {...field('fullName')}
        label="Full name"
        hint="As it is on your ID."
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BirthDateField {...field('dob')} />
      <EmailField {...field('email')} />
      {hasSession ? (
        <Callout
          tone="green"
          icon="verified-user"
          text="Your mobile number is confirmed. Message us if it changes."
        />
      ) : (
        <MobileField {...field('mobile')} />
      )}
    </>
  ),
};
