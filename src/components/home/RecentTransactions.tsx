import { useNavigation } from '@react-navigation/native';
import { formatRecentDate } from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import type { Transaction } from '../../../domain/transactions/model';
import { useToday } from '../../hooks/useBankTime';
import { NoTransactions } from '../transactions/TransactionList';
import { TransactionRow } from '../transactions/TransactionRow';
import { Rows, Section } from '../ui';

export function RecentTransactions({ transactions }: { transactions: Transaction[] }) {
  const navigation = useNavigation();
  const today = useToday();
  if (transactions.length === 0) return <NoTransactions />;
  return (
    <Section
      title="Recent"
      link={{ label: 'See all', onPress: () => navigation.navigate('Transactions') }}
    >
      <Rows>
        {transactions.map(item => (
          <TransactionRow
            key={item.id}
            transaction={item}
            aside={formatRecentDate(ukDate(item.postedAt), today)}
          />
        ))}
      </Rows>
    </Section>
  );
}
