import { useNavigation } from '@react-navigation/native';
import { useThread } from '../../hooks/useSupport';
import { Row } from '../ui';

export function ComplaintRows() {
  const navigation = useNavigation();
  const made = useThread().data?.complaintCount ?? 0;
  return (
    <>
      <Row
        emblem={{ icon: 'flag', tone: 'violet' }}
        title="Make a complaint"
        subtitle="Get a reference and a deadline"
        onPress={() => navigation.navigate('MakeComplaint')}
      />
      {made > 0 && (
        <Row
          emblem={{ icon: 'fact-check', tone: 'blue' }}
          title="Your complaints"
          subtitle="See where each one stands"
          onPress={() => navigation.navigate('Complaints')}
        />
      )}
    </>
  );
}
