import { useNavigation } from '@react-navigation/native';
import { whyUncharged } from '../../../domain/fees/paid';
import { formatDate, formatPeriod } from '../../../domain/time/format';
import type { FeeHistoryItem } from '../../hooks/useFees';
import { transactionLook } from '../transactions/transactionLook';
import { type Emblem, Row } from '../ui';

const REFUND: Emblem = { icon: 'undo', tone: 'green' };
const UNCHARGED: Emblem = { icon: 'event-available', tone: 'green' };

export function FeeHistoryRow({ item }: { item: FeeHistoryItem }) {
  const navigation = useNavigation();
  if ('month' in item) {
    return (
      <Row
        emblem={UNCHARGED}
        title={whyUncharged(item.month)}
        subtitle={`For ${formatPeriod(item.month)}`}
        figure="£0.00"
      />
    );
  }
  const { entry, date } = item;
  const { category, status, amount, amountColor } = transactionLook(entry);
  return (
    <Row
      emblem={entry.direction === 'in' ? REFUND : category}
      title={entry.counterparty}
      subtitle={
        entry.period
          ? `For ${formatPeriod(entry.period)}`
          : [entry.reference, formatDate(date)].filter(Boolean).join(' · ')
      }
      status={entry.status === 'posted' ? undefined : status}
      figure={amount}
      figureColor={amountColor}
      onPress={() => navigation.navigate('Transaction', { transactionId: entry.id })}
    />
  );
}
