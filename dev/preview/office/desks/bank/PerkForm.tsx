import { ActionForm, type Entered } from '../../ActionForm';
import { Input } from '../../inputs';
import { asAgent } from '../../server';

const publish = ({ text }: Entered) =>
  asAgent('publishPerk', {
    id: text('perkId'),
    partner: text('partner'),
    title: text('offer'),
    terms: text('terms'),
    code: text('code'),
    expiresAt: text('expiresAt'),
  });

export const PerkForm = () => (
  <ActionForm title="Publish a perk" actions={{ 'Publish the perk': publish }}>
    <Input label="Id (use one again to replace its perk)" name="perkId" required />
    <Input label="Partner" name="partner" required />
    <Input label="Offer" name="offer" required />
    <Input label="Terms" name="terms" required />
    <Input label="Code" name="code" required />
    <Input label="Last day" name="expiresAt" type="date" required />
  </ActionForm>
);
