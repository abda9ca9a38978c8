import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from '@/context/ThemeContext';

/** Spins only for a pull, not for the refreshes that happen by themselves. */
export function usePullToRefresh(
  refetch: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      colors={[colors.accent]}
      onRefresh={refresh}
      progressBackgroundColor={colors.card}
      refreshing={isRefreshing}
      tintColor={colors.accent}
    />
  );
}
