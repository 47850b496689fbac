import { PayeeForm } from '../../components/payments/PayeeForm';
import { WithActiveAccount } from '../../components/payments/WithActiveAccount';
import { replaceScreen } from '../../navigation/replaceScreens';
import type { ScreenProps } from '../../types/navigation';

const TITLE = 'New UK payee';

export const NewPayeeScreen = ({ route }: ScreenProps<'NewPayee'>) => (
  <WithActiveAccount title={TITLE}>
    {({ account }) => (
      <PayeeForm
        title={TITLE}
        onSaved={payee => replaceScreen(route, ['PayAmount', { accountId: account.id, payee }])}
      />
    )}
  </WithActiveAccount>
);
