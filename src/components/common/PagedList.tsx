import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import type { PagedReading } from '../../hooks/useRead';
import { useTheme } from '../../theme';
import { Button, Rows, Section } from '../ui';
import { Freshness } from './Freshness';
import { NotLoaded } from './Loaded';
import { Problem } from './Problem';
import { usePullToRefresh } from './usePullToRefresh';

interface PagedListProps<Item> {
  reading: PagedReading<Item>;
  what: string;
  renderItem(item: Item): ReactElement;
  /** Neighbours with the same heading share a card beneath it. */
  headingOf?(item: Item): string;
  header?: ReactNode;
  empty: ReactElement;
}

/** A list that loads as it scrolls, with every state. It goes in a `<Screen scrolls={false}>`. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { reading, what, renderItem, headingOf, header, empty } = props;
  const { data, error, hasMore, isLoadingMore, loadMore } = reading;
  const { tw } = useTheme();
  const isOnline = useOnline();
  const refreshControl = usePullToRefresh(reading.retry);

  function row({ item, index }: { item: Item; index: number }) {
    const heading = headingOf?.(item);
    const sharesCard = (other?: Item) => !!other && headingOf?.(other) === heading;
    const isFirst = !sharesCard(data?.[index - 1]);
    const part = (
      <Rows isFirst={isFirst} isLast={!sharesCard(data?.[index + 1])}>
        {renderItem(item)}
      </Rows>
    );
    if (!isFirst) return part;
    return (
      <View style={tw`pt-3`}>{heading ? <Section title={heading}>{part}</Section> : part}</View>
    );
  }

  return (
    <FlatList
      tabIndex={0}
      data={data}
      keyExtractor={item => item.id}
      renderItem={row}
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
        ) : null
      }
    />
  );
}
