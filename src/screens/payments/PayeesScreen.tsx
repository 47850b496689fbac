import { Screen } from '../../components/common';
import { SavedPayees } from '../../components/payments/SavedPayees';
import { Button } from '../../components/ui';
import type { ScreenProps } from '../../types/navigation';

export const PayeesScreen = ({ navigation }: ScreenProps<'Payees'>) => (
  <Screen
    title="Payees"
    scrolls={false}
    footer={<Button label="New UK payee" onPress={() => navigation.navigate('NewPayee')} />}
  >
    <SavedPayees onPress={payee => navigation.navigate('Payee', { payee })} />
  </Screen>
);
