import { formatDate } from '../../../domain/time/format';
import { Loaded, Placeholder, Screen } from '../../components/common';
import { PerkCode } from '../../components/perks/PerkCode';
import { Card, Detail, Section, Text } from '../../components/ui';
import { usePerks } from '../../hooks/usePerks';
import type { ScreenProps } from '../../types/navigation';

export function PerkScreen({ route }: ScreenProps<'Perk'>) {
  const reading = usePerks();
  const perk = reading.data?.find(({ id }) => id === route.params.perkId);
  return (
    <Screen title="Perk" footer={perk && <PerkCode perk={perk} />}>
      <Loaded reading={reading} what="this offer">
        {() =>
          perk ? (
            <>
              <Placeholder icon="redeem" tone="orange" title={perk.title} text={perk.partner} />
              <Section title="Terms">
                <Card classes="gap-4">
                  <Text>{perk.terms}</Text>
                  <Detail label="Last day" value={formatDate(perk.expiresAt)} />
                </Card>
              </Section>
            </>
          ) : (
            <Placeholder
              icon="event-busy"
              title="This offer has ended"
              text="Go back to see what's on offer now."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
