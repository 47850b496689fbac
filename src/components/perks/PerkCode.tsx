import type { Perk } from '../../../domain/perks/model';
import { useOnline } from '../../hooks/useOnline';
import { useRevealPerkCode } from '../../hooks/usePerks';
import { Problem } from '../common';
import { Button, Callout, Text } from '../ui';

export function PerkCode({ perk }: { perk: Perk }) {
  const isOnline = useOnline();
  const reveal = useRevealPerkCode();
  return reveal.data ? (
    <Callout alert tone="green" title={`Your code for ${perk.partner}`}>
      <Text variant="title" selectable>
        {reveal.data.code}
      </Text>
      <Text variant="small">Press and hold the code to copy it.</Text>
    </Callout>
  ) : (
    <>
      <Problem error={reveal.error} />
      <Button
        label="Reveal code"
        icon="visibility"
        busy={reveal.isPending}
        disabled={!isOnline}
        onPress={() => reveal.mutate({ perkId: perk.id })}
      />
    </>
  );
}
