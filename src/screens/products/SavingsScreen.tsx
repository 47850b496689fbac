import { useNavigation } from '@react-navigation/native';
import type { Account } from '../../../domain/accounts/model';
import { isActive } from '../../../domain/accounts/status';
import { NotLoaded, Screen } from '../../components/common';
import { AccountStatus } from '../../components/home/AccountStatus';
import { NothingSaved } from '../../components/products/NothingSaved';
import { SavingsActions } from '../../components/products/SavingsActions';
import { SavingsCard } from '../../components/products/SavingsCard';
import { TransactionList } from '../../components/transactions/TransactionList';
import { Button } from '../../components/ui';
import { useHome } from '../../hooks/useHome';

function CloseSavings({ account }: { account: Account }) {
  const navigation = useNavigation();
  if (!isActive(account)) return null;
  if (account.closingNotice) return <AccountStatus account={account} />;
  return (
    <Button
      kind="link"
      label="Close your savings"
      onPress={() => navigation.navigate('CloseAccount', { accountId: account.id })}
    />
  );
}

export function SavingsScreen() {
  const reading = useHome();
  const home = reading.data;
  return (
    <Screen title="Savings" scrolls={!home?.savings}>
      {home?.savings ? (
        <TransactionList
          accountId={home.savings.account.id}
          headerReading={reading}
          header={
            <>
              <SavingsCard savings={home.savings} />
              <SavingsActions home={home} savings={home.savings} />
              <CloseSavings account={home.savings.account} />
            </>
          }
          empty={<NothingSaved />}
        />
      ) : (
        <NotLoaded reading={reading} what="your savings" />
      )}
    </Screen>
  );
}
