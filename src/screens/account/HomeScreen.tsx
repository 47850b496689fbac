import { Loaded, Screen } from '../../components/common';
import { BalanceCard } from '../../components/home/BalanceCard';
import { HomeHeader } from '../../components/home/HomeHeader';
import { RecentTransactions } from '../../components/home/RecentTransactions';
import { useHome } from '../../hooks/useAccount';

export function HomeScreen() {
  const reading = useHome();
  return (
    <Screen isTab onRefresh={reading.retry}>
      {reading.data && <HomeHeader home={reading.data} />}
      <Loaded reading={reading} what="your account">
        {({ current }) =>
          current && (
            <>
              <BalanceCard current={current} />
              <RecentTransactions transactions={current.recent} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
