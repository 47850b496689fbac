import { useDeferredValue, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { LONGEST_SEARCH } from '../../../domain/branches/search';
import { BranchResults } from '../../components/branches/BranchResults';
import { LocationProblem } from '../../components/branches/LocationProblem';
import { NotLoaded, Screen } from '../../components/common';
import { Button, SearchField } from '../../components/ui';
import { useDirectory } from '../../hooks/useBranches';
import { useNearMe } from '../../hooks/useBranchSearch';
import { useTheme } from '../../theme';

export function BranchFinderScreen() {
  const { tw, isLargeText, isNarrow } = useTheme();
  const isStacked = isLargeText || isNarrow;
  const reading = useDirectory();
  const [query, setQuery] = useState('');
  const nearMe = useNearMe();

  // Deferred, so that a key never waits for the search or its rows.
  const results = useDeferredValue(
    reading.data && (
      <BranchResults
        reading={reading}
        directory={reading.data}
        query={query}
        position={nearMe.position}
      >
        {nearMe.failure && <LocationProblem failure={nearMe.failure} />}
      </BranchResults>
    ),
  );

  function searchFor(typed: string) {
    nearMe.forget();
    setQuery(typed);
  }

  function searchNearMe() {
    Keyboard.dismiss();
    setQuery('');
    nearMe.locate();
  }

  return (
    <Screen title="Find a branch" scrolls={!reading.data}>
      {reading.data ? (
        <>
          <View
            style={tw`gap-1 pt-1 ${isStacked ? 'px-4 pb-1' : 'flex-row items-center pl-4 pr-1 pb-3'}`}
          >
            <View style={!isStacked && tw`flex-1`}>
              <SearchField
                label="Town or postcode"
                maxLength={LONGEST_SEARCH}
                value={query}
                onChange={searchFor}
              />
            </View>
            <Button
              kind="link"
              icon="my-location"
              label="Near me"
              busy={nearMe.isLocating}
              onPress={searchNearMe}
            />
          </View>
          {results}
        </>
      ) : (
        <NotLoaded reading={reading} what="our branches" />
      )}
    </Screen>
  );
}
