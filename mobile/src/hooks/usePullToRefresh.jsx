import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** iOS draws the spinner behind the list's content. On Android this style would apply to the whole list. */
const SPINNER_STYLE = Platform.select({ ios: { zIndex: 1 } });

/** Returns a list's `refreshControl`. It spins only for the user's own pull, not for a background refetch. */
export function usePullToRefresh(refetch, { topOffset } = {}) {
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
      progressViewOffset={topOffset}
      style={SPINNER_STYLE}
      onRefresh={handleRefresh}
    />
  );
}
