import { countOf } from '../../../../../domain/text/words';
import { ActionForm, type Entered } from '../../ActionForm';
import { Input } from '../../inputs';
import { asAgent } from '../../server';

async function publish({ text, data }: Entered) {
  const fileText = (name: string) => new Response(data.get(name)).text();
  const { rows } = await asAgent('publishModulusTable', {
    version: text('version').trim(),
    weights: await fileText('weights'),
    substitutions: await fileText('substitutions'),
  });
  return `Published ${countOf(rows, 'row')}.`;
}

export const ModulusForm = () => (
  <ActionForm title="Modulus table" actions={{ 'Replace the table': publish }}>
    <Input label="Vocalink's version" name="version" placeholder="9.10" required />
    <Input label="Weights (valacdos.txt)" name="weights" type="file" accept=".txt" required />
    <Input
      label="Substitutions (scsubtab.txt)"
      name="substitutions"
      type="file"
      accept=".txt"
      required
    />
  </ActionForm>
);
