import { useState } from 'react';
import type { ExportFormat, ListedAccount } from '../../../domain/statements/calls';
import { accountTitle } from '../../../domain/statements/model';
import { countOf } from '../../../domain/text/words';
import { formatPeriod } from '../../../domain/time/format';
import { taxYearOf, taxYearsBetween } from '../../../domain/time/taxYear';
import { NotLoaded, OfflineNote, Placeholder, Problem, Screen } from '../../components/common';
import { PeriodPills } from '../../components/statements/PeriodPills';
import { Button, Callout, RadioCards, Row, Rows, Section, Text } from '../../components/ui';
import type { DateRange } from '../../components/ui/DayField';
import { useToday } from '../../hooks/useBankTime';
import { useOnline } from '../../hooks/useOnline';
import { useShareExport, useStatements } from '../../hooks/useStatements';
import type { ScreenProps } from '../../types/navigation';

interface ExportFormProps {
  accounts: ListedAccount[];
  first: ListedAccount;
  firstDates?: DateRange;
}

function ExportForm({ accounts, first, firstDates }: ExportFormProps) {
  const today = useToday();
  const isOnline = useOnline();
  const share = useShareExport();
  const [choice, setChoice] = useState({ accountId: first.account.id, dates: firstDates });
  const { accountId } = choice;
  const { account, closedOn } = accounts.find(each => each.account.id === accountId) ?? first;
  const lastDay = closedOn ?? today;
  const dates = choice.dates ?? taxYearOf(lastDay);
  const from = dates.from ?? account.openedAt;
  const to = dates.to && dates.to < today ? dates.to : today;

  function choose(next: typeof choice) {
    if (share.isPending) return;
    share.reset();
    setChoice(next);
  }

  const shareAs = (format: ExportFormat) => ({
    label: `Share as ${format.toUpperCase()}`,
    busy: share.isPending && share.variables.format === format,
    disabled: !isOnline || (share.isPending && share.variables.format !== format),
    onPress: () => share.mutate({ accountId, from, to, format }),
  });

  return (
    <Screen
      title="Export"
      footer={
        <>
          {isOnline ? <Problem error={share.error} /> : <OfflineNote text="Connect to export." />}
          {share.data === 0 && (
            <Callout alert tone="amber" text="There are no transactions between those dates." />
          )}
          {!!share.data && (
            <Callout
              alert
              tone="green"
              text={`The file has ${countOf(share.data, 'transaction')}.`}
            />
          )}
          <Button {...shareAs('csv')} icon="share" />
          <Button {...shareAs('ofx')} icon="share" kind="outline" />
        </>
      }
    >
      {accounts.length > 1 && (
        <RadioCards<string>
          label="Account"
          value={accountId}
          onChange={id => choose({ accountId: id, dates: undefined })}
          options={accounts.map(each => ({ value: each.account.id, label: accountTitle(each) }))}
        />
      )}
      <PeriodPills
        years={taxYearsBetween(account.openedAt, lastDay)}
        dates={dates}
        onChoose={chosen => choose({ accountId, dates: chosen })}
      />
      <Row
        emblem={{ icon: 'event', tone: 'teal' }}
        title={formatPeriod({ from, to })}
        subtitle={accountTitle({ account, closedOn })}
      />
      <Section title="Which file?">
        <Rows>
          <Row
            title="CSV"
            subtitle="For a spreadsheet or your accountant, with your categories and notes"
          />
          <Row
            title="OFX"
            subtitle="For accounting software, which skips any transaction that it already has"
          />
        </Rows>
      </Section>
      <Text variant="small" color="secondary">
        Pending transactions are left out until they go through.
      </Text>
    </Screen>
  );
}

export function ExportScreen({ route: { params } }: ScreenProps<'Export'>) {
  const reading = useStatements();
  const accounts = reading.data?.accounts;
  const first = accounts?.find(({ account }) => account.id === params?.accountId) ?? accounts?.[0];
  if (accounts && first)
    return <ExportForm accounts={accounts} first={first} firstDates={params} />;
  return (
    <Screen title="Export">
      {accounts ? (
        <Placeholder
          icon="file-download"
          title="Nothing to export yet"
          text="Once you have a current or savings account, you can export its transactions here."
        />
      ) : (
        <NotLoaded reading={reading} what="your accounts" />
      )}
    </Screen>
  );
}
