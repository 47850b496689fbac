import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Badge, Icon, inputBox, Tappable } from '../ui';
import type { FilterProps } from './CategoryPills';
import { FilterSheet } from './FilterSheet';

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
        <View>
          <Icon name="tune" color={applied > 0 ? 'green' : 'ink'} />
          <Badge count={applied} />
        </View>
      </Tappable>
      {isOpen && <FilterSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
