import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { colors } from '@/lib/colors';

/** Returns the props of a RefreshControl that spins only for a refresh that the reader asked for. */
export function usePullToRefresh(refresh: () => Promise<unknown>): RefreshControlProps {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void refresh().finally(() => setIsRefreshing(false));
    },
    tintColor: colors.accent,
    colors: [colors.accent],
    progressBackgroundColor: colors.chrome,
  };
}
