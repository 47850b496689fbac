import { NotLoaded, Placeholder, Screen } from '../../components/common';
import { NothingSaved } from '../../components/products/NothingSaved';
import { NoTransactions } from '../../components/transactions/TransactionList';
import { TransactionSearch } from '../../components/transactions/TransactionSearch';
import { useHome } from '../../hooks/useHome';

const NoAccount = () => (
  <Placeholder
    icon="receipt-long"
    title="No transactions yet"
    text="They'll show here once you have a Coppice current or savings account."
  />
);

export function TransactionsScreen() {
  const home = useHome();
  const account = (home.data?.current ?? home.data?.savings)?.account;
  return (
    <Screen isTab title="Transactions" scrolls={!account}>
      {account && (
        <TransactionSearch
          accountId={account.id}
          empty={account.kind === 'savings' ? <NothingSaved /> : <NoTransactions />}
        />
      )}
      {!account &&
        (home.data ? <NoAccount /> : <NotLoaded reading={home} what="your transactions" />)}
    </Screen>
  );
}
