import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** Returns a list's `refreshControl`. It spins only for the user's own pull, not for a background refetch. */
export function usePullToRefresh(refetch) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.action}
      colors={[colors.action]}
      progressBackgroundColor={colors.surface}
      onRefresh={handleRefresh}
    />
  );
}
