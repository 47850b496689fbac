import { formatSortCode } from '../../../domain/accounts/model';
import {
  type CounterService,
  counterServices,
  NOT_AT_A_COUNTER,
} from '../../../domain/branches/counter';
import { Loaded, Screen } from '../../components/common';
import { Callout, Card, DetailCard, type Emblem, Row, Section, Text } from '../../components/ui';
import { useHome } from '../../hooks/useHome';
import { usePrices } from '../../hooks/usePrices';
import { useAppSelector } from '../../store';
import { selectIsUnlocked } from '../../store/sessionSlice';

function ServiceCard({ emblem, title, cost, bring, outcome }: CounterService & { emblem: Emblem }) {
  return (
    <Card>
      <Row bare emblem={emblem} title={title} status={{ label: cost, tone: 'green' }} />
      <Text variant="small">{outcome}</Text>
      <Text variant="small">
        <Text variant="smallStrong">Bring: </Text>
        {bring}
      </Text>
    </Card>
  );
}

export function CounterScreen() {
  const reading = usePrices();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const home = useHome().data;
  const account = isUnlocked ? home?.current?.account : undefined;
  return (
    <Screen title="At the counter" onRefresh={reading.retry}>
      <Loaded reading={reading} what="our prices">
        {prices => {
          const { cash, cheque, identity } = counterServices(prices);
          return (
            <>
              <ServiceCard emblem={{ icon: 'payments', tone: 'green' }} {...cash} />
              <ServiceCard emblem={{ icon: 'receipt-long', tone: 'blue' }} {...cheque} />
              <ServiceCard emblem={{ icon: 'badge', tone: 'violet' }} {...identity} />
              <Callout icon="info-outline" text={NOT_AT_A_COUNTER} />
            </>
          );
        }}
      </Loaded>
      {account && (
        <Section title="To show at the counter">
          <DetailCard
            details={{
              Business: home?.businessName,
              'Sort code': formatSortCode(account.sortCode),
              'Account number': account.accountNumber,
            }}
          />
        </Section>
      )}
    </Screen>
  );
}
