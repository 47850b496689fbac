import xor from 'lodash-es/xor';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { formatDate, formatPeriod } from '../../../domain/time/format';
import { CATEGORIES } from '../../../domain/transactions/categories';
import type { TransactionFilter } from '../../../domain/transactions/filter';
import { CATEGORY_LOOKS } from '../../constants/categories';
import { useToday } from '../../hooks/useBankTime';
import { useTheme } from '../../theme';
import {
  Badged,
  Button,
  ButtonPair,
  Field,
  Icon,
  inputBox,
  Pill,
  PillRow,
  Sheet,
  Tappable,
} from '../ui';
import { DateRangeFields } from '../ui/DayField';

interface FilterProps {
  filter: TransactionFilter;
  onChange(filter: TransactionFilter): void;
}

function CategoryPills({ filter, onChange, onlyChosen }: FilterProps & { onlyChosen?: boolean }) {
  const { categories = [] } = filter;
  return (onlyChosen ? categories : CATEGORIES).map(category => (
    <Pill
      key={category}
      role="checkbox"
      label={CATEGORY_LOOKS[category].label}
      removable={onlyChosen}
      checked={categories.includes(category)}
      onPress={() => onChange({ ...filter, categories: xor(categories, [category]) })}
    />
  ));
}

function FilterSheet({ filter, onChange, onClose }: FilterProps & { onClose(): void }) {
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
      <DateRangeFields value={draft} latest={today} onChange={setDraft} />
      <Field label="Categories">
        <View role="group" aria-label="Categories" style={tw`flex-row flex-wrap gap-2`}>
          <CategoryPills filter={draft} onChange={setDraft} />
        </View>
      </Field>
    </Sheet>
  );
}

export function FilterButton(props: FilterProps) {
  const { categories = [], from, to } = props.filter;
  const [isOpen, setIsOpen] = useState(false);
  const applied = categories.length + (from || to ? 1 : 0);
  return (
    <>
      <Tappable
        aria-label={applied > 0 ? `Filters, ${applied} applied` : 'Filters'}
        classes={`${inputBox(undefined, applied > 0)} w-13 items-center justify-center`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <Badged count={applied}>
          <Icon name="tune" color={applied > 0 ? 'green' : 'secondary'} />
        </Badged>
      </Tappable>
      {isOpen && <FilterSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function datesOf({ from, to }: TransactionFilter) {
  if (from && to) return from === to ? formatDate(from) : formatPeriod({ from, to });
  if (from) return `From ${formatDate(from)}`;
  return to ? `Up to ${formatDate(to)}` : null;
}

/** The filters in use. A tap on one takes it off. */
export function FilterPills({ filter, onChange }: FilterProps) {
  const { tw } = useTheme();
  const dates = datesOf(filter);
  if (dates === null && !filter.categories?.length) return null;
  return (
    <View style={tw`pt-2`}>
      <PillRow role="group" label="Filters in use">
        {dates !== null && (
          <Pill
            role="checkbox"
            label={dates}
            checked
            removable
            onPress={() => onChange({ categories: filter.categories })}
          />
        )}
        <CategoryPills onlyChosen filter={filter} onChange={onChange} />
      </PillRow>
    </View>
  );
}
