import { onlineManager } from '@tanstack/react-query';
import { RefreshControl } from 'react-native';

import { usePendingAction } from '../../hooks/usePendingAction';
import { useThemeColors } from '../../hooks/useThemeColors';

/**
 * A `refreshControl` that spins until the promise of `onRefresh` settles. On Android the scroll
 * view injects `children` and `style`, so the remaining props must be forwarded.
 */
export function PullToRefresh({ onRefresh, ...controlProps }) {
  const colors = useThemeColors();
  // An offline refetch stays paused, so its promise would keep the spinner on screen.
  const { isPending, runAction } = usePendingAction(() => onlineManager.isOnline() && onRefresh());
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={runAction}
      tintColor={colors.mutedText}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
}
