import { useNavigation } from '@react-navigation/native';
import { deskStatus } from '../../../domain/support/desk';
import { useNow } from '../../hooks/useBankTime';
import { usePaymentStop } from '../../hooks/useStops';
import { useDesk } from '../../hooks/useSupport';
import { Button, Row, Rows, Section } from '../ui';
import { FraudLineRow } from './PhoneRows';

/**
 * What the thread offers while the desk is shut, or has yet to answer. It doesn't depend on what the
 * customer wrote, because no reading of their words catches every report of fraud.
 */
export function WhileWaiting({ isUnanswered }: { isUnanswered: boolean }) {
  const navigation = useNavigation();
  const desk = useDesk().data;
  const stop = usePaymentStop();
  const now = useNow();
  const openStop = () => navigation.navigate('StopPayments');
  if (!desk || deskStatus(desk, now).open) {
    return isUnanswered && !stop ? (
      <Button
        kind="link"
        icon="gpp-maybe"
        label="Stop payments if this is fraud"
        onPress={openStop}
      />
    ) : null;
  }
  return (
    <Section title="Fraud? Don't wait for us">
      <Rows>
        <Row
          emblem={{ icon: 'gpp-maybe', tone: 'red' }}
          title={stop ? 'Your payments are stopped' : 'Stop payments'}
          onPress={openStop}
        />
        <FraudLineRow />
      </Rows>
    </Section>
  );
}
