import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatRecentDate } from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import type { Transaction } from '../../../domain/transactions/model';
import { useToday } from '../../hooks/useBankTime';
import { useTheme } from '../../theme';
import { NoTransactions } from '../transactions/NoTransactions';
import { TransactionRow } from '../transactions/TransactionRow';
import { Button, Text } from '../ui';

export function RecentTransactions({ transactions }: { transactions: Transaction[] }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  if (transactions.length === 0) return <NoTransactions />;
  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-4 -mb-2`}>
        <Text role="heading" variant="subheading">
          Recent transactions
        </Text>
        <View style={tw`-mx-3`}>
          <Button label="See all" kind="link" onPress={() => navigation.navigate('Transactions')} />
        </View>
      </View>
      {transactions.map(item => (
        <TransactionRow
          key={item.id}
          transaction={item}
          aside={formatRecentDate(ukDate(item.postedAt), today)}
        />
      ))}
    </View>
  );
}
