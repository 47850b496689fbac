import { businessForm } from '../../../../domain/applications/answers';
import { INDUSTRIES } from '../../../../domain/applications/fields';
import { Dropdown, Section, TextField } from '../../ui';
import { AddressFields } from '../AddressFields';
import type { Step } from './step';

const INDUSTRY_OPTIONS = INDUSTRIES.map(label => ({ label, value: label }));

export const businessStep: Step = {
  title: 'Your business',
  schema: ({ draft }) => businessForm(draft.answers.type),
  Fields: ({ field, draft }) => (
    <>
      <TextField
        {...field('name')}
        label="Business name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {draft.answers.type === 'limited' && (
        <TextField
          {...field('registryNumber')}
          label="Company number"
          hint="From Companies House, like 01234567."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <Dropdown<string> {...field('industry')} label="Industry" options={INDUSTRY_OPTIONS} />
      <Section title="Trading address">
        <AddressFields field={field} />
      </Section>
    </>
  ),
};
