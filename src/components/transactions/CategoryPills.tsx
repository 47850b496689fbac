import xor from 'lodash-es/xor';
import { CATEGORIES } from '../../../domain/transactions/categories';
import type { TransactionFilter } from '../../../domain/transactions/filter';
import { CATEGORY_LOOKS } from '../../constants/categories';
import { Pill } from '../ui';

export interface FilterProps {
  filter: TransactionFilter;
  onChange(filter: TransactionFilter): void;
}

export function CategoryPills({ filter, onChange }: FilterProps) {
  const { categories = [] } = filter;
  return CATEGORIES.map(category => (
    <Pill
      key={category}
      role="checkbox"
      label={CATEGORY_LOOKS[category].label}
      checked={categories.includes(category)}
      onPress={() => onChange({ ...filter, categories: xor(categories, [category]) })}
    />
  ));
}
