import { useState } from 'react';
import { RefreshControl } from 'react-native';
import type { ColorName } from './colors';
import { useTheme } from './theme';

/** A `refreshControl` that spins only for the user's own pull, not for background refreshes. */
export function usePullToRefresh(
  refresh: () => Promise<unknown>,
  iosSpinnerColor: ColorName = 'textSecondary',
) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors[iosSpinnerColor]}
      colors={[colors.text]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
