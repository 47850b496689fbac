import { NotLoaded, Screen } from '../../components/common';
import { NothingSaved } from '../../components/products/NothingSaved';
import { SavingsActions } from '../../components/products/SavingsActions';
import { SavingsCard } from '../../components/products/SavingsCard';
import { TransactionList } from '../../components/transactions/TransactionList';
import { useHome } from '../../hooks/useHome';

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
