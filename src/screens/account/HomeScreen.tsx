import type { CurrentAccount } from '../../../domain/accounts/calls';
import { HomeApplications } from '../../components/applications/HomeApplications';
import { Loaded, Screen } from '../../components/common';
import { Shortfall } from '../../components/fees/Shortfall';
import { AccountStatus } from '../../components/home/AccountStatus';
import { BalanceCard } from '../../components/home/BalanceCard';
import { HomeHeader } from '../../components/home/HomeHeader';
import { HomeTiles } from '../../components/home/HomeTiles';
import { RecentTransactions } from '../../components/home/RecentTransactions';
import { useHome } from '../../hooks/useAccount';

const AccountSummary = ({ current }: { current: CurrentAccount }) => (
  <>
    <AccountStatus account={current.account} />
    <BalanceCard current={current} />
    <Shortfall current={current} />
    <HomeTiles />
    <RecentTransactions transactions={current.recent} />
  </>
);

export function HomeScreen() {
  const reading = useHome();
  return (
    <Screen isTab onRefresh={reading.retry}>
      {reading.data && <HomeHeader home={reading.data} />}
      <Loaded reading={reading} what="your account">
        {home => (
          <>
            <HomeApplications home={home} />
            {home.current && <AccountSummary current={home.current} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
