import { PayeeForm } from '../../components/payments/PayeeForm';
import { Callout } from '../../components/ui';
import { replaceScreen } from '../../navigation/replaceScreens';
import type { ScreenProps } from '../../types/navigation';

export const NominateAccountScreen = ({ route }: ScreenProps<'NominateAccount'>) => (
  <PayeeForm
    title="Nominate an account"
    onSaved={payee => replaceScreen(route, ['PayAmount', { ...route.params, payee }])}
  >
    <Callout text="Your savings can go to one UK account. Once a withdrawal has reached it, you'll need to message us to change it." />
  </PayeeForm>
);
