import { PayeeForm } from '../../components/payments/PayeeForm';
import { WithActiveAccount } from '../../components/payments/WithActiveAccount';
import type { ScreenProps } from '../../types/navigation';

const TITLE = 'New UK payee';

export const NewPayeeScreen = ({ navigation }: ScreenProps<'NewPayee'>) => (
  <WithActiveAccount title={TITLE}>
    {({ account }) => (
      <PayeeForm
        title={TITLE}
        onSaved={payee => navigation.replace('PayAmount', { accountId: account.id, payee })}
      />
    )}
  </WithActiveAccount>
);
