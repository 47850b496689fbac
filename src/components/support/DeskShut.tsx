import { useNavigation } from '@react-navigation/native';
import { deskStatus } from '../../../domain/support/desk';
import { useNow } from '../../hooks/useBankTime';
import { usePaymentStop } from '../../hooks/useStops';
import { useDesk } from '../../hooks/useSupport';
import { Row, Rows, Section } from '../ui';
import { FraudLineRow } from './PhoneRows';

/** What the thread offers while nobody is there to read it. */
export function DeskShut() {
  const navigation = useNavigation();
  const desk = useDesk().data;
  const stop = usePaymentStop();
  const now = useNow();
  if (!desk || deskStatus(desk, now).open) return null;
  return (
    <Section title="Fraud? Don't wait for us">
      <Rows>
        <Row
          emblem={{ icon: 'gpp-maybe', tone: 'red' }}
          title={stop ? 'Your payments are stopped' : 'Stop payments'}
          onPress={() => navigation.navigate('StopPayments')}
        />
        <FraudLineRow />
      </Rows>
    </Section>
  );
}
