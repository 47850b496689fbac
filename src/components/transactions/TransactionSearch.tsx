import { memo, type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import {
  isFiltering,
  MAX_SEARCH_LENGTH,
  type TransactionFilter,
} from '../../../domain/transactions/filter';
import { useDebounced } from '../../hooks/useDebounced';
import { useTheme } from '../../theme';
import { Placeholder } from '../common';
import { Button, SearchField } from '../ui';
import { FilterButton, FilterPills } from './TransactionFilters';
import { TransactionList } from './TransactionList';

const NoMatches = ({ onClear }: { onClear(): void }) => (
  <Placeholder
    icon="search-off"
    title="Nothing matches"
    text="Try a name, reference, note or amount, or use fewer filters."
  >
    <Button label="Show all transactions" kind="outline" onPress={onClear} />
  </Placeholder>
);

/** Of the search field and the tab bar. */
const OTHER_HEIGHT = 120;

interface MatchesProps {
  accountId: string;
  search: string;
  chosen: TransactionFilter;
  empty: ReactElement;
  onChoose(filter: TransactionFilter): void;
  onClear(): void;
}

/** Memoised, so that a key draws only the search field. */
const Matches = memo(function Matches(props: MatchesProps) {
  const { accountId, search, chosen, empty, onChoose, onClear } = props;
  const filter = { ...chosen, search };
  return (
    <TransactionList
      accountId={accountId}
      filter={filter}
      header={<FilterPills filter={chosen} onChange={onChoose} />}
      otherHeight={OTHER_HEIGHT}
      empty={isFiltering(filter) ? <NoMatches onClear={onClear} /> : empty}
    />
  );
});

/** An account's list, under its search field and filters. */
export function TransactionSearch({
  accountId,
  empty,
}: {
  accountId: string;
  empty: ReactElement;
}) {
  const { tw, isLargeText } = useTheme();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<TransactionFilter>({});
  const debounced = useDebounced(typed.trim());
  // Typing is debounced, but clearing the field takes effect at once.
  const search = useDeferredValue(typed && debounced);
  const shownChoice = useDeferredValue(chosen);

  const clear = useCallback(() => {
    setTyped('');
    setChosen({});
  }, []);

  return (
    <>
      <View style={tw`flex-row gap-2 px-4 py-1`}>
        <View style={tw`flex-1`}>
          <SearchField
            label="Search transactions"
            placeholder={isLargeText ? 'Search' : 'Name, note or amount'}
            maxLength={MAX_SEARCH_LENGTH}
            value={typed}
            onChange={setTyped}
          />
        </View>
        <FilterButton filter={chosen} onChange={setChosen} />
      </View>
      <Matches
        accountId={accountId}
        search={search}
        chosen={shownChoice}
        empty={empty}
        onChoose={setChosen}
        onClear={clear}
      />
    </>
  );
}
