import { useNavigation } from '@react-navigation/native';
import type { Branch } from '../../../domain/branches/model';
import { Row } from '../ui';

/** Leads to what a counter does. Given a branch, it warns if the directory lists no counter there. */
export function CounterRow({ branch }: { branch?: Branch }) {
  const navigation = useNavigation();
  return (
    <Row
      emblem={{ icon: 'support-agent', tone: 'teal' }}
      title="At the counter"
      subtitle={
        branch && !branch.features.includes('counter')
          ? 'None is listed here, so ask before you travel'
          : 'What you can do, what it costs and what to bring'
      }
      onPress={() => navigation.navigate('Counter')}
    />
  );
}
