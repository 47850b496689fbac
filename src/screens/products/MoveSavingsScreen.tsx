import { formatPence } from '../../../domain/money/format';
import { Screen } from '../../components/common';
import { SendButton } from '../../components/instructions/SendButton';
import { AmountField, RadioCards } from '../../components/ui';
import { useHome } from '../../hooks/useHome';
import { useLastUpdated } from '../../hooks/useLastUpdated';
import { useMoveForm } from '../../hooks/useProducts';

const available = (held?: { account: { kind: string; availablePence: number } } | null) =>
  held
    ? `${formatPence(held.account.availablePence)} available in your ${held.account.kind} account`
    : undefined;

export function MoveSavingsScreen() {
  const reading = useHome();
  const home = reading.data;
  const lastUpdated = useLastUpdated(reading);
  const { form, move } = useMoveForm();
  return (
    <Screen
      title="Move money"
      footer={<SendButton instruction={move} label="Move it" onPress={form.submit} />}
    >
      <RadioCards
        {...form.field('direction')}
        label="Which way?"
        hint={lastUpdated ? `Balances last updated ${lastUpdated}.` : undefined}
        options={[
          { value: 'in', label: 'Into savings', description: available(home?.current) },
          { value: 'out', label: 'Out of savings', description: available(home?.savings) },
        ]}
      />
      <AmountField
        {...form.field('amountPence')}
        label="Amount"
        readOnly={move.isBusy}
        hint="It's instant, and outside your daily payment limit."
      />
    </Screen>
  );
}
