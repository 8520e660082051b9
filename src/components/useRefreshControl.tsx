import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useIsOnline } from '../queries/core/useIsOnline';

/** Spins only for a refresh that the user pulled, never for a background refetch. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  function handleRefresh(): void {
    setIsRefreshing(true);
    void Promise.resolve(onRefresh?.()).finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      // An offline refetch stays paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
