import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/** Returns an element, because Android's ScrollView clones it as its own parent. */
export function useRefreshControl(
  refreshData: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refreshData().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
