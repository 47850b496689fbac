import { formatDate } from '../../../domain/time/format';
import { Loaded, Placeholder, Screen } from '../../components/common';
import { Row, Rows, Section } from '../../components/ui';
import { usePerks } from '../../hooks/usePerks';
import type { ScreenProps } from '../../types/navigation';

export function PerksScreen({ navigation }: ScreenProps<'Perks'>) {
  const reading = usePerks();
  return (
    <Screen title="Perks" onRefresh={reading.retry}>
      <Loaded reading={reading} what="your perks">
        {perks =>
          perks.length === 0 ? (
            <Placeholder
              icon="redeem"
              title="No offers at the moment"
              text="New offers from our partners will appear here."
            />
          ) : (
            <Section title="From our partners">
              <Rows>
                {perks.map(({ id, title, partner, expiresAt }) => (
                  <Row
                    key={id}
                    emblem={{ icon: 'redeem', tone: 'orange' }}
                    title={title}
                    subtitle={`${partner}\nEnds ${formatDate(expiresAt)}`}
                    onPress={() => navigation.navigate('Perk', { perkId: id })}
                  />
                ))}
              </Rows>
            </Section>
          )
        }
      </Loaded>
    </Screen>
  );
}
