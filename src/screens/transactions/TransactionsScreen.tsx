import { NotLoaded, Screen } from '../../components/common';
import { NoTransactions } from '../../components/transactions/NoTransactions';
import { TransactionSearch } from '../../components/transactions/TransactionSearch';
import { useHome } from '../../hooks/useAccount';

export function TransactionsScreen() {
  const home = useHome();
  const account = (home.data?.current ?? home.data?.savings)?.account;
  return (
    <Screen isTab title="Transactions" scrolls={!account}>
      {account && <TransactionSearch accountId={account.id} />}
      {!account &&
        (home.data ? <NoTransactions /> : <NotLoaded reading={home} what="your transactions" />)}
    </Screen>
  );
}
