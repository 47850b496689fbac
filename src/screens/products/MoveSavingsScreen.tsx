import * as v from 'valibot';
import { positivePence, typedPounds } from '../../../domain/core/fields';
import { formatPence } from '../../../domain/money/format';
import { Placeholder, Screen } from '../../components/common';
import { OnlineAction } from '../../components/payments/OnlineAction';
import { AmountField, RadioCards } from '../../components/ui';
import { useHome } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { useMoveSavings, useUnansweredMove } from '../../hooks/useProducts';
import { useDevice } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../types/navigation';

const WAYS = { in: 'Into savings', out: 'Out of savings' };

const schema = v.object({
  direction: v.picklist(['in', 'out'], 'Choose which way to move it'),
  amountPence: v.pipe(typedPounds, positivePence),
});

const available = (held?: { account: { kind: string; availablePence: number } } | null) =>
  held
    ? `${formatPence(held.account.availablePence)} available in your ${held.account.kind} account`
    : undefined;

export function MoveSavingsScreen({ navigation }: ScreenProps<'MoveSavings'>) {
  const device = useDevice();
  const home = useHome().data;
  const move = useMoveSavings();
  const stored = useUnansweredMove();
  const whenDone = { onSuccess: () => navigation.goBack() };
  const form = useForm({
    schema,
    initialValues: { direction: '', amountPence: '' },
    onSubmit: entered => move.mutateAsync({ ...entered, moveId: device.newUuid() }, whenDone),
  });
  const unanswered = form.isSubmitting ? null : stored;

  return (
    <Screen
      title="Move money"
      footer={
        <OnlineAction
          label={unanswered ? 'Finish this move' : 'Move it'}
          error={move.error}
          busy={move.isPending}
          onPress={unanswered ? () => move.mutate(unanswered, whenDone) : form.submit}
        />
      }
    >
      {unanswered ? (
        <Placeholder
          icon="schedule"
          tone="amber"
          title="We didn't hear back"
          text={`You were moving ${formatPence(unanswered.amountPence)} ${WAYS[unanswered.direction].toLowerCase()}. Finish it here: if it went through, it won't move twice.`}
        />
      ) : (
        <>
          <RadioCards
            {...form.field('direction')}
            label="Which way?"
            options={[
              { value: 'in', label: WAYS.in, description: available(home?.current) },
              { value: 'out', label: WAYS.out, description: available(home?.savings) },
            ]}
          />
          <AmountField
            {...form.field('amountPence')}
            label="Amount"
            hint="It's instant, and outside your daily payment limit."
          />
        </>
      )}
    </Screen>
  );
}
