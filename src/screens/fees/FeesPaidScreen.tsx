import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Account } from '../../../domain/accounts/model';
import { type FeesPaid, lineLabel } from '../../../domain/fees/paid';
import { formatPence } from '../../../domain/money/format';
import { monthOf } from '../../../domain/time/calendar';
import { formatDate, formatMonth, formatPeriod } from '../../../domain/time/format';
import { taxYearOf, taxYearsBetween } from '../../../domain/time/taxYear';
import { NotLoaded, PagedList, Placeholder, Screen } from '../../components/common';
import { FeeHistoryRow } from '../../components/fees/FeeHistoryRow';
import { PeriodPills } from '../../components/statements/PeriodPills';
import { Detail, FigureCard, Row, Rows } from '../../components/ui';
import type { DateRange } from '../../components/ui/DayField';
import { useToday } from '../../hooks/useBankTime';
import { useFeeHistory } from '../../hooks/useFees';
import { useHome } from '../../hooks/useHome';
import type { ScreenProps } from '../../types/navigation';

const HEADER_HEIGHT = 220;

function Totals({ accountId, paid }: { accountId: string; paid: FeesPaid }) {
  const navigation = useNavigation();
  const { from, to } = paid;
  return (
    <Rows>
      <FigureCard
        label={to === useToday() ? `${formatDate(from)} to today` : formatPeriod(paid)}
        figure={formatPence(paid.totalPence)}
        testID="fees-paid"
      >
        {paid.lines.map(line => (
          <Detail key={line.kind} label={lineLabel(line)} value={formatPence(line.amountPence)} />
        ))}
      </FigureCard>
      <Row
        emblem={{ icon: 'ios-share', tone: 'blue' }}
        title="Statement of fees"
        subtitle="A PDF for your tax return"
        onPress={() => navigation.navigate('FeeStatement', { accountId, from, to })}
      />
    </Rows>
  );
}

function History({ account }: { account: Pick<Account, 'id' | 'openedAt'> }) {
  const today = useToday();
  const [dates, setDates] = useState<DateRange>(taxYearOf(today));
  const { paid, history } = useFeeHistory(account.id, dates);
  const years = taxYearsBetween(account.openedAt, today);
  return (
    <PagedList
      reading={history}
      what="what you have paid"
      header={
        <>
          <PeriodPills years={years} dates={dates} onChoose={setDates} />
          {paid && <Totals accountId={account.id} paid={paid} />}
        </>
      }
      otherHeight={HEADER_HEIGHT}
      headingOf={({ date }) => formatMonth(monthOf(date))}
      renderItem={item => <FeeHistoryRow item={item} />}
      empty={
        <Placeholder
          icon="savings"
          title="Nothing to pay"
          text="We made no charges between these dates."
        />
      }
    />
  );
}

export function FeesPaidScreen({ route }: ScreenProps<'FeesPaid'>) {
  const home = useHome();
  const account = route.params?.account ?? (home.data?.current ?? home.data?.savings)?.account;
  return (
    <Screen title="What you have paid" scrolls={!account}>
      {account ? <History account={account} /> : <NotLoaded reading={home} what="your fees" />}
    </Screen>
  );
}
