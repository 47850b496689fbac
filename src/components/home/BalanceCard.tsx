import { useNavigation } from '@react-navigation/native';
import { formatSortCode } from '../../../domain/accounts/model';
import { isActive } from '../../../domain/accounts/status';
import type { CurrentAccount } from '../../../domain/home/calls';
import { formatPence } from '../../../domain/money/format';
import { FeeStatusRow } from '../fees/FeeStatusRow';
import { Detail, FigureCard, Row, Rows } from '../ui';

export function BalanceCard({ current }: { current: CurrentAccount }) {
  const navigation = useNavigation();
  const { account } = current;
  return (
    <Rows>
      <FigureCard
        label="Balance"
        figure={formatPence(account.balancePence)}
        figureColor={account.balancePence < 0 ? 'red' : 'ink'}
        testID="balance"
      >
        <Detail label="Available" value={formatPence(account.availablePence)} />
        {isActive(account) && (
          <Detail label="Daily limit left" value={formatPence(current.allowanceLeftPence)} />
        )}
      </FigureCard>
      <FeeStatusRow current={current} />
      <Row
        crowded
        emblem={{ icon: 'south-west', tone: 'blue' }}
        title="Get paid"
        subtitle={`${formatSortCode(account.sortCode)} · ${account.accountNumber}`}
        onPress={() => navigation.navigate('GetPaid')}
      />
    </Rows>
  );
}
