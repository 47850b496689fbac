import { useNavigation } from '@react-navigation/native';
import { isActive, isStayingOpen } from '../../../domain/accounts/status';
import type { Home, Savings } from '../../../domain/home/calls';
import { AccountStatus } from '../home/AccountStatus';
import { Button, Callout } from '../ui';
import { ProductAction } from './ProductAction';

/** Money moves through the current account while that is staying open, and otherwise by bank transfer. */
export function SavingsActions({
  home: { current },
  savings: { account, nominated },
}: {
  home: Home;
  savings: Savings;
}) {
  const navigation = useNavigation();
  if (account.status === 'closed') {
    return (
      <>
        <Callout
          tone="amber"
          icon="lock"
          title="Your savings account is closed"
          text="Its statements are still in More. You can open another at any time."
        />
        <ProductAction product="savings" />
      </>
    );
  }
  if (!isActive(account)) return <AccountStatus account={account} />;

  if (current && isStayingOpen(current.account)) {
    return (
      <Button
        label="Move money"
        icon="swap-horiz"
        onPress={() => navigation.navigate('MoveSavings')}
      />
    );
  }
  return (
    <>
      <Callout
        icon="info-outline"
        text="To pay in, send a bank transfer to the sort code and account number above."
      />
      <Button
        label="Withdraw"
        onPress={() =>
          nominated
            ? navigation.navigate('PayAmount', { accountId: account.id, payee: nominated })
            : navigation.navigate('NominateAccount', { accountId: account.id })
        }
      />
    </>
  );
}
