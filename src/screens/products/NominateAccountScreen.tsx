import { PayeeForm } from '../../components/payments/PayeeForm';
import { Callout } from '../../components/ui';
import type { ScreenProps } from '../../types/navigation';

export const NominateAccountScreen = ({ navigation, route }: ScreenProps<'NominateAccount'>) => (
  <PayeeForm
    title="Nominate an account"
    onSaved={payee => navigation.replace('PayAmount', { ...route.params, payee })}
  >
    <Callout text="Your savings can go to one UK account. Once you confirm a withdrawal to it, you'll need to message us to change it." />
  </PayeeForm>
);
