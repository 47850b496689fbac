import { formatPrice } from '../../../domain/money/format';
import { PayeeList } from '../../components/payments/PayeeList';
import { Row } from '../../components/ui';
import { usePrices } from '../../hooks/usePrices';
import type { ScreenProps } from '../../types/navigation';

export function PayAbroadScreen({ navigation }: ScreenProps<'PayAbroad'>) {
  const prices = usePrices().data;
  return (
    <PayeeList title="Pay abroad" kind="international">
      <Row
        emblem={{ icon: 'person-add', tone: 'green' }}
        title="New payee abroad"
        subtitle={prices && `Each payment costs ${formatPrice(prices.internationalFeePence)}`}
        onPress={() => navigation.navigate('NewPayeeAbroad')}
      />
    </PayeeList>
  );
}
