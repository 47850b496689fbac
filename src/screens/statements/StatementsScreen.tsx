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
            accounts.map(({ account: { id, kind, accountNumber }, months }) => (
              <Section key={id} title={`${ACCOUNT_NAMES[kind]} ${accountNumber}`}>
                <Rows>
                  {months.map(month => (
                    <Row
                      key={month}
                      emblem={{ icon: 'description', tone: 'blue' }}
                      title={formatMonth(month)}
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
