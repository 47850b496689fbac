import { isStayingOpen } from '../../../domain/accounts/status';
import type { CurrentAccount, Home } from '../../../domain/home/calls';
import { HomeApplications } from '../../components/applications/HomeApplications';
import { AfterClosing } from '../../components/closing/AfterClosing';
import { Loaded, Screen } from '../../components/common';
import { Shortfall } from '../../components/fees/Shortfall';
import { AccountStatus } from '../../components/home/AccountStatus';
import { BalanceCard } from '../../components/home/BalanceCard';
import { HomeButtons } from '../../components/home/HomeButtons';
import { HomeHeader } from '../../components/home/HomeHeader';
import { RecentTransactions } from '../../components/home/RecentTransactions';
import { InstructionCards } from '../../components/instructions/InstructionCards';
import { Holdings } from '../../components/products/Holdings';
import { BiometricsOffer } from '../../components/signIn/BiometricsOffer';
import { PaymentsStopped } from '../../components/stops/PaymentsStopped';
import { UnsentMessages } from '../../components/support/UnsentMessages';
import { useHome } from '../../hooks/useHome';

const AccountSummary = ({ home, current }: { home: Home; current: CurrentAccount }) => (
  <>
    {current.account.status === 'closed' ? <AfterClosing /> : <BalanceCard current={current} />}
    <Shortfall current={current} />
    {isStayingOpen(current.account) && <HomeButtons />}
    <RecentTransactions transactions={current.recent} />
    <Holdings home={home} />
  </>
);

export function HomeScreen() {
  const reading = useHome();
  return (
    <Screen isTab onRefresh={reading.retry}>
      {reading.data && <HomeHeader home={reading.data} />}
      <UnsentMessages hasLink />
      <Loaded reading={reading} what="your account">
        {home => (
          <>
            <PaymentsStopped />
            <InstructionCards />
            {home.current && <AccountStatus account={home.current.account} />}
            <HomeApplications home={home} />
            {home.current ? (
              <AccountSummary home={home} current={home.current} />
            ) : (
              <Holdings home={home} />
            )}
          </>
        )}
      </Loaded>
      <BiometricsOffer />
    </Screen>
  );
}
