import { useNavigation } from '@react-navigation/native';
import { freeUntilOn } from '../../../domain/fees/schedule';
import type { CurrentAccount } from '../../../domain/home/calls';
import { formatPence } from '../../../domain/money/format';
import { formatDate } from '../../../domain/time/format';
import { useToday } from '../../hooks/useBankTime';
import { Row } from '../ui';
import { feeLines } from './feeWords';

export function FeeStatusRow({ current }: { current: CurrentAccount }) {
  const navigation = useNavigation();
  const { account } = current;
  const freeUntil = freeUntilOn(account, useToday());
  const row = { crowded: true, onPress: () => navigation.navigate('Fees') };

  if (current.priceSteps.length === 0) {
    return <Row {...row} emblem={{ icon: 'event-busy', tone: 'grey' }} title="No more fees" />;
  }
  return freeUntil ? (
    <Row
      {...row}
      emblem={{ icon: 'event-available', tone: 'green' }}
      title={`Fee-free until ${formatDate(freeUntil)}`}
      subtitle={feeLines(current)}
    />
  ) : (
    <Row
      {...row}
      emblem={{ icon: 'event-repeat', tone: 'blue' }}
      title={`${formatPence(account.monthlyFeePence)} monthly fee`}
      subtitle={feeLines(current)}
    />
  );
}
