import { useNavigation } from '@react-navigation/native';
import uniq from 'lodash-es/uniq';
import { Fragment, useDeferredValue } from 'react';
import { formatPence } from '../../../domain/money/format';
import type { ListedAccount } from '../../../domain/statements/calls';
import { accountTitle } from '../../../domain/statements/model';
import type { IsoMonth } from '../../../domain/time/calendar';
import { formatMonth } from '../../../domain/time/format';
import { Loaded, Placeholder, Screen } from '../../components/common';
import { Row, ROW_HEIGHT, Rows, Section } from '../../components/ui';
import { useRowsInView } from '../../hooks/useRowsInView';
import { useStatements } from '../../hooks/useStatements';

function StatementRow({ listed, month }: { listed: ListedAccount; month: IsoMonth }) {
  const navigation = useNavigation();
  const pence = listed.closingBalances[month];
  const balance = pence === undefined ? undefined : `Closing balance ${formatPence(pence)}`;
  return (
    <Row
      emblem={{ icon: 'description', tone: 'blue' }}
      title={formatMonth(month)}
      subtitle={listed.closedOn?.startsWith(month) ? 'Closing statement' : balance}
      onPress={() => navigation.navigate('Statement', { accountId: listed.account.id, month })}
    />
  );
}

const TITLES_HEIGHT = 90;

function Years({ listed }: { listed: ListedAccount }) {
  const inView = useRowsInView(listed.months, () => ROW_HEIGHT, TITLES_HEIGHT);
  // The months that start out of sight are drawn just after the others.
  const months = listed.months.slice(0, useDeferredValue(Infinity, inView));
  return uniq(months.map(month => month.slice(0, 4))).map(year => (
    <Section key={year} title={`${year} · ${accountTitle(listed)}`}>
      <Rows>
        {months
          .filter(month => month.startsWith(year))
          .map(month => (
            <StatementRow key={month} listed={listed} month={month} />
          ))}
      </Rows>
    </Section>
  ));
}

/** Once another account has replaced a closed one on Home, this is the only way to its totals. */
function FeesOfClosed({ listed }: { listed: ListedAccount }) {
  const navigation = useNavigation();
  return (
    <Row
      emblem={{ icon: 'receipt-long', tone: 'green' }}
      title="What you paid"
      subtitle={accountTitle(listed)}
      onPress={() => navigation.navigate('FeesPaid', { account: listed.account })}
    />
  );
}

export function StatementsScreen() {
  const reading = useStatements();
  return (
    <Screen title="Statements" onRefresh={reading.retry}>
      <Loaded reading={reading} what="your statements">
        {({ accounts }) =>
          accounts.every(({ months }) => months.length === 0) ? (
            <Placeholder
              icon="description"
              title="No statements yet"
              text="Each month's statement is ready on the 1st of the next month."
            />
          ) : (
            accounts.map(listed => (
              <Fragment key={listed.account.id}>
                <Years listed={listed} />
                {!!listed.closedOn && <FeesOfClosed listed={listed} />}
              </Fragment>
            ))
          )
        }
      </Loaded>
    </Screen>
  );
}
