import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from './theme';

/** A `refreshControl` that spins only for the user's own pull, not for background refreshes. */
export function usePullToRefresh(refresh: () => Promise<unknown>) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.textSecondary}
      colors={[colors.text]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
