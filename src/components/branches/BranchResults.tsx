import xor from 'lodash-es/xor';
import { useEffect, useRef, useState } from 'react';
import { FlatList, Keyboard, View } from 'react-native';
import { type Filter, FILTERS } from '../../../domain/branches/filters';
import type { Directory } from '../../../domain/branches/model';
import type { Hit } from '../../../domain/branches/search/nearest';
import { useBranchSearch } from '../../hooks/useBranchSearch';
import type { Reading } from '../../hooks/useRead';
import { useTheme } from '../../theme';
import { Freshness } from '../common';
import { usePullToRefresh } from '../common/usePullToRefresh';
import { Pill, PillRow, Rows, Spinner, Text } from '../ui';
import { FILTER_LABELS } from './branchLook';
import { BranchRow } from './BranchRow';
import { DirectoryAge } from './DirectoryAge';
import { NoBranches } from './NoBranches';
import { SearchMeaning } from './SearchMeaning';

interface BranchResultsProps {
  reading: Reading<Directory>;
  directory: Directory;
  query: string;
}

export function BranchResults({ reading, directory, query }: BranchResultsProps) {
  const { tw } = useTheme();
  const [filters, setFilters] = useState<Filter[]>([]);
  const { found, choose } = useBranchSearch(directory, query, filters);
  const refreshControl = usePullToRefresh(reading.retry);
  const list = useRef<FlatList<Hit>>(null);
  const isFiltered = filters.length > 0;
  const isPublished = directory.branches.length > 0;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlatList
      ref={list}
      tabIndex={0}
      data={found?.hits}
      keyExtractor={({ branch }) => branch.id}
      renderItem={({ item: { branch, miles }, index }) => (
        <Rows isFirst={index === 0} isLast={index + 1 === found?.hits.length}>
          <BranchRow branch={branch} miles={miles} calendar={directory.calendar} />
        </Rows>
      )}
      initialNumToRender={7}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={tw`px-4 pb-8`}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={tw`gap-3 pb-3`}>
          <PillRow role="group" label="Filters">
            {FILTERS.map(filter => (
              <Pill
                key={filter}
                role="checkbox"
                label={FILTER_LABELS[filter]}
                checked={filters.includes(filter)}
                onPress={() => setFilters(xor(filters, [filter]))}
              />
            ))}
          </PillRow>
          <Freshness reading={reading} />
          {found && <SearchMeaning found={found} isFiltered={isFiltered} onChoose={choose} />}
        </View>
      }
      ListEmptyComponent={
        found ? (
          <NoBranches cause={isPublished ? (isFiltered ? 'filters' : 'search') : 'unpublished'} />
        ) : (
          <Spinner large />
        )
      }
      ListFooterComponent={
        <View style={tw`pt-4`}>
          <DirectoryAge reading={reading} />
          <Text variant="caption" color="secondary" centred>
            {'Miles are in a straight line.\nPlaces: GeoNames and SimpleMaps, CC BY 4.0.'}
          </Text>
        </View>
      }
    />
  );
}
