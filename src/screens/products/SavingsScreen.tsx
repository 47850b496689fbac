import { NotLoaded, Placeholder, Screen } from '../../components/common';
import { SavingsActions } from '../../components/products/SavingsActions';
import { SavingsCard } from '../../components/products/SavingsCard';
import { TransactionList } from '../../components/transactions/TransactionList';
import { useHome } from '../../hooks/useAccount';

export function SavingsScreen() {
  const reading = useHome();
  const home = reading.data;
  return (
    <Screen title="Savings" scrolls={!home?.savings}>
      {home?.savings ? (
        <TransactionList
          accountId={home.savings.account.id}
          header={
            <>
              <SavingsCard savings={home.savings} />
              <SavingsActions home={home} savings={home.savings} />
            </>
          }
          empty={
            <Placeholder
              icon="savings"
              title="Nothing saved yet"
              text="Money earns interest from the day that it arrives."
            />
          }
        />
      ) : (
        <NotLoaded reading={reading} what="your savings" />
      )}
    </Screen>
  );
}
