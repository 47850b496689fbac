import { ACCOUNT_NAMES } from '../../../domain/statements/model';
import { formatMonth } from '../../../domain/time/format';
import { Loaded, Placeholder, Screen } from '../../components/common';
import { Row, Rows, Section } from '../../components/ui';
import { useStatements } from '../../hooks/useStatements';
import type { ScreenProps } from '../../types/navigation';

export function StatementsScreen({ navigation }: ScreenProps<'Statements'>) {
  const reading = useStatements();
  return (
    <Screen title="Statements" onRefresh={reading.retry}>
      <Loaded reading={reading} what="your statements">
        {({ accounts }) =>
          accounts.length === 0 ? (
            <Placeholder
              icon="description"
              title="No statements yet"
              text="Each month's statement is ready on the 1st of the next month."
            />
          ) : (
            accounts.map(({ account: { id, kind, accountNumber }, months, closedOn }) => (
              <Section key={id} title={`${ACCOUNT_NAMES[kind]} ${accountNumber}`}>
                <Rows>
                  {!!closedOn && kind === 'current' && (
                    <Row
                      emblem={{ icon: 'receipt-long', tone: 'green' }}
                      title="Statement of fees"
                      subtitle="From opening to closing"
                      onPress={() => navigation.navigate('FeeStatement', { accountId: id })}
                    />
                  )}
                  {months.map(month => (
                    <Row
                      key={month}
                      emblem={{ icon: 'description', tone: 'blue' }}
                      title={formatMonth(month)}
                      subtitle={closedOn?.startsWith(month) ? 'Closing statement' : undefined}
                      onPress={() => navigation.navigate('Statement', { accountId: id, month })}
                    />
                  ))}
                </Rows>
              </Section>
            ))
          )
        }
      </Loaded>
    </Screen>
  );
}
