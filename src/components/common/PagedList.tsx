import memoize from 'lodash-es/memoize';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import type { PagedReading } from '../../hooks/useRead';
import { useRowsInView } from '../../hooks/useRowsInView';
import { useTheme } from '../../theme';
import { Button, CardSlice, ROW_HEIGHT, Section } from '../ui';
import { BelowTheFold } from './BelowTheFold';
import { Freshness } from './Freshness';
import { NotLoaded } from './Loaded';
import { Problem } from './Problem';
import { usePullToRefresh } from './usePullToRefresh';

const HEIGHTS = { titleBar: 60, heading: 40 };

interface PagedListProps<Item> {
  reading: PagedReading<Item>;
  what: string;
  /** One `Row`, or several inside `Rows`. */
  renderItem(item: Item): ReactElement;
  /** Neighbours with the same heading share a card beneath it. */
  headingOf?(item: Item): string;
  header?: ReactNode;
  /** The least height of all else on the screen but its title bar, `header` included. */
  otherHeight?: number;
  empty: ReactElement;
}

/** A list that loads as it scrolls, with every state. It goes in a `<Screen scrolls={false}>`. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { reading, what, renderItem, headingOf, header, otherHeight = 0, empty } = props;
  const { data, error, hasMore, isLoadingMore, loadMore } = reading;
  const { tw } = useTheme();
  const isOnline = useOnline();
  const refreshControl = usePullToRefresh(reading.retry);

  const headingAt = memoize((index: number) => data?.[index] && (headingOf?.(data[index]) ?? ''));
  const startsCard = (index: number) => headingAt(index) !== headingAt(index - 1);
  const rowsInView = useRowsInView(
    data ?? [],
    (_item, index) => ROW_HEIGHT + (headingOf && startsCard(index) ? HEIGHTS.heading : 0),
    HEIGHTS.titleBar + otherHeight,
  );

  function row({ item, index }: { item: Item; index: number }) {
    const heading = headingAt(index);
    const isFirst = startsCard(index);
    const part = (
      <CardSlice isFirst={isFirst} isLast={startsCard(index + 1)}>
        {renderItem(item)}
      </CardSlice>
    );
    if (!isFirst) return part;
    return heading ? (
      <Section title={heading} classes="pt-4">
        {part}
      </Section>
    ) : (
      <View style={tw`pt-3`}>{part}</View>
    );
  }

  return (
    <FlatList
      tabIndex={0}
      data={data}
      keyExtractor={item => item.id}
      renderItem={row}
      initialNumToRender={rowsInView}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={tw`px-4 pb-8`}
      refreshControl={refreshControl}
      onEndReached={() => hasMore && isOnline && !error && loadMore()}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={
        <View style={tw`gap-3`}>
          <Freshness reading={reading} />
          {header}
        </View>
      }
      ListEmptyComponent={
        data ? hasMore ? null : empty : <NotLoaded reading={reading} what={what} />
      }
      ListFooterComponent={
        hasMore ? (
          <BelowTheFold mayBeInView={rowsInView >= (data?.length ?? 0)}>
            <View style={tw`gap-2 pt-2`}>
              <Problem error={error} />
              <Button
                label={isOnline ? 'Show more' : 'Connect to see more'}
                kind="link"
                busy={isLoadingMore}
                disabled={!isOnline}
                onPress={loadMore}
              />
            </View>
          </BelowTheFold>
        ) : null
      }
    />
  );
}
