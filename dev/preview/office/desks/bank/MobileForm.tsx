import { ActionForm, type Entered } from '../../ActionForm';
import { Input, Select } from '../../inputs';
import { asAgent, useOverview } from '../../server';

const change = ({ text }: Entered) =>
  asAgent('changeMobile', {
    userId: text('userId'),
    mobile: text('mobile'),
    reason: text('reason'),
  });

export function MobileForm() {
  const accounts = useOverview()?.accounts ?? [];
  const owners = Object.fromEntries(accounts.map(({ ownerUserId, name }) => [ownerUserId, name]));
  return (
    <ActionForm title="Change a mobile number" actions={{ 'Change the number': change }}>
      <Select label="Customer" name="userId" required options={owners} />
      <Input label="New number" name="mobile" type="tel" required />
      <Input label="Reason, and how you checked it was them" name="reason" required />
    </ActionForm>
  );
}
