import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useTheme } from '../theme/useTheme';

/** Pull to refresh for a scrolling view. Browsers have their own. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;

  async function refresh() {
    setRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      tintColor={colors.inkFaint}
    />
  );
}
