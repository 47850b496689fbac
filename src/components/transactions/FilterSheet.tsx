import { useState } from 'react';
import { View } from 'react-native';
import type { TransactionFilter } from '../../../domain/transactions/filter';
import { useToday } from '../../hooks/useBankTime';
import { useTheme } from '../../theme';
import { Button, ButtonPair, Field, Sheet } from '../ui';
import { DayField } from '../ui/DayField';
import { CategoryPills, type FilterProps } from './CategoryPills';

export function FilterSheet({ filter, onChange, onClose }: FilterProps & { onClose(): void }) {
  const { tw } = useTheme();
  const today = useToday();
  const [draft, setDraft] = useState(filter);

  function apply(chosen: TransactionFilter) {
    onChange(chosen);
    onClose();
  }

  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <ButtonPair>
          <Button label="Reset" kind="outline" onPress={() => apply({})} />
          <Button label="Apply" onPress={() => apply(draft)} />
        </ButtonPair>
      }
    >
      <DayField
        label="From"
        value={draft.from}
        latest={draft.to ?? today}
        onChange={from => setDraft({ ...draft, from })}
      />
      <DayField
        label="To"
        value={draft.to}
        earliest={draft.from}
        latest={today}
        onChange={to => setDraft({ ...draft, to })}
      />
      <Field label="Categories">
        <View role="group" aria-label="Categories" style={tw`flex-row flex-wrap gap-2`}>
          <CategoryPills filter={draft} onChange={setDraft} />
        </View>
      </Field>
    </Sheet>
  );
}
