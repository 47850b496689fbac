import { useNavigation } from '@react-navigation/native';
import { Row, Rows } from '../ui';

/** What someone whose account has closed still comes for. */
export function AfterClosing() {
  const navigation = useNavigation();
  return (
    <Rows>
      <Row
        emblem={{ icon: 'description', tone: 'blue' }}
        title="Statements"
        subtitle="Your closing statement, and every month's"
        onPress={() => navigation.navigate('Statements')}
      />
      <Row
        emblem={{ icon: 'file-download', tone: 'teal' }}
        title="Export your transactions"
        onPress={() => navigation.navigate('Export')}
      />
      <Row
        emblem={{ icon: 'receipt-long', tone: 'green' }}
        title="What you have paid"
        onPress={() => navigation.navigate('FeesPaid')}
      />
      <Row
        emblem={{ icon: 'chat-bubble-outline', tone: 'violet' }}
        title="Message us"
        onPress={() => navigation.navigate('Messages')}
      />
    </Rows>
  );
}
