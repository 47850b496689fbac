import { useState } from 'react';
import { View } from 'react-native';
import { LONGEST_SEARCH } from '../../../domain/branches/search';
import { BranchResults } from '../../components/branches/BranchResults';
import { Deferred, NotLoaded, Screen } from '../../components/common';
import { SearchField } from '../../components/ui';
import { useDirectory } from '../../hooks/useBranches';
import { useTheme } from '../../theme';

export function BranchFinderScreen() {
  const { tw } = useTheme();
  const reading = useDirectory();
  const [query, setQuery] = useState('');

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
          <Deferred>
            <BranchResults reading={reading} directory={reading.data} query={query} />
          </Deferred>
        </>
      ) : (
        <NotLoaded reading={reading} what="our branches" />
      )}
    </Screen>
  );
}
