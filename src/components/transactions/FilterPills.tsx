import { formatDate, formatPeriod } from '../../../domain/time/format';
import type { TransactionFilter } from '../../../domain/transactions/filter';
import { Pill, PillRow } from '../ui';
import { CategoryPills, type FilterProps } from './CategoryPills';

function datesOf({ from, to }: TransactionFilter) {
  if (from && to) return from === to ? formatDate(from) : formatPeriod({ from, to });
  if (from) return `From ${formatDate(from)}`;
  return to ? `Up to ${formatDate(to)}` : null;
}

export function FilterPills({ filter, onChange }: FilterProps) {
  const dates = datesOf(filter);
  return (
    <PillRow role="group" label="Quick filters">
      {dates !== null && (
        <Pill
          role="checkbox"
          label={dates}
          checked
          onPress={() => onChange({ categories: filter.categories })}
        />
      )}
      <CategoryPills filter={filter} onChange={onChange} />
    </PillRow>
  );
}
