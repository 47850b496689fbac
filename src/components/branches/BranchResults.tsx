import xor from 'lodash-es/xor';
import { type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { FlatList, Keyboard, View } from 'react-native';
import { type Filter, FILTERS } from '../../../domain/branches/filters';
import type { Directory } from '../../../domain/branches/model';
import type { Point } from '../../../domain/branches/places/distance';
import { explain } from '../../../domain/branches/search/explain';
import type { Hit } from '../../../domain/branches/search/nearest';
import { closedFor } from '../../../domain/branches/wording';
import { useToday } from '../../hooks/useBankTime';
import { useMyBranch } from '../../hooks/useBranches';
import { useBranchSearch } from '../../hooks/useBranchSearch';
import type { Reading } from '../../hooks/useRead';
import { useRowsInView } from '../../hooks/useRowsInView';
import { useTheme } from '../../theme';
import { BelowTheFold, Freshness } from '../common';
import { usePullToRefresh } from '../common/usePullToRefresh';
import { Callout, CardSlice, Pill, PillRow, Section, Text } from '../ui';
import { FILTER_LABELS } from './branchLook';
import { BranchRow } from './BranchRow';
import { CounterRow } from './CounterRow';
import { DirectoryAge } from './DirectoryAge';
import { NoBranches } from './NoBranches';
import { SearchMeaning } from './SearchMeaning';

const CREDIT =
  'Miles are in a straight line. Contains OS data and National Statistics data © Crown copyright and database right 2017 and 2025, and Royal Mail data © Royal Mail copyright and database right 2017 and 2025, under the Open Government Licence v3.';

const LEAST_HEIGHTS = { row: 92, aboveList: 180, explanation: 56 };

interface BranchResultsProps {
  reading: Reading<Directory>;
  directory: Directory;
  query: string;
  /** Where the phone is, once the customer has tapped "Near me". */
  position: Point | null;
}

/** `children` go at the head of the list, and scroll with it. */
export function BranchResults(props: PropsWithChildren<BranchResultsProps>) {
  const { reading, directory, query, position, children } = props;
  const { tw } = useTheme();
  const [filters, setFilters] = useState<Filter[]>([]);
  const { found, choose } = useBranchSearch(directory, { query, position, filters });
  const { mine } = useMyBranch(directory);
  const today = useToday();
  const refreshControl = usePullToRefresh(reading.retry);
  const list = useRef<FlatList<Hit>>(null);
  const hasScrolled = useRef(false);
  const isFiltered = filters.length > 0;
  const showsMine = mine && !query.trim() && !position;
  const explanation = explain(found, isFiltered);
  const taken =
    LEAST_HEIGHTS.aboveList +
    (showsMine ? LEAST_HEIGHTS.row : 0) +
    (explanation ? LEAST_HEIGHTS.explanation : 0);
  const rowsInView = useRowsInView(found.hits, () => LEAST_HEIGHTS.row, taken);
  const holiday = filters.includes('openNow') ? directory.calendar.holidays[today] : undefined;

  useEffect(() => {
    if (hasScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, position]);

  function causeOfNone() {
    if (directory.branches.length === 0) return 'unpublished';
    if (!isFiltered || (query.trim() && !found.place)) return 'search';
    return filters.every(filter => filter === 'openNow') ? 'allShut' : 'filters';
  }

  return (
    <FlatList
      ref={list}
      tabIndex={0}
      data={found.hits}
      keyExtractor={({ branch }) => branch.id}
      renderItem={({ item: { branch, miles }, index }) => (
        <CardSlice isFirst={index === 0} isLast={index + 1 === found.hits.length}>
          <BranchRow branch={branch} miles={miles} calendar={directory.calendar} />
        </CardSlice>
      )}
      initialNumToRender={rowsInView}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onScroll={() => (hasScrolled.current = true)}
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
          {children}
          {showsMine && (
            <Section title="Your branch">
              <BranchRow branch={mine} calendar={directory.calendar} />
            </Section>
          )}
          {!!holiday && found.hits.length > 0 && (
            <Callout
              tone="amber"
              icon="event-busy"
              title={closedFor(holiday)}
              text="Our branches in England and Wales are shut today."
            />
          )}
          <SearchMeaning found={found} explanation={explanation} onChoose={choose} />
        </View>
      }
      ListEmptyComponent={
        <NoBranches cause={causeOfNone()} holiday={holiday} onClearFilters={() => setFilters([])} />
      }
      ListFooterComponent={
        <BelowTheFold mayBeInView={rowsInView >= found.hits.length}>
          <View style={tw`gap-3 pt-3`}>
            {found.hits.length > 0 && <CounterRow />}
            <DirectoryAge reading={reading} />
            <Text variant="caption" color="secondary" centred>
              {CREDIT}
            </Text>
          </View>
        </BelowTheFold>
      }
    />
  );
}
