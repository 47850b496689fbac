import { View } from 'react-native';
import { formatSortCode } from '../../../domain/accounts/model';
import type { CurrentAccount } from '../../../domain/home/calls';
import { formatPence } from '../../../domain/money/format';
import { useTheme } from '../../theme';
import { FeeStatusRow } from '../fees/FeeStatusRow';
import { Card, Detail, Text } from '../ui';

export function BalanceCard({ current }: { current: CurrentAccount }) {
  const { tw } = useTheme();
  const { account } = current;
  return (
    <Card lead>
      <View>
        <Text variant="small" color="secondary" selectable>
          Balance · {formatSortCode(account.sortCode)} · {account.accountNumber}
        </Text>
        <Text variant="display" color={account.balancePence < 0 ? 'red' : 'ink'} testID="balance">
          {formatPence(account.balancePence)}
        </Text>
      </View>
      <View style={tw`gap-1 pb-3 border-b border-line`}>
        <Detail label="Available" value={formatPence(account.availablePence)} />
        {account.status === 'active' && (
          <Detail label="Daily limit left" value={formatPence(current.allowanceLeftPence)} />
        )}
      </View>
      <FeeStatusRow current={current} />
    </Card>
  );
}
