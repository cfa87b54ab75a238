import { RefreshControl } from 'react-native';

import { useAction } from './useAction';
import { useTheme } from './useTheme';

/** Returns a scroll view's pull-to-refresh element, or undefined without `onRefresh`. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const refresh = useAction(onRefresh);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={refresh.isRunning}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
        tintColor={colors.muted}
        onRefresh={refresh.run}
      />
    )
  );
}
