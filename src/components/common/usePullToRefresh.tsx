import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../theme';

/** A scroll view's `refreshControl`, or nothing when there is nothing to refresh. */
export function usePullToRefresh(refresh?: () => Promise<void>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      colors={[colors.green]}
      tintColor={colors.green}
      onRefresh={() => {
        setIsRefreshing(true);
        refresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
