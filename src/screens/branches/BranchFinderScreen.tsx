import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { LONGEST_SEARCH } from '../../../domain/branches/search';
import { BranchResults } from '../../components/branches/BranchResults';
import { NotLoaded, Screen } from '../../components/common';
import { SearchField } from '../../components/ui';
import { useDirectory } from '../../hooks/useBranches';
import { useTheme } from '../../theme';

export function BranchFinderScreen() {
  const { tw } = useTheme();
  const reading = useDirectory();
  const [query, setQuery] = useState('');
  // The field shows each key at once, and the list follows.
  const searched = useDeferredValue(query);

  return (
    <Screen title="Find a branch" scrolls={!reading.data}>
      {reading.data ? (
        <>
          <View style={tw`px-4 pt-1 pb-3`}>
            <SearchField
              label="Town or postcode"
              maxLength={LONGEST_SEARCH}
              value={query}
              onChange={setQuery}
            />
          </View>
          <BranchResults reading={reading} directory={reading.data} query={searched} />
        </>
      ) : (
        <NotLoaded reading={reading} what="our branches" />
      )}
    </Screen>
  );
}
