import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useRefresh } from '../session/use-session';
import { useTheme } from '../theme/ThemeProvider';

/** The `refreshControl` of a list that syncs when it is pulled down. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const refresh = useRefresh();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshList}
      tintColor={colors['muted-foreground']}
      colors={[colors.link]}
      progressBackgroundColor={colors.card}
    />
  );
}
