import { PayeeList } from '../../components/payments/PayeeList';
import { PAYEE_EMBLEMS } from '../../components/payments/paymentLook';
import { PaymentsStopped } from '../../components/stops/PaymentsStopped';
import { Row, Rows } from '../../components/ui';
import type { ScreenProps } from '../../types/navigation';

export const PayScreen = ({ navigation }: ScreenProps<'Pay'>) => (
  <PayeeList title="Pay" kind="domestic">
    <PaymentsStopped />
    <Rows>
      <Row
        emblem={{ icon: 'person-add', tone: 'green' }}
        title="New UK payee"
        subtitle="UK payments are free"
        onPress={() => navigation.navigate('NewPayee')}
      />
      <Row
        emblem={PAYEE_EMBLEMS.international}
        title="Pay abroad"
        subtitle="See the rate and fee before you send"
        onPress={() => navigation.navigate('PayAbroad')}
      />
    </Rows>
  </PayeeList>
);
