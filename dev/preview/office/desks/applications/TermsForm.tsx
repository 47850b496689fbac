import * as v from 'valibot';
import { TERMS_TITLES, termsEditionSchema } from '../../../../../domain/terms/model';
import { ActionForm, type Entered } from '../../ActionForm';
import { Select } from '../../inputs';
import { asAgent } from '../../server';

async function publish({ text }: Entered) {
  const kind = v.parse(termsEditionSchema.entries.kind, text('kind'));
  const { version } = await asAgent('publishTerms', { kind, text: text('text') });
  return `${TERMS_TITLES[kind]}: version ${version} is published.`;
}

export const TermsForm = () => (
  <ActionForm title="Publish terms" actions={{ 'Publish this version': publish }}>
    <Select label="What to publish" name="kind" options={TERMS_TITLES} />
    <textarea
      aria-label="Its full wording"
      placeholder="Its full wording"
      name="text"
      rows={4}
      required
    />
  </ActionForm>
);
