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
import { Button, Detail, FigureCard, Pill, PillRow, Row, Rows, Sheet } from '../../components/ui';
import { type DateRange, DateRangeFields } from '../../components/ui/DayField';
import { useToday } from '../../hooks/useBankTime';
import { useFeeHistory } from '../../hooks/useFees';
import { useHome } from '../../hooks/useHome';

/** Older years come after the Dates pill, so that it is in view without scrolling. */
const YEARS_BEFORE_DATES = 2;

interface DatesSheetProps {
  dates: DateRange;
  onChoose(dates: DateRange): void;
  onClose(): void;
}

function DatesSheet({ dates, onChoose, onClose }: DatesSheetProps) {
  const today = useToday();
  const [draft, setDraft] = useState(
    dates.to && dates.to > today ? { ...dates, to: today } : dates,
  );

  function apply() {
    onChoose(draft);
    onClose();
  }

  return (
    <Sheet title="Choose dates" onClose={onClose} footer={<Button label="Apply" onPress={apply} />}>
      <DateRangeFields value={draft} latest={today} onChange={setDraft} />
    </Sheet>
  );
}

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

function History({ account }: { account: Account }) {
  const today = useToday();
  const [dates, setDates] = useState<DateRange>(taxYearOf(today));
  const [isChoosing, setIsChoosing] = useState(false);
  const { paid, history } = useFeeHistory(account.id, dates);
  const years = taxYearsBetween(account.openedAt, today);
  const chosen = years.find(({ from, to }) => from === dates.from && to === dates.to);
  const pills = years.map((year, n) => (
    <Pill
      key={year.name}
      role="radio"
      label={n === 0 ? `Tax year ${year.name}` : year.name}
      checked={year === chosen}
      onPress={() => setDates(year)}
    />
  ));
  return (
    <>
      <PagedList
        reading={history}
        what="what you have paid"
        header={
          <>
            <PillRow role="radiogroup" label="Period">
              {pills.slice(0, YEARS_BEFORE_DATES)}
              <Pill
                role="radio"
                label="Dates"
                checked={!chosen}
                onPress={() => setIsChoosing(true)}
              />
              {pills.slice(YEARS_BEFORE_DATES)}
            </PillRow>
            {paid && <Totals accountId={account.id} paid={paid} />}
          </>
        }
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
      {isChoosing && (
        <DatesSheet dates={dates} onChoose={setDates} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}

export function FeesPaidScreen() {
  const home = useHome();
  const account = (home.data?.current ?? home.data?.savings)?.account;
  return (
    <Screen title="What you have paid" scrolls={!account}>
      {account ? <History account={account} /> : <NotLoaded reading={home} what="your fees" />}
    </Screen>
  );
}
