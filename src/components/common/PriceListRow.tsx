import { useNavigation } from '@react-navigation/native';
import { Row } from '../ui';

export function PriceListRow() {
  const navigation = useNavigation();
  return (
    <Row
      emblem={{ icon: 'list-alt', tone: 'teal' }}
      title="Price list"
      subtitle="Every charge and limit"
      onPress={() => navigation.navigate('PriceList')}
    />
  );
}
